// The server's access to PostgreSQL. Row-level security binds every query that is made through it.

import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import { buildConnectionConfig } from '@/server/db/connectionConfig';
import { migrateDatabase } from '@/server/db/migrate';
import { OWNER_SETTING } from '@/server/db/policies';

const MAX_CONNECTION_COUNT = 10;

export type TTransaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];

type TTransactionWork<TResult> = (transaction: TTransaction) => Promise<TResult>;

export interface IDatabase {
    /** For single statements that have no owner. Owned tables appear empty to it. */
    unscoped: Omit<NodePgDatabase, 'transaction'>;
    /** Runs `work` in a transaction that has no owner. */
    withTransaction<TResult>(work: TTransactionWork<TResult>, config?: PgTransactionConfig): Promise<TResult>;
    /** Runs `work` in a transaction that can read and write only the rows of `ownerId`. */
    withOwner<TResult>(
        ownerId: string,
        work: TTransactionWork<TResult>,
        config?: PgTransactionConfig,
    ): Promise<TResult>;
    /** For libraries that take a pool. */
    pool: pg.Pool;
    /** For libraries that open their own connections. */
    connection: pg.ClientConfig;
    close(): Promise<void>;
}

function createPool(connection: pg.ClientConfig, queryRole: string, logger: Logger): pg.Pool {
    const pool = new pg.Pool({
        ...connection,
        max: MAX_CONNECTION_COUNT,
        onConnect: async (client) => {
            // Without a listener, losing a connection that is in use would end the process.
            client.on('error', (error) => logger.warn({ err: error }, 'database connection lost'));
            await client.query(
                `select set_config('role', $1, false),
                    set_config('TimeZone', 'UTC', false),
                    set_config('DateStyle', 'ISO', false)`,
                [queryRole],
            );
        },
    });
    // The pool repeats the error of an idle connection, which the listener above has logged.
    pool.on('error', () => undefined);
    return pool;
}

/** Migrates the database at `databaseUrl` and connects to it. */
export async function openDatabase(databaseUrl: string, logger: Logger): Promise<IDatabase> {
    const connection = buildConnectionConfig(databaseUrl);
    const { queryRole } = await migrateDatabase(connection);
    const pool = createPool(connection, queryRole, logger);

    // Given a pool, Drizzle does not release the connection when BEGIN fails.
    const withTransaction: IDatabase['withTransaction'] = async (work, config) => {
        const client = await pool.connect();
        try {
            return await drizzle({ client }).transaction(work, config);
        } finally {
            client.release();
        }
    };

    const withOwner: IDatabase['withOwner'] = (ownerId, work, config) =>
        withTransaction(async (transaction) => {
            // The role is set again because a connection pooler may have discarded the session's settings.
            await transaction.execute(
                sql`select set_config('role', ${queryRole}, true), set_config(${OWNER_SETTING}, ${ownerId}, true)`,
            );
            return work(transaction);
        }, config);

    return {
        unscoped: drizzle({ client: pool }),
        withTransaction,
        withOwner,
        pool,
        connection,
        close: () => pool.end(),
    };
}
