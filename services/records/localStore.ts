// Opens one clinician's encrypted records and queue on the device.

import type { IChange } from '@/domain/records';
import { createScopedStorage } from '@/services/platform/scopedStorage';
import { throwStorageError } from '@/services/records/encryptedValues';
import { Inbox } from '@/services/records/inbox';
import { Outbox } from '@/services/records/outbox';
import { saveChanges } from '@/services/records/saveChanges';
import { checkFormatVersion, countStoredBytes, removeStoredData } from '@/services/records/storageFormat';
import { StoreCore, type IStoreOptions } from '@/services/records/storeCore';
import { SyncStates } from '@/services/records/syncStates';
import type { IRecordStore } from '@/services/records/types';

export interface ILocalStore extends IRecordStore {
    /** For the sync engine, as is `inbox`. */
    outbox: Outbox;
    inbox: Inbox;
    getQueuedEditCount(): number;
    getUsedBytes(): Promise<number>;
    /** Resolves once every tier has been read from storage. */
    waitUntilLoaded(): Promise<void>;
    /** Resolves once the saves in progress have finished. Later saves are rejected. */
    close(): Promise<void>;
    /** Closes the store and removes everything but the queue. */
    removeCopy(): Promise<void>;
    /** Closes the store and removes everything. */
    removeAll(): Promise<void>;
}

/**
 * Resolves once the queue and the summary tier are in memory, and goes on to load the bulk tier. Rejects with an
 * UnsupportedFormatError when the stored data has another format version.
 */
export async function openLocalStore(options: IStoreOptions): Promise<ILocalStore> {
    const storage = createScopedStorage(options.storage, `records/${options.ownerId}/`);
    await checkFormatVersion(storage);
    const core = new StoreCore({ ...options, storage });
    await core.loadSummary();

    const { index, queue } = core;
    const syncStates = new SyncStates(index, queue);

    function waitUntilLoaded(): Promise<void> {
        return core.runExclusive(() => undefined);
    }

    function buildAndSaveChanges(buildChanges: () => IChange[]): Promise<IChange[]> {
        return core.runExclusive(async () => {
            const changes = buildChanges();
            await saveChanges(core, changes);
            return changes;
        });
    }

    async function removeData({ keepsQueue }: { keepsQueue: boolean }): Promise<void> {
        await core.close();
        await removeStoredData(storage, keepsQueue).catch(throwStorageError);
    }

    // If the load fails, the next save or sync repeats it and reports the error.
    waitUntilLoaded().catch(() => undefined);

    return {
        outbox: new Outbox(core),
        inbox: new Inbox(core),
        getRecord: (table, id) => index.getRecord(table, id),
        listRecords: (table, listOptions) => index.listRecords(table, listOptions),
        listByRoot: (table, rootId, listOptions) => index.listByRoot(table, rootId, listOptions),
        getRootVersion: (rootId) => index.getRootVersion(rootId),
        getVersion: (scope) => index.getVersion(scope),
        getSyncState: (table, id) => syncStates.getRecordState(table, id),
        getRootSyncState: (rootId) => syncStates.getRootState(rootId),
        setAttachmentStates(states) {
            if (syncStates.setAttachmentStates(states)) {
                core.emitChanges();
            }
        },
        isTierComplete: (tier) => core.isTierComplete(tier),
        subscribe: (listener) => core.changeListeners.subscribe(listener),
        async saveChanges(changes) {
            await buildAndSaveChanges(() => changes);
        },
        buildAndSaveChanges,
        getQueuedEditCount: () => queue.listEdits().length,
        getUsedBytes: () => countStoredBytes(storage),
        waitUntilLoaded,
        close: () => core.close(),
        removeCopy: () => removeData({ keepsQueue: true }),
        removeAll: () => removeData({ keepsQueue: false }),
    };
}
