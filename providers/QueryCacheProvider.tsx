// One TanStack Query client for each session, so that nothing that one clinician loaded remains for the next.

import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';

import { DAY_MS } from '@/domain/durations';
import type { IQueryCacheStorage } from '@/services/session/queryCacheStorage';

interface IQueryCacheProviderProps {
    /** Undefined while no one is signed in: nothing is then persisted. Remount the provider to change it. */
    storage: IQueryCacheStorage | undefined;
    children: ReactNode;
}

const MAX_CACHE_AGE_MS = 30 * DAY_MS;

/** A query opts in with `meta: { isPersisted: true }`. Only responses that can be fetched again may do so. */
function shouldDehydrateQuery(query: Query): boolean {
    return query.meta?.isPersisted === true && query.state.data !== undefined;
}

function createQueryClient(): QueryClient {
    // The default network mode pauses while offline, which would stall local reads and hide a failed request.
    return new QueryClient({
        defaultOptions: {
            queries: { networkMode: 'always', retry: false },
            mutations: { networkMode: 'always' },
        },
    });
}

export function QueryCacheProvider({ storage, children }: IQueryCacheProviderProps): ReactNode {
    const [queryClient] = useState(createQueryClient);
    const [persister] = useState(() => createAsyncStoragePersister({ storage, key: 'client' }));

    useEffect(() => () => queryClient.clear(), [queryClient]);

    return (
        <PersistQueryClientProvider
            client={queryClient}
            persistOptions={{ persister, maxAge: MAX_CACHE_AGE_MS, dehydrateOptions: { shouldDehydrateQuery } }}
        >
            {children}
        </PersistQueryClientProvider>
    );
}
