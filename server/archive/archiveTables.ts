// Writes each synced table as a JSON array, one page of rows at a time.

import { getTableColumns, gt } from 'drizzle-orm';

import { TABLE_NAMES, type TTableName } from '@/domain/tables';
import type { IZipWriter } from '@/server/archive/zipWriter';
import type { TTransaction } from '@/server/db/database';
import { SYNCED_TABLES } from '@/server/db/syncedTables';

const PAGE_ROW_COUNT = 200;

/** Yields non-empty pages in id order, without the columns that only merging and paging use. */
async function* readPages(transaction: TTransaction, tableName: TTableName): AsyncGenerator<object[]> {
    const table = SYNCED_TABLES[tableName];
    const { fieldVersions, byteCount, ...columns } = getTableColumns(table);
    const readPage = (afterId?: string): Promise<{ id: string }[]> =>
        transaction
            .select(columns)
            .from(table)
            .where(afterId === undefined ? undefined : gt(table.id, afterId))
            .orderBy(table.id)
            .limit(PAGE_ROW_COUNT);

    let page = await readPage();
    while (page.length > 0) {
        yield page;
        page = await readPage(page[page.length - 1].id);
    }
}

/** Returns the number of rows written. */
async function addTable(zip: IZipWriter, transaction: TTransaction, tableName: TTableName): Promise<number> {
    let rowCount = 0;
    async function* serializeRows(): AsyncGenerator<string> {
        yield '[';
        for await (const page of readPages(transaction, tableName)) {
            const separator = rowCount === 0 ? '\n' : ',\n';
            yield separator + page.map((row) => JSON.stringify(row)).join(',\n');
            rowCount += page.length;
        }
        yield '\n]\n';
    }
    await zip.addEntry(`tables/${tableName}.json`, serializeRows());
    return rowCount;
}

/** Returns the row count of each table. Row-level security limits the rows to the owner of `transaction`. */
export async function addTables(zip: IZipWriter, transaction: TTransaction): Promise<Record<string, number>> {
    const rowCounts: Record<string, number> = {};
    for (const tableName of TABLE_NAMES) {
        rowCounts[tableName] = await addTable(zip, transaction, tableName);
    }
    return rowCounts;
}
