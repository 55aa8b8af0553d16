// Switches one device's network off and on.

import { expect, type BrowserContext, type Page } from '@playwright/test';

const PRECACHE_TIMEOUT_MS = 60_000;
const REGISTRATION_KEY = 'test.registerServiceWorker';

/** Precaching is costly, so the app's registration stays pending until the test calls `waitForServiceWorker`. */
export async function deferServiceWorker(context: BrowserContext) {
    await context.addInitScript((key) => {
        if (window !== window.top || !location.protocol.startsWith('http')) {
            return;
        }
        const registerWorker = navigator.serviceWorker.register.bind(navigator.serviceWorker);
        navigator.serviceWorker.register = async (...registerArguments) => {
            if (localStorage.getItem(key) === null) {
                await new Promise((resolve) => window.addEventListener(key, resolve));
            }
            return registerWorker(...registerArguments);
        };
    }, REGISTRATION_KEY);
}

/** The service worker takes control of the page once it has precached the whole app. */
export async function waitForServiceWorker(page: Page) {
    await page.evaluate((key) => {
        localStorage.setItem(key, 'true');
        window.dispatchEvent(new Event(key));
    }, REGISTRATION_KEY);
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
