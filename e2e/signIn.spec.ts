// Signing in, and every way in which a session ends.

import { randomUUID } from 'node:crypto';

import { devices, type Route } from '@playwright/test';

import { openApiSession } from '@/dev/seed/apiSession';
import { expect, test } from '@/e2e/support/fixtures';
import { goOffline, goOnline } from '@/e2e/support/network';
import { openSettings, restorePatients, saveCrisisContact, seedDeletedPatients } from '@/e2e/support/settings';
import { enterPin, expectHome, submitSignIn } from '@/e2e/support/signIn';
import { createTestClinician } from '@/test/support/testClinician';

test('a first sign-in recovers from each failure, then sets a name and a PIN', async ({ page, server, monitor }) => {
    monitor.allowConsoleMessage(/status of (401|503)/);
    const email = `${randomUUID().slice(0, 8)}@clinic.example`;
    const emailField = page.getByRole('textbox', { name: 'E-mail address' });
    await page.goto('/');

    await test.step('an invalid address', async () => {
        await emailField.fill('ana@');
        await emailField.press('Enter');
        await expect(page.getByText('Enter an address such as')).toBeVisible();
        await emailField.fill(` ${email.toUpperCase()} `);
    });

    await test.step('no connection', async () => {
        await goOffline(page);
        await page.getByRole('button', { name: 'Sign in with e-mail' }).click();
        await expect(page.getByRole('alert')).toContainText("can't reach the server");
        await goOnline(page);
    });

    await test.step('a slow response that is a refusal', async () => {
        const heldRoutes: Route[] = [];
        await page.route('**/auth/code', (route) => heldRoutes.push(route));
        await page.getByRole('button', { name: 'Retry' }).click();
        await expect(page.getByRole('button', { name: 'Sign in with e-mail' })).toHaveAttribute('aria-busy', 'true');
        await expect.poll(() => heldRoutes.length).toBe(1);
        await heldRoutes[0].fulfill({ status: 503, json: { error: { code: 'mail_unavailable', message: '' } } });
        await expect(page.getByRole('alert')).toContainText("The e-mail couldn't be sent");
        await page.unrouteAll();
        await page.getByRole('button', { name: 'Retry' }).click();
    });

    await test.step('a wrong code, then a new one', async () => {
        await page.getByLabel('8-digit code').fill('00000000');
        await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired');
        await page.getByRole('button', { name: 'Send a new code' }).click();
        await expect(page.getByText('A new code is on its way')).toBeVisible();
        await page.getByLabel('8-digit code').fill(` ${server.getSignInCode(email)} `);
    });

    await test.step('a name, and a PIN that is mistyped once', async () => {
        await page.getByRole('textbox', { name: 'Display name' }).fill('Dr. Ana Ruiz');
        await page.getByRole('button', { name: 'Continue' }).click();
        await enterPin(page, '2468');
        await page.getByLabel('Repeat the PIN').fill('2469');
        await expect(page.getByRole('alert')).toContainText("didn't match");
        await enterPin(page, '2468');
        await page.getByLabel('Repeat the PIN').fill('2468');
        await expectHome(page);
    });
});

test('three pending edits survive a 401 and sync after the next sign-in', async ({
    page,
    clinician,
    server,
    monitor,
}) => {
    monitor.allowConsoleMessage(/status of 401/);
    const lastNames = ['Abara', 'Brandt', 'Costa'];
    await seedDeletedPatients(clinician, lastNames);
    await clinician.signIn(page);
    await openSettings(page, 'Recently deleted');
    await expect(page.getByText('Costa')).toBeVisible();
    await goOffline(page);
    await restorePatients(page, lastNames);

    await server.database.query('delete from sessions where created_at = (select max(created_at) from sessions)');
    await goOnline(page);
    await expect(page.getByText('Your session has ended.')).toBeVisible();
    await submitSignIn(page, server, clinician.email);

    await expectHome(page);
    await expect
        .poll(async () => (await clinician.fetchRecords('patients')).map(({ deleted }) => deleted))
        .toEqual([false, false, false]);
});

test("the next clinician neither sees nor sends the first one's data", async ({ page, clinician, server, monitor }) => {
    // While it keeps a queue, the device sends the revoked token to detect the account's removal.
    monitor.allowConsoleMessage(/status of 401/);
    const nextClinician = await createTestClinician(server);
    await seedDeletedPatients(clinician, ['Abara']);
    await seedDeletedPatients(nextClinician, ['Zhang']);
    await clinician.signIn(page);
    await openSettings(page);
    await goOffline(page);
    await saveCrisisContact(page, 'First clinic');

    await page.getByRole('button', { name: 'Sign out', exact: true }).click();
    await expect(page.getByRole('dialog')).toContainText("1 change hasn't synced");
    await expect(page.getByRole('button', { name: 'Sync first' })).toBeVisible();
    await page.getByRole('button', { name: 'Sign out anyway' }).click();
    await expect(page).toHaveURL('/sign-in');
    await goOnline(page);
    await submitSignIn(page, server, nextClinician.email);
    await expectHome(page);

    await openSettings(page, 'Recently deleted');
    await expect(page.getByText('Zhang')).toBeVisible();
    await expect(page.locator('body')).not.toContainText(/Abara|First clinic/);
    expect(await nextClinician.fetchRecords('clinicSettings')).toEqual([]);
    expect(await clinician.fetchRecords('clinicSettings')).toEqual([]);
});

test('a device takes a new name from another, which can also sign it out', async ({
    page,
    clinician,
    openDevice,
    monitor,
}) => {
    monitor.allowConsoleMessage(/status of 401/);
    const otherPage = await openDevice({ userAgent: devices['Pixel 7'].userAgent });
    await clinician.signIn(page);
    await clinician.signIn(otherPage);
    await openSettings(otherPage);

    await openSettings(page, clinician.email);
    await page.getByRole('textbox', { name: 'Display name' }).fill('Dr. Ada Costa');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(otherPage.getByRole('region', { name: 'Account' })).toContainText('Dr. Ada Costa');

    await page.getByRole('button', { name: 'Signed-in devices' }).click();
    await page.getByRole('button', { name: 'Sign out Chrome · Android' }).click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(otherPage.getByText('This device was signed out from another one.')).toBeVisible();
    await expect(page.getByText('Chrome · Android')).toBeHidden();
});

test('acceptance 11: a deletion request signs out and is recorded', async ({ page, clinician, server }) => {
    async function fetchDeletionRequestedAt() {
        const { clinician: account } = await openApiSession(server, clinician.email);
        return account.deletionRequestedAt;
    }
    await clinician.signIn(page);

    await openSettings(page, 'Request data deletion');
    await page.getByRole('button', { name: 'Request deletion' }).click();
    await expect(page).toHaveURL('/sign-in');
    await expect(page.getByText('Your data will be deleted in 14 days.')).toBeVisible();
    expect(await fetchDeletionRequestedAt()).toEqual(expect.any(String));

    await test.step('signing in shows the request, and only Cancel ends it', async () => {
        await submitSignIn(page, server, clinician.email);
        await openSettings(page);
        await expect(page.getByText(/You asked on .+ will be removed on .+/)).toBeVisible();
        await page.getByRole('button', { name: 'Cancel deletion' }).click();
        await expect(page.getByText('Deletion cancelled.')).toBeVisible();
        expect(await fetchDeletionRequestedAt()).toBeNull();
    });
});
