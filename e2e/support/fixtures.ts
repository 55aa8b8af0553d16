// The `test` that every spec imports. Each worker runs one server, and each test gets an account of its own.

import { writeFile } from 'node:fs/promises';

import { test as baseTest, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';

import { startAppServer, type TAppServer } from '@/e2e/support/appServer';
import { BrowserMonitor } from '@/e2e/support/browserMonitor';
import { deferServiceWorker } from '@/e2e/support/network';
import { signInToHome } from '@/e2e/support/signIn';
import { createTestClinician, type TTestClinician } from '@/test/support/testClinician';

export { expect };

interface ITestFixtures {
    /** Fails the test on a console error or warning, or on a request to another host. */
    monitor: BrowserMonitor;
    /** A new account with a name and a PIN. `signIn` goes through the screens and ends on Home. */
    clinician: TTestClinician & { signIn(page: Page): Promise<void> };
    /** Opens a page in a browser profile of its own, with separate storage and network state. */
    openDevice(options?: BrowserContextOptions): Promise<Page>;
}

export const test = baseTest.extend<ITestFixtures, { server: TAppServer }>({
    server: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
        async ({}, provide) => {
            const server = await startAppServer();
            await provide(server);
            await server.close();
        },
        { scope: 'worker' },
    ],

    baseURL: async ({ server }, provide, testInfo) => {
        await server.reset();
        await provide(server.url);
        if (testInfo.status !== testInfo.expectedStatus) {
            await writeFile(testInfo.outputPath('server.log'), server.getLog());
        }
    },

    monitor: async ({ server }, provide) => {
        const monitor = new BrowserMonitor(server.url);
        await provide(monitor);
        expect(monitor.listViolations(), 'console output and requests to other hosts').toEqual([]);
    },

    context: async ({ context, monitor }, provide) => {
        monitor.watchContext(context);
        await deferServiceWorker(context);
        await provide(context);
    },

    clinician: async ({ server, baseURL }, provide) => {
        const clinician = await createTestClinician({ url: baseURL!, getSignInCode: server.getSignInCode });
        await provide({ ...clinician, signIn: (page) => signInToHome(page, server, clinician.email) });
    },

    openDevice: async ({ browser, monitor }, provide) => {
        const contexts: BrowserContext[] = [];
        await provide(async (options) => {
            const context = await browser.newContext(options);
            contexts.push(context);
            monitor.watchContext(context);
            await deferServiceWorker(context);
            return context.newPage();
        });
        await Promise.all(contexts.map((context) => context.close()));
    },
});
