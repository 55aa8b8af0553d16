// The validation of settings at start, and the TLS requirement for the database and the mail server.

import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { buildConnectionConfig } from '@/server/db/connectionConfig';
import { createSmtpMailer } from '@/server/mail/smtpMailer';
import { readSettings } from '@/server/settings';
import { prepareEnvironment } from '@/test/support/serverProcess';
import { startSmtpServer } from '@/test/support/serverSmtp';

describe('readSettings', () => {
    let directory: string;
    let environment: Record<string, string>;
    before(async () => {
        directory = await mkdtemp(path.join(tmpdir(), 'kenwell-settings-'));
        environment = await prepareEnvironment(directory);
    });
    after(() => rm(directory, { recursive: true }));

    it('names every missing setting in one error', () => {
        assert.throws(() => readSettings({ WEB_DIR: environment.WEB_DIR }), {
            message: 'DATABASE_URL is required.\nSMTP_URL is required.\nMAIL_FROM is required.\nMEDIA_DIR is required.',
        });
    });

    for (const [overrides, expectedMessage] of [
        [{ TRUST_PROXY: '' }, /TLS is required/],
        [{ TRUST_PROXY: 'false' }, /TLS is required/],
        [{ TRUST_PROXY: 'nginx' }, /TRUST_PROXY must be a number of proxies/],
        [{ TLS_CERT_FILE: 'cert.pem' }, /must be set together/],
        [{ TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json' }, /must be a PEM certificate and its key/],
        [{ DATABASE_URL: 'mysql://localhost/kenwell' }, /DATABASE_URL must be a postgres:\/\/ URL/],
        [{ SMTP_URL: 'mail.clinic.example:587' }, /SMTP_URL must be an smtp:\/\/ or smtps:\/\/ URL/],
        [{ MAIL_FROM: 'Kenwell' }, /MAIL_FROM must be an e-mail address/],
        [{ PORT: '70000' }, /PORT must be an integer from 0 to 65535/],
        [{ MEDIA_QUOTA_MB: '10GB' }, /MEDIA_QUOTA_MB must be a positive integer/],
        [{ SIGN_UP_DOMAINS: '@clinic.example' }, /SIGN_UP_DOMAINS must be a comma-separated list/],
        [{ WEB_DIR: 'missing' }, /WEB_DIR must contain index.html/],
    ] as const) {
        it(`refuses ${JSON.stringify(overrides)}`, () => {
            assert.throws(() => readSettings({ ...environment, ...overrides }), expectedMessage);
        });
    }

    for (const [TRUST_PROXY, expectedValue] of [
        ['true', 1],
        ['2', 2],
        ['loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
    ] as const) {
        it(`reads TRUST_PROXY=${TRUST_PROXY}`, () => {
            assert.deepEqual(readSettings({ ...environment, TRUST_PROXY }).config.trustProxy, expectedValue);
        });
    }

    it('serves plain HTTP on loopback only, by default', () => {
        assert.equal(readSettings({ ...environment, HOST: '' }).config.host, '127.0.0.1');
    });

    it('normalizes the sign-up domains', () => {
        const { config } = readSettings({ ...environment, SIGN_UP_DOMAINS: 'Clinic.example, ward.example' });

        assert.deepEqual(config.signUpDomains, ['clinic.example', 'ward.example']);
    });
});

describe('TLS to the database', () => {
    it('is not required on loopback or a Unix socket', () => {
        for (const url of ['postgres://localhost/db', 'postgres://[::1]/db', 'postgres:///db?host=/run/postgresql']) {
            assert.equal(buildConnectionConfig(url).ssl, false, url);
        }
    });

    it('is on by default for any other host', () => {
        for (const url of ['postgres://db.example/db', 'postgres://127.example/db', 'postgres:///db?host=db.example']) {
            assert.equal(buildConnectionConfig(url).ssl, true, url);
        }
    });

    it('cannot be turned off for another host', () => {
        assert.throws(() => buildConnectionConfig('postgres://db.example/db?sslmode=disable'), /turns TLS off/);
    });
});

describe('TLS to the mail server', () => {
    /** The IPv4-mapped form of 127.0.0.1 reaches the test's own SMTP server, and the mailer treats it as remote. */
    const REMOTE_HOST = '[::ffff:127.0.0.1]';
    const WITH_UNTRUSTED_CERTIFICATE = { disabledCommands: [], logger: false };

    async function sendMail(smtpOptions: object, host: string, query = '') {
        const smtp = await startSmtpServer(smtpOptions);
        const mailer = createSmtpMailer({ url: `smtp://${host}:${smtp.port}${query}`, from: 'kenwell@clinic.example' });
        await mailer.sendMail({ to: 'ana@clinic.example', subject: 'Subject', text: 'Text' }).finally(smtp.close);
        return smtp.mails;
    }

    it('refuses a remote server that offers no TLS', async () => {
        await assert.rejects(sendMail({}, REMOTE_HOST), { code: 'ETLS' });
    });

    it('cannot be turned off by options in SMTP_URL', async () => {
        await assert.rejects(sendMail({}, REMOTE_HOST, '?requireTLS=false&ignoreTLS=true&opportunisticTLS=true'), {
            code: 'ETLS',
        });
    });

    it('refuses a remote server with an untrusted certificate', async () => {
        await assert.rejects(sendMail(WITH_UNTRUSTED_CERTIFICATE, REMOTE_HOST), /certificate/);
    });

    it('accepts any certificate on loopback', async () => {
        assert.equal((await sendMail(WITH_UNTRUSTED_CERTIFICATE, '127.0.0.1')).length, 1);
    });
});
