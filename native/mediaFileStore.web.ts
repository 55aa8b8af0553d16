// One clinician's media files as blobs in IndexedDB. A stored blob stays on disk until it is read.

import { createStore, delMany, entries, get, set } from 'idb-keyval';

import { fetchMediaBlob } from '@/services/api/mediaApi';
import type { IMediaFileStore } from '@/services/media/types';
import type { IClinicianContext } from '@/services/session/types';

const blobStore = createStore('kenwell-media', 'files');

export function createMediaFileStore({ clinicianId, http }: IClinicianContext): IMediaFileStore {
    const keyPrefix = `${clinicianId}/`;

    async function readBlob(name: string): Promise<Blob> {
        const blob = await get<Blob>(keyPrefix + name, blobStore);
        if (!blob) {
            throw new Error(`Media file "${name}" is not stored.`);
        }
        return blob;
    }

    return {
        canDownloadFromOtherHosts: false,
        async loadFiles() {
            const allEntries = await entries<string, Blob>(blobStore);
            return allEntries
                .filter(([key]) => key.startsWith(keyPrefix))
                .map(([key, blob]) => ({ name: key.slice(keyPrefix.length), sizeBytes: blob.size }));
        },
        async importFile(name, { blob }) {
            if (!blob) {
                throw new Error('A file picked in a browser must have a "blob".');
            }
            // A stored File can remain a reference to the original, and becomes unreadable when that is moved or edited.
            const copy = await new Response(blob.stream(), { headers: { 'Content-Type': blob.type } }).blob();
            await set(keyPrefix + name, copy, blobStore);
        },
        async downloadFile(name, mediaUrl, options) {
            const blob = await fetchMediaBlob(http, mediaUrl, options);
            await set(keyPrefix + name, blob, blobStore);
            return blob.size;
        },
        async openFile(name) {
            const uri = URL.createObjectURL(await readBlob(name));
            return { uri, release: () => URL.revokeObjectURL(uri) };
        },
        getFormDataValue: readBlob,
        removeFiles: (names) =>
            delMany(
                names.map((name) => keyPrefix + name),
                blobStore,
            ),
    };
}
