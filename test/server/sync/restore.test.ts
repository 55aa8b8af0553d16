// After a restore, the devices replay the edits that the dump lacks. Uses the real pg_dump and psql.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';

import { DAY_MS } from '@/domain/durations';
import { removeDueAccounts } from '@/server/account/accountRemoval';
import { createUniqueEmail, startTestServer } from '@/test/support/server';
import { createEmptyDatabase } from '@/test/support/serverDatabase';
import { listTablesContaining } from '@/test/support/serverRows';
import { createContractClient, setUpSyncServer } from '@/test/support/syncServer';

const { getServer, openDevices } = setUpSyncServer();

function dumpDatabase(server = getServer()) {
    return execFileSync('pg_dump', [server.testDatabase.url], { maxBuffer: Infinity });
}

/** Restores `dump` into a new database, starts a server on it, and points `devices` at that server. */
async function restoreDatabase(context, dump, devices) {
    const testDatabase = await createEmptyDatabase();
    execFileSync('psql', ['--single-transaction', '--set=ON_ERROR_STOP=1', '--file=-', testDatabase.url], {
        input: dump,
    });
    const server = await startTestServer({ testDatabase, dependencies: { clock: getServer().clock } });
    context.after(async () => {
        await server.close();
        await testDatabase.drop();
    });
    for (const device of devices) {
        device.options.baseUrl = server.url;
        await device.restart();
    }
    return server;
}

async function syncInOrder(...devices) {
    for (const device of devices) {
        await device.sync();
    }
}

/** Two devices edit after a dump. The restored server issues a later stamp before they sync with it. */
async function restoreAndReplayEdits(context) {
    const email = createUniqueEmail();
    const [first, second] = await openDevices(email);
    const oldId = await first.createRecord('patients', { notes: 'Before the dump' });
    await syncInOrder(first, second);
    const dump = dumpDatabase();
    const newId = await first.createRecord('patients', { notes: 'Draft' });
    await first.updateRecord('patients', oldId, { notes: 'Loser' });
    getServer().clock.advanceTime(DAY_MS);
    await second.updateRecord('patients', oldId, { notes: 'Winner' });
    await syncInOrder(first, second);
    const expectedNotes = second.getRecord('patients', oldId).notes;
    const expectedConflictIds = second.store.listRecords('conflicts').map(({ id }) => id);
    getServer().clock.advanceTime(20 * DAY_MS);
    await second.updateRecord('patients', newId, { notes: 'Corrected' });
    const appointmentId = await second.createRecord('appointments', { patientId: newId });
    await syncInOrder(second, first);

    const server = await restoreDatabase(context, dump, [first, second]);
    const client = createContractClient(await server.signIn(email));
    await client.createRecord('disorders');
    await syncInOrder(second, first, second, first);

    return { client, devices: [first, second], oldId, newId, appointmentId, expectedNotes, expectedConflictIds };
}

test('devices replay the edits that a restore lost, even once the server has issued later stamps', async (context) => {
    const { client, newId, appointmentId } = await restoreAndReplayEdits(context);

    const snapshot = await client.pullSnapshot();
    assert.equal(snapshot[`patients/${newId}`].notes, 'Corrected');
    assert.ok(snapshot[`appointments/${appointmentId}`]);
});

test('replayed concurrent edits produce the same value and conflict as before the restore', async (context) => {
    const { client, oldId, expectedNotes, expectedConflictIds } = await restoreAndReplayEdits(context);

    assert.equal((await client.pullSnapshot())[`patients/${oldId}`].notes, expectedNotes);
    assert.deepEqual(
        (await client.pullTable('conflicts')).map(({ id }) => id),
        expectedConflictIds,
    );
});

test('each device converges with a restored server after one replay', async (context) => {
    const { client, devices } = await restoreAndReplayEdits(context);

    const snapshot = await client.pullSnapshot();
    for (const device of devices) {
        assert.deepEqual(device.getSnapshot(), snapshot);
        assert.deepEqual([device.store.getQueuedEditCount(), device.restoreCount], [0, 1]);
    }
});

test('a value that only a newer dump holds is kept when an edit made after an older restore replaces it', async (context) => {
    const [lostDevice, device] = await openDevices();
    const id = await lostDevice.createRecord('patients', { allergies: 'None' });
    await syncInOrder(lostDevice, device);
    const olderDump = dumpDatabase();
    await lostDevice.updateRecord('patients', id, { allergies: 'Penicillin' });
    await lostDevice.sync();
    const newerDump = dumpDatabase();
    await restoreDatabase(context, olderDump, [device]);
    for (const fields of [{ notes: 'Gives the record a stamp above those of both dumps' }, { allergies: 'Latex' }]) {
        await device.updateRecord('patients', id, fields);
        await device.sync();
    }

    await restoreDatabase(context, newerDump, [device]);
    await device.sync();

    assert.equal(device.getRecord('patients', id).allergies, 'Latex');
    assert.deepEqual(
        device.store.listRecords('conflicts').map(({ fields }) => fields),
        [{ allergies: 'Penicillin' }],
    );
});

