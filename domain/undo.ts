// Reverses saved changes, for the Undo action of a toast.

import isEqual from 'fast-deep-equal';

import type { IChange, IChangeContext } from '@/domain/records';
import { pickFields } from '@/domain/sync/fieldGroups';
import { getTable, type TUntypedFields, type TUntypedRecord } from '@/domain/tables';

function getReversingFields({ table, fields, original }: IChange, current: TUntypedRecord): TUntypedFields {
    if (original) {
        const unchangedNames = Object.keys(fields).filter((field) => isEqual(current[field], fields[field]));
        return pickFields(original, unchangedNames);
    }
    return getTable(table).isAppendOnly ? { enteredInError: true } : { deleted: true };
}

/**
 * Restores updated fields, deletes created records, and marks created history events as entered in error. A field
 * that has changed again since `changes` keeps its newer value.
 */
export function buildUndo(changes: IChange[], { records }: IChangeContext): IChange[] {
    return changes.flatMap((change) => {
        const current = records.getRecord(change.table, change.id) as TUntypedRecord | undefined;
        return current
            ? [{ ...change, fields: getReversingFields(change, current), original: current, ifAbsent: false }]
            : [];
    });
}
