// Locates the installed Chromium for Playwright, which downloads no browser in this project.

import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

/** The headless shell comes first, because it renders no browser interface for each test. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium(): string {
    const searchDirectories = (process.env.PATH ?? '').split(path.delimiter);
    const candidates = EXECUTABLE_NAMES.flatMap((name) =>
        searchDirectories.map((directory) => path.join(directory, name)),
    );
    const executablePath = process.env.CHROMIUM_PATH || candidates.find((candidate) => existsSync(candidate));
    if (executablePath === undefined) {
        throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH in .env.');
    }
    return executablePath;
}

export function getChromiumLaunchOptions(): LaunchOptions {
    return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };
}
