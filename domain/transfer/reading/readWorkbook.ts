// Reads every sheet of an xlsx file.
//
// read-excel-file decodes the cells, but it is given the rows in small, uncompressed workbooks. Given the file itself,
// it would decompress it without a limit, in a Web Worker that Hermes lacks, and parse it in one blocking pass.

import { strToU8, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { unescapeFormula } from '@/domain/transfer/formulaEscaping';
import { ImportFileError } from '@/domain/transfer/importFileError';
import { MAX_RAW_ROW_COUNT } from '@/domain/transfer/limits';
import { formatDateCell } from '@/domain/transfer/parsing/excelDates';
import { applyPhoneFormats, listPhoneFormats } from '@/domain/transfer/reading/phoneFormats';
import { unzipWorkbook } from '@/domain/transfer/reading/unzipWorkbook';
import { buildBatchXml, iterateElements, listFilledRows, type IRowXml } from '@/domain/transfer/reading/worksheetXml';
import { createYielder } from '@/domain/transfer/timeSlicing';
import type { IRawRow, IRawTable } from '@/domain/transfer/types';

const BATCH_ROW_COUNT = 200;
const SHARED_STRINGS_PATH_PATTERN = /^xl\/sharedStrings\d*\.xml$/i;
const WORKSHEET_PATH_PATTERN = /^xl\/(?:worksheets\/|sheet)/;
const EMPTY_WORKSHEET_XML = '<worksheet><sheetData></sheetData></worksheet>';

interface IWorkbookTemplate {
    /** Every part of the workbook, with the worksheets emptied and without the shared strings. */
    parts: Record<string, Uint8Array>;
    sharedStringsPath: string;
    sharedStrings: string[];
    phoneFormats: (string | undefined)[];
}

function createTemplate(xmlByPath: Map<string, string>): IWorkbookTemplate {
    const sharedStringsPath =
        [...xmlByPath.keys()].find((path) => SHARED_STRINGS_PATH_PATTERN.test(path)) ?? 'xl/sharedStrings.xml';
    const parts = [...xmlByPath]
        .filter(([path]) => path !== sharedStringsPath)
        .map(([path, xml]) => [path, strToU8(WORKSHEET_PATH_PATTERN.test(path) ? EMPTY_WORKSHEET_XML : xml)] as const);
    return {
        parts: Object.fromEntries(parts),
        sharedStringsPath,
        sharedStrings: [...iterateElements(xmlByPath.get(sharedStringsPath) ?? '', 'si')],
        phoneFormats: listPhoneFormats(xmlByPath.get('xl/styles.xml') ?? ''),
    };
}

function buildBatchWorkbook(template: IWorkbookTemplate, worksheetPath: string, rows: IRowXml[]): ArrayBuffer {
    const { worksheetXml, sharedStringsXml } = buildBatchXml(rows, template.sharedStrings);
    const parts = {
        ...template.parts,
        [worksheetPath]: strToU8(applyPhoneFormats(worksheetXml, template.phoneFormats)),
        [template.sharedStringsPath]: strToU8(sharedStringsXml),
    };
    return zipSync(parts, { level: 0 }).buffer;
}

/** Splits the filled rows of every worksheet into batches, and refuses the workbook before any cell is decoded. */
function listBatches(xmlByPath: Map<string, string>): { worksheetPath: string; rows: IRowXml[] }[] {
    const batches = [];
    let remainingRowCount = MAX_RAW_ROW_COUNT;
    for (const [worksheetPath, xml] of [...xmlByPath].filter(([path]) => WORKSHEET_PATH_PATTERN.test(path))) {
        const rows = listFilledRows(xml, remainingRowCount + 1);
        remainingRowCount -= rows.length;
        if (remainingRowCount < 0) {
            throw new ImportFileError('too_many_rows');
        }
        for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
            batches.push({ worksheetPath, rows: rows.slice(index, index + BATCH_ROW_COUNT) });
        }
    }
    return batches;
}

function formatCell(value: unknown): string {
    if (value instanceof Date) {
        return formatDateCell(value);
    }
    if (typeof value === 'number' || typeof value === 'boolean') {
        return String(value);
    }
    return typeof value === 'string' ? unescapeFormula(value) : '';
}

async function readSheets(bytes: Uint8Array): Promise<IRawTable[]> {
    const xmlByPath = await unzipWorkbook(bytes);
    if (!xmlByPath.has('xl/workbook.xml')) {
        throw new ImportFileError('invalid_workbook');
    }
    const yieldIfDue = createYielder();
    const batches = listBatches(xmlByPath);
    await yieldIfDue();
    const template = createTemplate(xmlByPath);

    const rowsBySheetName = new Map<string, IRawRow[]>();
    for (const batch of batches) {
        await yieldIfDue();
        const sheets = await readXlsxFile(buildBatchWorkbook(template, batch.worksheetPath, batch.rows), {
            trim: false,
        });
        for (const { sheet, data } of sheets) {
            const rows = rowsBySheetName.get(sheet) ?? [];
            const batchRows = data.map((values, index) => ({
                rowNumber: batch.rows[index].rowNumber,
                cells: values.map(formatCell),
                isMalformed: false,
            }));
            rows.push(...batchRows.filter((row) => row.cells.some((cell) => cell.trim() !== '')));
            rowsBySheetName.set(sheet, rows);
        }
    }
    return [...rowsBySheetName].map(([sheetName, rows]) => ({ sheetName, rows }));
}

export async function readWorkbook(bytes: Uint8Array): Promise<IRawTable[]> {
    try {
        return await readSheets(bytes);
    } catch (error) {
        throw error instanceof ImportFileError ? error : new ImportFileError('invalid_workbook');
    }
}
