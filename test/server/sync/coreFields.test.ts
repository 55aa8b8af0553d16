// A client that knows only the core fields of the core tables can create, read and resend each of them.

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { pickFields } from '@/domain/sync/fieldGroups';
import { formatInstant, setUpSyncServer } from '@/test/support/syncServer';

const { createClients } = setUpSyncServer();

const INSTANT = '2026-03-01T09:30:00.000Z';
const [disorderId, resourceId, patientId, assignmentId] = Array.from({ length: 4 }, () => randomUUID());

/** `defaulted` fields may be omitted. `nullable` fields may also be null. */
const CORE_RECORDS = [
    {
        table: 'disorders',
        id: disorderId,
        required: { name: 'Generalized anxiety', category: 'Anxiety' },
        defaulted: { symptomTags: ['worry'], causes: 'Stress', symptoms: 'Worry', treatment: 'Therapy' },
        nullable: { code: 'F41.1' },
    },
    {
        table: 'resources',
        id: resourceId,
        required: { disorderId, type: 'activity', title: 'Basics' },
        defaulted: { description: 'A quiz', mediaKind: 'video', isGuideline: true },
        nullable: {
            mediaUrl: 'https://videos.example/basics.mp4',
            articleMarkdown: '# Basics',
            sourceNote: 'The clinic',
            activityKind: 'quiz',
            passMarkPct: 0,
        },
    },
    {
        table: 'questions',
        required: { resourceId, order: 0, prompt: 'Which?', options: ['A', 'B'], correctIndex: 1 },
        defaulted: { points: 10 },
    },
    { table: 'exerciseSteps', required: { resourceId, order: 1, text: 'Breathe in' } },
    {
        table: 'patients',
        id: patientId,
        required: { firstName: 'Rui', lastName: "D'Arcy-Núñez", dob: '2016-03-01' },
        defaulted: { sex: 'other', notes: '司马', allergies: 'Nuts', conditions: 'Asthma', medications: 'None' },
        nullable: { phone: '+1 555 0100' },
    },
    {
        table: 'patientDisorders',
        required: { patientId, disorderId, assignedAt: INSTANT },
        defaulted: { status: 'resolved' },
    },
    {
        table: 'assignments',
        id: assignmentId,
        required: { patientId, resourceId, assignedAt: INSTANT },
        defaulted: { status: 'completed' },
        nullable: { dueDate: '2026-03-08', completedAt: INSTANT },
    },
    {
        table: 'activityResults',
        required: { assignmentId, scorePct: 75, points: 3, answers: [1, 0], finishedAt: INSTANT, passed: true },
    },
    {
        table: 'treatmentPlans',
        required: { patientId },
        defaulted: { goals: 'Sleep', interventions: 'Diary' },
        nullable: { reviewDate: '2026-06-01' },
    },
    {
        table: 'appointments',
        required: { patientId, startsAt: INSTANT, durationMin: 480 },
        defaulted: { purpose: 'Review', status: 'missed' },
    },
    {
        table: 'assessments',
        required: { patientId, date: '2026-03-01', title: 'Intake' },
        defaulted: { notes: 'Calm' },
        nullable: { score: -12.35 },
    },
    { table: 'historyEvents', required: { patientId, at: INSTANT, kind: 'assessment', summary: 'Intake' } },
].map((record) => ({ id: randomUUID(), defaulted: {}, nullable: {}, ...record }));

const FIELD_SELECTIONS = {
    'only its required fields': ({ required }) => required,
    'every core field': ({ required, defaulted, nullable }) => ({ ...required, ...defaulted, ...nullable }),
    'null in each nullable field': ({ required, nullable }) => ({
        ...required,
        ...Object.fromEntries(Object.keys(nullable).map((field) => [field, null])),
    }),
};

function buildEdits(selectFields) {
    return CORE_RECORDS.map((record) => ({
        editId: randomUUID(),
        table: record.table,
        id: record.id,
        updatedAt: formatInstant(),
        base: null,
        fields: selectFields(record),
    }));
}

for (const [description, selectFields] of Object.entries(FIELD_SELECTIONS)) {
    test(`a record of each core table with ${description} is pulled as it was pushed`, async () => {
        const [writer, reader] = await createClients();
        const edits = buildEdits(selectFields);

        await writer.pushEdits(edits);

        const snapshot = await reader.pullSnapshot();
        assert.deepEqual(
            edits.map(({ table, id, fields }) => pickFields(snapshot[`${table}/${id}`] ?? {}, Object.keys(fields))),
            edits.map(({ fields }) => fields),
        );
    });
}

test('a retry of a push to each core table returns the same records and issues no stamp', async () => {
    const [client] = await createClients();
    const edits = buildEdits(FIELD_SELECTIONS['every core field']);
    const expectedRecords = (await client.pushEdits(edits)).map(({ record }) => record);

    const retriedRecords = (await client.pushEdits(edits)).map(({ record }) => record);

    const { body: page } = await client.request('GET', '/sync?since=0');
    assert.deepEqual(retriedRecords, expectedRecords);
    assert.equal(page.next, expectedRecords.at(-1).stamp);
});

test('a pulled record of each core table is accepted back unchanged', async () => {
    const [client] = await createClients();
    const creates = buildEdits(FIELD_SELECTIONS['every core field']);
    await client.pushEdits(creates);
    const snapshot = await client.pullSnapshot();

    const results = await client.pushEdits(
        creates.map((edit) => {
            const record = snapshot[`${edit.table}/${edit.id}`];
            return { ...edit, editId: randomUUID(), base: record.stamp, fields: record };
        }),
    );

    assert.deepEqual(
        results.filter(({ ok }) => !ok),
        [],
    );
});
