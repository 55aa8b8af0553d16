// Steps in Settings, which the session tests also use to make edits.

import { expect, type Page } from '@playwright/test';

import { buildUpdate } from '@/domain/records';
import type { TTestClinician } from '@/test/support/testClinician';

/** `rowName` opens one row of Settings. */
export async function openSettings(page: Page, rowName?: string) {
    await page.getByRole('button', { name: 'Open settings' }).click();
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
    if (rowName) {
        await page.getByRole('button', { name: rowName }).click();
    }
}

export async function saveCrisisContact(page: Page, crisisContact: string) {
    await page.getByRole('button', { name: 'Crisis contact' }).click();
    await page.getByRole('textbox', { name: 'Whom to contact' }).fill(crisisContact);
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
}

export function seedDeletedPatients(clinician: TTestClinician, lastNames: string[], fields = {}) {
    return clinician.seedRecords((seed) => {
        for (const lastName of lastNames) {
            const patient = seed.addPatient({ firstName: 'Rui', lastName, ...fields });
            seed.applyBuilder(() => [buildUpdate('patients', patient, { deleted: true })], undefined);
        }
    });
}

/** Starts on Recently deleted, and queues one edit for each patient. */
export async function restorePatients(page: Page, lastNames: string[]) {
    for (const lastName of lastNames) {
        const restoreButton = page.getByRole('button', { name: `Restore: Rui ${lastName}` });
        await restoreButton.click();
        await expect(restoreButton).toBeHidden();
    }
}
