// Reads one page of changed records, in one snapshot. The records pass through as JSON text, without being parsed.

import { sql } from 'drizzle-orm';

import { findPageCursors, type TChangeSizes } from '@/domain/sync/pageCursors';
import type { TParsedPullQuery } from '@/domain/sync/requests';
import { listTablesOfTier } from '@/domain/sync/tableGraph';
import type { TTableName } from '@/domain/tables';
import type { IDatabase, TTransaction } from '@/server/db/database';
import { readStamps } from '@/server/sync/stamps';
import { buildUnion, TABLE_SQL } from '@/server/sync/tableSql';

interface IChangeScope {
    ownerId: string;
    /** The tables that have changed after `since`. */
    tables: TTableName[];
    since: number;
}

async function readChangeSizes(
    transaction: TTransaction,
    { ownerId, tables, since }: IChangeScope,
    maxRecordCount: number,
): Promise<TChangeSizes> {
    if (tables.length === 0) {
        return { stamps: [], byteCounts: [] };
    }
    const selects = tables.map(
        (table) => sql`(
            select stamp, byte_count from ${TABLE_SQL[table].name}
            where owner_id = ${ownerId} and stamp > ${since} order by stamp limit ${maxRecordCount}
        )`,
    );
    const { rows } = await transaction.execute<TChangeSizes>(sql`
        select coalesce(json_agg(stamp), '[]') as stamps, coalesce(json_agg(byte_count), '[]') as "byteCounts"
        from (select * from (${buildUnion(selects)}) as changed order by stamp limit ${maxRecordCount}) as earliest`);
    return rows[0];
}

/** Returns the comma-separated JSON objects of each table, or null for a table without any. */
async function readRecordsJson(
    transaction: TTransaction,
    { ownerId, tables, since }: IChangeScope,
    endStamp: number,
): Promise<Map<TTableName, string | null>> {
    if (tables.length === 0) {
        return new Map();
    }
    const selects = tables.map((table) => {
        const { name, label, recordFields } = TABLE_SQL[table];
        return sql`
            select ${label} as "table", string_agg(row_to_json(record)::text, ',') as "json"
            from (
                select ${recordFields} from ${name}
                where owner_id = ${ownerId} and stamp > ${since} and stamp <= ${endStamp} order by stamp
            ) as record`;
    });
    const { rows } = await transaction.execute<{ table: TTableName; json: string | null }>(buildUnion(selects));
    return new Map(rows.map(({ table, json }) => [table, json]));
}

/** Returns the JSON of an IPullResponse. */
export function pullPage(database: IDatabase, ownerId: string, query: TParsedPullQuery): Promise<string> {
    const { since, lastSeen, tier, limit, lookahead } = query;
    return database.withOwner(
        ownerId,
        async (transaction) => {
            const { lastStamp, tableStamps } = await readStamps(transaction, {
                ownerId,
                clientStamps: [since, lastSeen],
                shouldLock: false,
            });
            const tables = listTablesOfTier(tier).filter((table) => (tableStamps[table] ?? 0) > since);
            const scope = { ownerId, tables, since };
            // One more record than the pages hold shows whether another page follows.
            const sizes = await readChangeSizes(transaction, scope, limit * Math.max(1, lookahead) + 1);
            const cursors = findPageCursors(sizes, query, lastStamp);
            const recordsJson = await readRecordsJson(transaction, scope, cursors.next);

            const changes = listTablesOfTier(tier).map((table) => `"${table}":[${recordsJson.get(table) ?? ''}]`);
            return `{"changes":{${changes.join()}},${JSON.stringify(cursors).slice(1)}`;
        },
        { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
}
