// Home's counters, and the patients that each of its filters lists.

import { isAssignmentActive, isAssignmentOverdue } from '@/domain/assignments/status';
import { listDirectory, type IDirectoryEntry } from '@/domain/patients/directory';
import type { IRecordReader } from '@/domain/records';

export const HOME_FILTERS = ['all', 'hasActive', 'overdue'] as const;

export type THomeFilter = (typeof HOME_FILTERS)[number];

export interface ICaseload {
    patientCount: number;
    activeCount: number;
    completedCount: number;
    /** Patients with an overdue assignment come first, and each group is in name order. */
    entriesByFilter: Record<THomeFilter, IDirectoryEntry[]>;
}

export function getCaseload(today: string, records: IRecordReader): ICaseload {
    const assignments = records.listRecords('assignments');
    const activeAssignments = assignments.filter(isAssignmentActive);
    const overdueAssignments = activeAssignments.filter((assignment) => isAssignmentOverdue(assignment, today));
    const activePatientIds = new Set(activeAssignments.map(({ patientId }) => patientId));
    const overduePatientIds = new Set(overdueAssignments.map(({ patientId }) => patientId));

    const directory = listDirectory(records);
    const overdue = directory.filter(({ patient }) => overduePatientIds.has(patient.id));
    const all = overdue.concat(directory.filter(({ patient }) => !overduePatientIds.has(patient.id)));
    return {
        patientCount: directory.length,
        activeCount: activeAssignments.length,
        completedCount: assignments.length - activeAssignments.length,
        entriesByFilter: { all, hasActive: all.filter(({ patient }) => activePatientIds.has(patient.id)), overdue },
    };
}
