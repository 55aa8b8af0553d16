// One attempt at an exercise. Its ticks are kept between openings, and ticking every step scores 100%.

import { buildTaskCompletion, type IAssignmentTarget } from '@/domain/activities/completion';
import { buildProgressUpdate } from '@/domain/assignments/progress';
import type { TLanguage } from '@/domain/languages';
import { buildCreateIfAbsent, type IChange, type IChangeContext, type IRecordReader } from '@/domain/records';
import type { IResourceContent } from '@/domain/resources/content';
import type { TProgressState } from '@/domain/tables/educationTables';

const EXERCISE_SCORE_PCT = 100;

export interface IExerciseAttempt {
    /** Becomes the id of the result. */
    id: string;
    title: string;
    stepIds: string[];
    tickedStepIds: string[];
}

interface IExerciseSave extends IAssignmentTarget {
    attempt: IExerciseAttempt;
    language: TLanguage;
}

export function createExerciseAttempt({ resource, steps }: IResourceContent, id: string): IExerciseAttempt {
    return { id, title: resource.title, stepIds: steps.map((step) => step.id), tickedStepIds: [] };
}

export function isExerciseFinished({ stepIds, tickedStepIds }: IExerciseAttempt): boolean {
    return tickedStepIds.length === stepIds.length;
}

export function toggleStep(attempt: IExerciseAttempt, stepId: string): IExerciseAttempt {
    const { tickedStepIds } = attempt;
    return {
        ...attempt,
        tickedStepIds: tickedStepIds.includes(stepId)
            ? tickedStepIds.filter((id) => id !== stepId)
            : [...tickedStepIds, stepId],
    };
}

/** Restores the saved ticks of the steps that still exist. */
export function resumeExerciseAttempt(
    attempt: IExerciseAttempt,
    { attemptId, tickedStepIds = [] }: TProgressState,
    records: IRecordReader,
): IExerciseAttempt {
    const resumed = { ...attempt, tickedStepIds: attempt.stepIds.filter((id) => tickedStepIds.includes(id)) };
    const hasResult = attemptId !== undefined && records.getRecord('activityResults', attemptId) !== undefined;
    // The last tick submits the exercise, so one step stays open even if all the unticked ones were removed.
    if (isExerciseFinished(resumed) && !hasResult) {
        return { ...resumed, tickedStepIds: resumed.tickedStepIds.slice(0, -1) };
    }
    return resumed;
}

/** Saves the ticks, and a result as well when every step is ticked. */
export function buildExerciseSave(input: IExerciseSave, context: IChangeContext): IChange[] {
    const { assignmentId, visitId, attempt, language } = input;
    const state = { attemptId: attempt.id, tickedStepIds: attempt.tickedStepIds };
    const progressChanges = buildProgressUpdate({ assignmentId, state }, context);
    if (!isExerciseFinished(attempt)) {
        return progressChanges;
    }
    return [
        buildCreateIfAbsent('activityResults', attempt.id, {
            assignmentId,
            scorePct: EXERCISE_SCORE_PCT,
            points: 0,
            answers: [],
            finishedAt: context.now.toISOString(),
            passed: true,
            title: attempt.title,
            language,
        }),
        ...buildTaskCompletion({ assignmentId, visitId, resultId: attempt.id }, context),
        ...progressChanges,
    ];
}
