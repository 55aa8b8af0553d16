// What must hold once every device has synced.

import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { getTable, type TTableName } from '@/domain/tables';
import {
    readGroup,
    type ISavedChange,
    type ISavedValue,
    type SaveHistory,
} from '@/test/server/sync/simulation/saveHistory';
import type { SyncDevice } from '@/test/support/syncDevice';

type TSnapshot = Record<string, any>;

function listTable(snapshot: TSnapshot, table: TTableName) {
    return Object.entries(snapshot).flatMap(([key, record]) => (key.startsWith(`${table}/`) ? [record] : []));
}

function isErased(snapshot: TSnapshot, rootId: string) {
    return listTable(snapshot, 'patientErasures').some(({ patientId }) => patientId === rootId);
}

/** False for a change that the person took back, by discarding it or by erasing its patient. */
function isInEffect(change: ISavedChange, snapshot: TSnapshot, history: SaveHistory) {
    const isErasedChange = change.table !== 'patientErasures' && isErased(snapshot, change.rootId);
    return !history.discardedEditIds.has(change.editId) && !isErasedChange && change.table !== 'conflicts';
}

/** Such a value follows a rule of its own, which another invariant checks. */
function hasOwnRule({ change: { table }, group: [field] }: ISavedValue) {
    return (
        (table === 'assignments' && ['status', 'deleted'].includes(field)) ||
        (table === 'disorders' && field === 'deleted')
    );
}

function listCheckedValues(snapshot: TSnapshot, history: SaveHistory) {
    return history.values.filter((saved) => isInEffect(saved.change, snapshot, history) && !hasOwnRule(saved));
}

function listValuesOfField(history: SaveHistory, key: string, field: string) {
    return history.values.filter(({ change, group }) => change.key === key && group.includes(field));
}

function describeValue({ change, group, value }: ISavedValue) {
    return `${change.key} ${group} = ${JSON.stringify(value)}, saved on device ${change.deviceIndex},`;
}

/** True when the value's own device saved the field again, or when another one saw the value and replaced it. */
function isCausallyOverwritten({ change, group, value }: ISavedValue, snapshot: TSnapshot, history: SaveHistory) {
    const laterValues = listValuesOfField(history, change.key, group[0]).filter(
        (other) => other.change.timeMs > change.timeMs,
    );
    const hasSaveInEffect = ({ deviceIndex, timeMs }: ISavedChange) =>
        laterValues.some(
            (later) =>
                later.change.deviceIndex === deviceIndex &&
                later.change.timeMs >= timeMs &&
                isInEffect(later.change, snapshot, history),
        );
    return laterValues.some(
        (later) =>
            later.change.deviceIndex === change.deviceIndex ||
            (isDeepStrictEqual(later.replacedValue, value) && hasSaveInEffect(later.change)),
    );
}

function assertNoValueLost(snapshot: TSnapshot, history: SaveHistory) {
    for (const saved of listCheckedValues(snapshot, history)) {
        const { change, group, value } = saved;
        const hasValue = (fields) =>
            group[0] in fields && isDeepStrictEqual(readGroup(change.table, fields, group), value);
        const isConflict = listTable(snapshot, 'conflicts').some(
            ({ recordId, fields }) => recordId === change.id && hasValue(fields),
        );
        const isConflictFree = getTable(change.table).conflictFreeFields.includes(group[0]);
        assert.ok(
            hasValue(snapshot[change.key]) ||
                isCausallyOverwritten(saved, snapshot, history) ||
                isConflict ||
                isConflictFree,
            `${describeValue(saved)} was lost.`,
        );
    }
}

function assertLatestSaveWins(snapshot: TSnapshot, history: SaveHistory) {
    for (const saved of listCheckedValues(snapshot, history)) {
        const { change, group, value } = saved;
        if (
            listValuesOfField(history, change.key, group[0]).at(-1) === saved &&
            !history.mistimedKeys.has(change.key)
        ) {
            const currentValue = readGroup(change.table, snapshot[change.key], group);
            assert.deepEqual(currentValue, value, `${describeValue(saved)} is the latest, but is not current.`);
        }
    }
}

