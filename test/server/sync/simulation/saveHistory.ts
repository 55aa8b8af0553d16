// The simulation's own record of what people saved and saw. It uses none of the merge's code.

import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import type { IPushRequest, IPushResponse } from '@/domain/api/sync';
import type { IChange } from '@/domain/records';
import { getTable, type TTableName } from '@/domain/tables';
import type { ILocalStore } from '@/services/records/localStore';

export interface ISavedChange extends IChange {
    key: string;
    editId: string;
    rootId: string;
    deviceIndex: number;
    /** The true time of the save. */
    timeMs: number;
    /** The person edited the server's version of the record, with no queued edit on top. */
    isBasedOnServerRecord: boolean;
}

export interface ISavedValue {
    change: ISavedChange;
    group: string[];
    value: unknown[];
    /** What the person saw in place of `value`, or null for a new record. */
    replacedValue: unknown[] | null;
}

export function readGroup(table: TTableName, fields: object, group: string[]) {
    return group.map((field) =>
        field in fields ? fields[field] : getTable(table).fields[field]?.safeParse(undefined).data,
    );
}

function listSavedValues(change: ISavedChange): ISavedValue[] {
    const { table, fields, original } = change;
    const groups = Object.keys(fields).map(
        (field) => getTable(table).fieldGroups.find((group) => group.includes(field)) ?? [field],
    );
    return [...new Set(groups)]
        .map((group) => ({
            change,
            group,
            value: readGroup(table, { ...original, ...fields }, group),
            replacedValue: original && readGroup(table, original, group),
        }))
        .filter(({ value, replacedValue }) => !isDeepStrictEqual(value, replacedValue));
}

export class SaveHistory {
    readonly changes: ISavedChange[] = [];
    readonly values: ISavedValue[] = [];
    readonly discardedEditIds = new Set<string>();
    /** Records with an edit whose true time the server could not know, because of a delay or a clock change. */
    readonly mistimedKeys = new Set<string>();
    readonly reappliedEditIds: string[] = [];
    appliedEditIds = new Set<string>();
    /** The latest restore, sign-out or corruption. Edits from before it may be kept as conflicts needlessly. */
    lastDisruptionTimeMs = 0;

    /** Saves `changes` in `store`, and records them if the save succeeds. */
    async recordSave(store: ILocalStore, changes: IChange[], deviceIndex: number, timeMs: number) {
        const earlierIds = new Set(store.outbox.listEdits().map(({ editId }) => editId));
        const serverBasedChanges = changes.filter(
            ({ table, id, original }) =>
                original === store.getRecord(table, id) && store.getSyncState(table, id).state === 'synced',
        );
        await store.saveChanges(changes);
        const edits = store.outbox.listEdits().filter(({ editId }) => !earlierIds.has(editId));

        for (const change of changes) {
            const edit = edits.find(({ table, id }) => table === change.table && id === change.id);
            const key = `${change.table}/${change.id}`;
            const savedChange = {
                ...change,
                key,
                editId: edit?.editId,
                rootId: edit?.rootId,
                deviceIndex,
                timeMs,
                isBasedOnServerRecord: serverBasedChanges.includes(change),
            };
            const values = change.ifAbsent ? [] : listSavedValues(savedChange);
            assert.ok(edit || values.length === 0, `A change to ${key} was reported as saved, but was not queued.`);
            if (edit) {
                this.changes.push(savedChange);
                this.values.push(...values);
            }
        }
    }

    recordPush({ edits, sentAt }: IPushRequest, { results }: IPushResponse, nowMs: number) {
        for (const { editId, updatedAt, receipt } of edits) {
            const change = this.changes.find((candidate) => candidate.editId === editId);
            if (change && !receipt && nowMs - change.timeMs !== Date.parse(sentAt) - Date.parse(updatedAt)) {
                this.mistimedKeys.add(change.key);
            }
        }
        for (const { editId } of results.filter(({ receipt }) => receipt)) {
            if (this.appliedEditIds.has(editId)) {
                this.reappliedEditIds.push(editId);
            }
            this.appliedEditIds.add(editId);
        }
    }
}
