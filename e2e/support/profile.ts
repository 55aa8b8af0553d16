// Finds and opens the parts of Home and of a Profile.

import { expect, type Locator, type Page } from '@playwright/test';

export function getPatientRow(page: Page, name: string) {
    return page.getByRole('button', { name: new RegExp(`^${name}`) });
}

export async function openProfile(page: Page, name: string) {
    await getPatientRow(page, name).last().click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
}

export function getSection(page: Page, name: string) {
    return page.getByRole('region', { name, exact: true });
}

/** Fills the open sheet's text fields by label, saves, and waits for the sheet to close. */
export async function saveSheet(page: Page, valuesByLabel: Record<string, string> = {}) {
    const sheet = page.getByRole('dialog');
    for (const [name, value] of Object.entries(valuesByLabel)) {
        await sheet.getByRole('textbox', { name }).fill(value);
    }
    await sheet.getByRole('button', { name: 'Save' }).click();
    await expect(sheet).toBeHidden();
}

/** Opens the first action menu in `container`, and chooses `action` from it. */
export async function chooseMenuAction(container: Locator, action: string) {
    await container
        .getByRole('button', { name: /^More actions/ })
        .first()
        .click();
    await container.page().getByRole('dialog').getByRole('button', { name: action }).click();
}
