// Runs axe's WCAG 2.2 A and AA rules on every route and on the main sheets, in both themes.

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { expect, test } from '@/e2e/support/fixtures';
import { checkEveryRoute } from '@/e2e/support/routeTraversal';

/** The test loads axe once. `AxeBuilder` would otherwise evaluate its whole source before each analysis. */
const PRELOADED_AXE_SOURCE = 'void 0';
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Each theme runs in a different layout, which covers both layouts in two passes. */
const DISPLAY_OPTIONS = [
    { colorScheme: 'light', viewport: { width: 390, height: 844 } },
    { colorScheme: 'dark', viewport: { width: 1280, height: 800 } },
] as const;

async function expectNoViolations(page: Page, screenName: string) {
    // Legacy mode runs the same rules without opening a second page for each analysis.
    const { violations } = await new AxeBuilder({ page, axeSource: PRELOADED_AXE_SOURCE })
        .options({ resultTypes: ['violations'] })
        .withTags(WCAG_TAGS)
        .setLegacyMode()
        .analyze();
    const failures = violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
    );
    expect.soft(failures, screenName).toEqual([]);
}

for (const displayOptions of DISPLAY_OPTIONS) {
    test.describe(`${displayOptions.colorScheme} theme`, () => {
        test.use(displayOptions);

        test('no screen violates WCAG 2.2 AA', async ({ page, server }) => {
            test.slow();
            await page.addInitScript(axe.source);
            await checkEveryRoute(page, server, expectNoViolations);
        });
    });
}
