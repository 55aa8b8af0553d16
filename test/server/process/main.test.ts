// The production entry point as a process: start, TLS, logs, scheduled removal and shutdown.

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it, type TestContext } from 'node:test';

import { createUniqueEmail } from '@/test/support/server';
import { connectSocket, sendRequest, waitForSocketEvent } from '@/test/support/serverClient';
import { createTestDatabase, type ITestDatabase } from '@/test/support/serverDatabase';
import { prepareEnvironment, spawnServer, writeCertificate } from '@/test/support/serverProcess';
import { listTablesContaining } from '@/test/support/serverRows';
import { startSmtpServer, UNKNOWN_MAILBOX, type TSmtpServer } from '@/test/support/serverSmtp';

describe('server process', () => {
    let directory: string;
    let testDatabase: ITestDatabase;
    let smtp: TSmtpServer;
    let environment: Record<string, string>;

    before(async () => {
        directory = await mkdtemp(path.join(tmpdir(), 'kenwell-main-'));
        [testDatabase, smtp] = await Promise.all([createTestDatabase(), startSmtpServer()]);
        environment = { ...(await prepareEnvironment(directory)), DATABASE_URL: testDatabase.url, SMTP_URL: smtp.url };
    });
    after(() => Promise.all([testDatabase.drop(), smtp.close(), rm(directory, { recursive: true })]));

    async function startProcess(testContext: TestContext, overrides = {}) {
        const server = spawnServer({ ...environment, ...overrides });
        testContext.after(() => server.sendSignal('SIGKILL'));
        const port = await server.waitForPort();
        return { ...server, port, url: `http://127.0.0.1:${port}` };
    }

    async function signInByMail(url: string) {
        const email = createUniqueEmail();
        await sendRequest(url, 'POST', '/auth/code', { body: { email } });
        const code = smtp.getLatestCode(email);
        const { body } = await sendRequest(url, 'POST', '/auth/signin', { body: { email, code } });
        return { email, code, token: body.token, ownerId: body.clinician.id };
    }

    it('refuses to start with neither TLS nor a proxy', async () => {
        const server = spawnServer({ ...environment, TRUST_PROXY: '' });

        assert.equal(await server.waitForExitCode(), 1);
        assert.match(server.getOutput(), /Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY/);
    });

    it('names DATABASE_URL and the reason when it cannot connect', async () => {
        const DATABASE_URL = testDatabase.url.replace(testDatabase.name, `${testDatabase.name}_missing`);
        const server = spawnServer({ ...environment, DATABASE_URL });

        assert.equal(await server.waitForExitCode(), 1);
        assert.match(server.getOutput(), /Cannot connect to the database in DATABASE_URL\.\n.*_missing/);
    });

    it('serves TLS with the configured certificate', async (testContext) => {
        const tlsSettings = await writeCertificate(directory);
        const { port } = await startProcess(testContext, { ...tlsSettings, TRUST_PROXY: '' });

        const request = https.get(`https://127.0.0.1:${port}/health`, {
            ca: await readFile(tlsSettings.TLS_CERT_FILE),
        });
        const [response] = await once(request, 'response');
        response.resume();

        assert.equal(response.statusCode, 200);
    });

    it('finishes a request in progress on SIGTERM, lets sockets reconnect, and exits with 0', async (testContext) => {
        const server = await startProcess(testContext);
        const { token } = await signInByMail(server.url);
        const disconnection = waitForSocketEvent(await connectSocket(server.url, token), 'disconnect');
        const request = http.request(`${server.url}/account`, {
            method: 'PATCH',
            headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', Expect: '100-continue' },
        });
        await once(request, 'continue');

        server.sendSignal('SIGTERM');
        await server.waitForOutput('server stopping');
        request.end(JSON.stringify({ displayName: 'Ana Núñez' }));

        const [response] = await once(request, 'response');
        response.resume();
        assert.equal(response.statusCode, 200);
        assert.equal(await disconnection, 'transport close');
        assert.equal(await server.waitForExitCode(), 0);
    });

    it('removes an account that became due while the server was down', async (testContext) => {
        const killedServer = await startProcess(testContext);
        const { token, ownerId } = await signInByMail(killedServer.url);
        await sendRequest(killedServer.url, 'POST', '/account/deletion', { token });
        killedServer.sendSignal('SIGKILL');
        await killedServer.waitForExitCode();
        await testDatabase.query(
            `update clinicians set deletion_requested_at = deletion_requested_at - interval '15 days'`,
        );

        const server = await startProcess(testContext);
        await server.waitForOutput('account removed');

        assert.deepEqual(await listTablesContaining(testDatabase, ownerId), []);
    });

    it('logs no patient data, address, code or token, even from failed requests', async (testContext) => {
        const privateName = 'Wolfeschlegel';
        const diagnosisCode = 'F41.1';
        const server = await startProcess(testContext);
        const { email, code, token } = await signInByMail(server.url);
        const now = new Date().toISOString();
        const fields = { firstName: privateName, lastName: privateName, dob: '1980-02-29' };
        const edit = { editId: randomUUID(), table: 'patients', id: randomUUID(), updatedAt: now, base: null, fields };
        // PostgreSQL's error for a failed check quotes the row, and Drizzle's quotes the parameters.
        await testDatabase.query(`
            alter table patients add check (last_name not like '%${privateName}');
            alter table clinicians add check (display_name not like '%${privateName}')`);

        await sendRequest(server.url, 'POST', '/sync', { token, body: { sentAt: now, edits: [edit] } });
        const failedResponse = await sendRequest(server.url, 'PATCH', '/account', {
            token,
            body: { displayName: `Formatted like a stack frame\n    at ${privateName}` },
        });
        await sendRequest(server.url, 'GET', `/reference?code=${diagnosisCode}`, { token });
        await sendRequest(server.url, 'DELETE', `/account/sessions/${privateName}%`, { token });
        await sendRequest(server.url, 'POST', '/auth/code', { body: { email: UNKNOWN_MAILBOX } });
        await sendRequest(server.url, 'POST', '/auth/signin', { body: `${email} ${code}` });
        await connectSocket(server.url, token);
        server.sendSignal('SIGTERM');
        await server.waitForExitCode();

        const output = server.getOutput() + JSON.stringify(failedResponse.body);
        assert.match(output, /"constraint":"clinicians_display_name_check"/);
        for (const secret of [privateName, fields.dob, diagnosisCode, email, UNKNOWN_MAILBOX, code, token]) {
            assert.equal(output.includes(secret), false, `The log contains ${secret}`);
        }
    });
});
