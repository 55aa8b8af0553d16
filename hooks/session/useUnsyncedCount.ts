// How many edits and files exist only on this device.

import { useSyncExternalStore } from 'react';

import { useSyncStatus } from '@/hooks/records/useSyncStatus';
import { useClinicianServices } from '@/hooks/useClinicianServices';

export function useUnsyncedCount(): number {
    const { media } = useClinicianServices();
    const { pendingEdits, refusedEdits } = useSyncStatus();
    const uploadCount = useSyncExternalStore(media.subscribe, () => media.listWaitingUploads().length);
    return pendingEdits.length + refusedEdits.length + uploadCount;
}
