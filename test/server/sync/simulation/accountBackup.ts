// Backs up and restores one account's synced rows in SQL, which is much faster than pg_dump.

import { getTableName, sql } from 'drizzle-orm';

import type { IDatabase } from '@/server/db/database';
import { appliedEdits, stampRanges } from '@/server/db/schema/syncSchema';
import { SYNCED_TABLES } from '@/server/db/syncedTables';

const TABLE_NAMES = [...Object.values(SYNCED_TABLES), appliedEdits, stampRanges].map(getTableName);

/** Returns the function that restores the backup. Row-level security limits every statement to `ownerId`. */
export async function backUpAccount(database: IDatabase, ownerId: string) {
    const columns = TABLE_NAMES.map((name) => `(select json_agg(${name}) from ${name}) as ${name}`);
    const { rows } = await database.withOwner(ownerId, (transaction) =>
        transaction.execute(sql.raw(`select last_stamp, table_stamps::text, ${columns.join()} from clinicians`)),
    );
    const [backup] = rows;

    return () =>
        database.withOwner(ownerId, async (transaction) => {
            const deletes = TABLE_NAMES.map((name) => `delete_${name} as (delete from ${name})`);
            await transaction.execute(sql.raw(`with ${deletes.join()} select 1`));
            const inserts = TABLE_NAMES.map((name) => {
                const table = sql.raw(name);
                const rowsJson = JSON.stringify(backup[name] ?? []);
                return sql`insert_${table} as (
                    insert into ${table} select * from json_populate_recordset(null::${table}, ${rowsJson}))`;
            });
            await transaction.execute(sql`with ${sql.join(inserts, sql`,`)}
                update clinicians set last_stamp = ${backup.last_stamp}, table_stamps = ${backup.table_stamps}`);
        });
}
