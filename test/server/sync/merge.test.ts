// The merge rules, through clients that send only the required properties of the HTTP contract.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS, MINUTE_MS } from '@/domain/durations';
import { buildUpdateEdit, formatInstant, setUpSyncServer } from '@/test/support/syncServer';

const { createClients } = setUpSyncServer();
const YEAR_MS = 365 * DAY_MS;

function backdateEdit(minuteCount) {
    return { updatedAt: formatInstant(-minuteCount * MINUTE_MS) };
}

async function listConflictFields(client) {
    return (await client.pullTable('conflicts')).map(({ fields }) => fields);
}

async function setUpPatient() {
    const [client, otherClient] = await createClients();
    return { client, otherClient, patient: await client.createRecord('patients') };
}

async function setUpAssignment() {
    const { client, otherClient, patient } = await setUpPatient();
    const disorder = await client.createRecord('disorders');
    const resource = await client.createRecord('resources', { disorderId: disorder.id });
    const assignment = await client.createRecord('assignments', { patientId: patient.id, resourceId: resource.id });
    return { client, otherClient, patient, disorder, resource, assignment };
}

for (const arrivalOrder of ['first', 'last']) {
    async function runInOrder(action, otherAction) {
        for (const run of arrivalOrder === 'first' ? [action, otherAction] : [otherAction, action]) {
            await run();
        }
    }

    test(`the later edit of a field wins when it arrives ${arrivalOrder}, and the other value is kept`, async () => {
        const { client, otherClient, patient } = await setUpPatient();

        await runInOrder(
            () => client.updateRecord('patients', patient, { notes: 'Later' }, backdateEdit(1)),
            () => otherClient.updateRecord('patients', patient, { notes: 'Earlier', phone: '555' }, backdateEdit(5)),
        );

        const [{ notes, phone }] = await client.pullTable('patients');
        assert.deepEqual({ notes, phone }, { notes: 'Later', phone: '555' });
        const conflicts = await client.pullTable('conflicts');
        assert.deepEqual(
            conflicts.map(({ table, recordId, rootId, fields }) => ({ table, recordId, rootId, fields })),
            [{ table: 'patients', recordId: patient.id, rootId: patient.id, fields: { notes: 'Earlier' } }],
        );
    });

    test(`a completion that arrives ${arrivalOrder} wins over a later withdrawal that had not seen it`, async () => {
        const { client, otherClient, assignment } = await setUpAssignment();
        const completion = { status: 'completed', completedAt: formatInstant() };

        await runInOrder(
            () => client.updateRecord('assignments', assignment, completion, backdateEdit(5)),
            () => otherClient.updateRecord('assignments', assignment, { deleted: true }),
        );

        const [{ status, completedAt, deleted }] = await client.pullTable('assignments');
        assert.deepEqual({ status, completedAt, deleted }, { ...completion, deleted: false });
    });

    test(`an active link that arrives ${arrivalOrder} wins over the deletion of its disorder`, async () => {
        const { client, otherClient, patient, disorder } = await setUpAssignment();

        await runInOrder(
            () => client.createRecord('patientDisorders', { patientId: patient.id, disorderId: disorder.id }),
            () => otherClient.updateRecord('disorders', disorder, { deleted: true }),
        );

        assert.equal((await client.pullTable('disorders'))[0].deleted, false);
    });
}

test('a device does not conflict with itself', async () => {
    const { client, patient } = await setUpPatient();

    await client.updateRecord('patients', patient, { notes: 'A' });
    const record = await client.updateRecord('patients', patient, { notes: 'B' });

    assert.equal(record.notes, 'B');
    assert.deepEqual(await listConflictFields(client), []);
});

test('two devices that enter the same value do not conflict', async () => {
    const { client, otherClient, patient } = await setUpPatient();

    await client.updateRecord('patients', patient, { notes: 'Same' });
    await otherClient.updateRecord('patients', patient, { notes: 'Same' });

    assert.deepEqual(await listConflictFields(client), []);
});

test('several offline saves of a field that all lose leave one conflict, with the last value', async () => {
    const { client, otherClient, patient } = await setUpPatient();
    await otherClient.updateRecord('patients', patient, { notes: 'Winner' });

    await client.pushEdits([
        buildUpdateEdit('patients', patient, { notes: 'Draft' }, backdateEdit(9)),
        buildUpdateEdit('patients', patient, { notes: 'Final' }, backdateEdit(8)),
    ]);

    assert.deepEqual(await listConflictFields(client), [{ notes: 'Final' }]);
});

test('the options and the correct index of a question move together', async () => {
    const { client, otherClient, resource } = await setUpAssignment();
    const question = await client.createRecord('questions', { resourceId: resource.id });

    await client.updateRecord('questions', question, { options: ['A', 'B', 'C'], correctIndex: 2 }, backdateEdit(5));
    const record = await otherClient.updateRecord('questions', question, { options: ['Yes', 'No'], correctIndex: 0 });

    assert.deepEqual([record.options, record.correctIndex], [['Yes', 'No'], 0]);
    assert.deepEqual(await listConflictFields(client), [
        { options: ['A', 'B', 'C'], correctIndex: 2, translations: {} },
    ]);
});

