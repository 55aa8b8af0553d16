// Starts the real server in the test's process, on a fresh database and media directory. Scheduled jobs do not run:
// a test calls a job's function with `server.context`.

import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findOrCreateClinician } from '@/server/account/clinicians';
import { createSession } from '@/server/auth/sessions';
import type { IServerDependencies } from '@/server/context';
import { openDatabase } from '@/server/db/database';
import { startHttpServer, type IHttpConfig } from '@/server/httpServer';
import { createLogger } from '@/server/logger';
import type { IMail } from '@/server/mail/mailer';
import { createMediaStore } from '@/server/media/mediaStore';
import { connectSocket, sendRequest, type IRequestOptions } from '@/test/support/serverClient';
import { createTestDatabase, type ITestDatabase } from '@/test/support/serverDatabase';

const MEDIA_QUOTA_BYTES = 1024 ** 3;

interface ITestServerOptions {
    /** An existing database, such as another instance's. `closeServer` does not drop it. */
    testDatabase?: ITestDatabase;
    /** An existing directory, such as another instance's. `closeServer` does not remove it. */
    mediaDirectory?: string;
    dependencies?: Partial<IServerDependencies>;
    config?: Partial<IHttpConfig>;
}

export type TTestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TTestSession = Awaited<ReturnType<TTestServer['signIn']>>;

/** A clock that runs in real time and can be moved forward. */
function createAdjustableClock() {
    let offsetMs = 0;
    return {
        getNow: () => new Date(Date.now() + offsetMs),
        advanceTime(durationMs: number) {
            offsetMs += durationMs;
        },
    };
}

export function createUniqueEmail(domain = 'clinic.example') {
    return `${randomUUID()}@${domain}`;
}

export async function startTestServer(options: ITestServerOptions = {}) {
    const testDatabase = options.testDatabase ?? (await createTestDatabase());
    const mediaDirectory = options.mediaDirectory ?? (await mkdtemp(path.join(tmpdir(), 'kenwell-media-')));
    const logLines: string[] = [];
    const sentMails: IMail[] = [];
    const clock = createAdjustableClock();
    const logger = createLogger('debug', { write: (line) => logLines.push(line) });
    const database = await openDatabase(testDatabase.url, logger);
    const mailer = { sendMail: async (mail: IMail) => void sentMails.push(mail) };
    const mediaStore = createMediaStore(mediaDirectory);
    const server = await startHttpServer(
        { database, mailer, mediaStore, mediaQuotaBytes: MEDIA_QUOTA_BYTES, clock, logger, ...options.dependencies },
        { host: '127.0.0.1', port: 0, trustProxy: ['loopback'], ...options.config },
    );
    const url = `http://127.0.0.1:${server.port}`;

    /** Creates a session without a code or rate limit. A second call with the same `email` is a second device. */
    async function signIn(email = createUniqueEmail(), deviceName = 'Test device') {
        const now = server.context.clock.getNow();
        const { clinician, token } = await database.withTransaction(async (transaction) => {
            const clinician = await findOrCreateClinician(transaction, email, now);
            return { clinician, token: await createSession(transaction, clinician.id, deviceName, now) };
        });
        return {
            email,
            token,
            clinician,
            ownerId: clinician.id,
            request: (method: string, requestPath: string, body?: unknown, headers?: Record<string, string>) =>
                sendRequest(url, method, requestPath, { token, body, headers }),
            connectSocket: () => connectSocket(url, token),
        };
    }

    async function closeServer() {
        await server.close();
        await database.close();
        if (options.testDatabase === undefined) {
            await testDatabase.drop();
        }
        if (options.mediaDirectory === undefined) {
            await rm(mediaDirectory, { recursive: true, force: true });
        }
    }

    return {
        url,
        context: server.context,
        testDatabase,
        mediaDirectory,
        clock,
        logLines,
        sentMails,
        request: (method: string, requestPath: string, requestOptions?: IRequestOptions) =>
            sendRequest(url, method, requestPath, requestOptions),
        signIn,
        close: closeServer,
    };
}
