// The record store and its sync engine, under the lifecycle of a session.

import type { IChangeFeed, IChangeFeedOptions } from '@/services/api/changeFeed';
import { createSyncApi } from '@/services/api/syncApi';
import type { TUnsubscribe } from '@/services/platform/types';
import { type ILocalStore, openLocalStore } from '@/services/records/localStore';
import type { IClinicianContext, IClinicianService } from '@/services/session/types';
import { createSyncEngine } from '@/services/sync/syncEngine';
import type { ISyncEngine } from '@/services/sync/types';

interface IRecordServices extends IClinicianService {
    store: ILocalStore;
    syncEngine: ISyncEngine;
}

interface IRecordServicesOptions {
    createChangeFeed: (options: IChangeFeedOptions) => IChangeFeed;
}

export async function createRecordServices(
    context: IClinicianContext,
    { createChangeFeed }: IRecordServicesOptions,
): Promise<IRecordServices> {
    const { clinicianId, storage, cipher, clock, createId, network, appState } = context;
    const store = await openLocalStore({ ownerId: clinicianId, storage, cipher, clock, createId });
    const changeFeed = createChangeFeed({
        baseUrl: context.apiBaseUrl,
        // There is no token when the services are built only to remove local data, and the feed then never connects.
        token: context.getToken() ?? '',
        onAccountChanged: context.refreshAccount,
    });
    const api = createSyncApi(context.http);
    const syncEngine = createSyncEngine({ store, api, changeFeed, network, clock });
    let unsubscribeFromAppState: TUnsubscribe | undefined;

    return {
        store,
        syncEngine,
        start() {
            syncEngine.start();
            unsubscribeFromAppState = appState.subscribe((isForeground) => {
                if (isForeground && network.isOnline()) {
                    void syncEngine.syncNow();
                }
            });
        },
        async stop() {
            unsubscribeFromAppState?.();
            await syncEngine.stop();
            await store.close();
        },
        removeLocalData: (scope) => (scope === 'all' ? store.removeAll() : store.removeCopy()),
    };
}
