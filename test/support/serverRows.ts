// Fills and searches tables by PostgreSQL's catalogue, so that a test covers every table, including a new one.

import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import type { IDatabase } from '@/server/db/database';
import type { ITestDatabase } from '@/test/support/serverDatabase';

/** The value of every text column that `fillOwnedTables` writes. */
export const SAMPLE_TEXT = 'owned-row-text';

const SAMPLE_VALUES = {
    bigint: '1',
    boolean: 'false',
    date: 'current_date',
    'double precision': '1',
    integer: '1',
    jsonb: `'[]'`,
    text: `'${SAMPLE_TEXT}'`,
    'timestamp with time zone': 'now()',
};

export async function listOwnedTables(testDatabase: ITestDatabase): Promise<string[]> {
    const rows = await testDatabase.query(`
        select table_name from information_schema.columns
        where table_schema = 'public' and column_name = 'owner_id' order by table_name`);
    return rows.map((row) => row.table_name);
}

/** Returns an INSERT for each owned table. Every id is `recordId`, so the rows satisfy each other's foreign keys. */
export async function buildSampleInserts(
    testDatabase: ITestDatabase,
    ownerId: string,
    recordId: string = randomUUID(),
) {
    const tableNames = await listOwnedTables(testDatabase);
    const columns = await testDatabase.query(`
        select table_name, column_name, data_type from information_schema.columns
        where table_schema = 'public' order by ordinal_position`);
    const valuesByType = { ...SAMPLE_VALUES, uuid: `'${recordId}'` };

    return Object.fromEntries(
        tableNames.map((tableName) => {
            const values = columns
                .filter((column) => column.table_name === tableName)
                .map((column) => (column.column_name === 'owner_id' ? `'${ownerId}'` : valuesByType[column.data_type]));
            return [tableName, `insert into ${tableName} values (${values.join(', ')})`];
        }),
    );
}

/** Gives `ownerId` one row in every owned table, and returns the id that the rows share. */
export async function fillOwnedTables(testDatabase: ITestDatabase, database: IDatabase, ownerId: string) {
    const recordId = randomUUID();
    const inserts = Object.values(await buildSampleInserts(testDatabase, ownerId, recordId));
    // Foreign keys are checked at the end of a statement, so within one the order of the tables is irrelevant.
    const statement = `with ${inserts.map((insert, index) => `insert_${index} as (${insert})`).join(', ')} select 1`;
    await database.withOwner(ownerId, (transaction) => transaction.execute(sql.raw(statement)));
    return recordId;
}

/** Lists the tables, in any schema, that have `text` in any column. Requires a superuser in DATABASE_URL. */
export async function listTablesContaining(testDatabase: ITestDatabase, text: string): Promise<string[]> {
    const tables = await testDatabase.query(
        `select schemaname, tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
    );
    const searches = tables.map(
        ({ schemaname, tablename }) =>
            `select '${tablename}' as name from ${schemaname}.${tablename} as t where strpos(t::text, $1) > 0`,
    );
    const rows = await testDatabase.query(`${searches.join(' union ')} order by name`, [text]);
    return rows.map((row) => row.name);
}
