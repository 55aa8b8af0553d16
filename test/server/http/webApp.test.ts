// Serving the browser app beside the API, and the headers of both.

import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { startTestServer, type TTestServer } from '@/test/support/server';
import { INDEX_HTML } from '@/test/support/serverProcess';

const BUNDLE_NAME = `entry-${'0123456789abcdef'.repeat(2)}.js`;
const ALLOWED_ORIGIN = 'http://localhost:8081';

describe('browser app', () => {
    let webDirectory: string;
    let server: TTestServer;

    before(async () => {
        webDirectory = await mkdtemp(path.join(tmpdir(), 'kenwell-web-'));
        await writeFile(path.join(webDirectory, 'index.html'), INDEX_HTML);
        await writeFile(path.join(webDirectory, 'sw.js'), '');
        await writeFile(path.join(webDirectory, BUNDLE_NAME), 'void 0;'.repeat(1_000));
        server = await startTestServer({ config: { webDirectory, allowedOrigins: [ALLOWED_ORIGIN] } });
    });
    after(async () => {
        await server.close();
        await rm(webDirectory, { recursive: true });
    });

    it("serves index.html at a screen's path", async () => {
        for (const screenPath of ['/', '/patients/new', '/sync-status']) {
            const { body } = await server.request('GET', screenPath);
            assert.equal(body.toString(), INDEX_HTML, screenPath);
        }
    });

    it('answers 404 to an unknown API path or a missing file', async () => {
        const device = await server.signIn();

        for (const unknownPath of ['/account/unknown', '/auth/code', '/sync/unknown', '/entry-missing.js']) {
            const { status, body } = await device.request('GET', unknownPath);
            assert.deepEqual([status, body.error.code], [404, 'not_found'], unknownPath);
        }
    });

    it('serves a hashed file compressed and immutable', async () => {
        const { headers } = await server.request('GET', `/${BUNDLE_NAME}`, { headers: { 'Accept-Encoding': 'gzip' } });

        assert.equal(headers.get('Content-Encoding'), 'gzip');
        assert.equal(headers.get('Cache-Control'), 'public, max-age=31536000, immutable');
    });

    it('makes the browser revalidate a file that has no hash', async () => {
        for (const filePath of ['/', '/patients/new', '/sw.js']) {
            assert.equal((await server.request('GET', filePath)).headers.get('Cache-Control'), 'no-cache', filePath);
        }
    });

    it('forbids caching of API responses', async () => {
        const device = await server.signIn();

        assert.equal((await device.request('GET', '/account')).headers.get('Cache-Control'), 'no-store');
    });

    it('allows no inline script, and no other host except for video', async () => {
        const { headers } = await server.request('GET', '/');

        const directives = headers.get('Content-Security-Policy').split(';');
        assert.ok(directives.includes(`default-src 'self'`));
        assert.ok(directives.includes(`script-src 'self' 'wasm-unsafe-eval'`));
        assert.deepEqual(
            directives.filter((directive) => /http|\*/.test(directive)),
            [`media-src 'self' blob: https:`],
        );
    });

    it('sends security headers with an error too', async () => {
        const { headers } = await server.request('GET', '/account');

        assert.match(headers.get('Strict-Transport-Security'), /max-age=31536000/);
        assert.equal(headers.get('X-Content-Type-Options'), 'nosniff');
        assert.equal(headers.get('X-Frame-Options'), 'DENY');
        assert.equal(headers.get('Referrer-Policy'), 'no-referrer');
    });

    it('allows cross-origin calls only from the configured origins', async () => {
        async function getAllowedOrigin(origin: string) {
            const { headers } = await server.request('OPTIONS', '/account', { headers: { Origin: origin } });
            return headers.get('Access-Control-Allow-Origin');
        }

        assert.equal(await getAllowedOrigin(ALLOWED_ORIGIN), ALLOWED_ORIGIN);
        assert.equal(await getAllowedOrigin('https://other.example'), null);
    });

    it('refuses a request that reached the proxy over plain HTTP', async () => {
        const headers = { 'X-Forwarded-Proto': 'http', 'X-Forwarded-Host': 'kenwell.clinic.example' };

        const { status, body } = await server.request('GET', '/', { headers });

        assert.deepEqual([status, body.error.code], [403, 'tls_required']);
    });

    for (const [protocol, expectedStatus] of Object.entries({ http: 403, ws: 403, https: 200 })) {
        it(`answers ${expectedStatus} to a socket handshake that reached the proxy over ${protocol}`, async () => {
            const headers = { 'X-Forwarded-Proto': protocol, 'X-Forwarded-Host': 'kenwell.clinic.example' };

            const { status } = await server.request('GET', '/socket.io/?EIO=4&transport=polling', { headers });

            assert.equal(status, expectedStatus);
        });
    }
});
