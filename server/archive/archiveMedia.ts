// Adds a clinician's uploaded files to the archive.

import { createReadStream } from 'node:fs';

import type { IZipWriter } from '@/server/archive/zipWriter';
import type { media } from '@/server/db/schema/mediaSchema';
import type { IMediaStore } from '@/server/media/mediaStore';

/** For the content types whose subtype is not their usual extension. */
const EXTENSIONS_BY_SUBTYPE: Record<string, string | undefined> = {
    quicktime: 'mov',
    matroska: 'mkv',
    '3gpp': '3gp',
    '3gpp2': '3g2',
    ogg: 'ogv',
};

type TMediaRow = typeof media.$inferSelect;

interface IArchivedMedia extends Pick<TMediaRow, 'id' | 'kind' | 'contentType' | 'sizeBytes' | 'createdAt'> {
    /** The entry's path in the zip. Null when the server no longer has the file. */
    path: string | null;
}

function getExtension(contentType: string): string {
    const subtype = contentType.split('/')[1].replace(/^(x-|vnd\.)/, '');
    return EXTENSIONS_BY_SUBTYPE[subtype] ?? subtype;
}

export async function addMedia(
    zip: IZipWriter,
    mediaStore: IMediaStore,
    ownerId: string,
    rows: TMediaRow[],
): Promise<IArchivedMedia[]> {
    const storedIds = new Set(await mediaStore.listMediaIds(ownerId));
    const archivedMedia: IArchivedMedia[] = [];
    for (const { id, kind, contentType, sizeBytes, createdAt } of rows) {
        const path = storedIds.has(id) ? `media/${id}.${getExtension(contentType)}` : null;
        if (path !== null) {
            // Videos and PDFs are compressed already.
            await zip.addEntry(path, createReadStream(mediaStore.getFilePath(ownerId, id)), { isCompressed: false });
        }
        archivedMedia.push({ id, kind, contentType, sizeBytes, createdAt, path });
    }
    return archivedMedia;
}
