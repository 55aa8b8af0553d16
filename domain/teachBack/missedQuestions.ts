// Which of a quiz's questions a clinician's patients miss most.

import { compareByFinishTime, isValidResult } from '@/domain/activities/results';
import type { IRecordReader } from '@/domain/records';
import { getResourceContent } from '@/domain/resources/content';
import type { TRecord } from '@/domain/tables';

interface IMissedQuestion {
    question: TRecord<'questions'>;
    /** The patients who have answered the question. */
    patientCount: number;
    missedCount: number;
}

/** Counts each patient's first answer only, since a retry follows feedback that shows the correct one. */
export function listMissedQuestions(resourceId: string, records: IRecordReader): IMissedQuestion[] {
    const resource = records.getRecord('resources', resourceId);
    if (!resource) {
        return [];
    }
    const { questions } = getResourceContent(resource, records);
    const countsByQuestionId = new Map(
        questions.map((question) => [question.id, { question, patientIds: new Set<string>(), missedCount: 0 }]),
    );
    const results = records
        .listRecords('activityResults')
        .filter((result) => records.getRecord('assignments', result.assignmentId)?.resourceId === resourceId)
        .filter(isValidResult)
        .sort(compareByFinishTime);

    for (const result of results) {
        for (const [index, { id, correctIndex }] of result.questions.entries()) {
            const questionCounts = countsByQuestionId.get(id);
            if (questionCounts && !questionCounts.patientIds.has(result.rootId)) {
                questionCounts.patientIds.add(result.rootId);
                questionCounts.missedCount += result.answers[index] === correctIndex ? 0 : 1;
            }
        }
    }
    return [...countsByQuestionId.values()]
        .filter(({ missedCount }) => missedCount > 0)
        .map(({ question, patientIds, missedCount }) => ({ question, patientCount: patientIds.size, missedCount }))
        .sort(
            (first, second) => second.missedCount - first.missedCount || first.question.order - second.question.order,
        );
}
