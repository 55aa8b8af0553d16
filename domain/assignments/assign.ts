// Assigns disorders and resources to a patient without duplicating them, on one device or across several.

import { isAssignmentActive } from '@/domain/assignments/status';
import { buildHistoryEvent } from '@/domain/history';
import { deriveId, deriveUnusedId } from '@/domain/ids';
import {
    buildCreate,
    buildCreateIfAbsent,
    buildUpdate,
    type IChange,
    type IChangeContext,
    type IRecordReader,
} from '@/domain/records';
import type { TRecord } from '@/domain/tables';

export interface IDisorderLink {
    patientId: string;
    disorderId: string;
}

interface IAssignmentInput {
    patientId: string;
    resourceId: string;
    dueDate: string | null;
    availableFrom?: string;
    enrollmentId?: string;
}

function listMatchingAssignments(input: IAssignmentInput, records: IRecordReader): TRecord<'assignments'>[] {
    return records
        .listByRoot('assignments', input.patientId, { includeDeleted: true })
        .filter(({ resourceId, dueDate }) => resourceId === input.resourceId && dueDate === input.dueDate);
}

function hasActiveDisorder({ patientId, disorderId }: IDisorderLink, records: IRecordReader): boolean {
    return records
        .listByRoot('patientDisorders', patientId)
        .some((link) => link.disorderId === disorderId && link.status === 'active');
}

function hasOpenAssignment(input: IAssignmentInput, records: IRecordReader): boolean {
    return listMatchingAssignments(input, records).some(
        (assignment) => !assignment.deleted && isAssignmentActive(assignment),
    );
}

/** Creates the link, or reactivates a resolved or removed one. Returns no change when it is already active. */
export function buildDisorderAssignment(link: IDisorderLink, context: IChangeContext): IChange[] {
    const { patientId, disorderId } = link;
    const { records, now } = context;
    if (hasActiveDisorder(link, records)) {
        return [];
    }
    const fields = { patientId, disorderId, assignedAt: now.toISOString(), status: 'active' as const };
    const links = records
        .listByRoot('patientDisorders', patientId, { includeDeleted: true })
        .filter((candidate) => candidate.disorderId === disorderId);
    const existingLink = links.find(({ deleted }) => !deleted) ?? links.at(0);
    const linkChange = existingLink
        ? buildUpdate('patientDisorders', existingLink, { ...fields, deleted: false })
        : buildCreate('patientDisorders', deriveId('patientDisorders', patientId, disorderId), fields);
    const detail = { action: 'disorder_assigned' as const, title: records.getRecord('disorders', disorderId)?.name };
    return [
        linkChange,
        buildHistoryEvent({ patientId, sourceId: linkChange.id, detail, isUnique: !existingLink }, context),
    ];
}

/** Returns no change when the patient has an open assignment of the resource with the same due date. */
export function buildResourceAssignment(input: IAssignmentInput, { records, now }: IChangeContext): IChange[] {
    if (hasOpenAssignment(input, records)) {
        return [];
    }
    const id = deriveUnusedId(['assignments', input.patientId, input.resourceId, input.dueDate], (candidateId) =>
        Boolean(records.getRecord('assignments', candidateId)),
    );
    return [buildCreateIfAbsent('assignments', id, { ...input, assignedAt: now.toISOString() })];
}

/** Withdraws the open ones among `assignments`. Completed assignments stay, with their results. */
export function buildWithdrawals(assignments: TRecord<'assignments'>[]): IChange[] {
    return assignments
        .filter(isAssignmentActive)
        .map((assignment) => buildUpdate('assignments', assignment, { deleted: true }));
}
