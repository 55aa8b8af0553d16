// A patient's first and best quiz score for each disorder.

import { compareByFinishTime, isValidResult } from '@/domain/activities/results';
import { getMean } from '@/domain/numbers';
import type { IRecordReader } from '@/domain/records';
import { getResourceFormat } from '@/domain/resources/format';
import type { TRecord } from '@/domain/tables';

interface IDisorderScores {
    disorder: TRecord<'disorders'>;
    firstScorePct: number;
    bestScorePct: number;
}

interface IQuizScores {
    disorderId: string;
    /** Oldest first. */
    scorePcts: number[];
}

function getRoundedMean(values: number[]): number {
    return Math.round(getMean(values));
}

function listQuizScores(patientId: string, records: IRecordReader): IQuizScores[] {
    const scoresByQuizId = new Map<string, IQuizScores>();
    const results = records.listByRoot('activityResults', patientId).filter(isValidResult).sort(compareByFinishTime);
    for (const result of results) {
        const assignment = records.getRecord('assignments', result.assignmentId);
        const resource = assignment && records.getRecord('resources', assignment.resourceId);
        if (resource && getResourceFormat(resource) === 'quiz') {
            const scores = scoresByQuizId.get(resource.id) ?? { disorderId: resource.disorderId, scorePcts: [] };
            scores.scorePcts.push(result.scorePct);
            scoresByQuizId.set(resource.id, scores);
        }
    }
    return [...scoresByQuizId.values()];
}

/** A disorder with several quizzes gets their mean. Exercises always score 100%, so they are left out. */
export function listDisorderScores(patientId: string, records: IRecordReader): IDisorderScores[] {
    const quizzes = listQuizScores(patientId, records);
    const disorderIds = new Set(quizzes.map((quiz) => quiz.disorderId));
    return [...disorderIds].flatMap((disorderId) => {
        const disorder = records.getRecord('disorders', disorderId);
        const disorderQuizzes = quizzes.filter((quiz) => quiz.disorderId === disorderId);
        const firstScorePct = getRoundedMean(disorderQuizzes.map(({ scorePcts }) => scorePcts[0]));
        const bestScorePct = getRoundedMean(disorderQuizzes.map(({ scorePcts }) => Math.max(...scorePcts)));
        return disorder ? [{ disorder, firstScorePct, bestScorePct }] : [];
    });
}
