// `GET /sync` and `POST /sync`.

import type { AxiosInstance, AxiosResponse } from 'axios';

import type { IPullQuery, IPullResponse, IPushRequest, IPushResponse } from '@/domain/api/sync';
import { ApiError } from '@/services/api/apiError';

export interface ISyncApi {
    pullPage(query: IPullQuery, signal: AbortSignal): Promise<IPullResponse>;
    pushEdits(request: IPushRequest, signal: AbortSignal): Promise<IPushResponse>;
}

/** A captive portal answers 200 with a page of its own, which means that the server was not reached. */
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
