// The steps through Sign-in and the PIN pad.

import { expect, type Page } from '@playwright/test';

import type { TAppServer } from '@/e2e/support/appServer';

/** Starts on Sign-in, and returns the field for the code. */
export async function requestSignInCode(page: Page, email: string) {
    await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
    await page.getByRole('button', { name: 'Sign in with e-mail' }).click();
    const codeField = page.getByLabel('8-digit code');
    await codeField.waitFor();
    return codeField;
}

/** Starts on Sign-in. A new address continues to Welcome, and a known one to Home. */
export async function submitSignIn(page: Page, server: TAppServer, email: string) {
    const codeField = await requestSignInCode(page, email);
    await codeField.fill(server.getSignInCode(email));
}

export async function expectHome(page: Page) {
    await expect(page).toHaveURL('/');
    await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
}

export async function signInToHome(page: Page, server: TAppServer, email: string) {
    await page.goto('/');
    await submitSignIn(page, server, email);
    await expectHome(page);
}

export async function enterPin(page: Page, pin: string) {
    for (const digit of pin) {
        await page.getByRole('button', { name: digit, exact: true }).click();
    }
}
