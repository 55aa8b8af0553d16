// Erasing a patient removes every trace of their data from the server and from each device.

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { listTablesContaining } from '@/test/support/serverRows';
import { buildCreateEdit, buildUpdateEdit, setUpSyncServer } from '@/test/support/syncServer';

const { getServer, createClients, openDevices } = setUpSyncServer();

/** Writes a unique `marker` to a patient's record, a conflict, sent edits and the queued edits of `otherDevice`. */
async function seedMarkedPatient() {
    const marker = randomUUID();
    const [device, otherDevice] = await openDevices();
    const keptId = await device.createRecord('patients');
    const patientId = await device.createRecord('patients', { lastName: `${marker} name` });
    const riskFlagId = await device.createRecord('riskFlags', { patientId });
    await device.sync();
    await otherDevice.sync();
    await device.updateRecord('patients', patientId, { notes: `${marker} loser` });
    await otherDevice.updateRecord('patients', patientId, { notes: `${marker} winner` });
    await otherDevice.sync();
    await device.sync();
    assert.equal(device.store.listRecords('conflicts').length, 1);
    await otherDevice.createRecord('riskFlagActions', { riskFlagId, note: `${marker} action` });
    await otherDevice.createRecord('assessments', { patientId, title: `${marker} assessment` });
    return { device, otherDevice, keptId, patientId, marker };
}

async function eraseAndSync({ device, otherDevice, patientId }) {
    const erasureId = await device.createRecord('patientErasures', { patientId });
    await device.sync();
    await otherDevice.sync();
    return erasureId;
}

test("an erasure removes the patient's data from its own device before any sync", async () => {
    const { device, patientId, marker } = await seedMarkedPatient();

    await device.createRecord('patientErasures', { patientId });

    assert.doesNotMatch(await device.readStoredText(), new RegExp(marker));
});

test("an erasure removes the patient's data from every table on the server", async () => {
    const scenario = await seedMarkedPatient();

    await eraseAndSync(scenario);

    assert.deepEqual(await listTablesContaining(getServer().testDatabase, scenario.marker), []);
});

test("an erasure removes the patient's data, queued edits included, from another device", async () => {
    const scenario = await seedMarkedPatient();

    await eraseAndSync(scenario);

    assert.doesNotMatch(await scenario.otherDevice.readStoredText(), new RegExp(scenario.marker));
    assert.equal(scenario.otherDevice.store.getQueuedEditCount(), 0);
});

test("an erasure leaves only its own record and other patients' records", async () => {
    const scenario = await seedMarkedPatient();

    const erasureId = await eraseAndSync(scenario);

    assert.deepEqual(Object.keys(scenario.otherDevice.getSnapshot()), [
        `patients/${scenario.keptId}`,
        `patientErasures/${erasureId}`,
    ]);
});

test('later edits to an erased patient are accepted and dropped', async () => {
    const [client] = await createClients();
    const patient = await client.createRecord('patients');
    const erasure = await client.createRecord('patientErasures', { patientId: patient.id });

    const results = await client.pushEdits([
        buildUpdateEdit('patients', patient, { notes: 'Late' }),
        buildCreateEdit('patients', {}, { id: patient.id }),
        buildCreateEdit('appointments', { patientId: patient.id }),
    ]);

    assert.ok(results.every(({ ok, record }) => ok && record === undefined));
    assert.deepEqual(Object.values(await client.pullSnapshot()), [erasure]);
});

test('an erasure removes what earlier edits of the same push wrote', async () => {
    const [client] = await createClients();
    const patient = await client.createRecord('patients');

    const results = await client.pushEdits([
        buildUpdateEdit('patients', patient, { notes: 'Last' }),
        buildCreateEdit('appointments', { patientId: patient.id }),
        buildCreateEdit('patientErasures', { patientId: patient.id }),
    ]);

    assert.deepEqual(Object.values(await client.pullSnapshot()), [results[2].record]);
});

test("an erasure that names a disorder's id removes none of its records", async () => {
    const [client] = await createClients();
    const disorder = await client.createRecord('disorders');

    await client.createRecord('patientErasures', { patientId: disorder.id });

    assert.deepEqual(await client.pullTable('disorders'), [disorder]);
});

test("a record cannot refer to another patient's record, which an erasure could then not remove", async () => {
    const [client] = await createClients();
    const [patient, otherPatient] = [await client.createRecord('patients'), await client.createRecord('patients')];
    const resource = await client.createRecord('resources', {
        disorderId: (await client.createRecord('disorders')).id,
    });
    const assignment = await client.createRecord('assignments', { patientId: patient.id, resourceId: resource.id });

    const [{ error }] = await client.pushEdits([
        buildCreateEdit('assessments', { patientId: otherPatient.id, assignmentId: assignment.id }),
    ]);

    assert.deepEqual(error.issue, { field: 'assignmentId', reason: 'invalid' });
});
