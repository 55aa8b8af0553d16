// Retakes the user guide's screenshots from the demo clinic. It runs against dist/, so `npm run build` comes first.

import { chromium, type Page } from '@playwright/test';

import { startAppServer } from '@/e2e/support/appServer';
import { getButton } from '@/e2e/support/locators';
import { getSection } from '@/e2e/support/profile';
import { submitSignIn } from '@/e2e/support/signIn';
import { enterDemoPatientMode, openScreen, seedRouteCatalog, waitForScreen } from '@/e2e/support/screens';
import { getChromiumLaunchOptions } from '@/scripts/chromium';
import { loadEnvFile } from '@/scripts/loadEnvFile';
import type { IRouteEntry, TRouteCatalog } from '@/test/support/routeCatalog';
import { createTestClinician } from '@/test/support/testClinician';

const OUTPUT_DIRECTORY = 'docs/user/screenshots';
const PHONE_VIEWPORT = { width: 390, height: 844 };
const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
/** Charts and transitions are animated in JavaScript, which Playwright's screenshot does not wait for. */
const ANIMATION_DELAY_MS = 1000;

async function saveScreenshot(page: Page, name: string): Promise<void> {
    const filePath = `${OUTPUT_DIRECTORY}/${name}.png`;
    await page.mouse.move(0, 0);
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    await page.screenshot({ path: filePath });
    console.log(filePath);
}

async function captureScreen(page: Page, routeEntry: IRouteEntry, name: string): Promise<void> {
    await openScreen(page, routeEntry);
    await saveScreenshot(page, name);
}

async function captureClinicianScreens(page: Page, { clinicianScreens }: TRouteCatalog): Promise<void> {
    await saveScreenshot(page, 'home-desk');
    await page.setViewportSize(PHONE_VIEWPORT);
    await saveScreenshot(page, 'home');
    await captureScreen(page, clinicianScreens.profile, 'profile');
    await getSection(page, 'Assessments').evaluate((section) => section.scrollIntoView());
    await saveScreenshot(page, 'assessments');
    await captureScreen(page, clinicianScreens.visit, 'visit');
    await captureScreen(page, clinicianScreens.disorders, 'disorders');
    await captureScreen(page, clinicianScreens.starterLibrary, 'starter-library');
    await captureScreen(page, clinicianScreens.programme, 'programme');
}

async function capturePatientModeScreens(page: Page, routeCatalog: TRouteCatalog): Promise<void> {
    await enterDemoPatientMode(page, routeCatalog);
    await saveScreenshot(page, 'patient-mode');
    await openScreen(page, routeCatalog.patientModeScreens.quiz);
    await page.getByRole('radio').last().click();
    await getButton(page, 'Check answer').click();
    await saveScreenshot(page, 'quiz');
}

async function captureScreenshots(): Promise<void> {
    loadEnvFile();
    const browser = await chromium.launch(getChromiumLaunchOptions());
    const server = await startAppServer();
    try {
        const clinician = await createTestClinician(server);
        const routeCatalog = await seedRouteCatalog(clinician.http);
        const page = await browser.newPage({ viewport: DESKTOP_VIEWPORT, locale: 'en-US' });
        await page.goto(server.url);
        await submitSignIn(page, server, clinician.email);
        await waitForScreen(page, routeCatalog.clinicianScreens.home);
        await captureClinicianScreens(page, routeCatalog);
        await capturePatientModeScreens(page, routeCatalog);
    } finally {
        await browser.close();
        await server.close();
    }
}

void captureScreenshots();
