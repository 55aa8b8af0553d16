// The limits on request rates and body sizes.

import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { after, before, describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';

import { MINUTE_MS } from '@/domain/durations';
import { MAX_PUSH_BYTES } from '@/domain/limits';
import { RATE_LIMITS } from '@/server/http/rateLimiter';
import { deleteExpiredRows } from '@/server/jobs/expiredRows';
import { createUniqueEmail, startTestServer, type TTestServer } from '@/test/support/server';

describe('request limits', () => {
    let server: TTestServer;
    before(async () => {
        server = await startTestServer();
    });
    after(() => server.close());

    /** Sends one request for each X-Forwarded-For value, and returns the number of responses by status. */
    async function countStatuses(path: string, createBody: () => object, clientAddresses: string[]) {
        const statusCounts = {};
        for (const clientAddress of clientAddresses) {
            const headers = { 'X-Forwarded-For': clientAddress };
            const { status } = await server.request('POST', path, { body: createBody(), headers });
            statusCounts[status] = (statusCounts[status] ?? 0) + 1;
        }
        return statusCounts;
    }

    function requestCodes(email: string, clientAddresses: string[]) {
        return countStatuses('/auth/code', () => ({ email }), clientAddresses);
    }

    function buildAddresses(count: number, buildAddress: (index: number) => string) {
        return Array.from({ length: count }, (_item, index) => buildAddress(index));
    }

    it('gives an address 5 codes from one network, and still serves it from another', async () => {
        const email = createUniqueEmail();

        assert.deepEqual(await requestCodes(email, Array(25).fill('192.0.2.1')), { 202: 5, 429: 20 });
        assert.deepEqual(await requestCodes(email, ['192.0.2.2']), { 202: 1 });
    });

    it('gives an address 20 codes from all networks together', async () => {
        const addresses = buildAddresses(21, (index) => `198.51.100.${index}`);

        assert.deepEqual(await requestCodes(createUniqueEmail(), addresses), { 202: 20, 429: 1 });
    });

    it('gives one network 300 codes', async () => {
        const createBody = () => ({ email: createUniqueEmail() });

        assert.deepEqual(await countStatuses('/auth/code', createBody, Array(301).fill('192.0.2.3')), {
            202: 300,
            429: 1,
        });
    });

    it('counts an IPv6 /64 prefix as one network', async () => {
        const addresses = buildAddresses(6, (index) => `2001:db8::${index + 1}`);

        assert.deepEqual(await requestCodes(createUniqueEmail(), addresses), { 202: 5, 429: 1 });
    });

    it('ignores addresses that the client put in X-Forwarded-For', async () => {
        const addresses = buildAddresses(6, (index) => `203.0.113.${index}, 192.0.2.4`);

        assert.deepEqual(await requestCodes(createUniqueEmail(), addresses), { 202: 5, 429: 1 });
    });

    it('allows 50 sign-in attempts for an address from one network', async () => {
        const body = { email: createUniqueEmail(), code: '00000000' };

        assert.deepEqual(await countStatuses('/auth/signin', () => body, Array(51).fill('192.0.2.5')), {
            401: 50,
            429: 1,
        });
    });

    /** Signs in a clinician whose counter is at the limit, and sends requests until its reserved batch is used up. */
    async function exhaustRequestLimit() {
        const device = await server.signIn();
        await device.request('GET', '/account');
        await server.testDatabase.query(`update rate_limits set points = $1 where key like 'requestsPerClinician:%'`, [
            RATE_LIMITS.requestsPerClinician.maxCount,
        ]);
        await Promise.all(Array.from({ length: 20 }, () => device.request('GET', '/account')));
        return device;
    }

    it('limits the requests of one clinician without affecting another', async () => {
        const device = await exhaustRequestLimit();

        const { status, headers, body } = await device.request('GET', '/account');

        assert.deepEqual([status, body.error.code], [429, 'rate_limited']);
        assert.match(headers.get('Retry-After'), /^[1-9]\d?$/);
        assert.equal((await (await server.signIn()).request('GET', '/account')).status, 200);
    });

    it('serves a clinician again once the window has passed', async () => {
        const device = await exhaustRequestLimit();

        await server.testDatabase.query('update rate_limits set expire = 0');

        assert.equal((await device.request('GET', '/account')).status, 200);
    });

    for (const [method, path, maxBytes] of [
        ['POST', '/auth/code', 4_096],
        ['PATCH', '/account', MAX_PUSH_BYTES],
    ] as const) {
        it(`refuses ${method} ${path} over ${maxBytes} bytes before receiving the body`, async () => {
            const { token } = await server.signIn();
            const request = http.request(`${server.url}${path}`, {
                method,
                headers: {
                    Authorization: `Bearer ${token}`,
                    'Content-Type': 'application/json',
                    'Content-Length': maxBytes + 1,
                },
            });

            request.flushHeaders();
            const [response] = await once(request, 'response');
            request.destroy();

            assert.equal(response.statusCode, 413);
        });
    }

    it('applies the size limit to a compressed body after decompression', async () => {
        const response = await fetch(`${server.url}/auth/code`, {
            method: 'POST',
            headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
            body: gzipSync(JSON.stringify({ email: 'a'.repeat(100_000) })),
        });

        assert.deepEqual([response.status, (await response.json()).error.code], [413, 'payload_too_large']);
    });

    it('answers 400 to a body that is not a JSON object', async () => {
        for (const body of ['{"email":', '[]', 'null', '']) {
            const headers = { 'Content-Type': 'application/json' };
            const response = await fetch(`${server.url}/auth/code`, { method: 'POST', headers, body });

            assert.deepEqual([response.status, (await response.json()).error.code], [400, 'invalid_request']);
        }
    });

    it('deletes codes and counters once they have expired', async () => {
        const query = 'select 1 from sign_in_codes union all select 1 from rate_limits';
        await requestCodes(createUniqueEmail(), ['192.0.2.6']);
        await deleteExpiredRows(server.context);
        assert.notDeepEqual(await server.testDatabase.query(query), []);

        server.clock.advanceTime(15 * MINUTE_MS);
        await deleteExpiredRows(server.context);

        assert.deepEqual(await server.testDatabase.query(query), []);
    });
});
