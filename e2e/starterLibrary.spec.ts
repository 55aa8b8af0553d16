// Previewing and adding starter topics.

import type { Page } from '@playwright/test';

import { expect, test } from '@/e2e/support/fixtures';

async function openStarterLibrary(page: Page) {
    await page.getByRole('tab', { name: 'Disorder' }).click();
    await page.getByRole('button', { name: 'Browse the starter library' }).click();
}

test('a starter topic is previewed in Spanish without being added', async ({ page, clinician }) => {
    await clinician.signIn(page);
    await openStarterLibrary(page);
    await page.getByRole('button', { name: /^Asthma/ }).click();
    await page.getByRole('radio', { name: 'Spanish' }).click();

    await expect(page.getByText('Model-written, not clinically reviewed').filter({ visible: true })).toBeVisible();
    await expect(page.getByRole('region', { name: 'Sources' }).getByRole('button').first()).toBeVisible();
    await page.getByRole('region', { name: 'Videos' }).getByRole('button').click();
    await expect(page.locator('video')).toHaveJSProperty('videoWidth', 720);
    await page.keyboard.press('Escape');
    await page.getByRole('radio', { name: 'Article' }).click();
    await expect(page.getByRole('heading', { name: 'Qué hacer hoy' })).toBeVisible();
    await expect(page.locator('.article img')).toHaveJSProperty('naturalWidth', 480);
    await page.getByRole('radio', { name: 'Quiz' }).click();
    await expect(page.getByText('Correct answer')).toHaveCount(6);
    expect(await clinician.fetchRecords('disorders')).toEqual([]);
});

test('adding a topic on two devices before they sync makes one copy', async ({ page, clinician, openDevice }) => {
    const pages = [page, await openDevice()];
    for (const devicePage of pages) {
        await clinician.signIn(devicePage);
        await openStarterLibrary(devicePage);
        await devicePage.route('/sync', (route) => route.abort('internetdisconnected'));
        await devicePage.getByRole('button', { name: 'Add Asthma' }).click();
        await devicePage.getByRole('button', { name: 'Added: open Asthma' }).click();
        await expect(devicePage.getByRole('img', { name: 'Pending' }).first()).toBeVisible();
    }

    for (const devicePage of pages) {
        await devicePage.unroute('/sync');
        await devicePage.reload();
        await expect(devicePage.getByRole('img', { name: 'Synced' })).toBeVisible();
        await expect(devicePage.getByText('Model-written, not clinically reviewed')).toBeVisible();
    }

    expect(await clinician.fetchRecords('disorders')).toMatchObject([{ name: 'Asthma' }]);
    expect(await clinician.fetchRecords('resources')).toHaveLength(4);
    expect(await clinician.fetchRecords('programmes')).toHaveLength(1);
    expect((await clinician.http.get('/media')).data.ids).toHaveLength(2);
});
