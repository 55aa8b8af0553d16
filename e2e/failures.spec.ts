// What the clinician sees when storage fails, a screen throws, or the first pull is slow.

import type { Page } from '@playwright/test';

import { expect, test } from '@/e2e/support/fixtures';
import { getButton, getVisibleText } from '@/e2e/support/locators';
import { seedAssignedQuiz, startPatientMode } from '@/e2e/support/patientMode';
import { openSettings } from '@/e2e/support/settings';
import { expectHome } from '@/e2e/support/signIn';
import { addUnreadableQueueValue, failStorageWrites } from '@/e2e/support/storage';

/** Makes rendering throw on any screen that mounts a `failingTagName` element. */
async function failElementCreation(page: Page, failingTagName: string) {
    await page.evaluate((refusedTagName) => {
        const createElement = document.createElement.bind(document);
        document.createElement = (tagName: string) => {
            if (tagName === refusedTagName) {
                throw new Error(`createElement refused tagName "${tagName}".`);
            }
            return createElement(tagName);
        };
    }, failingTagName);
}

test('a form that the device cannot store advises freeing space', async ({ page, clinician }) => {
    const patient = await clinician.seedRecords((seed) => seed.addPatient());
    await clinician.signIn(page);
    await page.goto(`/patients/${patient.id}`);
    await getButton(page, 'Edit details').click();
    await page.getByRole('textbox', { name: 'Notes' }).fill('Prefers mornings');
    await failStorageWrites(page);

    await getButton(page, 'Save').click();

    await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Free up some space');
});

test('the sync summary reports an unreadable queue', async ({ page, clinician }) => {
    await clinician.signIn(page);
    await openSettings(page);
    await expect(getVisibleText(page, 'All your changes are synced')).toBeVisible();
    await addUnreadableQueueValue(page);

    await page.reload();

    await expect(getVisibleText(page, 'This device has a storage problem')).toBeVisible();
});

test('the sync summary reports an unfinished first pull', async ({ page, clinician }) => {
    // The handler leaves each pull without a response.
    await page.route(/\/sync\?/, () => undefined);
    await clinician.signIn(page);

    await openSettings(page);

    await expect(getVisibleText(page, 'Your records are on their way')).toBeVisible();
});

test('the crash page leads to Home from a screen that always throws', async ({ page, clinician, monitor }) => {
    monitor.allowConsoleMessage(/createElement refused/);
    await clinician.signIn(page);
    await failElementCreation(page, 'textarea');
    await getButton(page, 'Add patient').click();

    await getButton(page, 'Go to Home').click();

    await expectHome(page);
});

test('the crash page does not end Patient mode', async ({ page, clinician, monitor }) => {
    monitor.allowConsoleMessage(/createElement refused/);
    await clinician.seedRecords(seedAssignedQuiz);
    await clinician.signIn(page);
    await startPatientMode(page);
    await failElementCreation(page, 'input');
    await getButton(page, 'Exit Patient mode').click();

    await getButton(page, 'Go to Home').click();

    await expect(getButton(page, 'Start: Anxiety basics')).toBeVisible();
    await expect(page).toHaveURL('/patient-mode');
});