function assertNoFalseConflict(snapshot: TSnapshot, history: SaveHistory) {
    for (const { table, recordId, fields } of listTable(snapshot, 'conflicts')) {
        const [[field, value]] = Object.entries(fields);
        const savedValues = listValuesOfField(history, `${table}/${recordId}`, field);
        const wasEditedInTurn = savedValues.slice(1).every(({ change, replacedValue }, index) => {
            const previous = savedValues[index];
            const hasSeenPrevious = change.isBasedOnServerRecord && isDeepStrictEqual(replacedValue, previous.value);
            const isOwnPrevious =
                change.deviceIndex === previous.change.deviceIndex &&
                previous.change.timeMs > history.lastDisruptionTimeMs;
            return change.timeMs > history.lastDisruptionTimeMs && (hasSeenPrevious || isOwnPrevious);
        });
        const isTraceable = String(value).startsWith('Value ') && typeof value === 'string';
        assert.ok(
            !isTraceable || !wasEditedInTurn,
            `${table}/${recordId} ${field} has a conflict that did not happen.`,
        );
    }
}

function assertNoCompletionUndone(snapshot: TSnapshot, history: SaveHistory) {
    for (const change of history.changes) {
        if (
            change.table === 'assignments' &&
            change.fields.status === 'completed' &&
            isInEffect(change, snapshot, history)
        ) {
            const { status, deleted } = snapshot[change.key];
            const isCausallyDeleted = history.changes.some(
                ({ key, fields, original }) => key === change.key && fields.deleted && original?.status === 'completed',
            );
            assert.ok(
                status === 'completed' && (!deleted || isCausallyDeleted),
                `The completion of ${change.key} was undone.`,
            );
        }
    }
}

function assertNoRecordLostOrDoubled(snapshot: TSnapshot, history: SaveHistory) {
    for (const change of history.changes.filter((candidate) => isInEffect(candidate, snapshot, history))) {
        assert.ok(snapshot[change.key], `${change.key} was lost.`);
    }
    for (const key of Object.keys(snapshot).filter((candidate) => !candidate.startsWith('conflicts/'))) {
        assert.ok(
            history.changes.some((change) => change.key === key),
            `No one saved ${key}.`,
        );
    }
    assert.deepEqual(history.reappliedEditIds, [], 'An edit was applied twice.');
}

function assertNoOrphans(snapshot: TSnapshot) {
    for (const [key, record] of Object.entries(snapshot)) {
        const table = key.split('/')[0] as TTableName;
        const description = getTable(table);
        const parent = table === 'conflicts' ? { table: record.table, field: 'recordId' } : description.parent;
        for (const reference of description.references.filter(({ field }) => record[field] !== null)) {
            assert.ok(snapshot[`${reference.table}/${record[reference.field]}`], `${key} has a broken reference.`);
        }
        const expectedRootId = parent ? snapshot[`${parent.table}/${record[parent.field]}`]?.rootId : record.id;
        assert.equal(record.rootId, expectedRootId, `${key} is orphaned.`);
        assert.ok(!isErased(snapshot, record.rootId), `${key} outlived the erasure of its patient.`);
    }
}

function assertAssignedDisordersExist(snapshot: TSnapshot) {
    for (const { patientId, disorderId, status, deleted } of listTable(snapshot, 'patientDisorders')) {
        const isCounted = status === 'active' && !deleted && !snapshot[`patients/${patientId}`].deleted;
        assert.ok(!isCounted || !snapshot[`disorders/${disorderId}`].deleted, 'An assigned disorder is deleted.');
    }
}

export async function assertDeviceConverged(device: SyncDevice, snapshot: TSnapshot) {
    assert.deepEqual(device.store.outbox.listEdits(), []);
    assert.deepEqual(device.getSnapshot(), snapshot);
    await device.restart();
    assert.deepEqual(device.getSnapshot(), snapshot);
    const storedText = await device.readStoredText();
    for (const { patientId } of listTable(snapshot, 'patientErasures')) {
        assert.ok(!storedText.includes(`"rootId":"${patientId}"`), 'A device has kept data of an erased patient.');
    }
}

export function assertInvariants(snapshot: TSnapshot, history: SaveHistory) {
    assertNoRecordLostOrDoubled(snapshot, history);
    assertNoOrphans(snapshot);
    assertNoValueLost(snapshot, history);
    assertLatestSaveWins(snapshot, history);
    assertNoFalseConflict(snapshot, history);
    assertNoCompletionUndone(snapshot, history);
    assertAssignedDisordersExist(snapshot);
}
