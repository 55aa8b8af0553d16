// Runs Expo's development server as a child process. It serves the browser app and a phone's development build.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import type { IDevSettings } from '@/dev/devSettings';
import { isPortInUse } from '@/dev/ports';
import { copyPdfjsAssets } from '@/scripts/copyPdfjsAssets';
import { EXPO_CLI_PATH } from '@/scripts/expoCli';

const POLL_INTERVAL_MS = 200;

interface IExpoOptions {
    stopSignal: AbortSignal;
    onListening: () => void;
}

/** Resolves with the exit code once Expo has stopped, by `stopSignal` or by Ctrl-C in its own terminal interface. */
export async function runExpoServer(settings: IDevSettings, options: IExpoOptions): Promise<number> {
    const { apiPort, expoPort, lanAddress } = settings;
    const { stopSignal, onListening } = options;
    const hostname = lanAddress ?? 'localhost';
    await copyPdfjsAssets();
    if (stopSignal.aborted) {
        return 0;
    }

    const expoArguments = ['start', '--dev-client', '--port', String(expoPort), lanAddress ? '--lan' : '--localhost'];
    const expo = spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
        stdio: 'inherit',
        env: {
            ...process.env,
            EXPO_PUBLIC_API_URL: `http://${hostname}:${apiPort}`,
            REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
            // There is no service worker here, so a screen opens offline only if it is in the first bundle.
            EXPO_NO_METRO_LAZY: '1',
            // The project uses none of Expo's hosted services.
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
        },
    });
    const exit = once(expo, 'exit');
    stopSignal.addEventListener('abort', () => expo.kill());

    while (expo.exitCode === null && expo.signalCode === null) {
        if (await isPortInUse(expoPort)) {
            onListening();
            break;
        }
        await setTimeout(POLL_INTERVAL_MS);
    }
    await exit;
    return stopSignal.aborted ? 0 : (expo.exitCode ?? 1);
}
