// The media endpoints. A transfer has no total timeout, since its duration depends on the file's size.

import type { AxiosInstance } from 'axios';

import type { IMediaListResponse } from '@/domain/api/media';
import { formatMediaUrl, parseMediaId } from '@/domain/media/mediaUrl';
import { formatBearerHeader } from '@/services/api/httpClient';
import type { IDownloadRequest } from '@/services/files/types';
import type { ITransferOptions } from '@/services/media/types';

export async function fetchMediaList(http: AxiosInstance, signal: AbortSignal): Promise<IMediaListResponse> {
    const response = await http.get<IMediaListResponse>('/media', { signal });
    return response.data;
}

export async function uploadMedia(
    http: AxiosInstance,
    { mediaId, file }: { mediaId: string; file: Blob },
    { signal, onProgress }: ITransferOptions,
): Promise<void> {
    const body = new FormData();
    body.append('id', mediaId);
    body.append('file', file);
    await http.postForm('/media', body, {
        signal,
        timeout: 0,
        onUploadProgress: ({ loaded, total }) => onProgress(loaded, total ?? null),
    });
}

/** Throws for a URL on another host, to which the client would send the token. */
export async function fetchMediaBlob(
    http: AxiosInstance,
    mediaUrl: string,
    { signal, onProgress }: ITransferOptions,
): Promise<Blob> {
    const mediaId = parseMediaId(mediaUrl);
    if (mediaId === null) {
        throw new Error('mediaUrl must be a /media/<id> path.');
    }
    const response = await http.get<Blob>(formatMediaUrl(mediaId), {
        signal,
        timeout: 0,
        responseType: 'blob',
        onDownloadProgress: ({ loaded, total }) => onProgress(loaded, total ?? null),
    });
    return response.data;
}

/** Describes the download for a native HTTP client. Only a request to our own server carries `token`. */
export function buildMediaRequest(mediaUrl: string, apiBaseUrl: string, token: string | null): IDownloadRequest {
    if (parseMediaId(mediaUrl) === null) {
        return { url: mediaUrl, headers: {} };
    }
    return { url: apiBaseUrl + mediaUrl, headers: token === null ? {} : { Authorization: formatBearerHeader(token) } };
}
