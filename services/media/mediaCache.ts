// The media files on this device, picked or downloaded, indexed in memory so that screens can ask synchronously.

import { deriveId } from '@/domain/ids';
import { getMaxMediaBytes, type TMediaFileKind } from '@/domain/media/mediaFile';
import { parseMediaId } from '@/domain/media/mediaUrl';
import type { IMediaSource } from '@/domain/media/references';
import type { IPickedDocument } from '@/services/files/types';
import { getUnavailableReason, MediaUnavailableError } from '@/services/media/mediaUnavailableError';
import { type ITransfer, startTransfer } from '@/services/media/transfer';
import type { IMediaFileStore, IStoredFile } from '@/services/media/types';

/** The iOS player opens only a file with a video extension. It reads QuickTime files under this one too. */
const FILE_EXTENSIONS: Record<TMediaFileKind, string> = { video: 'mp4', pdf: 'pdf' };

interface IDownload {
    transfer: ITransfer<IStoredFile>;
    progressPct: number | null;
}

export interface IMediaCache {
    getFile(mediaUrl: string): IStoredFile | undefined;
    listFilesExcept(mediaUrls: string[]): IStoredFile[];
    importFile(source: IMediaSource, file: IPickedDocument): Promise<void>;
    downloadFile(source: IMediaSource): Promise<IStoredFile>;
    getDownloadPct: (mediaUrl: string) => number | null;
    cancelDownload: (mediaUrl: string) => void;
    cancelAllDownloads(): Promise<void>;
    removeFiles(storedFiles: IStoredFile[]): Promise<void>;
}

function getFileId(mediaUrl: string): string {
    return parseMediaId(mediaUrl) ?? deriveId('externalVideo', mediaUrl);
}

function formatFileName({ mediaUrl, kind }: IMediaSource): string {
    return `${getFileId(mediaUrl)}.${FILE_EXTENSIONS[kind]}`;
}

function parseFileId({ name }: IStoredFile): string {
    return name.split('.')[0];
}

export function createMediaCache(
    files: IMediaFileStore,
    initialFiles: IStoredFile[],
    onChange: () => void,
): IMediaCache {
    const filesById = new Map(initialFiles.map((file) => [parseFileId(file), file]));
    const downloadsByUrl = new Map<string, IDownload>();

    function addToIndex(file: IStoredFile): void {
        filesById.set(parseFileId(file), file);
        onChange();
    }

    function getFile(mediaUrl: string): IStoredFile | undefined {
        return filesById.get(getFileId(mediaUrl));
    }

    function startDownload(source: IMediaSource): IDownload {
        const name = formatFileName(source);
        const transfer = startTransfer(
            async ({ signal, onProgress }) => {
                const sizeBytes = await files.downloadFile(name, source.mediaUrl, {
                    signal,
                    onProgress: (loadedBytes, totalBytes) => {
                        if (Math.max(loadedBytes, totalBytes ?? 0) > getMaxMediaBytes(source.kind)) {
                            transfer.abort(new MediaUnavailableError('too_large'));
                        }
                        onProgress(loadedBytes, totalBytes);
                    },
                });
                addToIndex({ name, sizeBytes });
                return { name, sizeBytes };
            },
            (progressPct) => {
                download.progressPct = progressPct;
                onChange();
            },
        );
        const download: IDownload = { transfer, progressPct: null };
        downloadsByUrl.set(source.mediaUrl, download);
        return download;
    }

    return {
        getFile,
        listFilesExcept(mediaUrls) {
            const excludedIds = new Set(mediaUrls.map(getFileId));
            return [...filesById.values()].filter((file) => !excludedIds.has(parseFileId(file)));
        },
        async importFile(source, file) {
            const name = formatFileName(source);
            await files.importFile(name, file);
            addToIndex({ name, sizeBytes: file.sizeBytes });
        },
        async downloadFile(source) {
            const download = downloadsByUrl.get(source.mediaUrl) ?? startDownload(source);
            try {
                return await download.transfer.result;
            } catch (error) {
                throw new MediaUnavailableError(getUnavailableReason(error, parseMediaId(source.mediaUrl) !== null));
            } finally {
                downloadsByUrl.delete(source.mediaUrl);
                onChange();
            }
        },
        getDownloadPct: (mediaUrl) => downloadsByUrl.get(mediaUrl)?.progressPct ?? null,
        cancelDownload: (mediaUrl) => downloadsByUrl.get(mediaUrl)?.transfer.abort(),
        async cancelAllDownloads() {
            const transfers = [...downloadsByUrl.values()].map(({ transfer }) => transfer);
            transfers.forEach((transfer) => transfer.abort());
            await Promise.allSettled(transfers.map(({ result }) => result));
        },
        async removeFiles(storedFiles) {
            if (storedFiles.length === 0) {
                return;
            }
            await files.removeFiles(storedFiles.map(({ name }) => name));
            storedFiles.forEach((file) => filesById.delete(parseFileId(file)));
            onChange();
        },
    };
}
