// Situations in which offline apps commonly lose edits, on real devices against the real server.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS } from '@/domain/durations';
import { createChangeFeed } from '@/services/api/changeFeed';
import { buildTestCreate } from '@/test/support/recordBuilders';
import { createUniqueEmail } from '@/test/support/server';
import { setUpSyncServer } from '@/test/support/syncServer';
import { waitUntil } from '@/test/support/waitUntil';

const { getServer, openDevices } = setUpSyncServer();

function listStates(device, ids) {
    return ids.map((id) => device.store.getSyncState('patients', id).state);
}

test('of three queued edits, the invalid second one is refused with its reason and the others sync', async () => {
    const [device] = await openDevices();
    device.clockOffsetMs = 365 * DAY_MS;
    const futureDate = new Date(Date.now() + 30 * DAY_MS).toISOString().slice(0, 10);
    const ids = [
        await device.createRecord('patients'),
        await device.createRecord('patients', { dob: futureDate }),
        await device.createRecord('patients'),
    ];

    await device.sync();

    assert.deepEqual(listStates(device, ids), ['synced', 'error', 'synced']);
    const { lastError } = device.store.getSyncState('patients', ids[1]);
    assert.deepEqual(lastError.issue, { field: 'dob', reason: 'date_in_future' });
});

test('notes saved while earlier notes are uploading stay pending, and then reach the server', async () => {
    const [device, otherDevice] = await openDevices();
    const id = await device.createRecord('patients');
    await device.sync();
    await device.updateRecord('patients', id, { notes: 'A' });
    const observations = [];
    device.interceptor = async ({ edits }, send) => {
        if (edits?.[0].fields.notes === 'A') {
            await device.updateRecord('patients', id, { notes: 'B' });
        } else if (edits) {
            observations.push([device.getRecord('patients', id).notes, ...listStates(device, [id])]);
        }
        return send();
    };

    await device.sync();
    await otherDevice.sync();

    assert.deepEqual(observations, [['B', 'pending']]);
    assert.equal(otherDevice.getRecord('patients', id).notes, 'B');
    assert.deepEqual(otherDevice.store.listRecords('conflicts'), []);
});

test('offline edits of different fields on two devices both survive', async () => {
    const [first, second] = await openDevices();
    const id = await first.createRecord('patients');
    await first.sync();
    await second.sync();

    await first.updateRecord('patients', id, { allergies: 'Penicillin' });
    await second.updateRecord('patients', id, { phone: '555 0100' });
    for (const device of [second, first, second]) {
        await device.sync();
    }

    const { allergies, phone } = first.getRecord('patients', id);
    assert.deepEqual({ allergies, phone }, { allergies: 'Penicillin', phone: '555 0100' });
    assert.deepEqual(second.getSnapshot(), first.getSnapshot());
});

test('a correction stands over notes from a device whose clock is a year fast', async () => {
    const [fastDevice, otherDevice] = await openDevices();
    fastDevice.clockOffsetMs = 365 * DAY_MS;
    const id = await fastDevice.createRecord('patients', { notes: 'Mistake' });
    await fastDevice.sync();
    await otherDevice.sync();

    await otherDevice.updateRecord('patients', id, { notes: 'Correction' });
    await otherDevice.sync();
    await fastDevice.sync();

    assert.equal(fastDevice.getRecord('patients', id).notes, 'Correction');
});

test('pending edits survive a 401 and sync after the next sign-in', async () => {
    const email = createUniqueEmail();
    const [device] = await openDevices(email);
    const changes = [1, 2, 3].map(() => buildTestCreate('patients'));
    const ids = changes.map(({ id }) => id);
    await device.store.saveChanges(changes);
    await getServer().request('POST', '/auth/signout', { token: device.options.token });

    await device.engine.syncNow();
    assert.equal(device.engine.getStatus().failure, 'unauthorized');
    assert.deepEqual(listStates(device, ids), ['pending', 'pending', 'pending']);

    await device.store.removeCopy();
    device.options.token = (await getServer().signIn(email)).token;
    await device.restart();
    await device.sync();
    assert.equal(device.store.listRecords('patients').length, 3);
    assert.deepEqual(listStates(device, ids), ['synced', 'synced', 'synced']);
});

