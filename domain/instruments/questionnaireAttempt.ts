// Saves a questionnaire: each answer as a patient gives it, or all of them as a clinician enters them.

import { buildAssessmentEvent } from '@/domain/assessments/assessmentChanges';
import { buildAssignmentCompletion, buildProgressUpdate } from '@/domain/assignments/progress';
import { toCalendarDate } from '@/domain/dates';
import { deriveId } from '@/domain/ids';
import { buildRiskFlags, type IQuestionnaireAnswers } from '@/domain/instruments/riskFlags';
import { scoreAnswers, type TItemAnswers } from '@/domain/instruments/scoring';
import { buildCreate, type IChange, type IChangeContext } from '@/domain/records';
import type { TProgressState } from '@/domain/tables/educationTables';

/** In `answers`, the unscored closing question follows the items. */
interface IQuestionnaireEntry extends IQuestionnaireAnswers {
    date: string;
    assignmentId?: string;
}

interface IQuestionnaireProgress extends Omit<IQuestionnaireAnswers, 'patientId'> {
    assignmentId: string;
    isFinished: boolean;
}

function deriveDateKey(calendarDate: string): string {
    return deriveId('questionnaireDate', calendarDate);
}

/** An answer describes the weeks before the date on which it was given, so an attempt resumes only on that date. */
export function getResumableAnswers({ answers = [], contentKey }: TProgressState, today: string): TItemAnswers {
    return contentKey === deriveDateKey(today) ? answers : [];
}

/** Creates the assessment, its history event and its flags. An item without an answer counts as skipped. */
export function buildQuestionnaireEntry(entry: IQuestionnaireEntry, context: IChangeContext): IChange[] {
    const { patientId, instrument, attemptId, date, assignmentId = null } = entry;
    const answers = Array.from({ length: instrument.itemCount }, (_value, index) => entry.answers[index] ?? null);
    const fields = { patientId, title: instrument.shortName, score: scoreAnswers(instrument, answers) };
    return [
        ...buildRiskFlags({ ...entry, answers }, context),
        buildCreate('assessments', attemptId, {
            ...fields,
            date,
            recordedAt: context.now.toISOString(),
            instrumentId: instrument.id,
            answers,
            difficultyAnswer: entry.answers[instrument.itemCount] ?? null,
            assignmentId,
        }),
        buildAssessmentEvent({ ...fields, id: attemptId }, context),
    ];
}

/** A flag is raised by the save of its answer, so it remains if the questionnaire is abandoned or withdrawn. */
export function buildQuestionnaireProgress(input: IQuestionnaireProgress, context: IChangeContext): IChange[] {
    const { assignmentId, attemptId, answers, isFinished } = input;
    const assignment = context.records.getRecord('assignments', assignmentId);
    const resource = assignment && context.records.getRecord('resources', assignment.resourceId);
    if (!assignment || !resource) {
        throw new Error(`No assignment or resource exists for assignmentId ${assignmentId}.`);
    }
    const entry = { ...input, patientId: assignment.patientId, date: toCalendarDate(context.now) };
    if (!isFinished) {
        const state = { attemptId, answers, contentKey: deriveDateKey(entry.date) };
        return [...buildRiskFlags(entry, context), ...buildProgressUpdate({ assignmentId, state }, context)];
    }
    return [
        ...buildQuestionnaireEntry(entry, context),
        ...buildAssignmentCompletion({ assignment, resource, attemptId }, context),
        ...buildProgressUpdate({ assignmentId, state: {} }, context),
    ];
}
