// The refusals of the media endpoints.

import type { TMediaErrorCode } from '@/domain/api/media';
import { MAX_MEDIA_MEGABYTES } from '@/domain/limits';
import { HttpError } from '@/server/http/httpError';

const MEDIA_ERRORS: Record<TMediaErrorCode, { status: number; message: string }> = {
    media_too_large: {
        status: 413,
        message: `A video must be at most ${MAX_MEDIA_MEGABYTES.video} MB, and a PDF at most ${MAX_MEDIA_MEGABYTES.pdf} MB.`,
    },
    media_quota_exceeded: { status: 413, message: "The file would exceed the clinician's media quota." },
    unsupported_media_type: { status: 415, message: 'The content of "file" must be a video or a PDF.' },
    media_storage_full: { status: 507, message: "The server's media directory is full. Retry the upload later." },
};

export function createMediaError(code: TMediaErrorCode, cause?: unknown): HttpError {
    const { status, message } = MEDIA_ERRORS[code];
    return new HttpError(status, code, message, { cause });
}

/** For `Promise.catch`. Rethrows the error of a full disk as a 507, and any other error unchanged. */
export function rethrowStorageError(error: NodeJS.ErrnoException): never {
    const isDiskFull = error.code === 'ENOSPC' || error.code === 'EDQUOT';
    throw isDiskFull ? createMediaError('media_storage_full', error) : error;
}
