// `GET /sync` and `POST /sync`.

import type { AxiosInstance, AxiosResponse } from 'axios';

import type { IPullQuery, IPullResponse, IPushRequest, IPushResponse } from '@/domain/api/sync';
import { buildRecords } from '@/domain/sync/recordColumns';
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

function moveColumnsToChanges({ columns = {}, ...page }: IPullResponse): IPullResponse {
    const tables = Object.entries(columns).map(([table, tableColumns]) => [table, buildRecords(tableColumns)] as const);
    return { ...page, changes: { ...page.changes, ...Object.fromEntries(tables) } };
}

export function createSyncApi(http: AxiosInstance): ISyncApi {
    return {
        async pullPage(query, signal) {
            const params: IPullQuery = { ...query, layout: 'columns' };
            return moveColumnsToChanges(readBody(await http.get<IPullResponse>('/sync', { params, signal })));
        },
        pushEdits: async (request, signal) => readBody(await http.post<IPushResponse>('/sync', request, { signal })),
    };
}
