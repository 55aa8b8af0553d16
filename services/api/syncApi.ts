// `GET /sync` and `POST /sync`.

import type { AxiosInstance, AxiosResponse } from 'axios';

import type { IPullQuery, IPullResponse, IPushRequest, IPushResponse } from '@/domain/api/sync';
import { ApiError } from '@/services/api/apiError';

export interface ISyncApi {
    pullPage(query: IPullQuery, signal: AbortSignal): Promise<IPullResponse>;
    pushEdits(request: IPushRequest, signal: AbortSignal): Promise<IPushResponse>;
}

/** A body without a stamp is not from the server, and must not reach the checkpoint. */
function readBody<TBody extends { lastStamp: number }>({ data }: AxiosResponse<TBody | null>): TBody {
    if (typeof data?.lastStamp !== 'number') {
        throw new ApiError('offline');
    }
    return data;
}

export function createSyncApi(http: AxiosInstance): ISyncApi {
    return {
        pullPage: async (params, signal) => readBody(await http.get<IPullResponse>('/sync', { params, signal })),
        pushEdits: async (request, signal) => readBody(await http.post<IPushResponse>('/sync', request, { signal })),
    };
}
