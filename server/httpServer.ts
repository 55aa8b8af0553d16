// Serves the Express app and socket.io on one port, and closes both gracefully.

import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';

import { HOUR_MS } from '@/domain/durations';
import { createApp, type IAppConfig } from '@/server/app';
import type { IServerContext, IServerDependencies } from '@/server/context';
import { startSocketServer } from '@/server/realtime/socketServer';

const SERVER_OPTIONS: http.ServerOptions = {
    // Long enough to upload the largest video at 0.5 Mbit/s.
    requestTimeout: HOUR_MS,
    // Longer than the 60 s for which proxies commonly reuse an idle connection.
    keepAliveTimeout: 65_000,
};
const INACTIVITY_TIMEOUT_MS = 120_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface IHttpConfig extends IAppConfig {
    host: string;
    /** 0 selects a free port. */
    port: number;
    /** The certificate chain and private key, in PEM. */
    tls?: { cert: Buffer; key: Buffer };
}

export interface IRunningServer {
    port: number;
    context: IServerContext;
    /** Stops accepting connections, and gives requests in progress 10 s to finish. */
    close(): Promise<void>;
}

export async function startHttpServer(dependencies: IServerDependencies, config: IHttpConfig): Promise<IRunningServer> {
    const socketServer = await startSocketServer(dependencies, config.allowedOrigins ?? []);
    const context = { ...dependencies, realtime: socketServer.realtime };
    const app = createApp(context, config);
    const server = config.tls
        ? https.createServer({ ...SERVER_OPTIONS, ...config.tls }, app)
        : http.createServer(SERVER_OPTIONS, app);
    server.setTimeout(INACTIVITY_TIMEOUT_MS);
    socketServer.attach(server);

    async function closeServer(): Promise<void> {
        // A keep-alive connection stays open after its last response unless it is closed here.
        const idleCheckTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
        const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
        await socketServer.close();
        clearInterval(idleCheckTimer);
        clearTimeout(shutdownTimer);
    }

    try {
        await once(server.listen(config.port, config.host), 'listening');
    } catch (error) {
        await closeServer();
        throw error;
    }
    return { port: (server.address() as AddressInfo).port, context, close: closeServer };
}
