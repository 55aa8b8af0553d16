// A patient's assignments as the clinician manages them: their order, due dates, and removal of a mistaken one.

import { buildResultCorrection, listResults } from '@/domain/activities/results';
import { buildAssessmentInvalidation } from '@/domain/assessments/assessmentChanges';
import { buildResourceAssignment } from '@/domain/assignments/assign';
import { getDueOrderKey, isAssignmentActive } from '@/domain/assignments/status';
import { buildHistoryCorrections } from '@/domain/history';
import { buildUpdate, type IChange, type IChangeContext, type IRecordReader } from '@/domain/records';
import { compareAscending, compareDescending } from '@/domain/sorting';
import type { TRecord } from '@/domain/tables';

export interface IAssignedResource {
    assignment: TRecord<'assignments'>;
    resource: TRecord<'resources'>;
}

/** Lists open assignments by due date, then completed ones from the latest. */
export function listAssignedResources(patientId: string, records: IRecordReader): IAssignedResource[] {
    const assignments = records.listByRoot('assignments', patientId);
    const openAssignments = assignments
        .filter(isAssignmentActive)
        .sort(compareAscending((assignment) => `${getDueOrderKey(assignment)} ${assignment.id}`));
    const completedAssignments = assignments
        .filter((assignment) => !isAssignmentActive(assignment))
        .sort(compareDescending(({ completedAt, assignedAt }) => completedAt ?? assignedAt));
    return [...openAssignments, ...completedAssignments].flatMap((assignment) => {
        const resource = records.getRecord('resources', assignment.resourceId);
        return resource ? [{ assignment, resource }] : [];
    });
}

/** Returns one change for each resource that the patient does not already have open with `dueDate`. */
export function buildResourceAssignments(
    { patientId, resourceIds, dueDate }: { patientId: string; resourceIds: string[]; dueDate: string | null },
    context: IChangeContext,
): IChange[] {
    return resourceIds.flatMap((resourceId) => buildResourceAssignment({ patientId, resourceId, dueDate }, context));
}

/** An assignment cannot fall due before Patient mode offers it, so an earlier `dueDate` moves `availableFrom` too. */
export function buildDueDateUpdate({
    original,
    dueDate,
}: {
    original: TRecord<'assignments'>;
    dueDate: string | null;
}): IChange[] {
    const isBeforeAvailable = dueDate !== null && original.availableFrom !== null && dueDate < original.availableFrom;
    const availableFrom = isBeforeAvailable ? dueDate : original.availableFrom;
    return [buildUpdate('assignments', original, { dueDate, availableFrom })];
}

/** Removes a completed assignment, and marks its results, assessments and history as entered in error. */
export function buildAssignmentRemoval(assignment: TRecord<'assignments'>, context: IChangeContext): IChange[] {
    const { id, patientId } = assignment;
    const assessments = context.records
        .listByRoot('assessments', patientId)
        .filter(({ assignmentId }) => assignmentId === id);
    return [
        buildUpdate('assignments', assignment, { deleted: true }),
        ...buildHistoryCorrections({ patientId, sourceId: id, enteredInError: true }, context),
        ...listResults(id, context.records).flatMap((result) =>
            buildResultCorrection({ resultId: result.id, enteredInError: true }, context),
        ),
        ...assessments.flatMap((assessment) => buildAssessmentInvalidation(assessment, context)),
    ];
}
