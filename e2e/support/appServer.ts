// Runs the built server as `npm start` does, with a database, a media directory and an SMTP server of its own.

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTestDatabase } from '@/test/support/serverDatabase';
import { spawnServer } from '@/test/support/serverProcess';
import { startSmtpServer } from '@/test/support/serverSmtp';

export type TAppServer = Awaited<ReturnType<typeof startAppServer>>;

/** `settings` replaces the default environment variables, also after a restart. */
export async function startAppServer(settings: Record<string, string> = {}) {
    const database = await createTestDatabase();
    const smtpServer = await startSmtpServer();
    const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'kenwell-media-'));
    const environment = {
        DATABASE_URL: database.url,
        SMTP_URL: smtpServer.url,
        MAIL_FROM: 'kenwell@clinic.example',
        MEDIA_DIR: mediaDirectory,
        WEB_DIR: 'dist/web',
        HOST: '127.0.0.1',
        PORT: '0',
        TRUST_PROXY: 'loopback',
        ...settings,
    };
    let serverProcess: ReturnType<typeof spawnServer>;
    let isRunningWithDefaults = false;

    /** A restart uses the same port, so that open pages keep their origin. */
    async function startProcess(overrides: Record<string, string> = {}) {
        serverProcess = spawnServer({ ...environment, ...overrides }, ['dist/server/main.js']);
        environment.PORT = String(await serverProcess.waitForPort());
        isRunningWithDefaults = Object.keys(overrides).length === 0;
    }

    async function stopProcess(signal: NodeJS.Signals = 'SIGTERM') {
        isRunningWithDefaults = false;
        serverProcess.sendSignal(signal);
        await serverProcess.waitForExitCode();
    }

    /** Undoes a test's `stop` or `start` overrides, and clears the rate limits that all tests would share. */
    async function resetServer() {
        if (!isRunningWithDefaults) {
            await stopProcess('SIGKILL');
            await startProcess();
        }
        await database.query('delete from rate_limits');
    }

    async function closeServer() {
        await stopProcess('SIGKILL');
        await Promise.all([smtpServer.close(), database.drop(), rm(mediaDirectory, { recursive: true, force: true })]);
    }

    /** The mail has arrived by the time that `POST /auth/code` answers. */
    function getSignInCode(email: string) {
        const code = smtpServer.getLatestCode(email);
        if (!code) {
            throw new Error(`No sign-in code was sent to ${email}`);
        }
        return code;
    }

    try {
        await startProcess();
    } catch (error) {
        await closeServer();
        throw error;
    }
    const url = `http://127.0.0.1:${environment.PORT}`;
    const getLog = () => serverProcess.getOutput();
    const getPid = () => serverProcess.pid!;
    return {
        url,
        environment,
        database,
        mediaDirectory,
        getLog,
        getPid,
        getSignInCode,
        start: startProcess,
        stop: stopProcess,
        reset: resetServer,
        close: closeServer,
    };
}
