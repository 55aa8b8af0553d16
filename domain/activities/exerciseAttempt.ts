// One attempt at an exercise. Its checked steps persist between openings, and checking every step scores 100%.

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
    checkedStepIds: string[];
}

interface IExerciseSave extends IAssignmentTarget {
    attempt: IExerciseAttempt;
    language: TLanguage;
}

export function createExerciseAttempt({ resource, steps }: IResourceContent, id: string): IExerciseAttempt {
    return { id, title: resource.title, stepIds: steps.map((step) => step.id), checkedStepIds: [] };
}

export function isExerciseFinished({ stepIds, checkedStepIds }: IExerciseAttempt): boolean {
    return checkedStepIds.length === stepIds.length;
}

export function toggleStep(attempt: IExerciseAttempt, stepId: string): IExerciseAttempt {
    const { checkedStepIds } = attempt;
    return {
        ...attempt,
        checkedStepIds: checkedStepIds.includes(stepId)
            ? checkedStepIds.filter((id) => id !== stepId)
            : [...checkedStepIds, stepId],
    };
}

/** Restores the checked state of the steps that still exist. */
export function resumeExerciseAttempt(
    attempt: IExerciseAttempt,
    { attemptId, checkedStepIds = [] }: TProgressState,
    records: IRecordReader,
): IExerciseAttempt {
    const resumed = { ...attempt, checkedStepIds: attempt.stepIds.filter((id) => checkedStepIds.includes(id)) };
    const hasResult = attemptId !== undefined && records.getRecord('activityResults', attemptId) !== undefined;
    // Checking the last step submits the exercise, so one stays unchecked even if all unchecked steps were removed.
    if (isExerciseFinished(resumed) && !hasResult) {
        return { ...resumed, checkedStepIds: resumed.checkedStepIds.slice(0, -1) };
    }
    return resumed;
}

/** Saves `checkedStepIds`, and a result as well when every step is checked. */
export function buildExerciseSave(input: IExerciseSave, context: IChangeContext): IChange[] {
    const { assignmentId, visitId, attempt, language } = input;
    const state = { attemptId: attempt.id, checkedStepIds: attempt.checkedStepIds };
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
