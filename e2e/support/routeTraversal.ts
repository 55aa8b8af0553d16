// Opens every route of the catalog, its main sheets and the lock screen in turn, for a test that checks each one.

import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { openApiSession } from '@/dev/seed/apiSession';
import type { TAppServer } from '@/e2e/support/appServer';
import { getButton } from '@/e2e/support/locators';
import {
    closeSheet,
    enterDemoPatientMode,
    openScreen,
    openSheet,
    seedRouteCatalog,
    waitForScreen,
} from '@/e2e/support/screens';
import { expectHome, submitSignIn } from '@/e2e/support/signIn';
import type { IRouteEntry } from '@/test/support/routeCatalog';

type TScreenCheck = (page: Page, screenName: string) => Promise<void>;

const PIN = '2468';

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

async function checkScreens(page: Page, screensByName: Record<string, IRouteEntry>, checkScreen: TScreenCheck) {
    for (const [screenName, routeEntry] of Object.entries(screensByName)) {
        await openScreen(page, routeEntry);
        await checkScreen(page, screenName);
        for (const buttonName of SHEET_BUTTONS_BY_SCREEN[screenName] ?? []) {
            await openSheet(page, buttonName);
            await checkScreen(page, `${screenName}, sheet ${buttonName}`);
            await closeSheet(page);
        }
    }
}

/** Signs in to a new account with the demo clinic, and ends in Patient mode. */
export async function checkEveryRoute(page: Page, server: TAppServer, checkScreen: TScreenCheck) {
    const email = `${randomUUID()}@clinic.example`;
    const { http } = await openApiSession(server, email);
    const routeCatalog = await seedRouteCatalog(http);

    await page.goto(routeCatalog.publicScreens.signIn.url);
    await waitForScreen(page, routeCatalog.publicScreens.signIn);
    await checkScreen(page, 'signIn');

    await submitSignIn(page, server, email);
    await waitForScreen(page, routeCatalog.publicScreens.welcome);
    await checkScreen(page, 'welcome');

    await page.getByRole('textbox', { name: 'Display name' }).fill('Dr. Ada Reyes');
    await getButton(page, 'Continue').click();
    await page.getByRole('textbox', { name: 'Choose a 4-digit PIN' }).fill(PIN);
    await page.getByRole('textbox', { name: 'Repeat the PIN' }).fill(PIN);
    await expectHome(page);
    await checkScreens(page, routeCatalog.clinicianScreens, checkScreen);

    await openScreen(page, routeCatalog.clinicianScreens.settings);
    await getButton(page, 'Lock now').click();
    const pinField = page.getByRole('textbox', { name: 'Enter your PIN' });
    await pinField.waitFor();
    await checkScreen(page, 'lock');
    await pinField.fill(PIN);
    await pinField.waitFor({ state: 'hidden' });

    await enterDemoPatientMode(page, routeCatalog);
    await checkScreens(page, routeCatalog.patientModeScreens, checkScreen);
}
