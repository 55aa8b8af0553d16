// Opens the system's file picker. Access is requested here and nowhere else, and no file content is read.

import { getDocumentAsync } from 'expo-document-picker';

import { createPickedFile } from '@/native/pickedFile';
import type { TPickResult } from '@/services/files/types';

/** In a browser, call this directly from a press handler: the picker opens only during a user gesture. */
export async function pickDocument(mimeTypes: string[]): Promise<TPickResult> {
    try {
        // `base64` defaults to true, which makes the browser read the whole file.
        const result = await getDocumentAsync({ type: mimeTypes, base64: false, copyToCacheDirectory: true });
        return result.canceled
            ? { status: 'cancelled' }
            : { status: 'picked', file: createPickedFile(result.assets[0]) };
    } catch {
        // Android and iOS pass on the file provider's own exception, so refused access has no stable error code.
        return { status: 'denied' };
    }
}
