// Moves an assignment from assigned to in progress to completed, and keeps where the patient stopped.

import { buildHistoryEvent, type THistoryAction } from '@/domain/history';
import { deriveId } from '@/domain/ids';
import { buildCreate, buildUpdate, type IChange, type IChangeContext, type IRecordReader } from '@/domain/records';
import { getResourceFormat, type TResourceFormat } from '@/domain/resources/format';
import type { TRecord } from '@/domain/tables';
import type { TProgressState } from '@/domain/tables/educationTables';

const COMPLETION_ACTIONS: Record<TResourceFormat, THistoryAction> = {
    quiz: 'quiz_completed',
    exercise: 'exercise_completed',
    questionnaire: 'questionnaire_completed',
    video: 'video_completed',
    pdf: 'document_completed',
    article: 'document_completed',
};

interface ICompletionInput {
    assignment: TRecord<'assignments'>;
    resource: TRecord<'resources'>;
    /** The result or assessment of this attempt. A video or document has none, and so has one history event. */
    attemptId?: string;
    scorePct?: number;
}

function deriveProgressId(assignmentId: string): string {
    return deriveId('assignmentProgress', assignmentId);
}

export function getProgressState(assignmentId: string, records: IRecordReader): TProgressState {
    return records.getRecord('assignmentProgress', deriveProgressId(assignmentId))?.state ?? {};
}

export function buildAssignmentStart(assignmentId: string, { records }: IChangeContext): IChange[] {
    const assignment = records.getRecord('assignments', assignmentId);
    return assignment?.status === 'assigned' ? [buildUpdate('assignments', assignment, { status: 'in_progress' })] : [];
}

export function buildProgressUpdate(
    { assignmentId, state }: { assignmentId: string; state: TProgressState },
    { records }: IChangeContext,
): IChange[] {
    const id = deriveProgressId(assignmentId);
    const progress = records.getRecord('assignmentProgress', id);
    return [
        progress
            ? buildUpdate('assignmentProgress', progress, { state })
            : buildCreate('assignmentProgress', id, { assignmentId, state }),
    ];
}

/** A retry keeps the first `completedAt` and adds its own history event. */
export function buildAssignmentCompletion(input: ICompletionInput, context: IChangeContext): IChange[] {
    const { assignment, resource, attemptId, scorePct } = input;
    const event = buildHistoryEvent(
        {
            patientId: assignment.patientId,
            sourceId: attemptId ?? assignment.id,
            detail: { action: COMPLETION_ACTIONS[getResourceFormat(resource)], title: resource.title, scorePct },
            isUnique: true,
        },
        context,
    );
    if (assignment.status === 'completed') {
        return [event];
    }
    const completedAt = context.now.toISOString();
    return [buildUpdate('assignments', assignment, { status: 'completed', completedAt, deleted: false }), event];
}
