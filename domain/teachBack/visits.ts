// A visit is one run of Patient mode. It collects what the patient finished, for the clinician to go over afterwards.

import { buildCreate, buildUpdate, type IChange, type IChangeContext } from '@/domain/records';

interface IVisitEntry {
    visitId: string;
    assignmentId: string;
    resultId?: string;
}

function mergeIds(ids: string[], addedIds: string[]): string[] {
    return [...new Set([...ids, ...addedIds])];
}

export function buildVisitStart(patientId: string, { now, createId }: IChangeContext): IChange[] {
    return [buildCreate('visits', createId(), { patientId, startedAt: now.toISOString() })];
}

/** Clears `reviewedAt`, since a clinician on another device may have closed the summary before this entry. */
export function buildVisitEntry({ visitId, assignmentId, resultId }: IVisitEntry, context: IChangeContext): IChange[] {
    const visit = context.records.getRecord('visits', visitId);
    if (!visit) {
        return [];
    }
    return [
        buildUpdate('visits', visit, {
            completedAssignmentIds: mergeIds(visit.completedAssignmentIds, [assignmentId]),
            resultIds: mergeIds(visit.resultIds, resultId ? [resultId] : []),
            reviewedAt: null,
        }),
    ];
}

/** Also enters assignments that were completed during the visit without an entry, as questionnaires are. */
export function buildVisitEnd(visitId: string, { records, now }: IChangeContext): IChange[] {
    const visit = records.getRecord('visits', visitId);
    if (!visit) {
        return [];
    }
    const endedAt = now.toISOString();
    const completedIds = records
        .listByRoot('assignments', visit.patientId)
        .filter(({ completedAt }) => completedAt !== null && completedAt > visit.startedAt && completedAt <= endedAt)
        .map((assignment) => assignment.id);
    const completedAssignmentIds = mergeIds(visit.completedAssignmentIds, completedIds);
    return [buildUpdate('visits', visit, { endedAt, completedAssignmentIds })];
}

/** Removes the visit's card from Home. */
export function buildVisitDismissal(visitId: string, { records, now }: IChangeContext): IChange[] {
    const visit = records.getRecord('visits', visitId);
    return visit?.reviewedAt === null ? [buildUpdate('visits', visit, { reviewedAt: now.toISOString() })] : [];
}
