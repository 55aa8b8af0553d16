// The bodies and error codes of the media endpoints.

export type TMediaErrorCode =
    /** 413: the file is over the limit for its kind. */
    | 'media_too_large'
    /** 413: the file would take the clinician over their quota. */
    | 'media_quota_exceeded'
    /** 415: the bytes are neither a video nor a PDF. */
    | 'unsupported_media_type'
    /** 507: the server's media directory is full. */
    | 'media_storage_full';

export interface IMediaUploadResponse {
    id: string;
    url: string;
}

export interface IMediaListResponse {
    /** The clinician's files that the server can serve. */
    ids: string[];
    usedBytes: number;
    quotaBytes: number;
}
