// Reads an assignment's results, and marks one as entered in error. Every result is kept, and the best one counts.

import { buildHistoryCorrections } from '@/domain/history';
import { buildUpdate, type IChange, type IChangeContext, type IRecordReader } from '@/domain/records';
import { compareAscending } from '@/domain/sorting';
import type { TRecord } from '@/domain/tables';

export type TResult = TRecord<'activityResults'>;

export const compareByFinishTime = compareAscending((result: TResult) => result.finishedAt);

export function isValidResult(result: TResult): boolean {
    return !result.enteredInError;
}

/** Oldest first, including those entered in error. */
export function listResults(assignmentId: string, records: IRecordReader): TResult[] {
    const assignment = records.getRecord('assignments', assignmentId);
    if (!assignment) {
        return [];
    }
    return records
        .listByRoot('activityResults', assignment.patientId)
        .filter((result) => result.assignmentId === assignmentId)
        .sort(compareByFinishTime);
}

/** Ignores results entered in error. Among equal scores it returns the first in `results`. */
export function selectBestResult(results: TResult[]): TResult | undefined {
    const validResults = results.filter(isValidResult);
    const bestScorePct = Math.max(...validResults.map((result) => result.scorePct));
    return validResults.find((result) => result.scorePct === bestScorePct);
}

export function findBestResult(assignmentId: string, records: IRecordReader): TResult | undefined {
    return selectBestResult(listResults(assignmentId, records));
}

/** The result's history event is marked with it, and its teach-back points are removed or restored. */
export function buildResultCorrection(
    { resultId, enteredInError }: { resultId: string; enteredInError: boolean },
    context: IChangeContext,
): IChange[] {
    const result = context.records.getRecord('activityResults', resultId);
    if (!result) {
        return [];
    }
    const patientId = result.rootId;
    const points = context.records
        .listByRoot('teachBackPoints', patientId, { includeDeleted: true })
        .filter((point) => point.resultId === resultId);
    return [
        buildUpdate('activityResults', result, { enteredInError }),
        ...buildHistoryCorrections({ patientId, sourceId: resultId, enteredInError }, context),
        ...points.map((point) => buildUpdate('teachBackPoints', point, { deleted: enteredInError })),
    ];
}
