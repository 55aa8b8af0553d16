// `npm run dev`: runs the real server with a local mail sender and a demo clinic, beside Expo's development server.

import { DEMO_LOGIN, ensureDemoClinic } from '@/dev/demo/demoAccount';
import { prepareDevDatabase } from '@/dev/devDatabase';
import { readDevSettings, type IDevSettings } from '@/dev/devSettings';
import { runExpoServer } from '@/dev/expoServer';
import { LocalMailer } from '@/dev/localMailer';
import { assertPortIsFree } from '@/dev/ports';
import { SetupError } from '@/dev/setupError';
import { loadEnvFile } from '@/scripts/loadEnvFile';
import { createLogger } from '@/server/logger';
import { startServer } from '@/server/startServer';

function createStopSignal(): AbortSignal {
    const controller = new AbortController();
    for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
        process.on(signalName, () => controller.abort());
    }
    return controller.signal;
}

function printInstructions({ expoPort, lanAddress }: IDevSettings): void {
    const phoneInstructions = lanAddress
        ? `open http://${lanAddress}:${expoPort} in the development build`
        : 'start with "npm run dev -- --lan"';
    const lines = [
        `Kenwell is running at http://localhost:${expoPort}`,
        `  Demo clinic: sign in as ${DEMO_LOGIN.email} (PIN ${DEMO_LOGIN.pin}). Any other address starts empty.`,
        `  On a phone:  ${phoneInstructions}.`,
        '  The first page load compiles the app, which can take a few minutes.',
        '  Sign-in codes are printed here. Press Ctrl-C to stop.',
    ];
    console.log(`\n${lines.join('\n')}\n`);
}

/** Resolves with the exit code. */
async function runDevServers(): Promise<number> {
    loadEnvFile();
    const settings = readDevSettings(process.argv.slice(2), process.env);
    const { apiPort, expoPort, lanAddress, mediaDirectory } = settings;
    await assertPortIsFree(apiPort, 'PORT');
    await assertPortIsFree(expoPort, 'EXPO_PORT');
    const databaseUrl = await prepareDevDatabase(settings);

    const stopSignal = createStopSignal();
    const mailer = new LocalMailer();
    const server = await startServer({
        config: {
            databaseUrl,
            mediaDirectory,
            host: lanAddress ? '0.0.0.0' : '127.0.0.1',
            port: apiPort,
            allowedOrigins: [`http://localhost:${expoPort}`, `http://127.0.0.1:${expoPort}`],
        },
        mailer,
        logger: createLogger('warn'),
    });
    try {
        await ensureDemoClinic(server, mailer);
        mailer.on('code', (email, code) => console.log(`Sign-in code for ${email}: ${code}`));
        return await runExpoServer(settings, { stopSignal, onListening: () => printInstructions(settings) });
    } finally {
        await server.close();
    }
}

runDevServers().then(
    (exitCode) => process.exit(exitCode),
    (error: unknown) => {
        console.error(error instanceof SetupError ? error.message : error);
        process.exit(1);
    },
);
