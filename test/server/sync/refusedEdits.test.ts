// A refused edit can be corrected, retried or discarded, and never blocks unrelated edits.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS } from '@/domain/durations';
import { ApiError } from '@/services/api/apiError';
import { buildTestCreate } from '@/test/support/recordBuilders';
import { formatInstant, setUpSyncServer } from '@/test/support/syncServer';

const { openDevices } = setUpSyncServer();
const FUTURE_DATE = formatInstant(30 * DAY_MS).slice(0, 10);

/** The first device's clock is fast, so it accepts a birth date that the server refuses. */
async function openFastDevices() {
    const devices = await openDevices();
    devices[0].clockOffsetMs = 365 * DAY_MS;
    return devices;
}

async function setUpRefusedParent() {
    const [device, otherDevice] = await openFastDevices();
    const patientId = await device.createRecord('patients', { dob: FUTURE_DATE });
    const riskFlagId = await device.createRecord('riskFlags', { patientId });
    await device.createRecord('riskFlagActions', { riskFlagId });
    await device.updateRecord('patients', patientId, { notes: 'Kept' });
    await device.sync();
    return { device, otherDevice, patientId };
}

function refusePushesContaining(device, text) {
    device.interceptor = (request, send) =>
        JSON.stringify(request).includes(text) ? Promise.reject(new ApiError('refused', 413)) : send();
}

test('the children and later edits of a refused record wait, and are not sent again', async () => {
    const { device, patientId } = await setUpRefusedParent();
    await device.restart();
    device.requests.length = 0;

    await device.sync();

    const { refusedEdits, pendingEdits } = device.engine.getStatus();
    assert.deepEqual([refusedEdits.length, pendingEdits.length], [1, 3]);
    assert.equal(device.store.getRootSyncState(patientId).state, 'error');
    assert.ok(device.requests.every(({ edits }) => edits === undefined));
});

test('correcting a refused new record sends it with everything that waited', async () => {
    const { device, otherDevice, patientId } = await setUpRefusedParent();

    await device.updateRecord('patients', patientId, { dob: '1990-01-01' });
    assert.equal(device.store.getRootSyncState(patientId).state, 'pending');
    await device.sync();
    await otherDevice.sync();

    const { dob, notes } = otherDevice.getRecord('patients', patientId);
    assert.deepEqual({ dob, notes }, { dob: '1990-01-01', notes: 'Kept' });
    assert.equal(otherDevice.store.listRecords('riskFlagActions').length, 1);
    assert.equal(device.store.getQueuedEditCount(), 0);
});

test('correcting one field of a refused update also sends its other fields', async () => {
    const [device, otherDevice] = await openFastDevices();
    const id = await device.createRecord('patients');
    await device.updateRecord('patients', id, { dob: FUTURE_DATE, notes: 'Kept' });
    await device.sync();

    await device.updateRecord('patients', id, { dob: '1990-01-01' });
    await device.sync();
    await otherDevice.sync();

    const { dob, notes } = otherDevice.getRecord('patients', id);
    assert.deepEqual({ dob, notes }, { dob: '1990-01-01', notes: 'Kept' });
    assert.equal(device.store.getQueuedEditCount(), 0);
});

test('a value that a refused edit hid is kept as a conflict when the person overwrites it unseen', async () => {
    const [device, otherDevice] = await openFastDevices();
    const id = await device.createRecord('patients');
    await device.updateRecord('patients', id, { dob: FUTURE_DATE, notes: 'Refused' });
    await device.sync();
    await otherDevice.sync();
    await otherDevice.updateRecord('patients', id, { notes: 'Hidden' });
    await otherDevice.sync();
    await device.sync();
    assert.equal(device.getRecord('patients', id).notes, 'Refused');

    await device.updateRecord('patients', id, { dob: '1990-01-01', notes: 'Corrected' });
    await device.sync();

    assert.deepEqual(
        device.store.listRecords('conflicts').map(({ fields }) => fields),
        [{ notes: 'Hidden' }],
    );
});

test('discarding a refused new record removes it with everything that waited', async () => {
    const { device } = await setUpRefusedParent();
    const [{ editId }] = device.engine.getStatus().refusedEdits;
    assert.equal(device.engine.listDependentEdits(editId).length, 3);

    await device.engine.discardEdit(editId);

    assert.deepEqual(device.getSnapshot(), {});
    assert.equal((await device.restart()).store.getQueuedEditCount(), 0);
});

test('a batch that is refused whole is split until only the edit at fault is refused', async () => {
    const [device] = await openDevices();
    const changes = Array.from({ length: 9 }, (_, index) => buildTestCreate('patients', { notes: `Note ${index}` }));
    await device.store.saveChanges(changes);
    refusePushesContaining(device, 'Note 4');

    await device.sync();

    assert.deepEqual(
        device.engine.getStatus().refusedEdits.map(({ id }) => id),
        [changes[4].id],
    );
    assert.equal(device.store.getQueuedEditCount(), 1);
});

test('retrying a refused edit sends it again', async () => {
    const [device] = await openDevices();
    const id = await device.createRecord('patients');
    refusePushesContaining(device, id);
    await device.sync();
    device.interceptor = null;

    await device.engine.retryEdit(device.engine.getStatus().refusedEdits[0].editId);

    assert.equal(device.store.getSyncState('patients', id).state, 'synced');
});
