// Opens the screens of the route catalog, and their sheets, in a browser.

import { expect, type Page } from '@playwright/test';
import type { AxiosInstance } from 'axios';

import { buildDemoClinic } from '@/dev/demo/demoClinic';
import { uploadDemoMedia } from '@/dev/demo/demoMedia';
import { pushSeed } from '@/dev/seed/pushSeed';
import { getButton } from '@/e2e/support/locators';
import { buildRouteCatalog, type IRouteEntry, type TRouteCatalog } from '@/test/support/routeCatalog';

/** Adds the demo clinic to the account of `http`. */
export async function seedRouteCatalog(http: AxiosInstance) {
    const demo = buildDemoClinic(new Date());
    await pushSeed(http, demo);
    await uploadDemoMedia(http);
    return buildRouteCatalog(demo);
}

export async function waitForScreen(page: Page, { heading }: IRouteEntry) {
    await page.getByRole('heading', { name: heading, exact: true }).first().waitFor();
    const spinners = page.locator('[role=progressbar]:not([aria-valuenow]):visible');
    await spinners.first().waitFor({ state: 'hidden' });
}

/** Navigates through the History API, since `page.goto` would restart the app. */
export async function openScreen(page: Page, routeEntry: IRouteEntry) {
    await page.evaluate((url) => {
        history.pushState(null, '', url);
        // The timer keeps app code out of `evaluate`, which is exempt from the Content Security Policy.
        setTimeout(() => dispatchEvent(new PopStateEvent('popstate')));
    }, routeEntry.url);
    await waitForScreen(page, routeEntry);
}

export async function enterDemoPatientMode(page: Page, routeCatalog: TRouteCatalog) {
    await openScreen(page, routeCatalog.patientModeEntry);
    await getButton(page, 'Start Patient mode').click();
    await waitForScreen(page, routeCatalog.patientModeScreens.tasks);
}

export async function openSheet(page: Page, buttonName: string | RegExp) {
    await getButton(page, buttonName).first().click();
    // A trial click waits until the button has stopped moving.
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click({ trial: true });
}

export async function closeSheet(page: Page) {
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
}
