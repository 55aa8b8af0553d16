// The e-mail code flow, through a real SMTP server.

import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { MINUTE_MS } from '@/domain/durations';
import { createSmtpMailer } from '@/server/mail/smtpMailer';
import { createUniqueEmail, startTestServer, type TTestServer } from '@/test/support/server';
import { listTablesContaining } from '@/test/support/serverRows';
import { startSmtpServer, UNKNOWN_MAILBOX, type TSmtpServer } from '@/test/support/serverSmtp';

let smtp: TSmtpServer;
let server: TTestServer;

function postCodeRequest(email: string, language?: string) {
    return server.request('POST', '/auth/code', { body: { email, language } });
}

function postSignIn(email: string, code?: string) {
    return server.request('POST', '/auth/signin', { body: { email, code } });
}

async function receiveCode(email = createUniqueEmail()) {
    await postCodeRequest(email);
    return { email, code: smtp.getLatestCode(email) };
}

function sendWrongCodes(email: string, attemptCount: number) {
    return Promise.all(Array.from({ length: attemptCount }, () => postSignIn(email, 'wrong')));
}

describe('sign-in', () => {
    before(async () => {
        smtp = await startSmtpServer();
        server = await startTestServer({
            dependencies: { mailer: createSmtpMailer({ url: smtp.url, from: 'Kenwell <kenwell@clinic.example>' }) },
            config: { signUpDomains: ['clinic.example'] },
        });
    });
    after(() => Promise.all([server.close(), smtp.close()]));

    it('creates the account and returns a working token', async () => {
        const { email, code } = await receiveCode();

        const { status, body } = await postSignIn(email, code);

        const { id, createdAt, ...fields } = body.clinician;
        assert.equal(status, 200);
        assert.deepEqual(fields, { authUserId: email, displayName: '', pinHash: '', deletionRequestedAt: null });
        assert.equal(createdAt, new Date(createdAt).toISOString());
        assert.equal((await server.request('GET', '/account', { token: body.token })).body.id, id);
    });

    it('ignores the case and outer spaces of an address', async () => {
        const { email, ownerId } = await server.signIn();
        await postCodeRequest(` ${email.toUpperCase()}`);

        const { body } = await postSignIn(`${email.toUpperCase()} `, smtp.getLatestCode(email));

        assert.equal(body.clinician.id, ownerId);
    });

    for (const [language, expectedSubject] of [
        ['en', 'Sign in to Kenwell'],
        ['es', 'Inicie sesión en Kenwell'],
        ['fr', 'Sign in to Kenwell'],
    ]) {
        it(`sends "${expectedSubject}" for language ${language}, with the code below the first line`, async () => {
            const email = createUniqueEmail();

            await postCodeRequest(email, language);

            const { from, subject, text } = smtp.getLatestMail(email);
            assert.deepEqual([from, subject], ['kenwell@clinic.example', expectedSubject]);
            assert.match(text, /^\D+\n[^]*^\d{8}$/m);
            assert.doesNotMatch(text.split('\n')[0], /\d/);
        });
    }

    it('accepts a code once, even from concurrent requests', async () => {
        const { email, code } = await receiveCode();

        const responses = await Promise.all(Array.from({ length: 4 }, () => postSignIn(email, code)));

        assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 401, 401, 401]);
    });

    it('accepts a code on the fifth attempt', async () => {
        const { email, code } = await receiveCode();
        await sendWrongCodes(email, 4);

        assert.equal((await postSignIn(email, code)).status, 200);
    });

    it('refuses a code after five concurrent wrong attempts', async () => {
        const { email, code } = await receiveCode();
        await sendWrongCodes(email, 5);

        const { status, body } = await postSignIn(email, code);

        assert.deepEqual([status, body.error.code], [401, 'invalid_code']);
    });

    it('expires a code after 10 minutes', async () => {
        const older = await receiveCode();
        server.clock.advanceTime(MINUTE_MS);
        const newer = await receiveCode();
        server.clock.advanceTime(9 * MINUTE_MS);

        assert.equal((await postSignIn(older.email, older.code)).status, 401);
        assert.equal((await postSignIn(newer.email, newer.code)).status, 200);
    });

    it("refuses another address's code", async () => {
        const { email } = await receiveCode();
        const { code: otherCode } = await receiveCode();

        assert.equal((await postSignIn(email, otherCode)).status, 401);
    });

    it('creates one account when two devices sign up concurrently with their own codes', async () => {
        const { email, code: firstCode } = await receiveCode();
        const { code: secondCode } = await receiveCode(email);

        const [first, second] = await Promise.all([postSignIn(email, firstCode), postSignIn(email, secondCode)]);

        assert.equal(first.body.clinician.id, second.body.clinician.id);
        assert.notEqual(first.body.token, second.body.token);
    });

    it('stores neither a code nor a token in plain text', async () => {
        const { code } = await receiveCode();
        const { token } = await server.signIn();

        assert.deepEqual(await listTablesContaining(server.testDatabase, code), []);
        assert.deepEqual(await listTablesContaining(server.testDatabase, token), []);
    });

    it('refuses a malformed address without sending mail', async () => {
        const mailCount = smtp.mails.length;
        const emails = ['', 'ana', 'a@clinic.example, b@clinic.example', 'a@clinic.example\r\nBcc: b@clinic.example'];

        for (const email of emails) {
            const { status, body } = await postCodeRequest(email);
            assert.deepEqual([status, body.error.issue.field], [400, 'email']);
        }
        assert.equal(smtp.mails.length, mailCount);
    });

    it('does not reveal that a mailbox is unknown', async () => {
        assert.equal((await postCodeRequest(UNKNOWN_MAILBOX)).status, 202);
    });

    it('sends an explanation and no code to a new address outside the sign-up domains', async () => {
        const email = createUniqueEmail('other-clinic.example');

        const response = await postCodeRequest(email);

        assert.equal(response.status, 202);
        assert.match(smtp.getLatestMail(email).text, /Try your work address/);
        assert.equal(smtp.getLatestCode(email), undefined);
    });

    it('signs in an existing account outside the sign-up domains', async () => {
        const { email } = await server.signIn(createUniqueEmail('other-clinic.example'));
        const { code } = await receiveCode(email);

        assert.equal((await postSignIn(email, code)).status, 200);
    });

    it('reports a mail outage, and does not count its failed requests against the limit', async () => {
        const email = createUniqueEmail();
        await smtp.close();
        for (let attemptIndex = 0; attemptIndex < 6; attemptIndex++) {
            const { status, body } = await postCodeRequest(email);
            assert.deepEqual([status, body.error.code], [503, 'mail_unavailable']);
        }

        smtp = await startSmtpServer({ port: smtp.port });

        assert.equal((await postCodeRequest(email)).status, 202);
    });
});
