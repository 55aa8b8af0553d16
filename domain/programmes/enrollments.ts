// Puts patients on a programme by making ordinary assignments, follows their progress, and stops it.

import { buildResourceAssignment, buildWithdrawals } from '@/domain/assignments/assign';
import { isAssignmentActive } from '@/domain/assignments/status';
import { deriveUnusedId } from '@/domain/ids';
import { expandSchedule, listLiveItems, type TProgramme } from '@/domain/programmes/programmes';
import { buildCreate, buildUpdate, type IChange, type IChangeContext, type IRecordReader } from '@/domain/records';
import { compareDescending } from '@/domain/sorting';
import type { TRecord } from '@/domain/tables';

export type TEnrollment = TRecord<'enrollments'>;

interface IEnrollmentProgress {
    status: 'running' | 'finished' | 'stopped';
    completedCount: number;
    /** Includes the assignments that stopping withdrew, so that a stopped programme does not look finished. */
    totalCount: number;
}

export interface IEnrollmentInput {
    programmeId: string;
    patientIds: string[];
    startDate: string;
}

interface IEnrollmentOutcomes {
    enrolledCount: number;
    skippedPatientCount: number;
    /** Assignments that an enrolled patient already had open with the same due date. */
    skippedAssignmentCount: number;
}

/** Includes the withdrawn assignments of a stopped enrollment, but never a completed one that was removed. */
function listAssignments(enrollment: TEnrollment, records: IRecordReader): TRecord<'assignments'>[] {
    return records
        .listByRoot('assignments', enrollment.patientId, { includeDeleted: enrollment.stoppedAt !== null })
        .filter(({ enrollmentId }) => enrollmentId === enrollment.id)
        .filter((assignment) => !assignment.deleted || isAssignmentActive(assignment));
}

export function getEnrollmentProgress(enrollment: TEnrollment, records: IRecordReader): IEnrollmentProgress {
    const assignments = listAssignments(enrollment, records);
    const openCount = assignments.filter(isAssignmentActive).length;
    const counts = { completedCount: assignments.length - openCount, totalCount: assignments.length };
    if (enrollment.stoppedAt !== null || assignments.length === 0) {
        return { status: 'stopped', ...counts };
    }
    return { status: openCount > 0 ? 'running' : 'finished', ...counts };
}

export function listPatientEnrollments(patientId: string, records: IRecordReader): TEnrollment[] {
    return records.listByRoot('enrollments', patientId).sort(compareDescending(({ startDate }) => startDate));
}

export function listProgrammeEnrollments(programmeId: string, records: IRecordReader): TEnrollment[] {
    return records
        .listRecords('enrollments')
        .filter((enrollment) => enrollment.programmeId === programmeId)
        .sort(compareDescending(({ startDate }) => startDate));
}

function isOnProgramme(patientId: string, programmeId: string, records: IRecordReader): boolean {
    return listPatientEnrollments(patientId, records)
        .filter((enrollment) => enrollment.programmeId === programmeId)
        .some((enrollment) => getEnrollmentProgress(enrollment, records).status === 'running');
}

function getProgramme(programmeId: string, records: IRecordReader): TProgramme {
    const programme = records.getRecord('programmes', programmeId);
    if (!programme) {
        throw new Error(`No programme exists for programmeId ${programmeId}.`);
    }
    return programme;
}

/** Skips each patient on whom the programme is already running, or who already has all of its assignments open. */
export function buildEnrollments(
    { programmeId, patientIds, startDate }: IEnrollmentInput,
    context: IChangeContext,
): IChange[] {
    const { records, now } = context;
    const programme = getProgramme(programmeId, records);
    const { name } = programme;
    const schedule = expandSchedule(listLiveItems(programme, records), startDate);
    return patientIds
        .filter((patientId) => !isOnProgramme(patientId, programmeId, records))
        .flatMap((patientId) => {
            const enrollmentId = deriveUnusedId(['enrollments', patientId, programmeId, startDate], (id) =>
                Boolean(records.getRecord('enrollments', id)),
            );
            // Assignments that share a due date are listed by `assignedAt`, which so carries the programme's order.
            const assignments = schedule.flatMap((entry, index) =>
                buildResourceAssignment(
                    { ...entry, patientId, enrollmentId },
                    { ...context, now: new Date(now.getTime() + index) },
                ),
            );
            if (assignments.length === 0) {
                return [];
            }
            return [
                buildCreate('enrollments', enrollmentId, { patientId, programmeId, name, startDate }),
                ...assignments,
            ];
        });
}

/** Counts what `changes`, the result of `buildEnrollments` for `input`, made and left out. */
export function countEnrollmentOutcomes(
    input: IEnrollmentInput,
    changes: IChange[],
    records: IRecordReader,
): IEnrollmentOutcomes {
    const schedule = expandSchedule(listLiveItems(getProgramme(input.programmeId, records), records), input.startDate);
    const enrolledCount = changes.filter(({ table }) => table === 'enrollments').length;
    const assignedCount = changes.length - enrolledCount;
    return {
        enrolledCount,
        skippedPatientCount: input.patientIds.length - enrolledCount,
        skippedAssignmentCount: enrolledCount * schedule.length - assignedCount,
    };
}

export function buildEnrollmentStop(enrollment: TEnrollment, { records, now }: IChangeContext): IChange[] {
    return [
        buildUpdate('enrollments', enrollment, { stoppedAt: now.toISOString() }),
        ...buildWithdrawals(listAssignments(enrollment, records)),
    ];
}
