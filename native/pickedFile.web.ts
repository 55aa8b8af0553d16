// A picked file in a browser: the `File` that the file input returned.

import type { DocumentPickerAsset } from 'expo-document-picker';

import type { IPickedDocument } from '@/services/files/types';

export function createPickedFile({ name, uri, file }: DocumentPickerAsset): IPickedDocument {
    if (!file) {
        throw new Error('expo-document-picker returned an asset without "file".');
    }
    return {
        name,
        sizeBytes: file.size,
        mimeType: file.type || null,
        uri,
        blob: file,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        release: () => URL.revokeObjectURL(uri),
    };
}
