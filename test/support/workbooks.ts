// Builds xlsx files in the form that Excel saves: shared strings, numeric dates and cell styles.

import { strToU8, zipSync } from 'fflate';

/** An object is a number with a number format. */
export type TWorkbookCell = string | number | null | { value: number; format: string };

interface IWorkbookOptions {
    isDate1904?: boolean;
    /** Replaces or adds parts of the package, by path. */
    parts?: Record<string, string | Uint8Array>;
}

const MAIN_NAMESPACE = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const FIRST_CUSTOM_FORMAT_ID = 164;

function escapeXml(text: string) {
    return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('"', '&quot;');
}

function getOrAddIndex(indexes: Map<string, number>, key: string) {
    if (!indexes.has(key)) {
        indexes.set(key, indexes.size);
    }
    return indexes.get(key)!;
}

function buildStylesXml(formatCodes: string[]) {
    const formats = formatCodes.map(
        (code, index) => `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" formatCode="${escapeXml(code)}"/>`,
    );
    const styles = formatCodes.map((_code, index) => `<xf numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}"/>`);
    return `<styleSheet ${MAIN_NAMESPACE}><numFmts>${formats.join('')}</numFmts>
        <cellXfs><xf numFmtId="0"/>${styles.join('')}</cellXfs></styleSheet>`;
}

export function buildWorkbook(sheets: Record<string, TWorkbookCell[][]>, options: IWorkbookOptions = {}) {
    const stringIndexes = new Map<string, number>();
    const formatIndexes = new Map<string, number>();

    function buildCellXml(cell: TWorkbookCell, reference: string) {
        if (cell === null) {
            return `<c r="${reference}" s="0"/>`;
        }
        if (typeof cell === 'string') {
            return `<c r="${reference}" t="s"><v>${getOrAddIndex(stringIndexes, cell)}</v></c>`;
        }
        if (typeof cell === 'number') {
            return `<c r="${reference}"><v>${cell}</v></c>`;
        }
        return `<c r="${reference}" s="${getOrAddIndex(formatIndexes, cell.format) + 1}"><v>${cell.value}</v></c>`;
    }

    function buildRowXml(cells: TWorkbookCell[], rowIndex: number) {
        const cellsXml = cells.map((cell, index) =>
            buildCellXml(cell, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
        );
        return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
    }

    const worksheets = Object.values(sheets).map((rows, index) => [
        `xl/worksheets/sheet${index + 1}.xml`,
        `<worksheet ${MAIN_NAMESPACE}><sheetData>${rows.map(buildRowXml).join('')}</sheetData></worksheet>`,
    ]);
    const sheetNames = Object.keys(sheets);
    const parts: Record<string, string | Uint8Array> = {
        'xl/workbook.xml': `<workbook ${MAIN_NAMESPACE} xmlns:r="${RELATIONSHIPS}">
            <workbookPr date1904="${options.isDate1904 ? 1 : 0}"/><sheets>
            ${sheetNames.map((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="s${index}"/>`).join('')}
            </sheets></workbook>`,
        'xl/_rels/workbook.xml.rels': `<Relationships>
            ${sheetNames.map((_name, index) => `<Relationship Id="s${index}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${index + 1}.xml"/>`).join('')}
            </Relationships>`,
        ...Object.fromEntries(worksheets),
        'xl/styles.xml': buildStylesXml([...formatIndexes.keys()]),
        'xl/sharedStrings.xml': `<sst ${MAIN_NAMESPACE}>
            ${[...stringIndexes.keys()].map((text) => `<si><t>${escapeXml(text)}</t></si>`).join('')}</sst>`,
        ...options.parts,
    };
    const entries = Object.entries(parts).map(([path, part]) => [
        path,
        typeof part === 'string' ? strToU8(part) : part,
    ]);
    return zipSync(Object.fromEntries(entries), { level: 1 });
}
