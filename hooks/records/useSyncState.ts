// Whether a record, or everything of one patient or disorder, is synced, pending or refused.

import type { IRecordKey } from '@/domain/sync/tableGraph';
import { useStoreSnapshot } from '@/hooks/records/useStoreSnapshot';
import type { IRecordStore, ISyncState } from '@/services/records/types';

export type TSyncTarget = IRecordKey | { rootId: string };

function getTargetState(store: IRecordStore, target: TSyncTarget): ISyncState {
    return 'table' in target ? store.getSyncState(target.table, target.id) : store.getRootSyncState(target.rootId);
}

export function useSyncState(target: TSyncTarget): ISyncState {
    const state = useStoreSnapshot((store) => getTargetState(store, target).state);
    const lastError = useStoreSnapshot((store) => getTargetState(store, target).lastError);
    return { state, lastError };
}
