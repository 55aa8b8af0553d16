// The Drizzle tables must match the domain's description of the synced tables, and the migrations must match both.

import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { getTableColumns, getTableName } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/pg-core';

import { getTable, TABLE_NAMES, type TTableName } from '@/domain/tables';
import { syncedColumns } from '@/server/db/ownedTable';
import { SYNCED_TABLES } from '@/server/db/syncedTables';
import { createTestDatabase, type ITestDatabase } from '@/test/support/serverDatabase';

function mapTables(describeTable: (tableName: TTableName) => string[]) {
    return Object.fromEntries(TABLE_NAMES.map((tableName) => [tableName, describeTable(tableName).sort()]));
}

describe('Drizzle tables', () => {
    it('have one column for each domain field, with the same nullability', () => {
        const actualColumns = mapTables((tableName) =>
            Object.entries(getTableColumns(SYNCED_TABLES[tableName]))
                .filter(([field]) => !(field in syncedColumns))
                .map(([field, column]) => `${field} nullable=${!column.notNull}`),
        );
        const expectedColumns = mapTables((tableName) =>
            Object.entries(getTable(tableName).fields).map(
                ([field, schema]) => `${field} nullable=${schema.safeParse(null).success}`,
            ),
        );

        assert.deepEqual(actualColumns, expectedColumns);
    });

    it('have a foreign key that includes the owner for each domain parent and reference', () => {
        const actualKeys = mapTables((tableName) =>
            getTableConfig(SYNCED_TABLES[tableName]).foreignKeys.map((foreignKey) => {
                const { columns, foreignTable } = foreignKey.reference();
                return `${columns.map((column) => column.name)} -> ${getTableName(foreignTable)}`;
            }),
        );
        const expectedKeys = mapTables((tableName) => {
            const { parent, references } = getTable(tableName);
            const columns = getTableColumns(SYNCED_TABLES[tableName]);
            const recordKeys = (parent === null ? references : [parent, ...references]).map(
                ({ field, table }) => `owner_id,${columns[field].name} -> ${getTableName(SYNCED_TABLES[table])}`,
            );
            return ['owner_id -> clinicians', ...recordKeys];
        });

        assert.deepEqual(actualKeys, expectedKeys);
    });
});

describe('migrations', () => {
    let database: ITestDatabase;
    before(async () => {
        database = await createTestDatabase();
    });
    after(() => database.drop());

    it('create the columns of the Drizzle tables', async () => {
        const rows = await database.query(
            `select table_name, column_name, is_nullable from information_schema.columns where table_schema = 'public'`,
        );

        const actualColumns = mapTables((tableName) =>
            rows
                .filter((row) => row.table_name === getTableName(SYNCED_TABLES[tableName]))
                .map((row) => `${row.column_name} nullable=${row.is_nullable === 'YES'}`),
        );
        const expectedColumns = mapTables((tableName) =>
            getTableConfig(SYNCED_TABLES[tableName]).columns.map(
                (column) => `${column.name} nullable=${!column.notNull}`,
            ),
        );
        assert.deepEqual(actualColumns, expectedColumns);
    });
});
