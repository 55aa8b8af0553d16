// Shows queued edits on top of the record that the server last sent.

import { compareStatuses } from '@/domain/sync/assignmentMerge';
import { getDefaultFields } from '@/domain/sync/editValidation';
import { combineFields } from '@/domain/sync/fieldGroups';
import type { TUntypedRecord } from '@/domain/tables';
import type { IQueuedEdit } from '@/services/records/types';

function overlayEdit(
    record: TUntypedRecord | undefined,
    edit: IQueuedEdit,
    ownerId: string,
): TUntypedRecord | undefined {
    const { table, id, rootId, updatedAt, fields, base } = edit;
    if (!record) {
        const metadata = { id, ownerId, rootId, updatedAt, deleted: false, stamp: null };
        return edit.isCreate ? combineFields<TUntypedRecord>(getDefaultFields(table), metadata, fields) : undefined;
    }
    if (edit.ifAbsent) {
        return record;
    }
    // The edit may hide a value newer than its base. A later edit must not claim to have seen that value.
    const stamp = record.stamp === null || base === null ? null : Math.min(record.stamp, base);
    const editedRecord: TUntypedRecord = { ...record, ...fields, updatedAt, stamp };
    if (table === 'assignments' && compareStatuses(editedRecord.status, record.status) < 0) {
        return { ...editedRecord, status: record.status, completedAt: record.completedAt };
    }
    return editedRecord;
}

/** Returns undefined when there is neither a record nor an edit that creates one. */
export function overlayEdits(
    record: TUntypedRecord | undefined,
    edits: IQueuedEdit[],
    ownerId: string,
): TUntypedRecord | undefined {
    return edits.reduce((editedRecord, edit) => overlayEdit(editedRecord, edit, ownerId), record);
}
