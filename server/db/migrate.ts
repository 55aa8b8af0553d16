// Brings a database up to date at start. An advisory lock lets several instances start at the same time.

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { forceRowSecurity, prepareQueryRole } from '@/server/db/rowSecurity';

/** Relative to the working directory, which npm sets to the project's root. */
export const MIGRATIONS_DIRECTORY = 'server/db/migrations';

/** Runs `callback` while no other instance changes the schema. Closing the connection releases the lock. */
export async function withMigrationLock<TResult>(
    connection: pg.ClientConfig,
    callback: (client: pg.Client) => Promise<TResult>,
): Promise<TResult> {
    const client = new pg.Client(connection);
    // A lost connection also rejects the pending query, which reports it.
    client.on('error', () => undefined);
    await client.connect().catch((error: unknown) => {
        throw new Error('Cannot connect to the database in DATABASE_URL.', { cause: error });
    });
    try {
        await client.query(`select pg_advisory_lock(hashtext('kenwell.migrations'))`);
        return await callback(client);
    } finally {
        await client.end();
    }
}

/** Applies pending migrations, and returns the role that the server's queries must run under. */
export function migrateDatabase(connection: pg.ClientConfig): Promise<{ queryRole: string }> {
    return withMigrationLock(connection, async (client) => {
        await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
        await forceRowSecurity(client);
        return { queryRole: await prepareQueryRole(client) };
    });
}
