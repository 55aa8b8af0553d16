// What happened in a visit: a count for its card, and the detail for its summary and its education note.

import { isValidResult, listResults, type TResult } from '@/domain/activities/results';
import type { IRecordReader } from '@/domain/records';
import { getResourceFormat } from '@/domain/resources/format';
import { compareDescending } from '@/domain/sorting';
import type { TRecord } from '@/domain/tables';
import { isAnsweredCorrectly, selectLatestPoints, type TPoint } from '@/domain/teachBack/points';

type TVisit = TRecord<'visits'>;

export interface IVisitOverview {
    visit: TVisit;
    patient: TRecord<'patients'>;
    finishedCount: number;
    missedCount: number;
    reviewedCount: number;
}

export interface IFinishedItem {
    assignmentId: string;
    resource: TRecord<'resources'>;
    /** The visit's results, oldest first, without those entered in error. Empty unless the resource is a quiz. */
    quizResults: TResult[];
    /** The assignment was removed as a mistake, or every result or assessment of it was entered in error. */
    isEnteredInError: boolean;
}

export interface IVisitPoint {
    point: TPoint;
    answerStatus: 'missed' | 'correct_on_retry' | 'missed_in_review' | 'correct_in_review';
}

export interface IVisitSummary {
    visit: TVisit;
    patient: TRecord<'patients'>;
    /** The disorders of what was finished or reviewed. */
    disorders: TRecord<'disorders'>[];
    finishedItems: IFinishedItem[];
    points: IVisitPoint[];
}

/** Every table that an overview reads. */
export const VISIT_OVERVIEW_TABLES = ['visits', 'teachBackPoints', 'patients'] as const;

function listVisitPoints(visit: TVisit, records: IRecordReader): TPoint[] {
    return selectLatestPoints(
        records.listByRoot('teachBackPoints', visit.patientId).filter((point) => point.visitId === visit.id),
    );
}

/** Newest first, without the visits in which nothing was finished or answered. */
function toOverviews(visits: TVisit[], records: IRecordReader): IVisitOverview[] {
    return visits.sort(compareDescending((visit) => visit.startedAt)).flatMap((visit) => {
        const patient = records.getRecord('patients', visit.patientId);
        const points = listVisitPoints(visit, records);
        const finishedCount = visit.completedAssignmentIds.length;
        if (!patient || finishedCount + points.length === 0) {
            return [];
        }
        const missedCount = points.filter((point) => !isAnsweredCorrectly(point)).length;
        const reviewedCount = points.filter((point) => point.isReview).length;
        return [{ visit, patient, finishedCount, missedCount, reviewedCount }];
    });
}

export function listUnreviewedVisits(records: IRecordReader): IVisitOverview[] {
    const visits = records.listRecords('visits').filter((visit) => visit.reviewedAt === null);
    return toOverviews(visits, records);
}

export function listPatientVisits(patientId: string, records: IRecordReader): IVisitOverview[] {
    return toOverviews(records.listByRoot('visits', patientId), records);
}

function listFinishedItems(visit: TVisit, records: IRecordReader): IFinishedItem[] {
    const assessments = records.listByRoot('assessments', visit.patientId);
    return visit.completedAssignmentIds.flatMap((assignmentId) => {
        const assignment = records.getRecord('assignments', assignmentId);
        const resource = assignment && records.getRecord('resources', assignment.resourceId);
        if (!resource) {
            return [];
        }
        const visitResults = listResults(assignmentId, records).filter(({ id }) => visit.resultIds.includes(id));
        const attempts = [
            ...visitResults,
            ...assessments.filter((assessment) => assessment.assignmentId === assignmentId),
        ];
        const isEveryAttemptInError = attempts.length > 0 && attempts.every((attempt) => attempt.enteredInError);
        const isEnteredInError = assignment.deleted || isEveryAttemptInError;
        const quizResults = getResourceFormat(resource) === 'quiz' ? visitResults.filter(isValidResult) : [];
        return [{ assignmentId, resource, quizResults, isEnteredInError }];
    });
}

function getAnswerStatus(point: TPoint, finishedItems: IFinishedItem[]): IVisitPoint['answerStatus'] {
    if (isAnsweredCorrectly(point)) {
        return 'correct_in_review';
    }
    const lastResult = finishedItems.find(({ resource }) => resource.id === point.resourceId)?.quizResults.at(-1);
    const isCorrectOnRetry = lastResult?.questions.some(
        ({ id, correctIndex }, index) => id === point.question.id && lastResult.answers[index] === correctIndex,
    );
    if (isCorrectOnRetry) {
        return 'correct_on_retry';
    }
    return point.isReview ? 'missed_in_review' : 'missed';
}

function listDisorders(resourceIds: string[], records: IRecordReader): TRecord<'disorders'>[] {
    const disorderIds = new Set(resourceIds.flatMap((id) => records.getRecord('resources', id)?.disorderId ?? []));
    return [...disorderIds].flatMap((id) => records.getRecord('disorders', id) ?? []);
}

/** Returns undefined when the visit does not exist or its patient is deleted. */
export function getVisitSummary(visitId: string, records: IRecordReader): IVisitSummary | undefined {
    const visit = records.getRecord('visits', visitId);
    const patient = visit && records.getRecord('patients', visit.patientId);
    if (!visit || !patient || patient.deleted) {
        return undefined;
    }
    const finishedItems = listFinishedItems(visit, records);
    const points = listVisitPoints(visit, records);
    const resourceIds = [
        ...finishedItems.filter((item) => !item.isEnteredInError).map((item) => item.resource.id),
        ...points.map((point) => point.resourceId),
    ];
    return {
        visit,
        patient,
        disorders: listDisorders(resourceIds, records),
        finishedItems,
        points: points.map((point) => ({ point, answerStatus: getAnswerStatus(point, finishedItems) })),
    };
}
