// Locates the installed Chromium for Playwright, which downloads no browser in this project.

import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

/** Preferred where it is installed, because it renders no browser interface for each test. */
const HEADLESS_SHELL_NAME = 'chromium-headless-shell';
const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium(executableNames: string[]): string {
    const searchDirectories = (process.env.PATH ?? '').split(path.delimiter);
    const candidates = executableNames.flatMap((name) =>
        searchDirectories.map((directory) => path.join(directory, name)),
    );
    const executablePath = process.env.CHROMIUM_PATH || candidates.find((candidate) => existsSync(candidate));
    if (executablePath === undefined) {
        throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH in .env.');
    }
    return executablePath;
}

export function getChromiumLaunchOptions({ needsFullBrowser = false } = {}): LaunchOptions {
    const executableNames = needsFullBrowser ? BROWSER_NAMES : [HEADLESS_SHELL_NAME, ...BROWSER_NAMES];
    return { executablePath: findChromium(executableNames), args: ['--disable-gpu', '--disable-quic'] };
}
