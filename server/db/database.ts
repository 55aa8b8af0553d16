// The server's access to PostgreSQL. Row-level security binds every query that is made through it.

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import { buildConnectionConfig } from '@/server/db/connectionConfig';
import { migrateDatabase } from '@/server/db/migrate';
import { OWNER_SETTING } from '@/server/db/policies';

/** Releases the row locks of an instance that froze, or lost its network, without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT = '10s';
const MAX_CONNECTION_COUNT = 10;

export type TTransaction = Omit<NodePgDatabase, 'transaction'> & { $client: pg.PoolClient };

type TTransactionConfig = Pick<PgTransactionConfig, 'isolationLevel' | 'accessMode'>;

type TTransactionCallback<TResult> = (transaction: TTransaction) => Promise<TResult>;

export interface IDatabase {
    /** For single statements that have no owner. Owned tables appear empty to it. */
    unscoped: Omit<NodePgDatabase, 'transaction'>;
    /** Runs `callback` in a transaction that has no owner. */
    withTransaction<TResult>(callback: TTransactionCallback<TResult>): Promise<TResult>;
    /** Runs `callback` in a transaction that can read and write only the rows of `ownerId`. */
    withOwner<TResult>(
        ownerId: string,
        callback: TTransactionCallback<TResult>,
        config?: TTransactionConfig,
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
        // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits this hook despite its type.
        onConnect: async (client) => {
            // Without a listener, losing a connection that is in use would end the process.
            client.on('error', (error) => logger.warn({ err: error }, 'database connection lost'));
            await client.query(
                `select set_config('role', $1, false),
                    set_config('idle_in_transaction_session_timeout', $2, false),
                        set_config('TimeZone', 'UTC', false),
                    set_config('DateStyle', 'ISO', false)`,
                [queryRole, IDLE_TRANSACTION_TIMEOUT],
            );
        },
    });
    // The pool repeats the error of an idle connection, which the listener above has logged.
    pool.on('error', () => undefined);
    return pool;
}

/** Drizzle's own `transaction` cannot add statements to BEGIN, and leaks its connection when BEGIN fails. */
async function runTransaction<TResult>(
    pool: pg.Pool,
    beginSql: string,
    callback: TTransactionCallback<TResult>,
): Promise<TResult> {
    const client = await pool.connect();
    try {
        await client.query(beginSql);
        const result = await callback(drizzle({ client }));
        await client.query('commit');
        return result;
    } catch (error) {
        await client.query('rollback');
        throw error;
    } finally {
        client.release();
    }
}

/** One round trip. The role is set again because a connection pooler may have discarded the session's settings. */
function buildOwnerBeginSql(ownerId: string, queryRole: string, config: TTransactionConfig = {}): string {
    const { isolationLevel = 'read committed', accessMode = 'read write' } = config;
    return `begin isolation level ${isolationLevel} ${accessMode};
        set local role = ${pg.escapeLiteral(queryRole)};
        set local ${OWNER_SETTING} = ${pg.escapeLiteral(ownerId)}`;
}

/** Migrates the database at `databaseUrl` and connects to it. */
export async function openDatabase(databaseUrl: string, logger: Logger): Promise<IDatabase> {
    const connection = buildConnectionConfig(databaseUrl);
    const { queryRole } = await migrateDatabase(connection);
    const pool = createPool(connection, queryRole, logger);

    return {
        unscoped: drizzle({ client: pool }),
        withTransaction: (callback) => runTransaction(pool, 'begin', callback),
        withOwner: (ownerId, callback, config) =>
            runTransaction(pool, buildOwnerBeginSql(ownerId, queryRole, config), callback),
        pool,
        connection,
        close: () => pool.end(),
    };
}
