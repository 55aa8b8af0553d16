import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { inspect } from 'node:util';

import { AxiosError } from 'axios';

import { exchangeSignInCode } from '@/services/api/authApi';
import { createHttpClient } from '@/services/api/httpClient';

async function createClient(context, handleRequest) {
    const server = createServer(handleRequest).listen(0, '127.0.0.1');
    await once(server, 'listening');
    context.after(() => server.close().closeAllConnections());

    const session = { token: 'current-token', reportedCodes: [] };
    const http = createHttpClient({
        baseUrl: `http://127.0.0.1:${server.address().port}`,
        getToken: () => session.token,
        onUnauthorized: (code) => session.reportedCodes.push(code),
    });
    return { http, session };
}

function respondWith(status, code) {
    return (_request, response) => {
        response.writeHead(status).end(code ? JSON.stringify({ error: { code, message: code } }) : '<h1>Error</h1>');
    };
}

test('a request carries the bearer token and a 15 s timeout', async (context) => {
    const { http } = await createClient(context, (request, response) => response.end(request.headers.authorization));

    const response = await http.get('/account');

    assert.equal(response.data, 'Bearer current-token');
    assert.equal(response.config.timeout, 15_000);
});

test('a dropped connection is an offline error', async (context) => {
    const { http } = await createClient(context, (request) => request.socket.destroy());

    await assert.rejects(http.get('/account'), { kind: 'offline', status: null });
});

test("a captive portal's page with status 200 is an offline error", async (context) => {
    const { http } = await createClient(context, (_request, response) => {
        response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' }).end('<h1>Guest Wi-Fi</h1>');
    });

    await assert.rejects(http.get('/account'), { kind: 'offline' });
});

test('a missing response is a timeout error', async (context) => {
    const { http } = await createClient(context, () => {});

    await assert.rejects(http.get('/account', { timeout: 20 }), { kind: 'timeout' });
});

test('a network error after the timeout has elapsed, as Android reports it, is a timeout error', async (context) => {
    const { http } = await createClient(context, () => {});
    async function rejectAfterTimeout(config) {
        await setTimeout(2 * config.timeout);
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }

    await assert.rejects(http.get('/account', { timeout: 20, adapter: rejectAfterTimeout }), { kind: 'timeout' });
});

test('a dropped connection is an offline error for a request without a timeout', async (context) => {
    const { http } = await createClient(context, (request) => request.socket.destroy());

    await assert.rejects(http.get('/account', { timeout: 0 }), { kind: 'offline' });
});

test("a refusal carries the status and the server's error", async (context) => {
    const { http } = await createClient(context, respondWith(429, 'rate_limited'));

    const detail = { code: 'rate_limited', message: 'rate_limited' };
    await assert.rejects(http.get('/account'), { kind: 'refused', status: 429, detail });
});

test('an error holds neither the token nor the request body', async (context) => {
    const { http } = await createClient(context, respondWith(500));

    const error = await http.post('/sync', { notes: 'patient notes' }).catch((reason) => reason);

    assert.doesNotMatch(inspect(error, { depth: null, showHidden: true }), /current-token|patient notes/);
});

for (const [responseCode, expectedCode] of [
    ['session_revoked', 'session_revoked'],
    ['account_removed', 'account_removed'],
    ['unknown_code', 'unauthorized'],
    [undefined, 'unauthorized'],
]) {
    test(`a 401 with the code ${responseCode} is reported as ${expectedCode}`, async (context) => {
        const { http, session } = await createClient(context, respondWith(401, responseCode));

        await assert.rejects(http.get('/account'));

        assert.deepEqual(session.reportedCodes, [expectedCode]);
    });
}

test('a wrong sign-in code does not end the current session', async (context) => {
    const { http, session } = await createClient(context, respondWith(401, 'invalid_code'));

    await assert.rejects(exchangeSignInCode(http, { email: 'ana@clinic.example', code: '00000000' }));

    assert.deepEqual(session.reportedCodes, []);
});

test('a late 401 for an earlier token does not end the current session', async (context) => {
    const { http, session } = await createClient(context, (request, response) => {
        session.token = 'next-token';
        respondWith(401, 'account_removed')(request, response);
    });

    await assert.rejects(http.get('/account'));

    assert.deepEqual(session.reportedCodes, []);
});
