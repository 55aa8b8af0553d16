// What a patient's row on Home shows. It is computed only for the rows in view.

import { countAssignments, type IAssignmentCounts } from '@/domain/assignments/status';
import { memoizeByRoot } from '@/domain/memoizeByRoot';
import { listActiveDisorderIds } from '@/domain/patients/patientDisorders';
import type { TRecord } from '@/domain/tables';

export interface IPatientSummary extends IAssignmentCounts {
    disorderIds: string[];
    appointments: TRecord<'appointments'>[];
}

export const getPatientSummary = memoizeByRoot((patientId, records, today: string): IPatientSummary => ({
    ...countAssignments(records.listByRoot('assignments', patientId), today),
    disorderIds: listActiveDisorderIds(patientId, records),
    appointments: records.listByRoot('appointments', patientId),
}));
