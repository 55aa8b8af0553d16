// Reads CSV and TSV text with any delimiter and any mix of line ends.

import Papa from 'papaparse';

import { unescapeFormula } from '@/domain/transfer/formulaEscaping';
import { ImportFileError } from '@/domain/transfer/importFileError';
import { MAX_HEADER_SEARCH_ROW_COUNT, MAX_RAW_ROW_COUNT } from '@/domain/transfer/limits';
import { countKnownHeaders } from '@/domain/transfer/parsing/columns';
import { mapInSlices } from '@/domain/transfer/timeSlicing';
import type { IRawRow, IRawTable } from '@/domain/transfer/types';

const DELIMITERS = ['\t', ';', ',', '|'];
const DETECTION_SAMPLE_LENGTH = 65_536;

interface IRecordText {
    rowNumber: number;
    text: string;
}

/** Matches a whole quoted cell with the spaces around it, and captures it without them. */
function getQuotedCellPattern(delimiter: string): string {
    const boundary = `[${delimiter}\\r\\n]`;
    return `(?<=^|${boundary}) *("[^"]*(?:""[^"]*)*") *(?=$|${boundary})`;
}

/**
 * Splits `text` at the line ends outside quoted cells, and returns at most `maxCount` non-empty records. Papa Parse
 * accepts one kind of line end per file, and lets one unclosed quote consume all the rows after it.
 */
function splitRecords(text: string, delimiter: string, maxCount: number): IRecordText[] {
    const quotedCellOrRecordEnd = new RegExp(`${getQuotedCellPattern(delimiter)}|\\r{0,2}\\n|\\r|$`, 'g');
    const content = new RegExp(`[^\\s"${delimiter}\\x1a]`);
    const records: IRecordText[] = [];
    let startIndex = 0;
    let rowNumber = 1;
    for (const match of text.matchAll(quotedCellOrRecordEnd)) {
        const isQuotedCell = match[1] !== undefined;
        if (isQuotedCell) {
            continue;
        }
        const recordText = text.slice(startIndex, match.index);
        if (content.test(recordText)) {
            records.push({ rowNumber, text: recordText });
        }
        if (records.length === maxCount) {
            break;
        }
        startIndex = match.index + match[0].length;
        rowNumber += 1;
    }
    return records;
}

function createRecordParser(delimiter: string): (record: IRecordText) => IRawRow {
    const quotedCell = new RegExp(getQuotedCellPattern(delimiter), 'g');
    return ({ rowNumber, text }) => {
        const { data, errors } = Papa.parse<string[]>(text.replace(quotedCell, '$1'), { delimiter, newline: '\n' });
        const isMalformed = errors.length > 0 || data.length !== 1;
        const cells = isMalformed ? text.split(delimiter) : data[0];
        return { rowNumber, cells: cells.map(unescapeFormula), isMalformed };
    };
}

/** Prefers the delimiter that yields the most known headers, and then the one that splits the most rows. */
function detectDelimiter(text: string): string {
    const sample = text.slice(0, DETECTION_SAMPLE_LENGTH);
    const candidates = DELIMITERS.map((delimiter) => {
        const rows = splitRecords(sample, delimiter, MAX_HEADER_SEARCH_ROW_COUNT).map(createRecordParser(delimiter));
        return {
            delimiter,
            headerCount: Math.max(0, ...rows.map((row) => countKnownHeaders(row.cells))),
            splitRowCount: rows.filter((row) => row.cells.length > 1).length,
        };
    });
    return candidates.reduce((best, candidate) => {
        const difference = candidate.headerCount - best.headerCount || candidate.splitRowCount - best.splitRowCount;
        return difference > 0 ? candidate : best;
    }).delimiter;
}

export async function readDelimited(text: string): Promise<IRawTable> {
    const delimiter = detectDelimiter(text);
    const records = splitRecords(text, delimiter, MAX_RAW_ROW_COUNT + 1);
    if (records.length > MAX_RAW_ROW_COUNT) {
        throw new ImportFileError('too_many_rows');
    }
    return { sheetName: null, rows: await mapInSlices(records, createRecordParser(delimiter)) };
}
