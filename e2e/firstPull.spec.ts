// Screens on a device that goes offline before its first pull has finished.

import { expect, test } from '@/e2e/support/fixtures';
import { getVisibleText } from '@/e2e/support/locators';

const LIBRARY_TITLE = "Your library hasn't reached this device";
const RECORDS_TITLE = "Your records aren't all on this device yet";
const SCREENS = [
    { url: '/programmes', heading: 'Programmes', expectedTitle: LIBRARY_TITLE },
    { url: '/measures', heading: 'Measures', expectedTitle: LIBRARY_TITLE },
    { url: '/settings/deleted', heading: 'Recently deleted', expectedTitle: RECORDS_TITLE },
    { url: '/sync-status', heading: 'Sync status', expectedTitle: RECORDS_TITLE },
];

for (const { url, heading, expectedTitle } of SCREENS) {
    test(`offline before the first pull, ${heading} reports the missing records`, async ({ page, clinician }) => {
        // The handler never responds, so the pull stays pending.
        await page.route(/\/sync\?/, () => undefined);
        await clinician.signIn(page);
        await page.goto(url);
        await page.getByRole('heading', { name: heading, exact: true }).waitFor();

        await page.context().setOffline(true);

        await expect(getVisibleText(page, expectedTitle)).toBeVisible();
    });
}
