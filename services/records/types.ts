// The device's record store, as hooks and other services use it.

import type { IApiError } from '@/domain/api/errors';
import type { IChange, IRecordReader } from '@/domain/records';
import type { TTableName } from '@/domain/tables';
import type { TStorageTier } from '@/domain/tables/defineTable';
import type { TUnsubscribe } from '@/services/platform/types';

export interface ISyncState {
    state: 'synced' | 'pending' | 'error';
    lastError: IApiError | null;
}

export interface IStoreEvent {
    tables: ReadonlySet<TTableName>;
    rootIds: ReadonlySet<string>;
}

export interface IRecordStore extends IRecordReader {
    /** Validates `changes` and queues all of them or none. Resolves once the queue is durable. */
    saveChanges(changes: IChange[]): Promise<void>;
    getSyncState(table: TTableName, id: string): ISyncState;
    /** Returns the worst state among the records of one patient or disorder. */
    getRootSyncState(rootId: string): ISyncState;
    /** False until `tier` has been read from storage, and on a new device until it has first been pulled. */
    isTierComplete(tier: TStorageTier): boolean;
    subscribe(listener: (event: IStoreEvent) => void): TUnsubscribe;
}
