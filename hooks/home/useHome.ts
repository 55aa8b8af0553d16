// What Home reads.

import { getAgenda, type IAgenda } from '@/domain/home/agenda';
import { getCaseload, type ICaseload } from '@/domain/home/caseload';
import { getPatientSummary, type IPatientSummary } from '@/domain/home/patientSummary';
import { needsTeachingAgain } from '@/domain/teachBack/points';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';
import { useStoreSnapshot } from '@/hooks/records/useStoreSnapshot';
import { useNow, useToday } from '@/hooks/ui/useNow';

export function useCaseload(): ICaseload {
    const today = useToday();
    return useRecordQuery(['caseload', today], (records) => getCaseload(today, records), {
        tables: ['patients', 'assignments'],
    });
}

export function useAgenda(): IAgenda {
    const now = useNow();
    return useRecordQuery(['agenda', now.getTime()], (records) => getAgenda(now, records), {
        tables: ['patients', 'appointments', 'treatmentPlans'],
    });
}

export function usePatientSummary(patientId: string): IPatientSummary {
    const today = useToday();
    return useStoreSnapshot((store) => getPatientSummary(patientId, store, today));
}

export function useNeedsTeachingAgain(patientId: string): boolean {
    return useStoreSnapshot((store) => needsTeachingAgain(patientId, store));
}
