// Conflicts, refused edits, erasure, and a large local copy with no network.

import { randomUUID } from 'node:crypto';

import { expect, test } from '@/e2e/support/fixtures';
import { goOffline, goOnline } from '@/e2e/support/network';
import { openSettings, restorePatients, saveCrisisContact, seedDeletedPatients } from '@/e2e/support/settings';

test('a value that lost a conflict can be restored', async ({ page, clinician, openDevice }) => {
    const otherPage = await openDevice();
    for (const devicePage of [page, otherPage]) {
        await clinician.signIn(devicePage);
        await openSettings(devicePage);
    }
    await goOffline(page);
    await saveCrisisContact(page, 'Earlier value');
    await expect(page.getByTestId('sync-notice')).toHaveText("You're offline. 1 change will sync later.");
    await saveCrisisContact(otherPage, 'Later value');
    await goOnline(page);

    await page.getByRole('button', { name: '1 item was changed on two devices' }).click();
    await expect(page.getByTestId('conflict')).toContainText(/CurrentLater valueOther version.*Earlier value/);
    await page.getByRole('button', { name: 'Use other version' }).click();

    await expect(page.getByTestId('conflict')).toBeHidden();
    await expect(otherPage.getByRole('button', { name: 'Crisis contact' })).toContainText('Earlier value');
    await expect(otherPage.getByTestId('sync-notice')).toBeHidden();
});

test('a refused edit shows its reason, and can be retried or discarded', async ({ page, clinician }) => {
    async function listRestoredLastNames() {
        const patients = await clinician.fetchRecords('patients');
        return patients.flatMap(({ deleted, lastName }) => (deleted ? [] : lastName)).sort();
    }
    const lastNames = ['Abara', 'Brandt', 'Costa', 'Dutta'];
    await seedDeletedPatients(clinician, lastNames);
    await clinician.signIn(page);
    await openSettings(page, 'Recently deleted');
    await expect(page.getByText('Dutta')).toBeVisible();
    await goOffline(page);
    await restorePatients(page, lastNames);

    // The app validates as the server does, so the second and third edits are made invalid in transit.
    await page.route('**/sync', (route) => {
        const body = route.request().postDataJSON();
        body.edits.slice(1, 3).forEach((edit) => (edit.fields.dob = '2199-01-01'));
        return route.continue({ postData: body });
    });
    await goOnline(page);
    await page.getByRole('button', { name: "2 changes couldn't sync" }).click();
    const refusedEdits = page.getByTestId('refused-edit');
    await expect(refusedEdits.first()).toContainText("Date of birth: This date can't be in the future.");
    expect(await listRestoredLastNames()).toEqual(['Abara', 'Dutta']);

    await refusedEdits.filter({ hasText: 'Brandt' }).getByRole('button', { name: 'Retry' }).click();
    await refusedEdits.filter({ hasText: 'Costa' }).getByRole('button', { name: 'Discard' }).click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Discard' }).click();

    await expect(page.getByRole('status').filter({ hasText: 'All your changes are synced' })).toBeVisible();
    expect(await listRestoredLastNames()).toEqual(['Abara', 'Brandt', 'Dutta']);
});

test('the Profile of a patient with a refused edit shows the reason', async ({ page, clinician }) => {
    await seedDeletedPatients(clinician, ['Abara']);
    await clinician.signIn(page);
    await openSettings(page, 'Recently deleted');
    await page.route('**/sync', (route) => {
        const body = route.request().postDataJSON();
        body.edits[0].fields.dob = '2199-01-01';
        return route.continue({ postData: body });
    });
    await restorePatients(page, ['Abara']);

    await page.getByRole('button', { name: "1 change couldn't sync" }).click();
    await page.getByRole('button', { name: 'Correct it' }).click();

    await expect(page.getByRole('alert')).toContainText("Date of birth: This date can't be in the future.");
});

test('offline, the sign-out sheet says why it cannot sync first', async ({ page, clinician }) => {
    await clinician.signIn(page);
    await openSettings(page);
    await page.context().setOffline(true);
    await saveCrisisContact(page, 'Duty nurse');

    await page.getByRole('button', { name: 'Sign out', exact: true }).click();

    await expect(page.getByRole('dialog')).toContainText("The server can't be reached.");
});

test('erasing a patient removes the record from the server', async ({ page, clinician }) => {
    await seedDeletedPatients(clinician, ['Abara']);
    await clinician.signIn(page);
    await openSettings(page, 'Recently deleted');

    await page.getByRole('button', { name: 'Erase for good: Rui Abara' }).click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Erase for good' }).click();

    await expect(page.getByText('Nothing has been deleted')).toBeVisible();
    await expect.poll(() => clinician.fetchRecords('patients')).toEqual([]);
});

test('10 MB of records are readable after a restart with no network', async ({ page, clinician }) => {
    // Each text is distinct, because the device stores equal values once.
    const createText = () => randomUUID().padEnd(20_000, 'x');
    for (let index = 0; index < 135; index += 1) {
        const largeFields = {
            notes: createText(),
            allergies: createText(),
            conditions: createText(),
            medications: createText(),
        };
        await seedDeletedPatients(clinician, [`Patient-${index}`], largeFields);
    }
    await clinician.signIn(page);
    await openSettings(page);
    await expect(page.getByText('Last sync:')).toBeVisible();

    await goOffline(page);
    await page.reload();

    await expect(page.getByText(/Records take 10\.\d MB on this device/)).toBeVisible();
    await page.getByRole('button', { name: 'Recently deleted' }).click();
    await expect(page.getByText('135 items')).toBeVisible();
});

test('the sync notice is hidden on Sync status', async ({ page, clinician }) => {
    await clinician.signIn(page);
    await goOffline(page);

    await page.getByTestId('sync-notice').click();

    await expect(page.getByRole('heading', { name: 'Sync status' })).toBeVisible();
    await expect(page.getByTestId('sync-notice')).toBeHidden();
});
