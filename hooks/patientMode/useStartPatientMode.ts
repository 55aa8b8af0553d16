// Starts a visit and locks the device to its patient.

import { useMutation } from '@tanstack/react-query';
import useLatestCallback from 'use-latest-callback';

import { buildVisitStart } from '@/domain/teachBack/visits';
import { useRecordSave } from '@/hooks/records/useRecordSave';
import { usePatientModeLock } from '@/hooks/session/usePatientModeLock';
import { useErrorToast } from '@/hooks/useErrorToast';

/** The returned function keeps its identity between renders, so a memoized list row can take it. */
export function useStartPatientMode(): (patientId: string) => void {
    const { enterPatientMode } = usePatientModeLock();
    const startVisit = useRecordSave(buildVisitStart);
    const { mutate, isPending } = useMutation({
        mutationFn: async (patientId: string) => {
            const [visit] = await startVisit(patientId);
            await enterPatientMode({ patientId, visitId: visit.id });
        },
        onError: useErrorToast(),
    });

    return useLatestCallback((patientId: string) => {
        if (!isPending) {
            mutate(patientId);
        }
    });
}
