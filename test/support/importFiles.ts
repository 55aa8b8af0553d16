// Runs the import's reader on a file's content, as the import screen does.

import { findPatientTableIndex, matchColumns } from '@/domain/transfer/parsing/columns';
import { parseTable } from '@/domain/transfer/parsing/parseTable';
import { readImportFile } from '@/domain/transfer/reading/readImportFile';
import type { IColumnConventions } from '@/domain/transfer/types';

export const IMPORT_DATE = '2026-06-15';

export function readContent(content: string | Uint8Array) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    return readImportFile({ sizeBytes: bytes.length, readBytes: async () => bytes }, IMPORT_DATE);
}

export async function parseContent(content: string | Uint8Array, answers?: Partial<IColumnConventions>) {
    const { tables } = await readContent(content);
    const table = tables[findPatientTableIndex(tables)];
    return parseTable(table, { mapping: matchColumns(table), today: IMPORT_DATE, answers });
}

/** Returns each row's value of `field`, or the reason of its issue where the row has one. */
export async function parseField(content: string | Uint8Array, field: string, answers?: Partial<IColumnConventions>) {
    const { rows } = await parseContent(content, answers);
    return rows.map((row) => row.issues[0]?.reason ?? row.patient[field]);
}
