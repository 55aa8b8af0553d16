// Every route on a small phone, with the browser's font size setting at 200%.

import type { Page } from '@playwright/test';

import { expect, test } from '@/e2e/support/fixtures';
import { listLayoutFaults } from '@/e2e/support/layoutFaults';
import { checkEveryRoute } from '@/e2e/support/routeTraversal';

const DOUBLED_FONT_SIZE_PX = 32;

test.use({ viewport: { width: 360, height: 740 } });

test.beforeEach(async ({ page }) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Page.setFontSizes', { fontSizes: { standard: DOUBLED_FONT_SIZE_PX } });
});

async function expectNoLayoutFaults(page: Page, screenName: string) {
    expect.soft(await listLayoutFaults(page), screenName).toEqual([]);
}

test('body text follows the font size setting', async ({ page }) => {
    await page.goto('/sign-in');

    await expect(page.getByText("We'll e-mail you a code.")).toHaveCSS('font-size', `${DOUBLED_FONT_SIZE_PX}px`);
});

test('no screen overflows the viewport or clips its text', async ({ page, server }) => {
    await checkEveryRoute(page, server, expectNoLayoutFaults);
});
