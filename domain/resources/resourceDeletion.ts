// Deletes a resource and withdraws its open assignments. Results and history stay.

import { buildWithdrawals } from '@/domain/assignments/assign';
import { isAssignmentActive } from '@/domain/assignments/status';
import { buildUpdate, type IChange, type IChangeContext, type IRecordReader } from '@/domain/records';
import type { TRecord } from '@/domain/tables';

/** Includes those of deleted patients, who would otherwise be restored with an assignment that cannot be opened. */
export function listOpenAssignments(
    resources: TRecord<'resources'>[],
    records: IRecordReader,
): TRecord<'assignments'>[] {
    const resourceIds = new Set(resources.map(({ id }) => id));
    return records
        .listRecords('assignments', { includeDeleted: true })
        .filter((assignment) => resourceIds.has(assignment.resourceId))
        .filter((assignment) => !assignment.deleted && isAssignmentActive(assignment));
}

/** Counts only the assignments that the clinician can see: those of undeleted patients. */
export function countOpenAssignments(resources: TRecord<'resources'>[], records: IRecordReader): number {
    return listOpenAssignments(resources, records).filter(
        ({ patientId }) => !records.getRecord('patients', patientId)?.deleted,
    ).length;
}

export function buildResourceDeletion(resourceId: string, { records }: IChangeContext): IChange[] {
    const resource = records.getRecord('resources', resourceId);
    if (!resource) {
        return [];
    }
    return [
        buildUpdate('resources', resource, { deleted: true }),
        ...buildWithdrawals(listOpenAssignments([resource], records)),
    ];
}
