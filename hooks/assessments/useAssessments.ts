// Reads a patient's trends and flags, and the clinician's measures.

import { listMeasures } from '@/domain/assessments/measures';
import { listTrends, listWorsenedScaleNames, type ITrend } from '@/domain/assessments/trends';
import { listOpenRiskFlags, type TRiskFlag } from '@/domain/instruments/riskFlags';
import { memoizeByRoot } from '@/domain/memoizeByRoot';
import type { TRecord } from '@/domain/tables';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';
import { useStoreSnapshot } from '@/hooks/records/useStoreSnapshot';

interface IOutcomeMarks {
    hasOpenFlag: boolean;
    worsenedScaleNames: string[];
}

const getOutcomeMarks = memoizeByRoot((patientId, records): IOutcomeMarks => ({
    hasOpenFlag: listOpenRiskFlags(patientId, records).length > 0,
    worsenedScaleNames: listWorsenedScaleNames(patientId, records),
}));

export function useOutcomeMarks(patientId: string): IOutcomeMarks {
    return useStoreSnapshot((store) => getOutcomeMarks(patientId, store));
}

export function useTrends(patientId: string): ITrend[] {
    const patientVersion = useStoreSnapshot((store) =>
        store.getVersion({ rootId: patientId, tables: ['assessments'] }),
    );
    return useRecordQuery(['trends', patientId, patientVersion], (records) => listTrends(patientId, records), {
        tables: ['measures'],
    });
}

export function useMeasures(): TRecord<'measures'>[] {
    return useRecordQuery(['measures'], listMeasures, { tables: ['measures'] });
}

export function useOpenRiskFlags(patientId?: string): TRiskFlag[] {
    return useRecordQuery(['openRiskFlags', patientId], (records) => listOpenRiskFlags(patientId, records), {
        tables: ['patients', 'riskFlags', 'riskFlagActions'],
    });
}
