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

/** Returns the JSON of each table that has records in the page: an array of them, or their columns. */
async function readTablesJson(
    transaction: TTransaction,
    { ownerId, tables, since }: IChangeScope,
    endStamp: number,
    layout: TParsedPullQuery['layout'],
): Promise<Map<TTableName, string>> {
    if (tables.length === 0) {
        return new Map();
    }
    const selects = tables.map((table) => {
        const { name, label, recordFields, fieldArrays } = TABLE_SQL[table];
        const records = sql`(
            select ${recordFields} from ${name}
            where owner_id = ${ownerId} and stamp > ${since} and stamp <= ${endStamp} order by stamp
        ) as record having count(*) > 0`;
        return layout === 'columns'
            ? sql`select ${label} as "table", row_to_json(arrays)::text as "json"
                from (select ${fieldArrays} from ${records}) as arrays`
            : sql`select ${label} as "table", '[' || string_agg(row_to_json(record)::text, ',') || ']' as "json"
                from ${records}`;
    });
    const { rows } = await transaction.execute<{ table: TTableName; json: string }>(buildUnion(selects));
    return new Map(rows.map(({ table, json }) => [table, json]));
}

function formatObject(entries: Iterable<[key: string, json: string]>): string {
    return `{${Array.from(entries, ([key, json]) => `"${key}":${json}`).join()}}`;
}

function formatRecords(tablesJson: Map<TTableName, string>, { layout, tier }: TParsedPullQuery): string {
    return layout === 'columns'
        ? `"changes":{},"columns":${formatObject(tablesJson)}`
        : `"changes":${formatObject(listTablesOfTier(tier).map((table) => [table, tablesJson.get(table) ?? '[]']))}`;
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
            const tablesJson = await readTablesJson(transaction, scope, cursors.next, query.layout);
            return `{${formatRecords(tablesJson, query)},${JSON.stringify(cursors).slice(1)}`;
        },
        { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
}
