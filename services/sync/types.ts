// The sync engine, as hooks and the session use it.

import type { TUnsubscribe } from '@/services/platform/types';
import type { IQueuedEdit } from '@/services/records/types';
import type { TSyncFailure } from '@/services/sync/syncFailure';

export interface ISyncStatus {
    isOnline: boolean;
    isSyncing: boolean;
    lastSyncedAt: string | null;
    /** Why the latest run failed, or null when it succeeded. */
    failure: TSyncFailure | null;
    pendingEdits: readonly IQueuedEdit[];
    /** Each has its reason in `error`. */
    refusedEdits: readonly IQueuedEdit[];
    /** Part of the stored queue is corrupt, so its edits cannot be sent. */
    hasUnreadableEdits: boolean;
}

export interface ISyncEngine {
    /** Syncs now, and from then on after each save, reconnection and change on the server. */
    start(): void;
    /** Aborts the request in progress, and resolves once the engine is idle. */
    stop(): Promise<void>;
    /** Resolves once a push and a pull have succeeded or failed. It never rejects: read `failure`. */
    syncNow(): Promise<void>;
    /** Resolves once a new device has every record, or cannot get them for now. */
    waitForFirstPull(): Promise<void>;
    /** The object keeps its identity until a value changes. */
    getStatus(): ISyncStatus;
    subscribe(listener: () => void): TUnsubscribe;
    retryEdit(editId: string): Promise<void>;
    /** Removes a refused edit, and with it `listDependentEdits(editId)`. */
    discardEdit(editId: string): Promise<void>;
    /** Lists the pending edits that need the record which the refused edit `editId` creates. */
    listDependentEdits(editId: string): IQueuedEdit[];
    discardUnreadableEdits(): Promise<void>;
}
