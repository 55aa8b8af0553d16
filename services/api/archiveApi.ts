// The request for the account archive. It bypasses the axios client, which would hold the whole response in memory.

import { formatBearerHeader } from '@/services/api/httpClient';
import type { IDownloadRequest } from '@/services/files/types';

export function buildArchiveRequest(apiBaseUrl: string, token: string): IDownloadRequest {
    return { url: `${apiBaseUrl}/account/archive`, headers: { Authorization: formatBearerHeader(token) } };
}
