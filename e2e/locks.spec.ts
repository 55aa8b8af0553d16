// The idle lock, the PIN, and two tabs of one browser.

import { expect, test } from '@/e2e/support/fixtures';
import { goOffline, goOnline } from '@/e2e/support/network';
import { openSettings, saveCrisisContact } from '@/e2e/support/settings';
import { expectHome } from '@/e2e/support/signIn';

function getLockHeading(page) {
    return page.getByRole('heading', { name: 'Kenwell is locked' });
}

async function chooseNewPin(page, pin) {
    await page.getByLabel('Choose a 4-digit PIN').fill(pin);
    await page.getByLabel('Repeat the PIN').fill(pin);
}

test('the idle lock hides a half-typed form and its dialog, and the PIN restores them', async ({ page, clinician }) => {
    await page.clock.install();
    await clinician.signIn(page);
    await openSettings(page, 'Crisis contact');
    const draftField = page.getByLabel('Whom to contact');
    await draftField.fill('Half-typed draft');
    await page.keyboard.press('Escape');
    await expect(page.getByRole('alertdialog')).toBeVisible();

    await page.clock.fastForward('14:00');
    await expect(getLockHeading(page)).toBeHidden();
    await page.clock.fastForward('01:10');
    await expect(getLockHeading(page)).toBeVisible();

    await test.step('nothing under the lock is visible, focusable or exposed to a screen reader', async () => {
        await expect(draftField).toBeHidden();
        await expect(page.getByText('Discard your changes?')).toBeHidden();
        await draftField.focus();
        await expect(page.getByLabel('Enter your PIN')).toBeFocused();
        const devTools = await page.context().newCDPSession(page);
        const accessibilityTree = JSON.stringify(await devTools.send('Accessibility.getFullAXTree'));
        expect(accessibilityTree).toContain('Kenwell is locked');
        expect(accessibilityTree).not.toMatch(/Half-typed draft|Crisis contact|Discard/);
    });

    await page.keyboard.type(clinician.pin);
    await page.getByRole('button', { name: 'Keep editing' }).click();
    await expect(draftField).toHaveValue('Half-typed draft');
});

test('the lockout survives a reload, and the fifteenth wrong PIN signs out', async ({ page, clinician }) => {
    async function enterFiveWrongPins() {
        for (let attempt = 0; attempt < 5; attempt += 1) {
            await page.getByLabel('Enter your PIN').fill('0000');
        }
    }
    await page.clock.install();
    await clinician.signIn(page);
    await openSettings(page, 'Lock now');

    for (let round = 0; round < 2; round += 1) {
        await enterFiveWrongPins();
        await expect(page.getByRole('timer')).toBeVisible();
        await page.reload();
        await expect(page.getByRole('timer')).toBeVisible();
        await expect(page.getByRole('button', { name: 'Forgot your PIN?' })).toBeHidden();
        await page.clock.fastForward('01:00');
    }
    await enterFiveWrongPins();

    await expect(page.getByText('You were signed out after too many wrong PINs.')).toBeVisible();
});

test('a changed PIN replaces the old one, and an e-mail code resets it', async ({ page, clinician, server }) => {
    await clinician.signIn(page);
    await openSettings(page, 'Change PIN');
    await page.getByLabel('Enter your current PIN').fill(clinician.pin);
    await chooseNewPin(page, '1357');
    await expect(page.getByText('Your PIN has been changed.')).toBeVisible();
    await page.getByRole('button', { name: 'Lock now' }).click();
    await page.getByLabel('Enter your PIN').fill(clinician.pin);
    await expect(page.getByRole('alert')).toHaveText('Wrong PIN. 4 tries left.');

    await page.goto('/');
    await page.getByRole('button', { name: 'Forgot your PIN?' }).click();
    await page.getByRole('button', { name: 'Send code' }).click();
    await chooseNewPin(page, '9753');
    await page.getByLabel('8-digit code').fill(server.getSignInCode(clinician.email));
    await expectHome(page);

    await openSettings(page, 'Lock now');
    await page.getByLabel('Enter your PIN').fill('9753');
    await expect(getLockHeading(page)).toBeHidden();
});

test("a second tab shows no data until it takes over, with the first tab's queue", async ({ page, clinician }) => {
    await clinician.signIn(page);
    await openSettings(page);
    await goOffline(page);
    await saveCrisisContact(page, 'Saved in the first tab');

    const secondTab = await page.context().newPage();
    await secondTab.goto('/settings');
    await expect(secondTab.getByText('Kenwell is open in another tab')).toBeVisible();
    await expect(secondTab.locator('body')).not.toContainText('Saved in the first tab');

    await secondTab.getByRole('button', { name: 'Use this tab' }).click();
    await expect(secondTab.getByText('Saved in the first tab')).toBeVisible();
    await expect(page.getByText('Kenwell is open in another tab')).toBeVisible();
    await expect(page.locator('body')).not.toContainText('Saved in the first tab');

    await goOnline(page);
    await expect.poll(() => clinician.fetchRecords('clinicSettings')).toHaveLength(1);

    await test.step('a lock that is set in one tab holds in the other', async () => {
        await secondTab.getByRole('button', { name: 'Lock now' }).click();
        await page.getByRole('button', { name: 'Use this tab' }).click();
        await expect(getLockHeading(page)).toBeVisible();
    });
});
