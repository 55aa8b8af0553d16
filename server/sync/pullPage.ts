// Reads one page of changed records, in one snapshot. The records pass through as JSON text, without being parsed.

import { sql } from 'drizzle-orm';

import { MAX_PAGE_BYTES, type TParsedPullQuery } from '@/domain/sync/requests';
import { listTablesOfTier } from '@/domain/sync/tableGraph';
import type { TTableName } from '@/domain/tables';
import type { IDatabase, TTransaction } from '@/server/db/database';
import { readStamps } from '@/server/sync/stamps';
import { buildUnion, TABLE_SQL } from '@/server/sync/tableSql';

type TPageExtent = {
    /** The tables that have records in the page. */
    tables: TTableName[];
    endStamp: number;
    more: boolean;
};

async function findPageExtent(
    transaction: TTransaction,
    ownerId: string,
    { since, limit }: TParsedPullQuery,
    tables: TTableName[],
): Promise<TPageExtent> {
    if (tables.length === 0) {
        return { tables, endStamp: since, more: false };
    }
    const selects = tables.map(
        (table) => sql`(
            select ${TABLE_SQL[table].label} as label, stamp, byte_count from ${TABLE_SQL[table].name}
            where owner_id = ${ownerId} and stamp > ${since} order by stamp limit ${limit + 1}
        )`,
    );
    const { rows } = await transaction.execute<TPageExtent>(sql`
        select coalesce(array_agg(distinct label) filter (where is_included), '{}') as "tables",
            to_json(coalesce(max(stamp) filter (where is_included), 0)) as "endStamp",
            coalesce(bool_or(not is_included), false) as "more"
        from (
            select label, stamp,
                row_number() over by_stamp <= ${limit}
                    and sum(byte_count) over by_stamp - byte_count < ${MAX_PAGE_BYTES} as is_included
            from (select * from (${buildUnion(selects)}) as changed order by stamp limit ${limit + 1}) as earliest
            window by_stamp as (order by stamp)
        ) as candidates`);
    return rows[0];
}

/** Returns the comma-separated JSON objects of each table. */
async function readRecordsJson(
    transaction: TTransaction,
    ownerId: string,
    since: number,
    { tables, endStamp }: TPageExtent,
): Promise<Map<TTableName, string>> {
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
    const { rows } = await transaction.execute<{ table: TTableName; json: string }>(buildUnion(selects));
    return new Map(rows.map(({ table, json }) => [table, json]));
}

/** Returns the JSON of an IPullResponse. */
export function pullPage(database: IDatabase, ownerId: string, query: TParsedPullQuery): Promise<string> {
    const { since, lastSeen, tier } = query;
    return database.withOwner(
        ownerId,
        async (transaction) => {
            const { lastStamp, tableStamps } = await readStamps(transaction, {
                ownerId,
                clientStamps: [since, lastSeen],
                shouldLock: false,
            });
            const changedTables = listTablesOfTier(tier).filter((table) => (tableStamps[table] ?? 0) > since);
            const extent = await findPageExtent(transaction, ownerId, query, changedTables);
            const recordsJson = await readRecordsJson(transaction, ownerId, since, extent);

            const changes = listTablesOfTier(tier).map((table) => `"${table}":[${recordsJson.get(table) ?? ''}]`);
            const next = extent.more ? extent.endStamp : lastStamp;
            return `{"changes":{${changes.join()}},"next":${next},"more":${extent.more},"lastStamp":${lastStamp}}`;
        },
        { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
}
