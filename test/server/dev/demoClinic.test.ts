// The demo clinic must stay valid as the tables and rules change.

import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { DEMO_LOGIN, ensureDemoClinic } from '@/dev/demo/demoAccount';
import { DEMO_PATIENTS } from '@/dev/demo/demoPatients';
import { LocalMailer } from '@/dev/localMailer';
import { countAssignments } from '@/domain/assignments/status';
import { toCalendarDate } from '@/domain/dates';
import { verifyPin } from '@/domain/pin';
import { startTestServer, type TTestServer } from '@/test/support/server';
import { createContractClient } from '@/test/support/syncServer';

const mailer = new LocalMailer();
let server: TTestServer;

function seedDemoClinic() {
    return ensureDemoClinic({ port: Number(new URL(server.url).port), context: server.context }, mailer);
}

async function pullTable(email: string, table) {
    return createContractClient(await server.signIn(email)).pullTable(table);
}

before(async () => {
    server = await startTestServer({ dependencies: { mailer } });
    await seedDemoClinic();
});

after(() => server.close());

test('the test login has the printed PIN', async () => {
    const { clinician } = await server.signIn(DEMO_LOGIN.email);

    assert.equal(await verifyPin(DEMO_LOGIN.pin, clinician.pinHash), true);
});

test('a second start adds no patient to the demo clinic', async () => {
    await seedDemoClinic();

    assert.equal((await pullTable(DEMO_LOGIN.email, 'patients')).length, DEMO_PATIENTS.length);
});

test('the demo clinic has one overdue assignment', async () => {
    const assignments = await pullTable(DEMO_LOGIN.email, 'assignments');

    assert.equal(countAssignments(assignments, toCalendarDate(new Date())).overdueCount, 1);
});

test('every result in the demo clinic belongs to a completed assignment', async () => {
    const assignments = await pullTable(DEMO_LOGIN.email, 'assignments');
    const results = await pullTable(DEMO_LOGIN.email, 'activityResults');

    const statuses = results.map(({ assignmentId }) => assignments.find(({ id }) => id === assignmentId).status);

    assert.deepEqual(new Set(statuses), new Set(['completed']));
});

test('any other address starts empty', async () => {
    assert.deepEqual(await pullTable('other@clinic.example', 'patients'), []);
});
