// An assignment's status only moves forward, and a completion wins over a withdrawal that had not seen it.

import type { TVersionOrder } from '@/domain/sync/fieldVersions';
import type { TUntypedFields } from '@/domain/tables';
import { ASSIGNMENT_STATUSES } from '@/domain/tables/educationTables';

interface IPartitionedFields {
    /** Merged by time. */
    contestedFields: TUntypedFields;
    /** Written whatever their time. */
    forcedFields: TUntypedFields;
}

/** Positive when `status` is further along than `otherStatus`. */
export function compareStatuses(status: unknown, otherStatus: unknown): number {
    const statuses: readonly unknown[] = ASSIGNMENT_STATUSES;
    return statuses.indexOf(status) - statuses.indexOf(otherStatus);
}

function getEarliestInstant(instants: unknown[]): string | null {
    return instants.filter((instant) => typeof instant === 'string').sort()[0] ?? null;
}

/** `getOrder` orders the edit against the current value of a field of `record`. */
export function partitionAssignmentFields(
    record: TUntypedFields,
    fields: TUntypedFields,
    getOrder: (field: string) => TVersionOrder,
): IPartitionedFields {
    const { status = record.status, completedAt, ...contestedFields } = fields;
    const forcedFields: TUntypedFields = {};
    const progress = compareStatuses(status, record.status);

    if (progress >= 0 && ('status' in fields || 'completedAt' in fields)) {
        forcedFields.status = status;
        forcedFields.completedAt = getEarliestInstant([record.completedAt, completedAt]);
    }
    if (fields.deleted === true) {
        if (record.status === 'completed' && getOrder('status') !== 'newer') {
            delete contestedFields.deleted;
        }
    } else if (fields.status === 'completed' && record.deleted) {
        if (progress > 0 || getOrder('deleted') === 'concurrent') {
            delete contestedFields.deleted;
            forcedFields.deleted = false;
        }
    }
    return { contestedFields, forcedFields };
}
