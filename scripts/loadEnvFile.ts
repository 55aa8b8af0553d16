// The dev entry point and the tests read their settings from an optional `.env` file.

import { existsSync } from 'node:fs';

/** Adds the variables of `.env` to `process.env`. A variable that is already set keeps its value. */
export function loadEnvFile(): void {
    if (existsSync('.env')) {
        process.loadEnvFile('.env');
    }
}
