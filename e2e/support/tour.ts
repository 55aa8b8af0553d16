// Follows the route tour in a browser.

import { expect, type Page } from '@playwright/test';
import type { AxiosInstance } from 'axios';

import { buildDemoClinic } from '@/dev/demo/demoClinic';
import { uploadDemoMedia } from '@/dev/demo/demoMedia';
import { pushSeed } from '@/dev/seed/pushSeed';
import { getButton } from '@/e2e/support/patientMode';
import { buildRouteTour, type ITourScreen, type TRouteTour } from '@/test/support/routeTour';

/** Adds the demo clinic to the account of `http`. */
export async function seedRouteTour(http: AxiosInstance) {
    const demo = buildDemoClinic(new Date());
    await pushSeed(http, demo);
    await uploadDemoMedia(http);
    return buildRouteTour(demo);
}

export async function waitForScreen(page: Page, { heading }: ITourScreen) {
    await page.getByRole('heading', { name: heading, exact: true }).first().waitFor();
    const spinners = page.locator('[role=progressbar]:not([aria-valuenow]):visible');
    await spinners.first().waitFor({ state: 'hidden' });
}

/** Navigates through the History API, since `page.goto` would restart the app. */
export async function openScreen(page: Page, tourScreen: ITourScreen) {
    await page.evaluate((url) => {
        history.pushState(null, '', url);
        // The timer keeps app code out of `evaluate`, which is exempt from the Content Security Policy.
        setTimeout(() => dispatchEvent(new PopStateEvent('popstate')));
    }, tourScreen.url);
    await waitForScreen(page, tourScreen);
}

export async function enterTourPatientMode(page: Page, tour: TRouteTour) {
    await openScreen(page, tour.patientModeEntry);
    await getButton(page, 'Start Patient mode').click();
    await waitForScreen(page, tour.patientModeScreens.tasks);
}

export async function openSheet(page: Page, buttonName: string | RegExp) {
    await getButton(page, buttonName).first().click();
    // A trial click waits until the button has stopped moving.
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click({ trial: true });
}

export async function closeSheet(page: Page) {
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
}
