// What a refused edit means for the rest of the queue: which edits wait for it, and how later edits correct it.

import isEqual from 'fast-deep-equal';

import { pickFields } from '@/domain/sync/fieldGroups';
import { formatRecordKey, listReferencedKeys, type IRecordKey } from '@/domain/sync/tableGraph';
import type { TUntypedFields } from '@/domain/tables';
import type { TEditReplacements } from '@/services/records/editQueue';
import type { IQueuedEdit } from '@/services/records/types';

type TKeyPredicate = (key: IRecordKey) => boolean;

/** Lists the records that must exist on the server before it can accept `edit`. */
export function listRequiredKeys(edit: IQueuedEdit): IRecordKey[] {
    return [...(edit.isCreate ? [] : [edit]), ...listReferencedKeys(edit.table, edit.fields)];
}

/** Finds the edits that need, directly or through others, a record that only a blocking edit creates. */
export function findDependentEdits(
    edits: readonly IQueuedEdit[],
    isBlocking: (edit: IQueuedEdit) => boolean,
    isOnServer: TKeyPredicate,
): Set<IQueuedEdit> {
    const missingKeys = new Set<string>();
    const dependentEdits = new Set<IQueuedEdit>();
    for (const edit of edits) {
        if (missingKeys.size > 0 && listRequiredKeys(edit).some((key) => missingKeys.has(formatRecordKey(key)))) {
            dependentEdits.add(edit);
        }
        if (edit.isCreate && (isBlocking(edit) || dependentEdits.has(edit)) && !isOnServer(edit)) {
            missingKeys.add(formatRecordKey(edit));
        }
    }
    return dependentEdits;
}

/**
 * Corrects the refused edits among `recordEdits`, the queued edits of one record, with the edits that follow them.
 * A create takes the later values and an update drops the fields that they replace. A corrected edit is pending.
 */
export function findCorrections(recordEdits: IQueuedEdit[]): TEditReplacements {
    const replacements: TEditReplacements = new Map();
    let laterFields: TUntypedFields = {};
    for (const edit of [...recordEdits].reverse()) {
        if (edit.error) {
            const remainingNames = Object.keys(edit.fields).filter((field) => !(field in laterFields));
            const fields = edit.isCreate ? { ...edit.fields, ...laterFields } : pickFields(edit.fields, remainingNames);
            if (!isEqual(fields, edit.fields)) {
                replacements.set(edit.editId, Object.keys(fields).length > 0 ? { ...edit, fields, error: null } : null);
            }
        }
        laterFields = { ...edit.fields, ...laterFields };
    }
    return replacements;
}
