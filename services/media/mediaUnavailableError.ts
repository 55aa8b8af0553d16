// Why a media file could not be brought onto this device.

import { ApiError } from '@/services/api/apiError';

export type TUnavailableReason =
    | 'offline'
    /** The record has synced, but the device that picked the file has not uploaded it. */
    | 'not_arrived'
    | 'server_error'
    /** Another host refused the request for a video. */
    | 'url_refused'
    | 'too_large'
    | 'storage_full'
    | 'cancelled';

export class MediaUnavailableError extends Error {
    override readonly name = 'MediaUnavailableError';
    readonly reason: TUnavailableReason;

    constructor(reason: TUnavailableReason) {
        super(`Media is unavailable: ${reason}.`);
        this.reason = reason;
    }
}

/** Classifies a rejection of IMediaFileStore or IMediaService. Any error that is not from a request is from storage. */
export function getUnavailableReason(error: unknown, isOwnServer = true): TUnavailableReason {
    if (error instanceof MediaUnavailableError) {
        return error.reason;
    }
    if (!(error instanceof ApiError)) {
        return 'storage_full';
    }
    if (error.kind !== 'refused') {
        return error.kind === 'cancelled' ? 'cancelled' : 'offline';
    }
    if (!isOwnServer) {
        return 'url_refused';
    }
    return error.status === 404 ? 'not_arrived' : 'server_error';
}
