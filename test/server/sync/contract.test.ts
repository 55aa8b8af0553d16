// What `/sync` accepts, refuses and returns.

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { MAX_PUSH_EDIT_COUNT } from '@/domain/limits';
import { buildRecords } from '@/domain/sync/recordColumns';
import { MAX_PAGE_BYTES } from '@/domain/sync/requests';
import { buildCreateEdit, buildUpdateEdit, formatInstant, setUpSyncServer } from '@/test/support/syncServer';

const { createClients } = setUpSyncServer();

function buildPatientEdits(editCount, fields = {}) {
    return Array.from({ length: editCount }, () => buildCreateEdit('patients', fields));
}

test('a record gets its defaults, owner, stamp and root, and a pull returns what the push did', async () => {
    const [client] = await createClients();
    const disorder = await client.createRecord('disorders', { code: ' f411' });
    const resource = await client.createRecord('resources', { disorderId: disorder.id });
    const question = await client.createRecord('questions', { resourceId: resource.id });

    const { body: clinician } = await client.request('GET', '/account');
    assert.deepEqual(
        [question.ownerId, question.rootId, question.points, question.deleted],
        [clinician.id, disorder.id, 1, false],
    );
    assert.equal(disorder.code, 'F41.1');
    assert.ok(disorder.stamp < resource.stamp && resource.stamp < question.stamp);
    assert.deepEqual(Object.values(await client.pullSnapshot()), [disorder, resource, question]);
});

test('a whole record is accepted as `fields`, and its metadata is ignored', async () => {
    const [client] = await createClients();
    const patient = await client.createRecord('patients');
    const metadata = { id: randomUUID(), ownerId: randomUUID(), rootId: randomUUID(), stamp: 1, updatedAt: 'never' };

    const record = await client.updateRecord('patients', patient, { ...patient, ...metadata, notes: 'New' });

    assert.deepEqual({ ...record, stamp: patient.stamp, updatedAt: patient.updatedAt }, { ...patient, notes: 'New' });
});

test('a treatment plan can have any id, and an edit any text as its id', async () => {
    const [client] = await createClients();
    const patient = await client.createRecord('patients');

    const plan = await client.createRecord('treatmentPlans', { patientId: patient.id }, { editId: `edit "1", {x}` });

    assert.equal(plan.rootId, patient.id);
});

test('each invalid edit is refused alone, with its reason', async () => {
    const [client] = await createClients();
    const patient = await client.createRecord('patients');
    const appointment = await client.createRecord('appointments', { patientId: patient.id });
    const cases = [
        [null, 'invalid_edit'],
        [buildCreateEdit('patients', {}, { table: 'clinicians' }), 'invalid_edit'],
        [buildCreateEdit('patients', {}, { id: 'not a uuid' }), 'invalid_edit'],
        [buildCreateEdit('patients', {}, { updatedAt: 'yesterday' }), 'invalid_edit'],
        [buildCreateEdit('conflicts'), 'invalid_edit'],
        [buildCreateEdit('patients', { nickname: 'R' }), 'unknown_field'],
        [buildCreateEdit('patients', { constructor: 'R' }), 'unknown_field'],
        [buildCreateEdit('patients', { firstName: undefined }), 'required'],
        [buildCreateEdit('patients', { firstName: null }), 'required'],
        [buildCreateEdit('patients', { dob: '2023-02-29' }), 'invalid_date'],
        [buildCreateEdit('patients', { dob: '2150-01-01' }), 'date_in_future'],
        [buildCreateEdit('patients', { notes: 'a\0b' }), 'unsupported_character'],
        [buildCreateEdit('patients', { notes: '\ud800' }), 'unsupported_character'],
        [buildCreateEdit('patients', { notes: 'n'.repeat(20_001) }), 'too_long'],
        [buildCreateEdit('appointments', { patientId: randomUUID() }), 'reference_missing'],
        [buildUpdateEdit('appointments', appointment, { patientId: randomUUID() }), 'immutable_field'],
        [buildUpdateEdit('patients', { ...patient, id: randomUUID() }, { notes: 'A' }), 'record_missing'],
        [buildCreateEdit('patients', {}, { updatedAt: '0001-01-01T00:00:00Z' }), undefined],
    ];

    const results = await client.pushEdits(cases.map(([edit]) => edit));

    assert.deepEqual(
        results.map(({ error }) => error?.issue?.reason ?? error?.code),
        cases.map(([, reason]) => reason),
    );
    assert.equal((await client.pullTable('patients')).length, 2);
});

test("a clinician can neither read, change nor refer to another clinician's record", async () => {
    const [owner] = await createClients();
    const [otherClinician] = await createClients();
    const patient = await owner.createRecord('patients');

    const results = await otherClinician.pushEdits([
        buildUpdateEdit('patients', patient, { notes: 'Changed' }),
        buildCreateEdit('appointments', { patientId: patient.id }),
        buildCreateEdit('patientErasures', { patientId: patient.id }),
    ]);

    assert.deepEqual(
        results.map(({ error }) => error?.code),
        ['record_missing', 'reference_missing', undefined],
    );
    assert.deepEqual(await otherClinician.pullTable('patients'), []);
    assert.deepEqual(Object.values(await owner.pullSnapshot()), [patient]);
});

