// Switches one device's network off and on.

import { expect, type Page } from '@playwright/test';

const PRECACHE_TIMEOUT_MS = 60_000;

/** The service worker takes control of the page once it has precached the whole app. */
export async function waitForServiceWorker(page: Page) {
    await expect
        .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), {
            timeout: PRECACHE_TIMEOUT_MS,
            intervals: [100],
        })
        .toBe('activated');
}

export async function goOffline(page: Page) {
    await waitForServiceWorker(page);
    await page.context().setOffline(true);
}

export async function goOnline(page: Page) {
    await page.context().setOffline(false);
}
