// A picked file on a phone: the copy that the picker made in the app's cache directory.

import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { IPickedDocument } from '@/services/files/types';

export function createPickedFile({ name, uri, mimeType }: DocumentPickerAsset): IPickedDocument {
    const copy = new File(uri);
    return {
        name,
        // An Android file provider may report no size, so the copy is measured.
        sizeBytes: copy.size,
        mimeType: mimeType ?? null,
        uri,
        blob: null,
        readBytes: () => copy.bytes(),
        release: () => {
            if (copy.exists) {
                copy.delete();
            }
        },
    };
}

/** Deletes the unencrypted copies that were never released, as when the app was killed during an import. */
export function removePickedFiles(): void {
    const directory = new Directory(Paths.cache, 'DocumentPicker');
    if (directory.exists) {
        directory.delete();
    }
}
