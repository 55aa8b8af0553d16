// Streams a file to a temporary path, checking its type and size as the bytes arrive.

import type { Readable } from 'node:stream';

import { fileTypeFromBuffer } from 'file-type';

import { getMaxMediaBytes, getMediaFileKind, type TMediaFileKind } from '@/domain/media/mediaFile';
import { createMediaError, rethrowStorageError } from '@/server/media/mediaErrors';
import type { IMediaStore, ITemporaryFile } from '@/server/media/mediaStore';

/** The sample size that file-type documents as sufficient. */
const HEADER_BYTES = 4_100;

interface IMediaType {
    kind: TMediaFileKind;
    contentType: string;
}

export interface IReceivedFile extends IMediaType {
    sizeBytes: number;
    temporaryFile: ITemporaryFile;
}

export function toMediaType(fileType: { mime: string } | undefined): IMediaType | null {
    const kind = fileType && getMediaFileKind(fileType.mime);
    return kind ? { kind, contentType: fileType.mime } : null;
}

/** Returns at least HEADER_BYTES bytes, unless the file is shorter. */
async function readHeader(chunks: AsyncIterator<Buffer>): Promise<Buffer> {
    let header = Buffer.alloc(0);
    while (header.length < HEADER_BYTES) {
        const next = await chunks.next();
        if (next.done) {
            break;
        }
        header = Buffer.concat([header, next.value]);
    }
    return header;
}

/** On a refusal the rest of `content` is left unread, for the caller to discard. */
export async function receiveFile(mediaStore: IMediaStore, content: Readable): Promise<IReceivedFile> {
    const chunks = content.iterator({ destroyOnReturn: false }) as AsyncIterableIterator<Buffer>;
    const header = await readHeader(chunks);
    // file-type throws on some truncated archives and images, none of which is media.
    const mediaType = toMediaType(await fileTypeFromBuffer(header).catch(() => undefined));
    if (mediaType === null) {
        throw createMediaError('unsupported_media_type');
    }

    const maxBytes = getMaxMediaBytes(mediaType.kind);
    let sizeBytes = header.length;

    async function* readWithinLimit(): AsyncGenerator<Buffer> {
        yield header;
        for await (const chunk of chunks) {
            sizeBytes += chunk.length;
            if (sizeBytes > maxBytes) {
                throw createMediaError('media_too_large');
            }
            yield chunk;
        }
    }

    const temporaryFile = await mediaStore.writeTemporaryFile(readWithinLimit()).catch(rethrowStorageError);
    return { ...mediaType, sizeBytes, temporaryFile };
}
