// Runs axe's WCAG 2.2 A and AA rules on every route and on the main sheets, in both themes.

import { randomUUID } from 'node:crypto';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { openApiSession } from '@/dev/seed/apiSession';
import { expect, test } from '@/e2e/support/fixtures';
import { getButton } from '@/e2e/support/locators';
import { expectHome, submitSignIn } from '@/e2e/support/signIn';
import {
    closeSheet,
    enterDemoPatientMode,
    openScreen,
    openSheet,
    seedRouteCatalog,
    waitForScreen,
} from '@/e2e/support/screens';
import type { IRouteEntry } from '@/test/support/routeCatalog';

const PIN = '2468';
/** The test loads axe once. `AxeBuilder` would otherwise evaluate its whole source before each analysis. */
const PRELOADED_AXE_SOURCE = 'void 0';
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Each theme runs in a different layout, which covers both layouts in two passes. */
const DISPLAY_OPTIONS = [
    { colorScheme: 'light', viewport: { width: 390, height: 844 } },
    { colorScheme: 'dark', viewport: { width: 1280, height: 800 } },
] as const;

const SHEET_BUTTONS_BY_SCREEN: Record<string, (string | RegExp)[]> = {
    home: [/^Record what you did/],
    profile: [
        'More actions: Amara Nwosu',
        'Add disorder',
        'Assign activity/resource',
        /^Understanding worry/,
        'Add appointment',
        'Add assessment',
        'Edit details',
    ],
    disorder: ['Assign to patient'],
    programme: ['Assign to patients'],
    measures: ['Add measure'],
    settings: [/^Request data deletion/],
    tasks: [/^Language and text/, 'Exit Patient mode'],
};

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

async function checkScreens(page: Page, screensByName: Record<string, IRouteEntry>) {
    for (const [screenName, routeEntry] of Object.entries(screensByName)) {
        await openScreen(page, routeEntry);
        await expectNoViolations(page, screenName);
        for (const buttonName of SHEET_BUTTONS_BY_SCREEN[screenName] ?? []) {
            await openSheet(page, buttonName);
            await expectNoViolations(page, `${screenName}, sheet ${buttonName}`);
            await closeSheet(page);
        }
    }
}

for (const displayOptions of DISPLAY_OPTIONS) {
    test.describe(`${displayOptions.colorScheme} theme`, () => {
        test.use(displayOptions);

        test('no screen violates WCAG 2.2 AA', async ({ page, server }) => {
            test.slow();
            const email = `${randomUUID()}@clinic.example`;
            const { http } = await openApiSession(server, email);
            const routeCatalog = await seedRouteCatalog(http);
            await page.addInitScript(axe.source);

            await page.goto(routeCatalog.publicScreens.signIn.url);
            await waitForScreen(page, routeCatalog.publicScreens.signIn);
            await expectNoViolations(page, 'signIn');
            await submitSignIn(page, server, email);
            await waitForScreen(page, routeCatalog.publicScreens.welcome);
            await expectNoViolations(page, 'welcome');
            await page.getByRole('textbox', { name: 'Display name' }).fill('Dr. Ada Reyes');
            await getButton(page, 'Continue').click();
            await page.getByRole('textbox', { name: 'Choose a 4-digit PIN' }).fill(PIN);
            await page.getByRole('textbox', { name: 'Repeat the PIN' }).fill(PIN);
            await expectHome(page);

            await checkScreens(page, routeCatalog.clinicianScreens);
            await enterDemoPatientMode(page, routeCatalog);
            await checkScreens(page, routeCatalog.patientModeScreens);
        });
    });
}
