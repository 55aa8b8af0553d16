// A server for the sync tests of one file, with devices and with clients that follow only the HTTP contract.

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before } from 'node:test';

import { HOUR_MS } from '@/domain/durations';
import type { TTableName } from '@/domain/tables';
import { SAMPLE_FIELDS } from '@/test/support/recordBuilders';
import { createUniqueEmail, startTestServer, type TTestServer, type TTestSession } from '@/test/support/server';
import { SyncDevice } from '@/test/support/syncDevice';

export function formatInstant(offsetMs = 0) {
    return new Date(Date.now() + offsetMs).toISOString();
}

/** The record was created an hour ago, so that a test can date its edits after that. */
export function buildCreateEdit(table: TTableName, fields = {}, overrides = {}) {
    const edit = { editId: randomUUID(), table, id: randomUUID(), updatedAt: formatInstant(-HOUR_MS), base: null };
    return { ...edit, fields: { ...SAMPLE_FIELDS[table], ...fields }, ...overrides };
}

export function buildUpdateEdit(table: TTableName, { id, stamp }, fields: object, overrides = {}) {
    return { editId: randomUUID(), table, id, updatedAt: formatInstant(), base: stamp, fields, ...overrides };
}

export function createContractClient(session: Pick<TTestSession, 'request'>) {
    async function pushEdits(edits: unknown[], sentAt = formatInstant()) {
        const response = await session.request('POST', '/sync', { sentAt, edits });
        assert.equal(response.status, 200);
        return response.body.results;
    }

    async function pushAcceptedEdit(edit: unknown) {
        const [result] = await pushEdits([edit]);
        assert.equal(result.error, undefined);
        return result.record;
    }

    /** Returns every record by `<table>/<id>`. */
    async function pullSnapshot() {
        const snapshot: Record<string, any> = {};
        for (let page = { next: 0, more: true, changes: {} }; page.more;) {
            page = (await session.request('GET', `/sync?since=${page.next}`)).body;
            for (const [table, records] of Object.entries<any[]>(page.changes)) {
                records.forEach((record) => (snapshot[`${table}/${record.id}`] = record));
            }
        }
        return snapshot;
    }

    return {
        request: session.request,
        pushEdits,
        pullSnapshot,
        pullTable: async (table: TTableName) => (await session.request('GET', '/sync?since=0')).body.changes[table],
        createRecord: (...parameters: Parameters<typeof buildCreateEdit>) =>
            pushAcceptedEdit(buildCreateEdit(...parameters)),
        updateRecord: (...parameters: Parameters<typeof buildUpdateEdit>) =>
            pushAcceptedEdit(buildUpdateEdit(...parameters)),
    };
}

export async function openDevice(server: TTestServer, email: string) {
    const { ownerId, token } = await server.signIn(email);
    return new SyncDevice({ ownerId, token, baseUrl: server.url, getNow: server.clock.getNow }).restart();
}

/** Registers the hooks that start and stop the server. */
export function setUpSyncServer() {
    let server: TTestServer;
    before(async () => (server = await startTestServer()));
    after(() => server.close());

    return {
        getServer: () => server,
        /** Signs a new clinician in twice. */
        async createClients(email = createUniqueEmail()) {
            return [createContractClient(await server.signIn(email)), createContractClient(await server.signIn(email))];
        },
        /** Signs a new clinician in on two devices. */
        async openDevices(email = createUniqueEmail()) {
            return [await openDevice(server, email), await openDevice(server, email)];
        },
    };
}
