// What a save validates, queues and shows.

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { MemoryApi } from '@/dev/memoryApi/memoryApi';
import { memoizeByRoot } from '@/domain/memoizeByRoot';
import { buildUpdate } from '@/domain/records';
import { buildTestCreate } from '@/test/support/recordBuilders';
import { openMemoryDevice } from '@/test/unit/sync/memoryDevices';

function getLastEdit(device) {
    return device.store.outbox.listEdits().at(-1);
}

test('a new record shows at once, with its defaults and normalized values, as pending', async () => {
    const device = await openMemoryDevice();

    const id = await device.createRecord('patients', { firstName: ' Ana ' });

    const { firstName, sex, rootId, stamp } = device.getRecord('patients', id);
    assert.deepEqual({ firstName, sex, rootId, stamp }, { firstName: 'Ana', sex: 'unstated', rootId: id, stamp: null });
    assert.equal(device.store.getSyncState('patients', id).state, 'pending');
});

test('one invalid change rejects the whole save', async () => {
    const { store } = await openMemoryDevice();

    const save = store.saveChanges([buildTestCreate('patients'), buildTestCreate('patients', { dob: '2150-01-01' })]);

    await assert.rejects(save, { name: 'EditError', message: 'Field "dob" must not be in the future.' });
    assert.equal(store.getQueuedEditCount(), 0);
});

test('a record whose parent does not exist is rejected', async () => {
    const device = await openMemoryDevice();

    await assert.rejects(device.createRecord('appointments', { patientId: randomUUID() }), { name: 'EditError' });
});

test('a parent is queued before a child that precedes it in the save', async () => {
    const { store } = await openMemoryDevice();
    const patient = buildTestCreate('patients');

    await store.saveChanges([buildTestCreate('appointments', { patientId: patient.id }), patient]);

    assert.deepEqual(
        store.outbox.listEdits().map(({ table }) => table),
        ['patients', 'appointments'],
    );
});

test('a form sends only what differs from the record that it was opened with, based on that version', async () => {
    const device = await openMemoryDevice();
    const id = await device.createRecord('patients');
    await device.sync();
    const original = device.getRecord('patients', id);
    await device.updateRecord('patients', id, { phone: '555' });
    await device.sync();

    await device.store.saveChanges([buildUpdate('patients', original, { ...original, notes: 'New' })]);

    assert.deepEqual([getLastEdit(device).fields, getLastEdit(device).base], [{ notes: 'New' }, original.stamp]);
    assert.equal(device.getRecord('patients', id).phone, '555');
});

test('an edit carries the whole group of a changed field', async () => {
    const device = await openMemoryDevice();
    const id = await device.createRecord('measures');

    await device.updateRecord('measures', id, { target: 8 });

    assert.deepEqual(getLastEdit(device).fields, { minValue: 0, maxValue: 24, target: 8 });
});

test('two devices that create the same treatment plan each keep the field that they filled in', async () => {
    const api = new MemoryApi();
    const [first, second] = [await openMemoryDevice(api), await openMemoryDevice(api)];
    const [id, patientId] = [randomUUID(), await first.createRecord('patients')];
    await first.sync();
    await second.sync();

    await first.createRecord('treatmentPlans', { id, patientId, goals: 'Sleep', interventions: '' });
    await second.createRecord('treatmentPlans', { id, patientId, goals: '', interventions: 'CBT' });
    await first.sync();
    await second.sync();

    const { goals, interventions } = second.getRecord('treatmentPlans', id);
    assert.deepEqual([goals, interventions, second.store.listRecords('conflicts')], ['Sleep', 'CBT', []]);
});

test('a builder sees the result of a save that was started before it', async () => {
    const { store } = await openMemoryDevice();
    const buildFirstPatient = () => (store.listRecords('patients').length === 0 ? [buildTestCreate('patients')] : []);

    await Promise.all([store.buildAndSaveChanges(buildFirstPatient), store.buildAndSaveChanges(buildFirstPatient)]);

    assert.equal(store.listRecords('patients').length, 1);
});

test('`listRecords` leaves out the records of a deleted patient', async () => {
    const device = await openMemoryDevice();
    const patientId = await device.createRecord('patients');
    await device.createRecord('appointments', { patientId });

    await device.updateRecord('patients', patientId, { deleted: true });

    assert.deepEqual(device.store.listRecords('appointments'), []);
    assert.equal(device.store.listByRoot('appointments', patientId).length, 1);
});

test('a save changes the version of its own table and root only', async () => {
    const device = await openMemoryDevice();
    const [rootId, otherRootId] = [await device.createRecord('patients'), await device.createRecord('patients')];
    const scopes = [{}, { rootId }, { tables: ['visits'] }, { rootId: otherRootId }, { rootId, tables: ['patients'] }];
    const versions = scopes.map((scope) => device.store.getVersion(scope));

    await device.createRecord('visits', { patientId: rootId });

    const changes = scopes.map((scope, index) => device.store.getVersion(scope) !== versions[index]);
    assert.deepEqual(changes, [true, true, true, false, false]);
});

test('a memoized selector runs again only for a changed root or argument', async () => {
    const device = await openMemoryDevice();
    const [id, otherId] = [await device.createRecord('patients'), await device.createRecord('patients')];
    const summarize = memoizeByRoot((rootId, records, today) => [records.getRecord('patients', rootId).notes, today]);
    const [, otherSummary] = [id, otherId].map((rootId) => summarize(rootId, device.store, 'Monday'));

    await device.updateRecord('patients', id, { notes: 'New' });

    assert.deepEqual(summarize(id, device.store, 'Monday'), ['New', 'Monday']);
    assert.equal(summarize(otherId, device.store, 'Monday'), otherSummary);
    assert.deepEqual(summarize(otherId, device.store, 'Tuesday'), ['', 'Tuesday']);
});

test('a synced resource and its disorder are pending while its file uploads', async () => {
    const device = await openMemoryDevice();
    const disorderId = await device.createRecord('disorders');
    const id = await device.createRecord('resources', { disorderId });
    await device.sync();
    const listStates = () => [
        device.store.getSyncState('resources', id).state,
        device.store.getRootSyncState(disorderId).state,
    ];

    device.store.setAttachmentStates(new Map([[id, { state: 'pending', lastError: null }]]));
    assert.deepEqual(listStates(), ['pending', 'pending']);

    device.store.setAttachmentStates(new Map());
    assert.deepEqual(listStates(), ['synced', 'synced']);
});
