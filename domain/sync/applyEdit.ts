// Applies one parsed edit to the working set: creates its record, merges into it, drops the edit or refuses it.

import type { IEdit } from '@/domain/api/sync';
import { getLatestCalendarDate } from '@/domain/dates';
import type { ConflictRecorder } from '@/domain/sync/conflictRecorder';
import { enforceDeleteGuard } from '@/domain/sync/deleteGuard';
import { createFieldError, createReferenceError, EditError } from '@/domain/sync/editError';
import { getDefaultFields, validateCreate, validateUpdate } from '@/domain/sync/editValidation';
import { combineFields, listFieldGroups } from '@/domain/sync/fieldGroups';
import { createVersion, orderAfterBase, setFieldVersions, type IPushContext } from '@/domain/sync/fieldVersions';
import { mergeEdit } from '@/domain/sync/mergeEdit';
import { ERASABLE_TABLES, listReferencedKeys } from '@/domain/sync/tableGraph';
import type { ISyncedRow, WorkingSet } from '@/domain/sync/workingSet';
import { getTable } from '@/domain/tables';

export interface IPushState extends IPushContext {
    sentAt: string;
    rows: WorkingSet;
    conflicts: ConflictRecorder;
}

export interface IAppliedEdit {
    timeMs: number;
    hasLostConflict: boolean;
}

function isDropped(edit: IEdit, rows: WorkingSet): boolean {
    if (rows.getRow(edit)) {
        return edit.ifAbsent === true;
    }
    if (edit.table === 'conflicts') {
        // An erasure or a restore has removed the conflict that this edit resolves.
        return Object.keys(edit.fields).every((field) => field === 'deleted');
    }
    return [edit, ...listReferencedKeys(edit.table, edit.fields)].some(
        ({ table, id }) => table === 'patients' && rows.erasedPatientIds.has(id),
    );
}

function validateReferences({ table, fields }: IEdit, rootId: string, rows: WorkingSet): void {
    for (const key of listReferencedKeys(table, fields)) {
        const referencedRow = rows.getRow(key);
        if (!referencedRow) {
            throw createReferenceError(key);
        }
        // A reference to a record of another patient would block that patient's erasure.
        if (referencedRow.record.rootId !== rootId && ERASABLE_TABLES.includes(key.table)) {
            throw createFieldError({ field: key.field, reason: 'invalid' });
        }
    }
}

function getRootId({ table, id, fields }: IEdit, rows: WorkingSet): string {
    const { parent } = getTable(table);
    const parentRow = parent && rows.getRow({ table: parent.table, id: fields[parent.field] as string });
    return parentRow ? parentRow.record.rootId : id;
}

function createRow(edit: IEdit, state: IPushState): IAppliedEdit {
    const { table, id, fields } = edit;
    const { rows, now, ownerId } = state;
    if (table === 'conflicts') {
        throw new EditError('invalid_edit', 'Only the server creates records in "conflicts".');
    }
    if (edit.base !== null) {
        throw new EditError('record_missing', `"base" is not null, but "${table}" has no record with this id.`);
    }
    validateCreate(table, fields, { today: getLatestCalendarDate(now) });
    const rootId = getRootId(edit, rows);
    validateReferences(edit, rootId, rows);

    const version = createVersion(edit, rows.issueStamp(), state.sentAt, state);
    const record = combineFields<ISyncedRow['record']>(getDefaultFields(table), fields, {
        id,
        ownerId,
        rootId,
        updatedAt: new Date(version.timeMs).toISOString(),
        deleted: fields.deleted === true,
        stamp: version.stamp,
    });
    const editedNames = listFieldGroups(table, Object.keys(fields)).flat();
    rows.setRow({ table, record, versions: setFieldVersions([], editedNames, version) });
    return { timeMs: version.timeMs, hasLostConflict: false };
}

function updateRow(row: ISyncedRow, edit: IEdit, state: IPushState): IAppliedEdit {
    const { rows, now } = state;
    validateUpdate(row.table, row.record, edit.fields, { today: getLatestCalendarDate(now) });
    validateReferences(edit, row.record.rootId, rows);

    const version = orderAfterBase(createVersion(edit, rows.issueStamp(), state.sentAt, state), row.versions);
    const { winningFields, losingValues } = mergeEdit(row, edit.fields, version);
    const winningNames = Object.keys(winningFields);
    if (winningNames.length > 0) {
        const updatedAtMs = Math.max(Date.parse(row.record.updatedAt), Math.min(version.timeMs, now.getTime()));
        const updatedAt = new Date(updatedAtMs).toISOString();
        rows.setRow({
            table: row.table,
            record: { ...row.record, ...winningFields, updatedAt, stamp: version.stamp },
            versions: setFieldVersions(row.versions, winningNames, version),
        });
    }
    state.conflicts.recordMerge(row, edit.fields, version, losingValues);
    return { timeMs: version.timeMs, hasLostConflict: losingValues.some((value) => value.version === version) };
}

/** Returns null when the edit is accepted but has no effect. Throws an EditError, before any change, to refuse it. */
export function applyEdit(edit: IEdit, state: IPushState): IAppliedEdit | null {
    if (isDropped(edit, state.rows)) {
        return null;
    }
    const row = state.rows.getRow(edit);
    const appliedEdit = row ? updateRow(row, edit, state) : createRow(edit, state);
    enforceDeleteGuard(edit, state.rows);
    return appliedEdit;
}
