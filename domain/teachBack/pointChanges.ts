// Creates teach-back points from a patient's answers, and records the clinician's outcome on one.

import { deriveId } from '@/domain/ids';
import { buildCreateIfAbsent, buildUpdate, type IChange, type IChangeContext } from '@/domain/records';
import { compareAscending } from '@/domain/sorting';
import type { TFields } from '@/domain/tables';
import { questionSnapshotSchema, type TQuestionSnapshot } from '@/domain/tables/libraryTables';
import { listOpenPoints, type IOpenPoint, type TPoint } from '@/domain/teachBack/points';

export type TOutcome = NonNullable<TPoint['outcome']>;
export type TLearner = NonNullable<TPoint['learner']>;

type TAnswer = Pick<TFields<'teachBackPoints'>, 'resourceId' | 'resultId' | 'question' | 'answerIndex' | 'isReview'>;

interface IQuizAnswers {
    visitId: string;
    resourceId: string;
    resultId: string;
    questions: TQuestionSnapshot[];
    answers: number[];
}

interface IReviewAnswers {
    visitId: string;
    openPoints: IOpenPoint[];
    /** An option index for each of `openPoints` answered so far. */
    answers: number[];
}

interface IOutcomeInput {
    pointId: string;
    outcome: TOutcome | null;
    learner?: TLearner;
}

/** Each `answeredAt` is later than that of every earlier point, even if another device's clock runs ahead. */
function buildPoints(visitId: string, answers: TAnswer[], { records, now }: IChangeContext): IChange[] {
    const patientId = records.getRecord('visits', visitId)?.patientId;
    if (!patientId) {
        return [];
    }
    const firstAnswerMs = records
        .listByRoot('teachBackPoints', patientId)
        .reduce((earliestMs, point) => Math.max(earliestMs, Date.parse(point.answeredAt) + 1), now.getTime());
    return answers.map((answer, index) => {
        const id = deriveId('teachBackPoints', visitId, answer.resultId, answer.question.id);
        const answeredAt = new Date(firstAnswerMs + index).toISOString();
        return buildCreateIfAbsent('teachBackPoints', id, { ...answer, patientId, visitId, answeredAt });
    });
}

/** A missed question opens a point. An answer to a question left open by an earlier visit counts as its review. */
export function buildQuizPoints(input: IQuizAnswers, context: IChangeContext): IChange[] {
    const { visitId, resourceId, resultId, questions, answers } = input;
    const visit = context.records.getRecord('visits', visitId);
    const reviewedQuestionIds = (visit ? listOpenPoints(visit.patientId, context.records) : [])
        .filter(({ point }) => point.visitId !== visitId)
        .map(({ question }) => question.id);
    const pointAnswers = questions
        .map((question, index) => ({
            resourceId,
            resultId,
            question,
            answerIndex: answers[index],
            isReview: reviewedQuestionIds.includes(question.id),
        }))
        .filter(({ question, answerIndex, isReview }) => isReview || answerIndex !== question.correctIndex);
    return buildPoints(visitId, pointAnswers, context);
}

/** Writes no assignment, result or history event. An answer that was already saved is left as it is. */
export function buildReviewAnswers(
    { visitId, openPoints, answers }: IReviewAnswers,
    context: IChangeContext,
): IChange[] {
    const pointAnswers = answers.map((answerIndex, index) => {
        const { point, question } = openPoints[index];
        return {
            resourceId: point.resourceId,
            resultId: point.resultId,
            question: questionSnapshotSchema.parse(question),
            answerIndex,
            isReview: true,
        };
    });
    return buildPoints(visitId, pointAnswers, context);
}

function findLastLearner({ patientId, visitId }: TPoint, { records }: IChangeContext): TLearner | null | undefined {
    return records
        .listByRoot('teachBackPoints', patientId)
        .filter((point) => point.visitId === visitId)
        .sort(compareAscending((point) => point.recordedAt ?? ''))
        .at(-1)?.learner;
}

/** A null `outcome` clears the record. `learner` defaults to the last one recorded in the visit, or the patient. */
export function buildPointOutcome({ pointId, outcome, learner }: IOutcomeInput, context: IChangeContext): IChange[] {
    const point = context.records.getRecord('teachBackPoints', pointId);
    if (!point) {
        return [];
    }
    if (outcome === null) {
        return [buildUpdate('teachBackPoints', point, { outcome, learner: null, recordedAt: null })];
    }
    return [
        buildUpdate('teachBackPoints', point, {
            outcome,
            learner: learner ?? point.learner ?? findLastLearner(point, context) ?? 'patient',
            recordedAt: context.now.toISOString(),
        }),
    ];
}
