// Reverses saved changes, for the Undo action of a toast.

import type { IChange, IChangeContext } from '@/domain/records';
import { getTable, type TUntypedFields, type TUntypedRecord } from '@/domain/tables';

function getReversingFields({ table, fields, original }: IChange): TUntypedFields {
    if (original) {
        return Object.fromEntries(Object.keys(fields).map((field) => [field, original[field]]));
    }
    return getTable(table).isAppendOnly ? { enteredInError: true } : { deleted: true };
}

/** Restores updated fields, deletes created records, and marks created history events as entered in error. */
export function buildUndo(changes: IChange[], { records }: IChangeContext): IChange[] {
    return changes.flatMap((change) => {
        const current = records.getRecord(change.table, change.id) as TUntypedRecord | undefined;
        return current ? [{ ...change, fields: getReversingFields(change), original: current, ifAbsent: false }] : [];
    });
}
