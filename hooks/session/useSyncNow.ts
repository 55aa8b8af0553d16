// Syncs the records and the account at the clinician's request.

import { useMutation } from '@tanstack/react-query';

import { useClinicianServices } from '@/hooks/useClinicianServices';
import { useServices } from '@/hooks/useServices';

/** A failure is reported through the sync status. `isSyncing` covers only the run that `syncNow` started. */
export function useSyncNow(): { syncNow: () => void; isSyncing: boolean } {
    const { account } = useServices();
    const { syncEngine } = useClinicianServices();
    const { mutate, isPending } = useMutation({
        mutationFn: () => Promise.all([syncEngine.syncNow(), account.syncAccount()]),
    });
    return { syncNow: () => mutate(), isSyncing: isPending };
}
