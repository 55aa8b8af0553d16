// A picked file in a browser: the `File` that the file input returned.

import type { DocumentPickerAsset } from 'expo-document-picker';

import type { IPickedDocument } from '@/services/files/types';

const objectUrls = new Set<string>();

function releaseObjectUrl(objectUrl: string): void {
    URL.revokeObjectURL(objectUrl);
    objectUrls.delete(objectUrl);
}

export function createPickedFile({ name, uri, file }: DocumentPickerAsset): IPickedDocument {
    if (!file) {
        throw new Error('expo-document-picker returned an asset without "file".');
    }
    objectUrls.add(uri);
    return {
        name,
        sizeBytes: file.size,
        mimeType: file.type || null,
        uri,
        blob: file,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        release: () => releaseObjectUrl(uri),
    };
}

/** Revokes the page's access to the picked files that were never released. */
export function removePickedFiles(): void {
    objectUrls.forEach(releaseObjectUrl);
}
