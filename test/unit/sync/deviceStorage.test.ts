// The device's format under crashes, a full disk and corruption.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MemoryApi } from '@/dev/memoryApi/memoryApi';
import { getShard } from '@/services/records/storageFormat';
import { buildTestCreate } from '@/test/support/recordBuilders';
import { listKeyKinds, openMemoryDevice } from '@/test/unit/sync/memoryDevices';

async function saveLargeDisorder(device) {
    const disorderId = await device.createRecord('disorders');
    const fields = { disorderId, articleMarkdown: '司😀'.repeat(33_000) };
    const changes = Array.from({ length: 12 }, () => buildTestCreate('resources', fields));
    await device.store.saveChanges(changes);
    await device.sync();
    return changes[0].id;
}

test('a save writes one queue key, and its sync rewrites one record key', async () => {
    const device = await openMemoryDevice();
    const [patientId] = [await device.createRecord('patients'), await device.createRecord('patients')];
    await device.createRecord('historyEvents', { patientId });
    await device.sync();
    device.storage.writtenKeys.length = 0;

    await device.updateRecord('patients', patientId, { notes: 'New' });
    assert.deepEqual(listKeyKinds(device.storage.writtenKeys), ['queue']);

    await device.sync();
    const recordKeys = device.storage.writtenKeys.filter((key) => /summary|bulk/.test(key));
    assert.deepEqual(recordKeys, [
        `records/${device.options.ownerId}/summary/patients/${getShard('summary', patientId)}`,
    ]);
});

test('no stored value holds patient data in the clear', async () => {
    const device = await openMemoryDevice();
    await device.createRecord('patients', { lastName: 'Costa' });
    await device.sync();
    await device.createRecord('patients', { lastName: 'Costa' });

    assert.ok(!Buffer.concat([...device.storage.values.values()]).includes('Costa'));
});

test('a save of several segments is all or nothing, whichever write a crash follows', async () => {
    const changes = Array.from({ length: 600 }, () => buildTestCreate('patients', { notes: 'n'.repeat(1_000) }));
    const outcomes = new Set();

    for (let writeCount = 0; !outcomes.has('saved: 600'); writeCount += 1) {
        const device = await openMemoryDevice();
        device.storage.remainingWriteCount = writeCount;
        const report = await device.store.saveChanges(changes).then(
            () => 'saved',
            () => 'failed',
        );
        outcomes.add(`${report}: ${(await device.restart()).store.getQueuedEditCount()}`);
        assert.ok(writeCount < 50);
    }

    assert.deepEqual([...outcomes], ['failed: 0', 'saved: 600']);
});

test('a save on a full device fails, shows nothing, and works once there is room', async () => {
    const device = await openMemoryDevice();
    await device.createRecord('patients');
    device.storage.isFull = true;

    await assert.rejects(device.createRecord('patients'), { name: 'StorageError' });
    assert.equal(device.store.listRecords('patients').length, 1);

    await device.restart();
    device.storage.isFull = false;
    await device.createRecord('patients');
    assert.equal((await device.restart()).store.listRecords('patients').length, 2);
});

test('a pull onto a full device reports it, and stores the records once there is room', async () => {
    const api = new MemoryApi();
    const [device, otherDevice] = [await openMemoryDevice(api), await openMemoryDevice(api)];
    await otherDevice.createRecord('patients');
    await otherDevice.sync();
    device.storage.isFull = true;

    await device.engine.syncNow();
    assert.equal(device.engine.getStatus().failure, 'storage');

    device.storage.isFull = false;
    await device.sync();
    assert.deepEqual((await device.restart()).getSnapshot(), otherDevice.getSnapshot());
});

test('a disorder of several megabytes is stored in values of under 1 MB', async () => {
    const device = await openMemoryDevice();
    await saveLargeDisorder(device);
    const expectedSnapshot = device.getSnapshot();

    await device.restart();

    assert.ok([...device.storage.values.values()].every(({ length }) => length < 1_000_000));
    assert.deepEqual(device.getSnapshot(), expectedSnapshot);
});

test('a crash while a split value is rewritten leaves it readable, and its unused parts are removed later', async () => {
    const device = await openMemoryDevice();
    const resourceId = await saveLargeDisorder(device);
    const countRecordKeys = () =>
        listKeyKinds(device.storage.values.keys()).filter((kind) => kind === 'summary').length;
    const expectedKeyCount = countRecordKeys();
    await device.updateRecord('resources', resourceId, { title: 'Renamed' });

    device.storage.remainingWriteCount = 3;
    await device.engine.syncNow();
    assert.equal((await device.restart()).store.listRecords('resources').length, 12);

    await device.sync();
    assert.equal(countRecordKeys(), expectedKeyCount);
});

for (const keyPart of ['summary/', 'bulk/', 'checkpoint']) {
    test(`an unreadable value under "${keyPart}" is fetched again without harming the queue`, async () => {
        const device = await openMemoryDevice();
        const patientId = await device.createRecord('patients');
        await device.createRecord('appointments', { patientId });
        await device.createRecord('historyEvents', { patientId });
        await device.sync();
        await device.updateRecord('patients', patientId, { notes: 'Queued' });

        device.storage.corruptValues(keyPart);
        await (await device.restart()).sync();
        await device.restart();

        assert.equal(Object.keys(device.getSnapshot()).length, 3);
        assert.equal(device.getRecord('patients', patientId).notes, 'Queued');
        assert.equal(device.store.getQueuedEditCount(), 0);
    });
}

test('an unreadable part of the queue is reported until it is discarded, and the rest syncs', async () => {
    const device = await openMemoryDevice();
    const [, readableId] = [await device.createRecord('patients'), await device.createRecord('patients')];

    device.storage.corruptValues('queue/1/');
    await (await device.restart()).sync();
    assert.notEqual(device.getRecord('patients', readableId).stamp, null);
    assert.equal(device.engine.getStatus().hasUnreadableEdits, true);

    await device.engine.discardUnreadableEdits();
    assert.equal(device.engine.getStatus().hasUnreadableEdits, false);
});

test('data in another format version is refused and left as it is', async () => {
    const device = await openMemoryDevice();
    device.storage.values.set(`records/${device.options.ownerId}/format/2`, new Uint8Array());

    await assert.rejects(device.restart(), { name: 'UnsupportedFormatError' });
    assert.deepEqual(device.storage.writtenKeys, []);
});

for (const [method, hasQueuedEdit, expectedKinds] of [
    ['removeCopy', true, ['format', 'queue']],
    ['removeCopy', false, []],
    ['removeAll', true, []],
] as const) {
    test(`${method} ${hasQueuedEdit ? 'with' : 'without'} a queued edit leaves the keys [${expectedKinds}]`, async () => {
        const device = await openMemoryDevice();
        await device.createRecord('patients');
        await device.sync();
        await device.store.saveChanges(hasQueuedEdit ? [buildTestCreate('patients')] : []);

        await device.store[method]();

        assert.deepEqual(listKeyKinds(device.storage.values.keys()), expectedKinds);
    });
}
