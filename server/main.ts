// The production entry point, which `npm start` runs.

import type { Logger } from 'pino';

import type { IRunningServer } from '@/server/httpServer';
import { createLogger } from '@/server/logger';
import { createSmtpMailer } from '@/server/mail/smtpMailer';
import { readSettings } from '@/server/settings';
import { startServer } from '@/server/startServer';

/** Bounds a shutdown that an unreachable database would otherwise block. */
const EXIT_TIMEOUT_MS = 20_000;

/** Replaces Node's default handlers, which print the error's message. */
function logUnhandledErrors(logger: Logger): void {
    // Not fatal, since pg-boss leaves a rejection unhandled when the database is lost at the end of a job.
    process.on('unhandledRejection', (error) => logger.error({ err: error }, 'unhandled rejection'));
    process.on('uncaughtException', (error) => {
        logger.fatal({ err: error }, 'uncaught exception');
        process.exit(1);
    });
}

function waitForStopSignal(): Promise<NodeJS.Signals> {
    return new Promise((resolve) => {
        process.on('SIGTERM', resolve);
        process.on('SIGINT', resolve);
    });
}

function describeStartError(error: unknown): string {
    const { message, code, cause } = error as NodeJS.ErrnoException;
    const description = message || String(code);
    return cause === undefined ? description : `${description}\n${describeStartError(cause)}`;
}

async function stopServer(server: IRunningServer, logger: Logger): Promise<void> {
    logger.info('server stopping');
    setTimeout(() => process.exit(1), EXIT_TIMEOUT_MS);
    try {
        await server.close();
        logger.info('server stopped');
        process.exit(0);
    } catch (error) {
        logger.error({ err: error }, 'server failed to stop gracefully');
        process.exit(1);
    }
}

async function runServer(): Promise<void> {
    const { config, smtp, logLevel } = readSettings(process.env);
    const logger = createLogger(logLevel);
    logUnhandledErrors(logger);

    const server = await startServer({ config, mailer: createSmtpMailer(smtp), logger });
    const stopSignal = waitForStopSignal();
    logger.info({ host: config.host, port: server.port, tls: config.tls !== undefined }, 'server listening');

    await stopSignal;
    await stopServer(server, logger);
}

runServer().catch((error: unknown) => {
    process.stderr.write(`Kenwell cannot start.\n${describeStartError(error)}\n`);
    process.exit(1);
});