test('a push holds at most 1,000 edits', async () => {
    const [client] = await createClients();
    const edits = buildPatientEdits(MAX_PUSH_EDIT_COUNT + 1);

    const response = await client.request('POST', '/sync', { sentAt: formatInstant(), edits });
    await client.pushEdits(edits.slice(1));

    assert.equal(response.status, 400);
    assert.equal((await client.pullTable('patients')).length, MAX_PUSH_EDIT_COUNT);
});

test('a push whose results would exceed 20 MB gets a 413 and changes nothing', async () => {
    const [client] = await createClients();
    const patient = await client.createRecord('patients', { notes: 'n'.repeat(20_000), allergies: 'a'.repeat(20_000) });
    const edits = Array.from({ length: 600 }, () => buildUpdateEdit('patients', patient, { phone: '555' }));

    const response = await client.request('POST', '/sync', { sentAt: formatInstant(), edits });

    assert.equal(response.status, 413);
    assert.deepEqual(await client.pullTable('patients'), [patient]);
});

test('a malformed `since` gets a 400, and one that the server never issued a 409', async () => {
    const [client] = await createClients();
    const { stamp } = await client.createRecord('patients');
    const values = ['abc', -1, '1e30', '9'.repeat(30), stamp - 1, stamp + 1, stamp];

    const responses = await Promise.all(values.map((since) => client.request('GET', `/sync?since=${since}`)));

    assert.deepEqual(
        responses.map(({ status }) => status),
        [400, 400, 400, 400, 409, 409, 200],
    );
});

test('pages are bounded in bytes, and together hold every record', async () => {
    const [client] = await createClients();
    await client.pushEdits(buildPatientEdits(200, { notes: 'n'.repeat(20_000) }));

    const { body: page } = await client.request('GET', '/sync?since=0');

    assert.equal(page.more, true);
    assert.ok(JSON.stringify(page).length < MAX_PAGE_BYTES + 25_000);
    assert.equal(Object.keys(await client.pullSnapshot()).length, 200);
});

test('`lookahead` lists the cursors of up to that many following pages', async () => {
    const [client] = await createClients();
    const stamps = (await client.pushEdits(buildPatientEdits(8))).map(({ record }) => record.stamp);
    const fetchUpcoming = async (query) => (await client.request('GET', `/sync?since=0&${query}`)).body.upcoming;

    assert.deepEqual(await fetchUpcoming('limit=2&lookahead=20'), [stamps[1], stamps[3], stamps[5]]);
    assert.deepEqual(await fetchUpcoming('limit=2&lookahead=2'), [stamps[1], stamps[3]]);
    assert.deepEqual(await fetchUpcoming('limit=8&lookahead=2'), []);
    assert.equal(await fetchUpcoming('limit=2'), undefined);
});

test('`layout=columns` returns the same records as columns', async () => {
    const [client] = await createClients();
    const patients = [
        await client.createRecord('patients', { lastName: "D'Arcy-Núñez", notes: '"Quoted"\n司马' }),
        await client.createRecord('patients', { phone: '555 0100' }),
    ];

    const { body: page } = await client.request('GET', '/sync?since=0&layout=columns');

    assert.deepEqual(Object.keys(page.columns), ['patients']);
    assert.deepEqual(page.columns.patients.phone, [null, '555 0100']);
    assert.deepEqual(buildRecords(page.columns.patients), patients);
});

test('a `lookahead` above 20 gets a 400', async () => {
    const [client] = await createClients();
    assert.equal((await client.request('GET', '/sync?since=0&lookahead=21')).status, 400);
});

test('`tier` restricts a page to the tables of that tier', async () => {
    const [client] = await createClients();
    const patient = await client.createRecord('patients');
    const event = await client.createRecord('historyEvents', { patientId: patient.id });

    const { body: summaryPage } = await client.request('GET', '/sync?since=0&tier=summary');
    const { body: bulkPage } = await client.request('GET', '/sync?since=0&tier=bulk');

    assert.deepEqual(Object.values(summaryPage.changes).flat(), [patient]);
    assert.deepEqual(Object.values(bulkPage.changes).flat(), [event]);
});

test('a reader that pages while three writers push misses no version', async () => {
    const [writer, reader] = await createClients();
    let isWriting = true;
    const writes = [1, 5, 25].map(async (editCount) => {
        for (let index = 0; index < 10; index += 1) {
            const [{ record }] = await writer.pushEdits(buildPatientEdits(editCount));
            await writer.updateRecord('patients', record, { notes: 'Edited' });
        }
    });
    const allWrites = Promise.all(writes).finally(() => (isWriting = false));

    const snapshot = {};
    for (let since = 0, isComplete = false; !isComplete;) {
        const wasWriting = isWriting;
        const { body: page } = await reader.request('GET', `/sync?since=${since}&limit=20`);
        page.changes.patients.forEach((record) => (snapshot[`patients/${record.id}`] = record));
        since = page.next;
        isComplete = !wasWriting && !page.more;
    }
    await allWrites;

    assert.equal(Object.keys(snapshot).length, 310);
    assert.deepEqual(snapshot, await reader.pullSnapshot());
});

test('concurrent pushes to different fields of one record all take effect', async () => {
    const [client] = await createClients();
    const patient = await client.createRecord('patients');
    const fieldNames = ['notes', 'allergies', 'conditions', 'medications', 'phone', 'lastName'];

    await Promise.all(fieldNames.map((field) => client.updateRecord('patients', patient, { [field]: field })));

    const [record] = await client.pullTable('patients');
    assert.deepEqual(
        fieldNames.map((field) => record[field]),
        fieldNames,
    );
});
