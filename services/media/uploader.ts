// Sends the upload queue to the server, one file at a time. Each pass first compares this device's files with the
// server's list, which skips a file whose response was lost and queues one that a restored server no longer has.

import { MINUTE_MS } from '@/domain/durations';
import { parseMediaId } from '@/domain/media/mediaUrl';
import { listReferencedMediaUrls } from '@/domain/media/references';
import type { IRecordReader } from '@/domain/records';
import { ApiError, hasStatus } from '@/services/api/apiError';
import { fetchMediaList, uploadMedia } from '@/services/api/mediaApi';
import { getRetryDelayMs } from '@/services/api/retryDelay';
import type { IMediaCache } from '@/services/media/mediaCache';
import { type ITransfer, startTransfer } from '@/services/media/transfer';
import type { IMediaFileStore, TUploadErrorCode } from '@/services/media/types';
import type { IUploadQueue } from '@/services/media/uploadQueue';
import type { IClinicianContext } from '@/services/session/types';

const RETRY_DELAY_RANGE = { initialMs: 2_000, maxMs: 5 * MINUTE_MS };

interface IUploaderOptions {
    context: Pick<IClinicianContext, 'http' | 'network'>;
    records: IRecordReader;
    files: IMediaFileStore;
    cache: IMediaCache;
    queue: IUploadQueue;
}

interface ILocalMedia {
    mediaUrl: string;
    mediaId: string;
    fileName: string;
}

interface IUploader {
    /** Starts a pass now, or right after the one that is running. */
    requestPass: () => void;
    abortUpload(mediaUrl: string): void;
    stop(): Promise<void>;
}

/** Returns null for a failure that a later attempt may not meet. */
function getRefusalCode(error: unknown): TUploadErrorCode | null {
    if (!(error instanceof ApiError)) {
        return null;
    }
    switch (error.status) {
        case 400:
            return 'upload_refused';
        case 413:
            return error.detail?.code === 'media_quota_exceeded' ? 'media_quota_exceeded' : 'media_too_large';
        case 415:
            return 'unsupported_media_type';
        default:
            return null;
    }
}

export function createUploader({ context, records, files, cache, queue }: IUploaderOptions): IUploader {
    const lifetime = new AbortController();
    let activeUpload: { mediaUrl: string; transfer: ITransfer<void> } | null = null;
    let runningPass: Promise<void> | null = null;
    let isPassRequested = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;

    function listLocalMedia(): ILocalMedia[] {
        const queuedUrls = queue.listUploads().map(({ mediaUrl }) => mediaUrl);
        return [...new Set([...queuedUrls, ...listReferencedMediaUrls(records)])].flatMap((mediaUrl) => {
            const mediaId = parseMediaId(mediaUrl);
            const file = cache.getFile(mediaUrl);
            return mediaId !== null && file ? { mediaUrl, mediaId, fileName: file.name } : [];
        });
    }

    async function sendFile({ mediaUrl, mediaId, fileName }: ILocalMedia): Promise<void> {
        queue.updateUpload(mediaUrl, { status: 'uploading', progressPct: 0 });
        const transfer = startTransfer(
            async (options) => {
                const file = await files.getFormDataValue(fileName);
                await uploadMedia(context.http, { mediaId, file }, options);
            },
            (progressPct) => queue.updateUpload(mediaUrl, { progressPct }),
        );
        activeUpload = { mediaUrl, transfer };
        try {
            await transfer.result;
            await queue.removeUploads([mediaUrl]);
        } catch (error) {
            await recordFailure(mediaUrl, error);
        } finally {
            activeUpload = null;
        }
    }

    async function recordFailure(mediaUrl: string, error: unknown): Promise<void> {
        const wasPausedOrDiscarded = queue.getUpload(mediaUrl)?.status !== 'uploading';
        if (wasPausedOrDiscarded) {
            return;
        }
        const errorCode = hasStatus(error, 507) ? 'media_storage_full' : null;
        queue.updateUpload(mediaUrl, { status: 'waiting', progressPct: 0, errorCode });
        const refusalCode = getRefusalCode(error);
        if (refusalCode !== null) {
            await queue.saveUpload(mediaUrl, refusalCode);
        }
    }

    async function sendMissingFiles(): Promise<void> {
        const localMedia = listLocalMedia();
        if (localMedia.length === 0) {
            return;
        }
        const serverIds = new Set((await fetchMediaList(context.http, lifetime.signal)).ids);
        for (const media of localMedia) {
            const isQueued = queue.getUpload(media.mediaUrl) !== null;
            const isOnServer = serverIds.has(media.mediaId);
            if (isOnServer && isQueued) {
                await queue.removeUploads([media.mediaUrl]);
            } else if (!isOnServer && !isQueued && cache.getFile(media.mediaUrl)) {
                await queue.saveUpload(media.mediaUrl);
            }
        }
        for (const media of localMedia) {
            if (!lifetime.signal.aborted && queue.getUpload(media.mediaUrl)?.status === 'waiting') {
                await sendFile(media);
            }
        }
    }

    async function runPass(): Promise<void> {
        const hasFailed = await sendMissingFiles().then(
            () => queue.listUploads().some(({ status }) => status === 'waiting'),
            () => true,
        );
        runningPass = null;
        failureCount = hasFailed ? failureCount + 1 : 0;
        if (isPassRequested) {
            requestPass();
        } else if (hasFailed) {
            retryTimer = setTimeout(requestPass, getRetryDelayMs(failureCount, RETRY_DELAY_RANGE));
        }
    }

    function requestPass(): void {
        clearTimeout(retryTimer);
        isPassRequested = runningPass !== null;
        if (runningPass === null && !lifetime.signal.aborted && context.network.isOnline()) {
            runningPass = runPass();
        }
    }

    return {
        requestPass,
        abortUpload(mediaUrl) {
            if (activeUpload?.mediaUrl === mediaUrl) {
                activeUpload.transfer.abort();
            }
        },
        async stop() {
            lifetime.abort();
            activeUpload?.transfer.abort();
            await runningPass;
            clearTimeout(retryTimer);
        },
    };
}