for (const replayOrder of ['in order', 'in reverse order']) {
    test(`a value that was seen and replaced is no conflict when the devices replay ${replayOrder}`, async (context) => {
        const [first, second] = await openDevices();
        const id = await first.createRecord('patients');
        await syncInOrder(first, second);
        const dump = dumpDatabase();
        for (const fields of [{ notes: 'Draft' }, { allergies: 'Gives the record another stamp' }]) {
            await first.updateRecord('patients', id, fields);
            await syncInOrder(first, second);
        }
        await second.updateRecord('patients', id, { notes: 'Corrected' });
        await second.sync();

        await restoreDatabase(context, dump, [first, second]);
        await syncInOrder(...(replayOrder === 'in order' ? [first, second, first] : [second, first]));

        assert.equal(first.getRecord('patients', id).notes, 'Corrected');
        assert.deepEqual(first.store.listRecords('conflicts'), []);
    });
}

test('a list of objects that was seen and replaced is no conflict, although jsonb reorders their keys', async (context) => {
    const [first, second] = await openDevices();
    const id = await first.createRecord('programmes');
    await syncInOrder(first, second);
    const [item] = first.getRecord('programmes', id).items;
    const dump = dumpDatabase();
    for (const fields of [{ items: [{ ...item, dueAfterDays: 1 }] }, { name: 'Gives the record another stamp' }]) {
        await first.updateRecord('programmes', id, fields);
        await syncInOrder(first, second);
    }
    await second.updateRecord('programmes', id, { items: [{ ...item, dueAfterDays: 2 }] });
    await second.sync();

    await restoreDatabase(context, dump, [first, second]);
    await syncInOrder(second, first);

    assert.equal(first.getRecord('programmes', id).items[0].dueAfterDays, 2);
    assert.deepEqual(
        first.store.listRecords('conflicts').filter(({ fields }) => fields.items[0].dueAfterDays === 1),
        [],
    );
});

test('after a restore, an unseen value is kept although it equals the one that the winner replaced', async (context) => {
    const [first, second] = await openDevices();
    const id = await first.createRecord('patients');
    await syncInOrder(first, second);
    const dump = dumpDatabase();
    await first.updateRecord('patients', id, { allergies: 'Latex' });
    await first.sync();
    getServer().clock.advanceTime(DAY_MS);
    await second.updateRecord('patients', id, { allergies: 'Latex' });
    getServer().clock.advanceTime(DAY_MS);
    await first.updateRecord('patients', id, { allergies: 'None' });

    await restoreDatabase(context, dump, [first, second]);
    await syncInOrder(first, second);

    assert.deepEqual(
        second.store.listRecords('conflicts').map(({ fields }) => fields),
        [{ allergies: 'Latex' }],
    );
});

test('edits made in turn between two restores cause no conflict', async (context) => {
    const [first, second] = await openDevices();
    const id = await first.createRecord('patients');
    await syncInOrder(first, second);
    const dump = dumpDatabase();
    await first.updateRecord('patients', id, { notes: 'Draft' });
    await first.sync();
    await restoreDatabase(context, dump, [first, second]);
    await syncInOrder(first, second);
    await second.updateRecord('patients', id, { notes: 'Corrected' });

    await restoreDatabase(context, dump, [first, second]);
    await syncInOrder(second, first);

    assert.equal(first.getRecord('patients', id).notes, 'Corrected');
    assert.deepEqual(first.store.listRecords('conflicts'), []);
});

test('any device that has received an erasure replays it after a restore', async (context) => {
    const [erasingDevice, otherDevice] = await openDevices();
    const patientId = await otherDevice.createRecord('patients', { lastName: 'Erased name' });
    await syncInOrder(otherDevice, erasingDevice);
    const dump = dumpDatabase();
    await erasingDevice.createRecord('patientErasures', { patientId });
    await syncInOrder(erasingDevice, otherDevice);

    const server = await restoreDatabase(context, dump, [otherDevice]);
    await otherDevice.sync();

    assert.deepEqual(await listTablesContaining(server.testDatabase, 'Erased name'), []);
});

test('a device never recreates a removed account, with its old token or after signing up again', async (context) => {
    const email = createUniqueEmail();
    const [device] = await openDevices(email);
    await device.createRecord('patients', { lastName: 'Removed sent' });
    await device.sync();
    await device.createRecord('patients', { lastName: 'Removed queued' });
    await (await getServer().signIn(email)).request('POST', '/account/deletion');
    const dump = dumpDatabase();
    getServer().clock.advanceTime(15 * DAY_MS);

    const server = await restoreDatabase(context, dump, [device]);
    await removeDueAccounts(server.context);
    await device.engine.syncNow();
    assert.equal(device.engine.getStatus().failure, 'unauthorized');
    const { ownerId, token } = await server.signIn(email);
    Object.assign(device.options, { ownerId, token });
    await device.restart();
    await device.sync();

    assert.deepEqual(await listTablesContaining(server.testDatabase, 'Removed '), []);
    assert.deepEqual(device.getSnapshot(), {});
});

test("sent edits expire after 30 days on the server's clock, whatever the device's clock says", async () => {
    const [device] = await openDevices();
    const id = await device.createRecord('patients', { notes: 'Day 0' });
    await device.sync();
    device.clockOffsetMs = 365 * DAY_MS;

    for (const dayCount of [16, 32]) {
        getServer().clock.advanceTime(16 * DAY_MS);
        await device.restart();
        await device.updateRecord('patients', id, { notes: `Day ${dayCount}` });
        await device.sync();
    }

    assert.doesNotMatch(await device.readStoredText(), /Day 0/);
    assert.match(await device.readStoredText(), /Day 16/);
});
