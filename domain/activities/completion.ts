// Completes an assignment in Patient mode: its status, its history event and its entry in the visit.

import { buildAssignmentCompletion } from '@/domain/assignments/progress';
import type { IChange, IChangeContext } from '@/domain/records';
import { buildVisitEntry } from '@/domain/teachBack/visits';

/** The assignment that a viewer saves to, and the visit in which it is open. */
export interface IAssignmentTarget {
    assignmentId: string;
    visitId: string;
}

interface ITaskCompletion extends IAssignmentTarget {
    /** Absent for a video or document. */
    resultId?: string;
    scorePct?: number;
}

export function buildTaskCompletion(input: ITaskCompletion, context: IChangeContext): IChange[] {
    const { assignmentId, visitId, resultId, scorePct } = input;
    const assignment = context.records.getRecord('assignments', assignmentId);
    const resource = assignment && context.records.getRecord('resources', assignment.resourceId);
    if (!assignment || !resource) {
        throw new Error(`No assignment or resource exists for assignmentId ${assignmentId}.`);
    }
    return [
        ...buildAssignmentCompletion({ assignment, resource, attemptId: resultId, scorePct }, context),
        ...buildVisitEntry({ visitId, assignmentId, resultId }, context),
    ];
}
