// Every route, and the socket, against a missing token, an ended token and another clinician's ids.

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { after, before, describe, it } from 'node:test';

import { unzipSync } from 'fflate';

import { DAY_MS } from '@/domain/durations';
import { removeDueAccounts } from '@/server/account/accountRemoval';
import { createApp } from '@/server/app';
import { SESSION_IDLE_DAYS } from '@/server/auth/sessions';
import { createTestPdf, createUploadForm } from '@/test/support/mediaFiles';
import { startTestServer, type TTestServer } from '@/test/support/server';
import { connectSocket, type ITestResponse } from '@/test/support/serverClient';
import { fillOwnedTables, listOwnedTables, SAMPLE_TEXT } from '@/test/support/serverRows';

/** The other clinician has a row with `recordId` in every owned table, and a media file with that id. */
interface IForeignIds {
    ownerId: string;
    sessionId: string;
    recordId: string;
}

interface IProtectedRoute {
    /** The status for a signed-in clinician whose request names the foreign ids. */
    expectedStatus: number;
    /** Defaults to the route's own path. */
    buildPath?: (ids: IForeignIds) => string;
    buildBody?: (ids: IForeignIds) => unknown;
}

function buildForeignPush({ recordId }: IForeignIds) {
    const now = new Date().toISOString();
    const edits = [
        { table: 'patients', id: recordId, base: 1, fields: { notes: 'Overwritten' } },
        { table: 'treatmentPlans', id: randomUUID(), base: null, fields: { patientId: recordId } },
        { table: 'patientErasures', id: randomUUID(), base: null, fields: { patientId: recordId } },
    ];
    return { sentAt: now, edits: edits.map((edit) => ({ ...edit, editId: randomUUID(), updatedAt: now })) };
}

const PUBLIC_ROUTES = ['GET /health', 'POST /auth/code', 'POST /auth/signin'];

const PROTECTED_ROUTES: Record<string, IProtectedRoute> = {
    'POST /auth/signout': { expectedStatus: 204, buildBody: ({ sessionId }) => ({ id: sessionId }) },
    'GET /account': { expectedStatus: 200, buildPath: ({ ownerId }) => `/account?id=${ownerId}` },
    'PATCH /account': { expectedStatus: 200, buildBody: ({ ownerId }) => ({ id: ownerId, pinHash: 'overwritten' }) },
    'POST /account/deletion': { expectedStatus: 200, buildBody: ({ ownerId }) => ({ id: ownerId }) },
    'DELETE /account/deletion': { expectedStatus: 200, buildBody: ({ ownerId }) => ({ id: ownerId }) },
    'GET /account/archive': { expectedStatus: 200 },
    'GET /account/sessions': { expectedStatus: 200 },
    'DELETE /account/sessions/:id': {
        expectedStatus: 404,
        buildPath: ({ sessionId }) => `/account/sessions/${sessionId}`,
    },
    'GET /sync': { expectedStatus: 200, buildPath: ({ ownerId }) => `/sync?since=0&ownerId=${ownerId}` },
    'POST /sync': { expectedStatus: 200, buildBody: buildForeignPush },
    'POST /media': { expectedStatus: 200, buildBody: ({ recordId }) => createUploadForm(createTestPdf(), recordId) },
    'GET /media': { expectedStatus: 200 },
    'GET /media/:id': { expectedStatus: 404, buildPath: ({ recordId }) => `/media/${recordId}` },
    'GET /reference': { expectedStatus: 200, buildPath: () => '/reference?code=F41.1' },
    'GET /reference/suggestions': { expectedStatus: 200, buildPath: () => '/reference/suggestions?name=asthma' },
    'GET /starter': { expectedStatus: 200 },
    'GET /starter/:slug': { expectedStatus: 200, buildPath: () => '/starter/asthma' },
    'POST /starter/videos': {
        expectedStatus: 204,
        buildBody: ({ ownerId }) => ({ ownerId, videoSlugs: ['asthma-airways'] }),
    },
};

/** Lists the routes of an Express router and of the routers that it mounts. */
function listMountedRoutes(router): string[] {
    return router.stack.flatMap(({ route, handle }) => {
        if (route !== undefined) {
            return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
        }
        return handle.stack === undefined ? [] : listMountedRoutes(handle);
    });
}

