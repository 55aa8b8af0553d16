// Which files count as media, and how large they may be. The device and the server both apply these rules.

import { BYTES_PER_MEGABYTE, MAX_MEDIA_MEGABYTES } from '@/domain/limits';

export type TMediaFileKind = keyof typeof MAX_MEDIA_MEGABYTES;

/** Returns null for a MIME type that is neither a video nor a PDF. */
export function getMediaFileKind(mimeType: string): TMediaFileKind | null {
    if (mimeType === 'application/pdf') {
        return 'pdf';
    }
    return mimeType.startsWith('video/') ? 'video' : null;
}

/** The limit is inclusive. */
export function getMaxMediaBytes(kind: TMediaFileKind): number {
    return MAX_MEDIA_MEGABYTES[kind] * BYTES_PER_MEGABYTE;
}

export type TMediaFileIssue = 'too_large' | 'wrong_type' | 'empty';

/** Checks a picked file by its metadata. One of unknown type passes, and the server detects its type from its bytes. */
export function findMediaFileIssue(
    { sizeBytes, mimeType }: { sizeBytes: number; mimeType: string | null },
    kind: TMediaFileKind,
): TMediaFileIssue | null {
    const isTypeKnown = mimeType !== null && mimeType !== 'application/octet-stream';
    if (isTypeKnown && getMediaFileKind(mimeType) !== kind) {
        return 'wrong_type';
    }
    if (sizeBytes === 0) {
        return 'empty';
    }
    return sizeBytes > getMaxMediaBytes(kind) ? 'too_large' : null;
}
