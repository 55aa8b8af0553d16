// Joins the media cache, the upload queue and the uploader, and keeps a resource pending until its files are uploaded.

import { formatMediaUrl, listMediaUrls, parseMediaId } from '@/domain/media/mediaUrl';
import { type IMediaSource, listReferencedMediaUrls } from '@/domain/media/references';
import { sumNumbers } from '@/domain/numbers';
import { createMediaCache } from '@/services/media/mediaCache';
import { getUnavailableReason, MediaUnavailableError } from '@/services/media/mediaUnavailableError';
import type { IMediaFileStore, IMediaService, IStoredFile, IUpload } from '@/services/media/types';
import { createUploader } from '@/services/media/uploader';
import { createUploadQueue, loadUploads } from '@/services/media/uploadQueue';
import type { TUnsubscribe } from '@/services/platform/types';
import { Listeners } from '@/services/records/listeners';
import type { IRecordStore, ISyncState } from '@/services/records/types';
import type { IClinicianContext } from '@/services/session/types';

interface IMediaIndex {
    storedFiles: IStoredFile[];
    uploads: IUpload[];
}

interface IMediaServiceOptions {
    context: Pick<IClinicianContext, 'http' | 'network' | 'appState' | 'storage' | 'createId'>;
    records: IRecordStore;
    files: IMediaFileStore;
    index: IMediaIndex;
}

function getUploadSyncState(uploads: IUpload[]): ISyncState {
    const refusalCode = uploads.find(({ status }) => status === 'refused')?.errorCode;
    return refusalCode
        ? { state: 'error', lastError: { code: refusalCode, message: 'The server refused the media file.' } }
        : { state: 'pending', lastError: null };
}

function sumFileSizes(storedFiles: IStoredFile[]): number {
    return sumNumbers(storedFiles.map(({ sizeBytes }) => sizeBytes));
}

export async function loadMediaIndex({
    context,
    files,
}: Pick<IMediaServiceOptions, 'context' | 'files'>): Promise<IMediaIndex> {
    const [storedFiles, uploads] = await Promise.all([files.loadFiles(), loadUploads(context.storage)]);
    return { storedFiles, uploads };
}

