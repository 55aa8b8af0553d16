// Saves a questionnaire: each answer as a patient gives it, or all of them as a clinician enters them.

import { buildAssessmentEvent } from '@/domain/assessments/assessmentChanges';
import { buildAssignmentCompletion, buildProgressUpdate } from '@/domain/assignments/progress';
import { toCalendarDate } from '@/domain/dates';
import { buildRiskFlags, type IQuestionnaireAnswers } from '@/domain/instruments/riskFlags';
import { scoreAnswers } from '@/domain/instruments/scoring';
import { buildCreate, type IChange, type IChangeContext } from '@/domain/records';

/** In `answers`, the unscored closing question follows the items. */
interface IQuestionnaireEntry extends IQuestionnaireAnswers {
    date: string;
    assignmentId?: string;
}

interface IQuestionnaireProgress extends Omit<IQuestionnaireAnswers, 'patientId'> {
    assignmentId: string;
    isFinished: boolean;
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
        return [
            ...buildRiskFlags(entry, context),
            ...buildProgressUpdate({ assignmentId, state: { attemptId, answers } }, context),
        ];
    }
    return [
        ...buildQuestionnaireEntry(entry, context),
        ...buildAssignmentCompletion({ assignment, resource, attemptId }, context),
        ...buildProgressUpdate({ assignmentId, state: {} }, context),
    ];
}
