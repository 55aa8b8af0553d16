// Hands a file to the phone's share sheet, from which it can be saved or sent.

import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { IDownloadedFile, IDownloadRequest, IFileDescription } from '@/services/files/types';

function getSharingDirectory(): Directory {
    return new Directory(Paths.cache, 'sharing');
}

function prepareFile(name: string): File {
    const directory = getSharingDirectory();
    directory.create({ idempotent: true });
    return new File(directory, name);
}

export async function shareText(text: string, { name, mimeType }: IFileDescription): Promise<void> {
    const file = prepareFile(name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Native code streams the response to disk, so its size does not affect memory use. */
export async function downloadForSharing(
    { url, headers }: IDownloadRequest,
    { name, mimeType }: IFileDescription,
): Promise<IDownloadedFile> {
    const file = prepareFile(name);
    try {
        await File.downloadFileAsync(url, file, { headers, idempotent: true });
    } catch (error) {
        // Android leaves the partial file behind.
        if (file.exists) {
            file.delete();
        }
        throw error;
    }
    return { share: () => shareAsync(file.uri, { mimeType, dialogTitle: name }) };
}

/**
 * Deletes the unencrypted copies that were shared. Call it at app start and at sign-out: on Android the receiving app
 * may still be reading a file when `shareAsync` resolves.
 */
export function removeSharedFiles(): void {
    const directory = getSharingDirectory();
    if (directory.exists) {
        directory.delete();
    }
}
