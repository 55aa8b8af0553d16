// What the server is built from. Every router and job receives these, and constructs none of them.

import type { Logger } from 'pino';

import type { IDatabase } from '@/server/db/database';
import type { IMailer } from '@/server/mail/mailer';
import type { IMediaStore } from '@/server/media/mediaStore';
import type { IRealtime } from '@/server/realtime/socketServer';

export interface IServerClock {
    getNow(): Date;
}

export interface IServerDependencies {
    database: IDatabase;
    mailer: IMailer;
    mediaStore: IMediaStore;
    /** The most that the files of one clinician may total. */
    mediaQuotaBytes: number;
    clock: IServerClock;
    logger: Logger;
}

export interface IServerContext extends IServerDependencies {
    realtime: IRealtime;
}
