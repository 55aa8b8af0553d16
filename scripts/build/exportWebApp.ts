// Exports the browser app with Metro.

import { execFileSync } from 'node:child_process';

import { copyPdfjsAssets } from '@/scripts/copyPdfjsAssets';
import { EXPO_CLI_PATH } from '@/scripts/expoCli';

export async function exportWebApp(outputDirectory: string): Promise<void> {
    await copyPdfjsAssets();
    execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', '--platform', 'web', '--output-dir', outputDirectory], {
        stdio: 'inherit',
        // The browser app calls its own origin, whatever address the shell or `.env` sets for a phone build.
        env: { ...process.env, EXPO_PUBLIC_API_URL: undefined, EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1' },
    });
}