test('after an app update that adds fields, pending edits sync and the device pulls from 0', async () => {
    const [device, otherDevice] = await openDevices();
    await device.createRecord('disorders');
    await device.sync();
    await device.store.saveChanges([buildTestCreate('patients'), buildTestCreate('patients')]);
    const olderCheckpoint = JSON.stringify({
        ...device.store.inbox.getCheckpoint(),
        schemaSignature: 'patients:notes',
    });
    device.storage.values.set(
        `records/${device.options.ownerId}/checkpoint`,
        await device.cipher.encrypt(olderCheckpoint),
    );

    await device.restart();
    await device.sync();
    await otherDevice.sync();

    assert.equal(device.requests.at(-1).since, 0);
    assert.equal(otherDevice.store.listRecords('patients').length, 2);
    assert.deepEqual(device.getSnapshot(), otherDevice.getSnapshot());
});

test("the next clinician on a device gets their own records, and neither sees nor sends the first one's", async () => {
    const [device] = await openDevices();
    const [nextClinicianDevice] = await openDevices();
    await nextClinicianDevice.createRecord('patients');
    await nextClinicianDevice.sync();
    await device.createRecord('patients');
    await device.sync();
    await device.createRecord('patients');
    const expectedSnapshot = nextClinicianDevice.getSnapshot();

    await device.store.removeCopy();
    Object.assign(device.options, nextClinicianDevice.options);
    await device.restart();
    await device.sync();

    assert.deepEqual(device.getSnapshot(), expectedSnapshot);
});

test('10 MB of records are readable after a restart with no network', async () => {
    const [device, otherDevice] = await openDevices();
    await otherDevice.store.saveChanges(
        Array.from({ length: 520 }, (_, index) =>
            buildTestCreate('patients', {
                notes: String(index).padEnd(20_000, 'n'),
                allergies: String(index).padEnd(500, 'a'),
            }),
        ),
    );
    await otherDevice.sync();
    await device.sync();

    await device.restart();

    assert.ok((await device.store.getUsedBytes()) > 10 * 1_048_576);
    assert.equal(device.store.listRecords('patients').length, 520);
    assert.deepEqual(device.getSnapshot(), otherDevice.getSnapshot());
});

test('dates, instants and names arrive on another device unchanged', async () => {
    const [device, otherDevice] = await openDevices();
    const lastNames = ["D'Arcy-Núñez", '司马', '=1+1 Smith', '<b>Lee', '"Quote\\ 😀'];
    const changes = lastNames.map((lastName) => buildTestCreate('patients', { lastName, dob: '2016-03-01' }));
    await device.store.saveChanges(changes);
    const startsAt = '2027-03-28T09:30:00.120+13:00';
    const appointmentId = await device.createRecord('appointments', { patientId: changes[0].id, startsAt });

    await device.sync();
    await otherDevice.sync();

    const patients = changes.map(({ id }) => otherDevice.getRecord('patients', id));
    assert.deepEqual(
        patients.map(({ lastName }) => lastName),
        lastNames,
    );
    assert.equal(patients[0].dob, '2016-03-01');
    assert.equal(otherDevice.getRecord('appointments', appointmentId).startsAt, '2027-03-27T20:30:00.120Z');
});

test('a save reaches a second running device without a request from the person', async (context) => {
    const devices = await openDevices();
    for (const device of devices) {
        device.options.changeFeed = createChangeFeed({ ...device.options, onAccountChanged() {} });
        await device.restart();
        device.engine.start();
        context.after(() => device.close());
    }
    const id = await devices[0].createRecord('patients');
    await waitUntil(() => devices[1].getRecord('patients', id) !== undefined);

    await devices[1].updateRecord('patients', id, { notes: 'Seen' });

    await waitUntil(() => devices[0].getRecord('patients', id).notes === 'Seen');
    assert.equal(devices[0].store.getQueuedEditCount(), 0);
});
