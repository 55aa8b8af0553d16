// Parses every row of a table, after settling from whole columns how its ambiguous values are read.

import { detectDateOrder, getDateOrderEvidence } from '@/domain/transfer/parsing/birthDates';
import { isSpanishHeader } from '@/domain/transfer/parsing/columns';
import { listFieldCells, parseRow, type IParsedRow, type IRowContext } from '@/domain/transfer/parsing/parseRow';
import { detectSexOfLetterM } from '@/domain/transfer/parsing/values';
import { mapInSlices } from '@/domain/transfer/timeSlicing';
import type {
    IColumnConventions,
    IImportTable,
    ISourceRow,
    TColumnMapping,
    TImportField,
} from '@/domain/transfer/types';

const SURNAME_FIRST_HEADER_PATTERN = /^apellido|last.{0,10}first/i;

interface IParseOptions {
    mapping: TColumnMapping;
    today: string;
    /** The clinician's answers. Each applies only where its column is ambiguous. */
    answers?: Partial<IColumnConventions>;
    signal?: AbortSignal;
}

export interface IParsedTable {
    rows: IParsedRow[];
    /** An ambiguous date, where the column does not determine the order. */
    ambiguousDateText: string | null;
    isLetterMAmbiguous: boolean;
}

export async function parseTable(
    table: IImportTable,
    { mapping, today, answers, signal }: IParseOptions,
): Promise<IParsedTable> {
    const getHeader = (field: TImportField): string => table.headers[mapping.indexOf(field)] ?? '';
    const getText = (row: ISourceRow, field: TImportField): string =>
        listFieldCells(row, mapping, field).join(' ').trim();

    const dateEvidence = await mapInSlices(table.rows, (row) => getDateOrderEvidence(getText(row, 'dob')), signal);
    const dateOrder = detectDateOrder(dateEvidence);
    const ambiguousRowIndex = dateEvidence.findIndex(({ isAmbiguous }) => isAmbiguous);
    const sexCells = await mapInSlices(table.rows, (row) => getText(row, 'sex'), signal);
    const sexOfLetterM = detectSexOfLetterM(sexCells, isSpanishHeader(getHeader('sex')));

    const context: IRowContext = {
        mapping,
        today,
        dateOrder: dateOrder ?? answers?.dateOrder ?? null,
        sexOfLetterM: sexOfLetterM ?? answers?.sexOfLetterM ?? null,
        surnameCount: isSpanishHeader(getHeader('fullName')) ? 2 : 1,
        isSurnameFirst: SURNAME_FIRST_HEADER_PATTERN.test(getHeader('fullName')),
        headers: table.headers,
    };
    return {
        rows: await mapInSlices(table.rows, (row) => parseRow(row, context), signal),
        ambiguousDateText: dateOrder === null ? getText(table.rows[ambiguousRowIndex], 'dob') : null,
        isLetterMAmbiguous: sexOfLetterM === null,
    };
}
