// Which of a patient's missed questions are still open. The latest point of each question decides.

import { memoizeByRoot } from '@/domain/memoizeByRoot';
import type { IRecordReader } from '@/domain/records';
import { findLiveResource } from '@/domain/resources/liveResource';
import type { TRecord } from '@/domain/tables';

export type TPoint = TRecord<'teachBackPoints'>;

export interface IOpenPoint {
    point: TPoint;
    /** The question as it is now, which may have been corrected since it was missed. */
    question: TRecord<'questions'>;
    resource: TRecord<'resources'>;
}

/** Every table that the selectors of open points read. */
export const OPEN_POINT_TABLES = ['teachBackPoints', 'questions', 'resources', 'disorders'] as const;

const MAX_REVIEW_QUESTION_COUNT = 5;

function compareByAnswerTime(first: TPoint, second: TPoint): number {
    return Date.parse(first.answeredAt) - Date.parse(second.answeredAt) || (first.id < second.id ? -1 : 1);
}

export function isAnsweredCorrectly({ answerIndex, question }: TPoint): boolean {
    return answerIndex === question.correctIndex;
}

/** The clinician's outcome decides. Without one, a wrong answer is open and a correct answer is closed. */
export function isPointOpen(point: TPoint): boolean {
    return point.outcome === null ? !isAnsweredCorrectly(point) : point.outcome === 'needs_retry';
}

/** Returns the latest of `points` for each question, oldest first. */
export function selectLatestPoints(points: TPoint[]): TPoint[] {
    const latestByQuestionId = new Map(
        [...points].sort(compareByAnswerTime).map((point) => [point.question.id, point]),
    );
    return [...latestByQuestionId.values()].sort(compareByAnswerTime);
}

const listUnresolvedPoints = memoizeByRoot((patientId, records) =>
    selectLatestPoints(records.listByRoot('teachBackPoints', patientId)).filter(isPointOpen),
);

/** Oldest first. A question that has left the library is no longer taught, so its point is left out. */
export function listOpenPoints(patientId: string, records: IRecordReader): IOpenPoint[] {
    return listUnresolvedPoints(patientId, records).flatMap((point) => {
        const question = records.getRecord('questions', point.question.id);
        const resource = findLiveResource(point.resourceId, records);
        return question && !question.deleted && resource ? [{ point, question, resource }] : [];
    });
}

export function needsTeachingAgain(patientId: string, records: IRecordReader): boolean {
    return listOpenPoints(patientId, records).length > 0;
}

/** The open points of earlier visits that this visit's review has yet to ask. The rest wait for a later visit. */
export function listReviewPoints(
    { patientId, visitId }: { patientId: string; visitId: string },
    records: IRecordReader,
): IOpenPoint[] {
    const askedCount = records
        .listByRoot('teachBackPoints', patientId)
        .filter((point) => point.visitId === visitId && point.isReview).length;
    return listOpenPoints(patientId, records)
        .filter(({ point }) => point.visitId !== visitId)
        .slice(0, Math.max(0, MAX_REVIEW_QUESTION_COUNT - askedCount));
}