test('an earlier edit from a clock that is a year fast loses', async () => {
    const { client, otherClient, patient } = await setUpPatient();
    await otherClient.updateRecord('patients', patient, { notes: 'Later' }, backdateEdit(1));
    const updatedAt = formatInstant(YEAR_MS - 5 * MINUTE_MS);

    const [result] = await client.pushEdits(
        [buildUpdateEdit('patients', patient, { notes: 'Earlier' }, { updatedAt })],
        formatInstant(YEAR_MS),
    );

    assert.equal(result.record.notes, 'Later');
});

test('a later edit from a clock that is a year slow wins', async () => {
    const { client, otherClient, patient } = await setUpPatient();
    await otherClient.updateRecord('patients', patient, { notes: 'Earlier' }, backdateEdit(5));
    const updatedAt = formatInstant(-YEAR_MS - MINUTE_MS);

    const [result] = await client.pushEdits(
        [buildUpdateEdit('patients', patient, { notes: 'Later' }, { updatedAt })],
        formatInstant(-YEAR_MS),
    );

    assert.equal(result.record.notes, 'Later');
});

test('an edit dated in the future counts as made now', async () => {
    const { client, otherClient, patient } = await setUpPatient();
    await client.updateRecord('patients', patient, { notes: 'Future' }, { updatedAt: formatInstant(YEAR_MS) });
    const edit = buildUpdateEdit('patients', patient, { notes: 'Present' });

    const [result] = await otherClient.pushEdits([edit], edit.updatedAt);

    assert.equal(result.record.notes, 'Present');
});

test('an edit wins over the version that it is based on, whatever its date', async () => {
    const { client, otherClient, patient } = await setUpPatient();
    const editedPatient = await client.updateRecord('patients', patient, { notes: 'Seen' });

    const record = await otherClient.updateRecord(
        'patients',
        editedPatient,
        { notes: 'Correction' },
        backdateEdit(600),
    );

    assert.equal(record.notes, 'Correction');
    assert.deepEqual(await listConflictFields(client), []);
});

test('the status of an assignment never moves back', async () => {
    const { client, assignment } = await setUpAssignment();
    const completedAt = formatInstant();
    const completedAssignment = await client.updateRecord('assignments', assignment, {
        status: 'completed',
        completedAt,
    });

    const record = await client.updateRecord('assignments', completedAssignment, {
        status: 'in_progress',
        completedAt: null,
    });

    assert.deepEqual([record.status, record.completedAt], ['completed', completedAt]);
});

test('a result can only be marked as entered in error', async () => {
    const { client, assignment } = await setUpAssignment();
    const activityResult = await client.createRecord('activityResults', { assignmentId: assignment.id });

    const results = await client.pushEdits(
        [{ scorePct: 5 }, { deleted: true }, { enteredInError: true }].map((fields) =>
            buildUpdateEdit('activityResults', activityResult, fields),
        ),
    );

    assert.deepEqual(
        results.map(({ error }) => error?.issue.reason),
        ['immutable_field', 'immutable_field', undefined],
    );
    assert.deepEqual([results[2].record.scorePct, results[2].record.enteredInError], [100, true]);
});

test('an edit to a deleted record is kept and does not undelete it', async () => {
    const { client, otherClient, patient } = await setUpPatient();
    await client.updateRecord('patients', patient, { deleted: true }, backdateEdit(5));

    const record = await otherClient.updateRecord('patients', patient, { notes: 'Kept' });

    assert.deepEqual([record.deleted, record.notes], [true, 'Kept']);
});

test('a disorder whose only link is resolved can be deleted', async () => {
    const { client, patient, disorder } = await setUpAssignment();
    await client.createRecord('patientDisorders', {
        patientId: patient.id,
        disorderId: disorder.id,
        status: 'resolved',
    });

    assert.equal((await client.updateRecord('disorders', disorder, { deleted: true })).deleted, true);
});

test('undeleting a patient undeletes the disorder of their active link', async () => {
    const { client, patient, disorder } = await setUpAssignment();
    await client.createRecord('patientDisorders', { patientId: patient.id, disorderId: disorder.id });
    await client.updateRecord('patients', patient, { deleted: true });
    assert.equal((await client.updateRecord('disorders', disorder, { deleted: true })).deleted, true);

    await client.updateRecord('patients', patient, { deleted: false });

    assert.equal((await client.pullTable('disorders'))[0].deleted, false);
});

test('an ifAbsent edit does nothing where the record exists', async () => {
    const { otherClient, patient } = await setUpPatient();

    const record = await otherClient.createRecord(
        'patients',
        { firstName: 'Other' },
        { id: patient.id, ifAbsent: true },
    );

    assert.deepEqual(record, patient);
});

test('a retried edit changes nothing and returns the current record', async () => {
    const { client, otherClient, patient } = await setUpPatient();
    const edit = buildUpdateEdit('patients', patient, { notes: 'First' });
    const [firstResult] = await client.pushEdits([edit]);
    const expectedRecord = await otherClient.updateRecord('patients', firstResult.record, { notes: 'Second' });

    const [result] = await client.pushEdits([edit]);

    assert.deepEqual(result, { editId: edit.editId, ok: true, record: expectedRecord });
    assert.deepEqual(await listConflictFields(client), []);
});
