// The device's record store, as hooks and other services use it.

import type { IApiError } from '@/domain/api/errors';
import type { IEdit, IEditOrigin } from '@/domain/api/sync';
import type { IChange, IRecordReader } from '@/domain/records';
import type { TTableName } from '@/domain/tables';
import type { TStorageTier } from '@/domain/tables/defineTable';
import type { TUnsubscribe } from '@/services/platform/types';

export interface ISyncState {
    state: 'synced' | 'pending' | 'error';
    lastError: IApiError | null;
}

export interface IQueuedEdit extends IEdit {
    origin: IEditOrigin;
    rootId: string;
    isCreate: boolean;
    /** Why the server refused the edit, or null while it is pending. */
    error: IApiError | null;
}

export interface IStoreEvent {
    tables: ReadonlySet<TTableName>;
    rootIds: ReadonlySet<string>;
}

/** A subset of the records. A property that is left out restricts nothing. */
export interface IRecordScope {
    tables?: readonly TTableName[];
    rootId?: string;
}

export interface IRecordStore extends IRecordReader {
    /**
     * Validates `changes` and queues all of them or none. Resolves once the queue is durable. Rejects with an
     * EditError for an invalid change, and with a StorageError when the write fails.
     */
    saveChanges(changes: IChange[]): Promise<void>;
    /** Like `saveChanges`, but calls `buildChanges` once every tier is loaded and every earlier save has finished. */
    buildAndSaveChanges(buildChanges: () => IChange[]): Promise<IChange[]>;
    /** Returns a number that changes whenever a record in `scope`, or its sync state, changes. */
    getVersion(scope: IRecordScope): number;
    getSyncState(table: TTableName, id: string): ISyncState;
    /** Returns the worst state among the records of one patient or disorder. */
    getRootSyncState(rootId: string): ISyncState;
    /** Replaces the upload states, by resource id. A resource shows the worse of this state and that of its edits. */
    setAttachmentStates(states: ReadonlyMap<string, ISyncState>): void;
    /** False until `tier` has been read from storage, and on a new device until it has first been pulled. */
    isTierComplete(tier: TStorageTier): boolean;
    subscribe(listener: (event: IStoreEvent) => void): TUnsubscribe;
}
