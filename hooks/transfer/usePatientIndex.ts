// The account's patients, indexed for the import preview's duplicate check.

import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { buildPatientIndex, type IPatientIndex } from '@/domain/transfer/preview';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';
import { useClinicianServices } from '@/hooks/useClinicianServices';

export function usePatientCount(): number {
    return useRecordQuery(['transferPatientCount'], (records) => records.listRecords('patients').length, {
        tables: ['patients'],
    });
}

/** Undefined until the index is built. It is rebuilt when a patient is added or deleted, also on another device. */
export function usePatientIndex(): IPatientIndex | undefined {
    const { store, syncEngine } = useClinicianServices();
    const patientCount = usePatientCount();
    const { data } = useQuery({
        queryKey: ['importPatientIndex', patientCount],
        queryFn: async () => {
            await syncEngine.waitForFirstPull();
            return buildPatientIndex(store.listRecords('patients'));
        },
        placeholderData: keepPreviousData,
        throwOnError: true,
        staleTime: Infinity,
        gcTime: 0,
        structuralSharing: false,
    });
    return data;
}