export function createMediaService({ context, records, files, index }: IMediaServiceOptions): IMediaService {
    const listeners = new Listeners();
    const cache = createMediaCache(files, index.storedFiles, () => listeners.emit());
    const queue = createUploadQueue(context.storage, index.uploads, () => {
        publishSyncStates();
        listeners.emit();
    });
    const uploader = createUploader({ context, records, files, cache, queue });
    let subscriptions: TUnsubscribe[] = [];
    let isStopped = false;

    function publishSyncStates(): void {
        const states = new Map<string, ISyncState>();
        for (const resource of records.listRecords('resources')) {
            const uploads = listMediaUrls(resource).flatMap((mediaUrl) => queue.getUpload(mediaUrl) ?? []);
            if (uploads.length > 0) {
                states.set(resource.id, getUploadSyncState(uploads));
            }
        }
        records.setAttachmentStates(states);
    }

    function listQueuedUrls(): string[] {
        return queue.listUploads().map(({ mediaUrl }) => mediaUrl);
    }

    /** The server removes an uploaded file after 30 days, unless a record that refers to it has synced. */
    function listUnsyncedResourceUrls(): string[] {
        return records
            .listRecords('resources', { includeDeleted: true })
            .filter(({ id }) => records.getSyncState('resources', id).state !== 'synced')
            .flatMap(listMediaUrls);
    }

    /** An upload is queued before its file is written, so a crash between the two leaves an upload with no file. */
    function removeUploadsWithoutFile(): Promise<void> {
        return queue.removeUploads(listQueuedUrls().filter((mediaUrl) => !cache.getFile(mediaUrl)));
    }

    /** Runs only at start, when no open form can hold a file that no record refers to yet. */
    async function removeUnreferencedFiles(): Promise<void> {
        const referencedUrls = listReferencedMediaUrls(records);
        const abandonedUploads = queue
            .listUploads()
            .filter(({ mediaUrl, status }) => status === 'refused' && !referencedUrls.has(mediaUrl));
        await queue.removeUploads(abandonedUploads.map(({ mediaUrl }) => mediaUrl));
        await cache.removeFiles(cache.listFilesExcept([...referencedUrls, ...listQueuedUrls()]));
    }

    function pauseUpload(mediaUrl: string): void {
        queue.updateUpload(mediaUrl, { status: 'paused', progressPct: 0, errorCode: null });
        uploader.abortUpload(mediaUrl);
    }

    async function removeDownload(mediaUrl: string): Promise<void> {
        const file = cache.getFile(mediaUrl);
        if (file && queue.getUpload(mediaUrl) === null) {
            await cache.removeFiles([file]);
        }
    }

    function removeDownloads(): Promise<void> {
        return cache.removeFiles(cache.listFilesExcept(listQueuedUrls()));
    }

    function canStore(mediaUrl: string): boolean {
        return files.canDownloadFromOtherHosts || parseMediaId(mediaUrl) !== null;
    }

    function assertOnline(): void {
        if (!context.network.isOnline()) {
            throw new MediaUnavailableError('offline');
        }
    }

    async function ensureStored(source: IMediaSource): Promise<IStoredFile> {
        const file = cache.getFile(source.mediaUrl);
        if (file) {
            return file;
        }
        if (isStopped) {
            throw new MediaUnavailableError('cancelled');
        }
        assertOnline();
        try {
            return await cache.downloadFile(source);
        } catch (error) {
            // Waiting for a connection does not help when another host is unreachable from a connected device.
            const isHostUnreachable = getUnavailableReason(error) === 'offline' && context.network.isOnline();
            const isOtherHost = parseMediaId(source.mediaUrl) === null;
            throw isHostUnreachable && isOtherHost ? new MediaUnavailableError('url_refused') : error;
        }
    }

    return {
        async start() {
            await removeUploadsWithoutFile();
            publishSyncStates();
            if (records.isTierComplete('summary')) {
                await removeUnreferencedFiles();
            }
            subscriptions = [
                context.network.subscribe(uploader.requestPass),
                context.appState.subscribe((isForeground) => isForeground && uploader.requestPass()),
                records.subscribe(({ tables }) => {
                    if (tables.has('resources')) {
                        publishSyncStates();
                        uploader.requestPass();
                    }
                }),
            ];
            uploader.requestPass();
        },
        async stop() {
            isStopped = true;
            subscriptions.forEach((unsubscribe) => unsubscribe());
            await Promise.all([uploader.stop(), cache.cancelAllDownloads()]);
        },
        async removeLocalData(scope) {
            await removeUploadsWithoutFile();
            if (scope === 'all') {
                await queue.removeUploads(listQueuedUrls());
            }
            const keptUrls = scope === 'all' ? [] : [...listQueuedUrls(), ...listUnsyncedResourceUrls()];
            await cache.removeFiles(cache.listFilesExcept(keptUrls));
        },

        async addFile(file, kind) {
            const mediaUrl = formatMediaUrl(context.createId());
            await queue.saveUpload(mediaUrl);
            try {
                await cache.importFile({ mediaUrl, kind }, file);
            } catch (error) {
                await queue.removeUploads([mediaUrl]);
                throw error;
            }
            uploader.requestPass();
            return mediaUrl;
        },
        async discardFile(mediaUrl) {
            if (!listReferencedMediaUrls(records).has(mediaUrl)) {
                pauseUpload(mediaUrl);
                await queue.removeUploads([mediaUrl]);
                await removeDownload(mediaUrl);
            }
        },
        getUpload: queue.getUpload,
        listWaitingUploads() {
            const referencedUrls = listReferencedMediaUrls(records);
            return queue.listUploads().filter(({ mediaUrl }) => referencedUrls.has(mediaUrl));
        },
        pauseUpload,
        retryUpload(mediaUrl) {
            queue.updateUpload(mediaUrl, { status: 'waiting', errorCode: null });
            uploader.requestPass();
        },

        isStored: (mediaUrl) => cache.getFile(mediaUrl) !== undefined,
        canStore,
        async downloadMedia(source) {
            await ensureStored(source);
        },
        getDownloadPct: cache.getDownloadPct,
        cancelDownload: cache.cancelDownload,
        async openMedia(source) {
            if (!canStore(source.mediaUrl)) {
                assertOnline();
                return { uri: source.mediaUrl };
            }
            try {
                return await files.openFile((await ensureStored(source)).name);
            } catch (error) {
                const canStream = parseMediaId(source.mediaUrl) === null;
                if (canStream && ['too_large', 'storage_full'].includes(getUnavailableReason(error))) {
                    return { uri: source.mediaUrl };
                }
                throw error;
            }
        },

        getStoredBytes: () => sumFileSizes(cache.listFilesExcept([])),
        getDownloadedBytes: () => sumFileSizes(cache.listFilesExcept(listQueuedUrls())),
        removeDownload,
        removeDownloads,
        subscribe: (listener) => listeners.subscribe(listener),
    };
}
