// The browser tests. They run against dist/, so `npm run build` comes first.

import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';
import { loadEnvFile } from './scripts/loadEnvFile';

loadEnvFile();

export default defineConfig({
    testDir: 'e2e',
    testMatch: '*.spec.ts',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: 2,
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        launchOptions: getChromiumLaunchOptions(),
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
    },
});
