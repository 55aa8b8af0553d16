// Separates a raw table into its titles, header and data rows, and gives each data row its import key.

import { deriveId } from '@/domain/ids';
import { ImportFileError } from '@/domain/transfer/importFileError';
import { MAX_COLUMN_COUNT, MAX_HEADER_SEARCH_ROW_COUNT } from '@/domain/transfer/limits';
import { isDateText } from '@/domain/transfer/parsing/birthDates';
import { countKnownHeaders, isBirthDateHeader } from '@/domain/transfer/parsing/columns';
import { mapInSlices } from '@/domain/transfer/timeSlicing';
import type { IImportTable, IRawRow, IRawTable } from '@/domain/transfer/types';

function listFilledCells({ cells }: IRawRow): string[] {
    return cells.map((cell) => cell.trim()).filter((cell) => cell !== '');
}

function getFilledWidth({ cells }: IRawRow): number {
    return cells.findLastIndex((cell) => cell.trim() !== '') + 1;
}

function isAboveBirthDate(row: IRawRow, nextRow: IRawRow | undefined): boolean {
    return isDateText(nextRow?.cells[row.cells.findIndex(isBirthDateHeader)] ?? '');
}

/**
 * Returns the index of the first row of known headers that has a birth date under it, or else of the row with the
 * most known headers. With fewer than two known, it is the first row that fills most of the columns, unless that row
 * holds numbers: then the table has no header, and the result is -1.
 */
function findHeaderIndex(rows: IRawRow[]): number {
    const candidates = rows.slice(0, MAX_HEADER_SEARCH_ROW_COUNT).map(listFilledCells);
    const knownCounts = candidates.map(countKnownHeaders);
    const maxKnownCount = Math.max(...knownCounts);
    if (maxKnownCount >= 2) {
        const firstIndex = knownCounts.findIndex(
            (count, index) => count >= 2 && isAboveBirthDate(rows[index], rows[index + 1]),
        );
        return firstIndex === -1 ? knownCounts.indexOf(maxKnownCount) : firstIndex;
    }
    const maxWidth = Math.max(...candidates.map((cells) => cells.length));
    const firstWideIndex = candidates.findIndex((cells) => cells.length > maxWidth / 2);
    const hasDigits = candidates[firstWideIndex].some((cell) => /\d{2}/.test(cell));
    return hasDigits && knownCounts[firstWideIndex] === 0 ? -1 : firstWideIndex;
}

/** `rawTable` must have at least one row. */
export async function buildImportTable({ sheetName, rows }: IRawTable): Promise<IImportTable> {
    const columnCount = rows.reduce((width, row) => Math.max(width, getFilledWidth(row)), 0);
    if (columnCount > MAX_COLUMN_COUNT) {
        throw new ImportFileError('too_many_columns');
    }
    const headerIndex = findHeaderIndex(rows);
    const headerCells = headerIndex === -1 ? null : rows[headerIndex].cells;

    // Identical rows can be different people once fixed by hand, so each occurrence has its own key.
    const occurrenceCounts = new Map<string, number>();
    const dataRows = await mapInSlices(rows.slice(headerIndex + 1), (row) => {
        const content = listFilledCells(row).join('\t');
        const occurrenceIndex = occurrenceCounts.get(content) ?? 0;
        occurrenceCounts.set(content, occurrenceIndex + 1);
        const hasExtraCells = headerCells !== null && getFilledWidth(row) > headerCells.length;
        return {
            ...row,
            // Fixed-width exports pad cells with NUL, which is invisible and cannot be stored.
            cells: row.cells.map((cell) => cell.replaceAll('\0', '')),
            isMalformed: row.isMalformed || hasExtraCells,
            importKey: deriveId('importKey', content, occurrenceIndex),
        };
    });

    return {
        sheetName,
        headers: Array.from({ length: columnCount }, (_value, index) => headerCells?.[index]?.trim() ?? ''),
        titles: rows.slice(0, Math.max(headerIndex, 0)).map((row) => listFilledCells(row).join(' ')),
        rows: dataRows,
    };
}
