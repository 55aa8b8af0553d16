// Carries socket.io's broadcasts between instances, over PostgreSQL's LISTEN and NOTIFY.

import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';

import type { IServerDependencies } from '@/server/context';

/** `onListening` is called each time that LISTEN takes effect: at start, and again after a lost connection. */
export function createClusterAdapter(
    { database, logger }: IServerDependencies,
    onListening: () => void,
): ReturnType<typeof createAdapter> {
    // The adapter never releases a connection that it has lost, which would exhaust a pool. It gets its own instead.
    async function connectListener(): Promise<pg.PoolClient> {
        const client = new pg.Client(database.connection);
        client.on('error', (error) => logger.warn({ err: error }, 'database listener connection lost'));
        // LISTEN is the only query on this connection.
        client.once('drain', onListening);
        await client.connect();
        return Object.assign(client, { release: () => void client.end() });
    }

    const adapterPool = { connect: connectListener, query: database.pool.query.bind(database.pool) };
    return createAdapter(adapterPool as pg.Pool, {
        errorHandler: (error) => logger.warn({ err: error }, 'broadcast to other instances failed'),
    });
}
