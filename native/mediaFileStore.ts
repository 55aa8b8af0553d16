// One clinician's media files in a private directory on the phone. iOS backups skip it by a flag on the directory, and
// the Android manifest turns backups off. The legacy file system API is the one that reports download progress.

import * as FileSystem from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { ApiError, hasStatus } from '@/services/api/apiError';
import { hasHtmlContent } from '@/services/api/httpClient';
import { buildMediaRequest, fetchMediaList } from '@/services/api/mediaApi';
import type { IDownloadRequest } from '@/services/files/types';
import type { IMediaFileStore, ITransferOptions } from '@/services/media/types';
import type { IClinicianContext } from '@/services/session/types';

const PARTIAL_FILE_SUFFIX = '.partial';

function deleteFile(uri: string): Promise<void> {
    return FileSystem.deleteAsync(uri, { idempotent: true });
}

async function getFileSize(uri: string): Promise<number> {
    const info = await FileSystem.getInfoAsync(uri);
    return info.exists ? info.size : 0;
}

async function downloadToFile(
    { url, headers }: IDownloadRequest,
    uri: string,
    { signal, onProgress }: ITransferOptions,
): Promise<void> {
    let expectedBytes = 0;
    const task = FileSystem.createDownloadResumable(
        url,
        uri,
        // A background session never fails: it waits for the connection to return.
        { headers, sessionType: FileSystem.FileSystemSessionType.FOREGROUND },
        ({ totalBytesWritten, totalBytesExpectedToWrite }) => {
            expectedBytes = totalBytesExpectedToWrite;
            onProgress(totalBytesWritten, totalBytesExpectedToWrite > 0 ? totalBytesExpectedToWrite : null);
        },
    );
    signal.addEventListener('abort', () => void task.cancelAsync());

    const response = await task.downloadAsync().catch(async (error: unknown) => {
        // The native error does not tell a full disk from a lost connection.
        const isDiskFull = (await FileSystem.getFreeDiskStorageAsync()) < expectedBytes;
        throw isDiskFull ? error : new ApiError('offline');
    });
    if (!response) {
        throw new ApiError('cancelled');
    }
    if (response.status !== 200 || hasHtmlContent(response.headers)) {
        throw new ApiError('refused', response.status);
    }
}

export function createMediaFileStore({ clinicianId, apiBaseUrl, getToken, http }: IClinicianContext): IMediaFileStore {
    const directoryUri = `${FileSystem.documentDirectory}media/${clinicianId}/`;

    return {
        canDownloadFromOtherHosts: true,
        async loadFiles() {
            await FileSystem.makeDirectoryAsync(directoryUri, { intermediates: true });
            if (Platform.OS === 'ios') {
                await BlobUtil.ios.excludeFromBackupKey(directoryUri.replace('file://', ''));
            }
            const names = await FileSystem.readDirectoryAsync(directoryUri);
            const partialNames = names.filter((name) => name.endsWith(PARTIAL_FILE_SUFFIX));
            await Promise.all(partialNames.map((name) => deleteFile(directoryUri + name)));
            return Promise.all(
                names
                    .filter((name) => !partialNames.includes(name))
                    .map(async (name) => ({ name, sizeBytes: await getFileSize(directoryUri + name) })),
            );
        },
        importFile: (name, file) => FileSystem.moveAsync({ from: file.uri, to: directoryUri + name }),
        async downloadFile(name, mediaUrl, options) {
            const partialUri = directoryUri + name + PARTIAL_FILE_SUFFIX;
            try {
                await downloadToFile(buildMediaRequest(mediaUrl, apiBaseUrl, getToken()), partialUri, options);
                await FileSystem.moveAsync({ from: partialUri, to: directoryUri + name });
            } catch (error) {
                if (hasStatus(error, 401)) {
                    // Only the HTTP client reads a 401's error code and ends the session, so it must receive one too.
                    await fetchMediaList(http, options.signal);
                }
                throw error;
            } finally {
                await deleteFile(partialUri);
            }
            return getFileSize(directoryUri + name);
        },
        openFile: (name) => Promise.resolve({ uri: directoryUri + name }),
        // React Native's FormData takes a description of the file in place of a Blob, and native code reads the file.
        getFormDataValue: (name) =>
            Promise.resolve({ uri: directoryUri + name, name, type: 'application/octet-stream' } as unknown as Blob),
        async removeFiles(names) {
            await Promise.all(names.map((name) => deleteFile(directoryUri + name)));
        },
    };
}
