// A phone number's leading zero or plus often exists only in the cell's number format, which read-excel-file ignores.

import { format } from 'numfmt';

import { iterateElements } from '@/domain/transfer/reading/worksheetXml';

/** Digit placeholders and phone punctuation only, starting with a zero or a plus: `00000 000000`, `\+0`. */
const PHONE_FORMAT_CODE_PATTERN = /^[\\"(]*[0+][\d#\\"() -]+$/;
const INTEGER_CELL_PATTERN = /<c\b([^<>]*)>\s*<v>(\d{1,15})<\/v>/g;

function getAttribute(tagXml: string, name: string): string | undefined {
    return new RegExp(`\\s${name}=(["'])(.*?)\\1`).exec(tagXml)?.[2];
}

/** Returns the format code of each cell style, by style index, where it is a phone format. */
export function listPhoneFormats(stylesXml: string): (string | undefined)[] {
    const formatCodesById = new Map<string | undefined, string>();
    for (const formatXml of iterateElements(stylesXml, 'numFmt')) {
        const formatCode = getAttribute(formatXml, 'formatCode')?.replaceAll('&quot;', '"') ?? '';
        if (PHONE_FORMAT_CODE_PATTERN.test(formatCode)) {
            formatCodesById.set(getAttribute(formatXml, 'numFmtId'), formatCode);
        }
    }
    const [cellStylesXml = ''] = iterateElements(stylesXml, 'cellXfs');
    return [...iterateElements(cellStylesXml, 'xf')].map((styleXml) =>
        formatCodesById.get(getAttribute(styleXml, 'numFmtId')),
    );
}

/** Replaces each number cell that has a phone format with a text cell of what the spreadsheet shows. */
export function applyPhoneFormats(cellsXml: string, phoneFormats: (string | undefined)[]): string {
    return cellsXml.replace(INTEGER_CELL_PATTERN, (cellXml, attributes: string, digits: string) => {
        const formatCode = phoneFormats[Number(/\ss=["'](\d+)/.exec(attributes)?.[1])];
        if (formatCode === undefined || (getAttribute(attributes, 't') ?? 'n') !== 'n') {
            return cellXml;
        }
        return `<c r="${getAttribute(attributes, 'r')}" t="str"><v>${format(formatCode, Number(digits))}</v>`;
    });
}
