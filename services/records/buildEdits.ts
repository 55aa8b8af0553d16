// Turns the changes of one save into the edits that are queued.

import type { IEditOrigin } from '@/domain/api/sync';
import { toCalendarDate } from '@/domain/dates';
import type { IChange, IChangeContext } from '@/domain/records';
import { getChangedFields } from '@/domain/sync/changedFields';
import { createFieldError, createReferenceError, EditError } from '@/domain/sync/editError';
import { digestFields } from '@/domain/sync/fieldDigests';
import { RecordMap } from '@/domain/sync/recordMap';
import { isErased, type IRecordKey } from '@/domain/sync/tableGraph';
import { getTable, TABLE_NAMES, type TUntypedFields } from '@/domain/tables';
import { idField } from '@/domain/validation/fields';
import type { IQueuedEdit } from '@/services/records/types';

interface IEditContext extends IChangeContext {
    /** The origin of the first edit. */
    origin: IEditOrigin;
    erasedPatientIds: ReadonlySet<string>;
}

/** Puts new records first, each after the tables that it can refer to. Updates keep their order. */
function sortChanges(changes: IChange[]): IChange[] {
    const creates = changes.filter(({ original }) => !original);
    const updates = changes.filter(({ original }) => original);
    return [...TABLE_NAMES.flatMap((name) => creates.filter(({ table }) => table === name)), ...updates];
}

/** A change that alters nothing yields no edit. Throws an EditError for the first invalid change. */
export function buildEdits(changes: IChange[], context: IEditContext): IQueuedEdit[] {
    const { records, now, origin, erasedPatientIds } = context;
    const validationContext = { today: toCalendarDate(now) };
    const updatedAt = now.toISOString();
    const newRootIds = new RecordMap<string>();
    const edits: IQueuedEdit[] = [];

    function findRootId(key: IRecordKey): string | undefined {
        return newRootIds.get(key) ?? records.getRecord(key.table, key.id)?.rootId;
    }

    function resolveNewRootId({ table, id }: IChange, fields: TUntypedFields): string {
        if (idField.safeParse(id).data !== id) {
            throw createFieldError({ field: 'id', reason: 'invalid' });
        }
        const { parent } = getTable(table);
        if (!parent) {
            return id;
        }
        const parentKey = { ...parent, id: fields[parent.field] as string };
        const rootId = findRootId(parentKey);
        if (!rootId) {
            throw createReferenceError(parentKey);
        }
        return rootId;
    }

    for (const change of sortChanges(changes)) {
        const { table, id, original, ifAbsent } = change;
        const fields = getChangedFields(change, validationContext);
        const hasNoEffect = original ? Object.keys(fields).length === 0 : ifAbsent && findRootId(change) !== undefined;
        if (hasNoEffect) {
            continue;
        }
        const rootId = original?.rootId ?? resolveNewRootId(change, fields);
        if (isErased(table, rootId, erasedPatientIds)) {
            throw new EditError('record_missing', `The patient of this record in "${table}" has been erased.`);
        }
        newRootIds.set(change, rootId);
        edits.push({
            editId: context.createId(),
            table,
            id,
            rootId,
            updatedAt,
            base: original?.stamp ?? null,
            fields,
            baseDigests: original ? digestFields(original, Object.keys(fields)) : undefined,
            ifAbsent,
            origin: { deviceId: origin.deviceId, sequence: origin.sequence + edits.length },
            isCreate: !original,
            error: null,
        });
    }
    return edits;
}
