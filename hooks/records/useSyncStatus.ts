// The sync engine's status: the connection, the last sync, and the pending and refused edits.

import { useCallback, useSyncExternalStore } from 'react';

import { useClinicianServices } from '@/hooks/useClinicianServices';
import type { ISyncStatus } from '@/services/sync/types';

export function useSyncStatus(): ISyncStatus {
    const { syncEngine } = useClinicianServices();
    const subscribeToStatus = useCallback((onChange: () => void) => syncEngine.subscribe(onChange), [syncEngine]);
    return useSyncExternalStore(subscribeToStatus, () => syncEngine.getStatus());
}