function readResponseText({ headers, body }: ITestResponse) {
    if (headers.get('Content-Type') === 'application/zip') {
        return Buffer.concat(Object.values(unzipSync(body))).toString();
    }
    return Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
}

describe('route access', () => {
    let server: TTestServer;
    let foreignIds: IForeignIds;
    let refusedTokens: { description: string; token?: string; expectedCode: string }[];

    async function createRefusedTokens() {
        const [expired, signedOut, removed] = [await server.signIn(), await server.signIn(), await server.signIn()];
        await signedOut.request('POST', '/auth/signout');
        await removed.request('POST', '/account/deletion');
        server.clock.advanceTime(SESSION_IDLE_DAYS * DAY_MS);
        await removeDueAccounts(server.context);
        return [
            { description: 'no token', expectedCode: 'unauthorized' },
            { description: 'unknown token', token: 'unknown', expectedCode: 'unauthorized' },
            { description: 'expired token', token: expired.token, expectedCode: 'unauthorized' },
            { description: 'signed-out token', token: signedOut.token, expectedCode: 'session_revoked' },
            { description: "removed account's token", token: removed.token, expectedCode: 'account_removed' },
        ];
    }

    async function createForeignAccount(): Promise<IForeignIds> {
        const { ownerId, request } = await server.signIn();
        const recordId = await fillOwnedTables(server.testDatabase, server.context.database, ownerId);
        const filePath = server.context.mediaStore.getFilePath(ownerId, recordId);
        await mkdir(dirname(filePath));
        await writeFile(filePath, SAMPLE_TEXT);
        const { body } = await request('GET', '/account/sessions');
        return { ownerId, recordId, sessionId: body.sessions[0].id };
    }

    async function readForeignData() {
        const { ownerId, recordId } = foreignIds;
        const ownedTables = await listOwnedTables(server.testDatabase);
        const selects = [
            'select t::text from clinicians as t where id = $1',
            'select t::text from sessions as t where clinician_id = $1',
            ...ownedTables.map((table) => `select t::text from ${table} as t where owner_id = $1`),
        ];
        return {
            rows: await server.testDatabase.query(`${selects.join(' union all ')} order by 1`, [ownerId]),
            file: await readFile(server.context.mediaStore.getFilePath(ownerId, recordId), 'utf8'),
        };
    }

    function sendRouteRequest(route: string, token?: string) {
        const [method, routePath] = route.split(' ');
        const { buildPath, buildBody } = PROTECTED_ROUTES[route];
        return server.request(method, buildPath?.(foreignIds) ?? routePath, { token, body: buildBody?.(foreignIds) });
    }

    before(async () => {
        server = await startTestServer();
        refusedTokens = await createRefusedTokens();
        foreignIds = await createForeignAccount();
    });
    after(() => server.close());

    it('covers every mounted route', () => {
        const mountedRoutes = listMountedRoutes(createApp(server.context, {}).router);

        assert.deepEqual([...PUBLIC_ROUTES, ...Object.keys(PROTECTED_ROUTES)].sort(), mountedRoutes.sort());
    });

    for (const [route, { expectedStatus, buildBody }] of Object.entries(PROTECTED_ROUTES)) {
        it(`${route} refuses a missing or ended token`, async () => {
            for (const { description, token, expectedCode } of refusedTokens) {
                const { status, body } = await sendRouteRequest(route, token);
                assert.deepEqual([status, body.error.code], [401, expectedCode], description);
            }
        });

        it(`${route} neither returns nor changes another clinician's data`, async () => {
            const originalData = await readForeignData();

            const response = await sendRouteRequest(route, (await server.signIn()).token);

            // A response may echo a record id that the request's own body supplied.
            const privateIds = buildBody ? [foreignIds.ownerId, foreignIds.sessionId] : Object.values(foreignIds);
            assert.equal(response.status, expectedStatus);
            assert.doesNotMatch(readResponseText(response), new RegExp([SAMPLE_TEXT, ...privateIds].join('|')));
            assert.deepEqual(await readForeignData(), originalData);
        });
    }

    it('the socket refuses a missing or ended token', async () => {
        for (const { description, token, expectedCode } of refusedTokens) {
            await assert.rejects(connectSocket(server.url, token), { data: { code: expectedCode } }, description);
        }
    });

    it('the socket refuses a token that is not a string', async () => {
        await assert.rejects(connectSocket(server.url, foreignIds), { data: { code: 'unauthorized' } });
    });
});
