// SQL fragments derived from the Drizzle tables. With them one statement covers many tables, and PostgreSQL writes
// the JSON of records itself.

import { getTableColumns, getTableName, sql, type Column, type SQL } from 'drizzle-orm';
import pg from 'pg';

import { TABLE_NAMES, type TTableName } from '@/domain/tables';
import { SYNCED_TABLES } from '@/server/db/syncedTables';

const KEY_FIELDS = ['ownerId', 'id'];
const SERVER_ONLY_FIELDS = ['fieldVersions', 'byteCount'];

interface ITableSql {
    name: SQL;
    /** The domain's name of the table, as a string literal. */
    label: SQL;
    columns: Record<string, SQL>;
    /** A select list that yields a record as the API sends it. */
    recordFields: SQL;
    /** A select list that aggregates each of `recordFields` into a JSON array. */
    fieldArrays: SQL;
    /** Inserts or replaces the rows of a JSON array, whose keys are field names. */
    buildUpsert(rowsJson: string): SQL;
}

function formatValue(column: Column): string {
    const name = pg.escapeIdentifier(column.name);
    const isInstant = column.getSQLType().startsWith('timestamp');
    return isInstant ? `to_char(${name} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')` : name;
}

function joinRaw(fragments: string[]): SQL {
    return sql.raw(fragments.join(', '));
}

function buildTableSql(table: TTableName): ITableSql {
    const name = sql.raw(pg.escapeIdentifier(getTableName(SYNCED_TABLES[table])));
    const columns = Object.entries<Column>(getTableColumns(SYNCED_TABLES[table])).map(([field, column]) => ({
        field,
        column,
        alias: pg.escapeIdentifier(field),
        identifier: pg.escapeIdentifier(column.name),
    }));
    const recordColumns = columns.filter(({ field }) => !SERVER_ONLY_FIELDS.includes(field));
    const identifiers = joinRaw(columns.map(({ identifier }) => identifier));
    const definitions = joinRaw(columns.map(({ alias, column }) => `${alias} ${column.getSQLType()}`));
    const assignments = joinRaw(
        columns
            .filter(({ field }) => !KEY_FIELDS.includes(field))
            .map(({ identifier }) => `${identifier} = excluded.${identifier}`),
    );

    return {
        name,
        label: sql.raw(pg.escapeLiteral(table)),
        columns: Object.fromEntries(columns.map(({ field, identifier }) => [field, sql.raw(identifier)])),
        recordFields: joinRaw(recordColumns.map(({ alias, column }) => `${formatValue(column)} as ${alias}`)),
        fieldArrays: joinRaw(recordColumns.map(({ alias }) => `json_agg(${alias}) as ${alias}`)),
        buildUpsert: (rowsJson) => sql`
            insert into ${name} (${identifiers})
            select * from json_to_recordset(${rowsJson}::json) as input (${definitions})
            on conflict (owner_id, id) do update set ${assignments}`,
    };
}

export const TABLE_SQL = Object.fromEntries(TABLE_NAMES.map((table) => [table, buildTableSql(table)])) as Record<
    TTableName,
    ITableSql
>;

export function buildUnion(selects: SQL[]): SQL {
    return sql.join(selects, sql` union all `);
}
