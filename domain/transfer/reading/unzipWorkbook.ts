// Decompresses the XML parts of an xlsx file in small steps, and stops as soon as they exceed the size limit.

import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { ImportFileError } from '@/domain/transfer/importFileError';
import { MAX_WORKBOOK_XML_BYTES } from '@/domain/transfer/limits';
import { createYielder } from '@/domain/transfer/timeSlicing';

const WORKBOOK_PART_PATH_PATTERN = /^xl\/(?:_rels\/workbook\.xml\.rels|(?:worksheets\/)?(?!calcChain)[^/]+\.xml)$/;
/** Deflate expands its input at most 1,032 times, so one step yields at most about 4 MB. */
const INPUT_STEP_BYTES = 4_096;

/** Reads the zip's directory only: the filter rejects every entry, so nothing is decompressed. */
function sumDeclaredBytes(bytes: Uint8Array): number {
    let declaredBytes = 0;
    unzipSync(bytes, {
        filter: ({ name, originalSize }) => {
            declaredBytes += WORKBOOK_PART_PATH_PATTERN.test(name) ? originalSize : 0;
            return false;
        },
    });
    return declaredBytes;
}

/** Returns the XML of each part by its path. */
export async function unzipWorkbook(bytes: Uint8Array): Promise<Map<string, string>> {
    const declaredBytes = sumDeclaredBytes(bytes);
    if (declaredBytes > MAX_WORKBOOK_XML_BYTES) {
        throw new ImportFileError('workbook_too_large');
    }

    const textChunksByPath = new Map<string, string[]>();
    let inflatedBytes = 0;
    const unzip = new Unzip((entry) => {
        if (!WORKBOOK_PART_PATH_PATTERN.test(entry.name)) {
            return;
        }
        const decoder = new TextDecoder('utf-8', { fatal: true });
        const textChunks: string[] = [];
        textChunksByPath.set(entry.name, textChunks);
        entry.ondata = (error, chunk, isFinal) => {
            if (error) {
                throw error;
            }
            inflatedBytes += chunk.length;
            textChunks.push(decoder.decode(chunk, { stream: !isFinal }));
        };
        entry.start();
    });
    unzip.register(UnzipInflate);

    const yieldIfDue = createYielder();
    for (let offset = 0; offset < bytes.length; offset += INPUT_STEP_BYTES) {
        unzip.push(bytes.subarray(offset, offset + INPUT_STEP_BYTES), offset + INPUT_STEP_BYTES >= bytes.length);
        if (inflatedBytes > declaredBytes) {
            throw new ImportFileError('workbook_too_large');
        }
        await yieldIfDue();
    }
    return new Map([...textChunksByPath].map(([path, textChunks]) => [path, textChunks.join('')]));
}
