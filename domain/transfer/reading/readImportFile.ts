// The entry point of the reader: from a file's bytes to its tables. The content decides the format, not the file name.

import { sumNumbers } from '@/domain/numbers';
import { ImportFileError } from '@/domain/transfer/importFileError';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@/domain/transfer/limits';
import { buildImportTable } from '@/domain/transfer/reading/buildImportTable';
import { readDelimited } from '@/domain/transfer/reading/readDelimited';
import { readFhir } from '@/domain/transfer/reading/readFhir';
import { createYielder } from '@/domain/transfer/timeSlicing';
import type { IImportFile, IImportTable, IRawTable } from '@/domain/transfer/types';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of .xls files and of password-protected .xlsx files. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** PDF, PNG and JPEG. */
const OTHER_SIGNATURES = [
    [0x25, 0x50, 0x44, 0x46],
    [0x89, 0x50, 0x4e, 0x47],
    [0xff, 0xd8, 0xff],
];
const DECODE_STEP_BYTES = 65_536;

interface IImportSource {
    sizeBytes: number;
    /** Is not called for a file over the size limit. */
    readBytes(): Promise<Uint8Array>;
}

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
    return signature.every((byte, index) => bytes[index] === byte);
}

/** Decodes in steps, because on phones `TextDecoder` is implemented in JavaScript. It removes a byte-order mark. */
async function decodeUtf8(bytes: Uint8Array): Promise<string> {
    // UTF-16 without a byte-order mark is valid UTF-8 in which every other byte is NUL.
    if (bytes.subarray(0, 4).includes(0)) {
        throw new ImportFileError('not_utf8');
    }
    const decoder = new TextDecoder('utf-8', { fatal: true });
    const yieldIfDue = createYielder();
    const textChunks: string[] = [];
    try {
        for (let offset = 0; offset < bytes.length; offset += DECODE_STEP_BYTES) {
            const endOffset = offset + DECODE_STEP_BYTES;
            textChunks.push(decoder.decode(bytes.subarray(offset, endOffset), { stream: endOffset < bytes.length }));
            await yieldIfDue();
        }
    } catch {
        throw new ImportFileError('not_utf8');
    }
    return textChunks.join('');
}

async function readRawTables(
    bytes: Uint8Array,
    today: string,
): Promise<{ format: IImportFile['format']; rawTables: IRawTable[] }> {
    if (hasSignature(bytes, ZIP_SIGNATURE)) {
        // Imported on first use, since its libraries would slow every start of the app.
        const { readWorkbook } = await import('@/domain/transfer/reading/readWorkbook');
        return { format: 'xlsx', rawTables: await readWorkbook(bytes) };
    }
    if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
        throw new ImportFileError('legacy_workbook');
    }
    if (OTHER_SIGNATURES.some((signature) => hasSignature(bytes, signature))) {
        throw new ImportFileError('unsupported_format');
    }
    const text = await decodeUtf8(bytes);
    if (/^\s*<[?!a-z]/i.test(text)) {
        throw new ImportFileError('unsupported_format');
    }
    if (/^\s*(?:\{|\[\s*[{\]])/.test(text)) {
        return { format: 'fhir', rawTables: [await readFhir(text, today)] };
    }
    return { format: 'delimited', rawTables: [await readDelimited(text)] };
}

/** Rejects with an `ImportFileError` when the file as a whole cannot be imported. */
export async function readImportFile(source: IImportSource, today: string): Promise<IImportFile> {
    if (source.sizeBytes > MAX_IMPORT_BYTES) {
        throw new ImportFileError('too_large');
    }
    const { format, rawTables } = await readRawTables(await source.readBytes(), today);
    const tables: IImportTable[] = [];
    for (const rawTable of rawTables.filter(({ rows }) => rows.length > 0)) {
        tables.push(await buildImportTable(rawTable));
    }
    const rowCount = sumNumbers(tables.map((table) => table.rows.length));
    if (rowCount === 0) {
        throw new ImportFileError('no_patients');
    }
    if (rowCount > MAX_IMPORT_ROW_COUNT) {
        throw new ImportFileError('too_many_rows');
    }
    return { format, tables: tables.filter(({ rows }) => rows.length > 0) };
}
