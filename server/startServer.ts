// Starts one whole instance: migrations, the HTTP server and the scheduled jobs.

import { access, constants, mkdir } from 'node:fs/promises';

import type { Logger } from 'pino';

import { BYTES_PER_MEGABYTE } from '@/domain/limits';
import type { IServerClock } from '@/server/context';
import { openDatabase } from '@/server/db/database';
import { startHttpServer, type IHttpConfig, type IRunningServer } from '@/server/httpServer';
import { SCHEDULED_JOBS } from '@/server/jobs/scheduledJobs';
import { startScheduler, type IScheduler } from '@/server/jobs/scheduler';
import type { IMailer } from '@/server/mail/mailer';
import { createMediaStore } from '@/server/media/mediaStore';

const DEFAULT_MEDIA_QUOTA_MEGABYTES = 10_240;
const SYSTEM_CLOCK: IServerClock = { getNow: () => new Date() };

export interface IServerConfig extends IHttpConfig {
    databaseUrl: string;
    mediaDirectory: string;
    mediaQuotaMegabytes?: number;
}

interface IStartOptions {
    config: IServerConfig;
    mailer: IMailer;
    logger: Logger;
}

async function prepareMediaDirectory(mediaDirectory: string): Promise<void> {
    try {
        await mkdir(mediaDirectory, { recursive: true, mode: 0o700 });
        await access(mediaDirectory, constants.W_OK);
    } catch (error) {
        throw new Error('MEDIA_DIR must be a directory that the server can write to.', { cause: error });
    }
}

export async function startServer({ config, mailer, logger }: IStartOptions): Promise<IRunningServer> {
    await prepareMediaDirectory(config.mediaDirectory);
    const mediaStore = createMediaStore(config.mediaDirectory);
    const mediaQuotaBytes = (config.mediaQuotaMegabytes ?? DEFAULT_MEDIA_QUOTA_MEGABYTES) * BYTES_PER_MEGABYTE;
    const database = await openDatabase(config.databaseUrl, logger);
    let httpServer: IRunningServer | undefined;
    let scheduler: IScheduler | undefined;

    async function closeServer(): Promise<void> {
        await Promise.all([httpServer?.close(), scheduler?.stop()]);
        await database.close();
    }

    try {
        httpServer = await startHttpServer(
            { database, mailer, mediaStore, mediaQuotaBytes, clock: SYSTEM_CLOCK, logger },
            config,
        );
        scheduler = await startScheduler(httpServer.context, SCHEDULED_JOBS);
        return { ...httpServer, close: closeServer };
    } catch (error) {
        await closeServer();
        throw error;
    }
}
