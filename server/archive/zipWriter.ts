// Writes a zip one entry at a time, so that only one source is open at once and a failed source fails the zip.

import { once } from 'node:events';
import { PassThrough, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { ZipArchive } from 'archiver';

type TEntryContent = AsyncIterable<string | Buffer> | string[];

export interface IZipWriter {
    output: Readable;
    /** Resolves once `content` has been consumed. */
    addEntry(path: string, content: TEntryContent, options?: { isCompressed: boolean }): Promise<void>;
    /** Writes the central directory, without which no program opens the zip. */
    finalize(): Promise<void>;
}

/** Aborting `signal` rejects the pending `addEntry` and closes its source. */
export function createZipWriter(signal: AbortSignal): IZipWriter {
    const archive = new ZipArchive();
    return {
        output: archive,
        async addEntry(path, content, { isCompressed } = { isCompressed: true }) {
            const entryStream = new PassThrough();
            archive.append(entryStream, { name: path, store: !isCompressed });
            await Promise.all([once(archive, 'entry', { signal }), pipeline(content, entryStream, { signal })]);
        },
        finalize: () => archive.finalize(),
    };
}
