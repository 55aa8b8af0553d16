// Cuts a workbook's XML into rows and shared strings, and joins some of them into the parts of a small workbook.

import { ImportFileError } from '@/domain/transfer/importFileError';

const NAMESPACE_PREFIX_PATTERN = /<(\/?)\w+:/g;
const CELL_VALUE_TAG_PATTERN = /<(?:v|is)[\s>]/;
const ROW_NUMBER_PATTERN = /^<row\b[^<>]*\sr=["'](\d+)/;
const ROW_START_TAG_PATTERN = /^<row\b[^<>]*>/;
const EMPTY_CELL_PATTERN = /<c\b[^<>]*(?:\/>|><\/c>)/g;
const CELL_REFERENCE_PATTERN = /(<c\b[^<>]*\sr=["'])([A-Z]+)\d+/g;
const SHARED_STRING_INDEX_PATTERN = /(<c\b[^<>]*\st=["']s["'][^<>]*>\s*(?:<f\b[^<>]*>[^<]*(?:<\/f>)?\s*)?<v>)(\d+)/g;

export interface IRowXml {
    rowNumber: number;
    cellsXml: string;
}

/** Yields each `tagName` element of `xml` without namespace prefixes and without its end tag. They must not nest. */
export function* iterateElements(xml: string, tagName: string): Generator<string> {
    let startIndex = 0;
    for (const tag of xml.matchAll(new RegExp(`</?(?:\\w+:)?${tagName}(?:[\\s/][^<>]*)?>`, 'g'))) {
        if (tag[0].endsWith('/>')) {
            yield tag[0].replace(/\/>$/, '>').replace(NAMESPACE_PREFIX_PATTERN, '<$1');
        } else if (tag[0].startsWith('</')) {
            yield xml.slice(startIndex, tag.index).replace(NAMESPACE_PREFIX_PATTERN, '<$1');
        }
        startIndex = tag.index;
    }
}

/** Returns at most `maxCount` rows that hold a value. Formatting alone can span a million rows. */
export function listFilledRows(worksheetXml: string, maxCount: number): IRowXml[] {
    const rows: IRowXml[] = [];
    let rowNumber = 0;
    for (const rowXml of iterateElements(worksheetXml, 'row')) {
        rowNumber = Number(ROW_NUMBER_PATTERN.exec(rowXml)?.[1] ?? rowNumber + 1);
        if (CELL_VALUE_TAG_PATTERN.test(rowXml)) {
            rows.push({ rowNumber, cellsXml: rowXml.replace(ROW_START_TAG_PATTERN, '') });
        }
        if (rows.length === maxCount) {
            break;
        }
    }
    return rows;
}

/** Builds a worksheet of `rows`, numbered from 1, and a table of only the `sharedStrings` that they use. */
export function buildBatchXml(
    rows: IRowXml[],
    sharedStrings: string[],
): { worksheetXml: string; sharedStringsXml: string } {
    const usedStrings: string[] = [];
    const rowsXml = rows.map(({ cellsXml }, rowIndex) => {
        const renumberedXml = cellsXml
            .replace(EMPTY_CELL_PATTERN, '')
            .replace(CELL_REFERENCE_PATTERN, (_match, prefix: string, columnName: string) => {
                if (columnName.length > 2) {
                    throw new ImportFileError('too_many_columns');
                }
                return `${prefix}${columnName}${rowIndex + 1}`;
            })
            .replace(SHARED_STRING_INDEX_PATTERN, (_match, prefix: string, stringIndex: string) => {
                if (Number(stringIndex) >= sharedStrings.length) {
                    throw new ImportFileError('invalid_workbook');
                }
                usedStrings.push(`${sharedStrings[Number(stringIndex)]}</si>`);
                return `${prefix}${usedStrings.length - 1}`;
            });
        return `<row r="${rowIndex + 1}">${renumberedXml}</row>`;
    });
    return {
        worksheetXml: `<worksheet><sheetData>${rowsXml.join('')}</sheetData></worksheet>`,
        sharedStringsXml: `<sst>${usedStrings.join('')}</sst>`,
    };
}
