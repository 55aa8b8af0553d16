// The browser app opens with no network, can be installed, and updates without losing an edit.

import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { buildUpdate } from '@/domain/records';
import type { TAppServer } from '@/e2e/support/appServer';
import { expect, test } from '@/e2e/support/fixtures';
import { goOffline, waitForServiceWorker } from '@/e2e/support/network';
import { expectHome } from '@/e2e/support/signIn';
import { addServiceWorker } from '@/scripts/build/addServiceWorker';
import { getChromiumLaunchOptions } from '@/scripts/chromium';

const NOT_PRECACHED_PATTERN = /^(metadata\.json|sw\.js)$/;
const NEW_VERSION_SELECTOR = 'html[data-version="next"]';

/** Restarts the server with a copy of the browser app whose index.html differs, and has `page` download it. */
async function deployNewVersion(server: TAppServer, page: Page) {
    const webDirectory = test.info().outputPath('web');
    await cp('dist/web', webDirectory, { recursive: true });
    const htmlFile = path.join(webDirectory, 'index.html');
    await writeFile(htmlFile, (await readFile(htmlFile, 'utf8')).replace('<html', '<html data-version="next"'));
    await addServiceWorker(webDirectory);
    await server.stop();
    await server.start({ WEB_DIR: webDirectory });

    await page.evaluate(async () => (await navigator.serviceWorker.ready).update());
    await expect
        .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
        .toBe('installed');
}

function listCachedPaths(page: Page) {
    return page.evaluate(async () => {
        const cacheNames = await caches.keys();
        const requests = await Promise.all(cacheNames.map(async (name) => (await caches.open(name)).keys()));
        return requests.flat().map(({ url }) => decodeURIComponent(new URL(url).pathname));
    });
}

test('with no network, the app reloads and opens a screen that it has not shown before', async ({
    page,
    clinician,
}) => {
    await clinician.signIn(page);
    await goOffline(page);

    await page.reload();
    await expectHome(page);
    await page.goto('/settings');

    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('the cache holds every file of the app and no API response', async ({ page, clinician }) => {
    const builtPaths = (await readdir('dist/web', { recursive: true }))
        .filter((file) => path.extname(file) !== '' && !NOT_PRECACHED_PATTERN.test(file))
        .map((file) => `/${file}`);

    await clinician.signIn(page);
    await waitForServiceWorker(page);
    await page.reload();
    await expectHome(page);

    expect(builtPaths).toContain('/pdfjs/pdf.worker.min.mjs');
    expect((await listCachedPaths(page)).sort()).toEqual(builtPaths.sort());
});

test('a navigation to an API path reaches the server', async ({ page }) => {
    await page.goto('/');
    await waitForServiceWorker(page);

    const response = await page.goto('/health');

    expect(response.headers()['content-type']).toContain('application/json');
});

test('Chromium finds the app installable', async ({ baseURL }) => {
    // No app is installable in Playwright's usual incognito context, and the headless shell does not check at all.
    const context = await chromium.launchPersistentContext('', getChromiumLaunchOptions({ needsFullBrowser: true }));
    const page = await context.newPage();
    await page.goto(baseURL);
    const session = await context.newCDPSession(page);

    const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
    await context.close();

    expect(installabilityErrors).toEqual([]);
});

test.describe('a new version', () => {
    test.beforeEach(async ({ page, clinician, monitor }) => {
        // The deployment restarts the server.
        monitor.allowConsoleMessage(/ERR_CONNECTION_(REFUSED|RESET)/);
        await clinician.signIn(page);
        await waitForServiceWorker(page);
    });

    test('does not interrupt a form', async ({ page, server }) => {
        await page.getByRole('button', { name: 'Open settings' }).click();
        await page.getByRole('button', { name: 'Crisis contact' }).click();
        await page.getByRole('textbox', { name: 'Whom to contact' }).fill('Duty nurse');

        await deployNewVersion(server, page);

        await expect(page.getByRole('textbox', { name: 'Whom to contact' })).toHaveValue('Duty nurse');
        await expect(page.getByText('Update now')).toBeHidden();
    });

    test('keeps two pending edits', async ({ page, clinician, server }) => {
        await clinician.seedRecords((seed) => {
            seed.applyBuilder((patient) => [buildUpdate('patients', patient, { deleted: true })], seed.addPatient());
        });
        await page.route('/sync', (route) => route.abort('internetdisconnected'));
        // Playwright does not route the requests of a document that a service worker claimed after it had loaded.
        await page.reload();
        await page.getByRole('button', { name: 'Open settings' }).click();
        await page.getByRole('button', { name: 'Crisis contact' }).click();
        await page.getByRole('textbox', { name: 'Whom to contact' }).fill('Duty nurse');
        await page.getByRole('button', { name: 'Save' }).click();
        await page.getByRole('button', { name: 'Recently deleted' }).click();
        await page.getByRole('button', { name: 'Restore: Maya Okafor' }).click();
        await expect(page.getByText('Restored: Maya Okafor').first()).toBeVisible();
        await page.goto('/');

        await deployNewVersion(server, page);
        await page.getByRole('button', { name: 'Update now' }).click();

        await expect(page.locator(NEW_VERSION_SELECTOR)).toBeAttached();
        await page.goto('/sync-status');
        await expect(page.getByText("2 changes haven't synced")).toBeVisible();
        await page.unroute('/sync');
        await page.getByRole('button', { name: 'Sync now' }).click();
        await expect(page.getByText('All your changes are synced')).toBeVisible();
        expect(await clinician.fetchRecords('clinicSettings')).toMatchObject([{ crisisContact: 'Duty nurse' }]);
        expect(await clinician.fetchRecords('patients')).toMatchObject([{ deleted: false }]);
    });
});
