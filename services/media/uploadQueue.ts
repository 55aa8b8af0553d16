// The durable list of files that the server does not have yet. A key names the file, and its value is the error code
// with which the server refused it, if any. Neither is patient data, so neither is encrypted.

import type { IUpload, TUploadErrorCode } from '@/services/media/types';
import { createScopedStorage } from '@/services/platform/scopedStorage';
import type { IKeyValueStorage } from '@/services/platform/types';

const STORAGE_SCOPE = 'media/upload:';

export interface IUploadQueue {
    getUpload: (mediaUrl: string) => IUpload | null;
    listUploads(): IUpload[];
    /** Adds or replaces an upload: `waiting`, or `refused` when `refusalCode` is given. */
    saveUpload(mediaUrl: string, refusalCode?: TUploadErrorCode): Promise<void>;
    /** Changes an upload in memory only. Does nothing if it has been removed. */
    updateUpload(mediaUrl: string, changes: Partial<IUpload>): void;
    removeUploads(mediaUrls: string[]): Promise<void>;
}

function createUpload(mediaUrl: string, refusalCode: TUploadErrorCode | null): IUpload {
    return { mediaUrl, status: refusalCode ? 'refused' : 'waiting', progressPct: 0, errorCode: refusalCode };
}

export async function loadUploads(clinicianStorage: IKeyValueStorage<Uint8Array>): Promise<IUpload[]> {
    const entries = await createScopedStorage(clinicianStorage, STORAGE_SCOPE).getByPrefix('');
    return entries.map(([mediaUrl, value]) =>
        createUpload(mediaUrl, value.length > 0 ? (new TextDecoder().decode(value) as TUploadErrorCode) : null),
    );
}

export function createUploadQueue(
    clinicianStorage: IKeyValueStorage<Uint8Array>,
    initialUploads: IUpload[],
    onChange: () => void,
): IUploadQueue {
    const storage = createScopedStorage(clinicianStorage, STORAGE_SCOPE);
    const uploadsByUrl = new Map(initialUploads.map((upload) => [upload.mediaUrl, upload]));

    return {
        getUpload: (mediaUrl) => uploadsByUrl.get(mediaUrl) ?? null,
        listUploads: () => [...uploadsByUrl.values()],
        async saveUpload(mediaUrl, refusalCode) {
            await storage.setMany([[mediaUrl, new TextEncoder().encode(refusalCode ?? '')]]);
            uploadsByUrl.set(mediaUrl, createUpload(mediaUrl, refusalCode ?? null));
            onChange();
        },
        updateUpload(mediaUrl, changes) {
            const upload = uploadsByUrl.get(mediaUrl);
            if (upload) {
                uploadsByUrl.set(mediaUrl, { ...upload, ...changes });
                onChange();
            }
        },
        async removeUploads(mediaUrls) {
            if (mediaUrls.length === 0) {
                return;
            }
            await storage.removeMany(mediaUrls);
            mediaUrls.forEach((mediaUrl) => uploadsByUrl.delete(mediaUrl));
            onChange();
        },
    };
}
