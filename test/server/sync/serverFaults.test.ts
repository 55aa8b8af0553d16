// A push that is interrupted on the server leaves its edits pending, and they are then applied exactly once.

import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import pg from 'pg';

import { ApiError } from '@/services/api/apiError';
import { buildConnectionConfig } from '@/server/db/connectionConfig';
import { buildTestCreate } from '@/test/support/recordBuilders';
import { prepareEnvironment, spawnServer } from '@/test/support/serverProcess';
import { setUpSyncServer } from '@/test/support/syncServer';
import { waitUntil } from '@/test/support/waitUntil';

const EDIT_COUNT = 50;

const { getServer, openDevices } = setUpSyncServer();

async function startServerProcess(context, port = 0) {
    const directory = await mkdtemp(path.join(tmpdir(), 'kenwell-sync-'));
    const environment = await prepareEnvironment(directory);
    const server = spawnServer({ ...environment, DATABASE_URL: getServer().testDatabase.url, PORT: String(port) });

    async function killProcess() {
        server.sendSignal('SIGKILL');
        await server.waitForExitCode();
    }

    context.after(async () => {
        await killProcess();
        await rm(directory, { recursive: true });
    });
    return { port: await server.waitForPort(), killProcess, freezeProcess: () => server.sendSignal('SIGSTOP') };
}

async function setUpQueuedEdits(context, port?: number) {
    const [device, otherDevice] = await openDevices();
    context.after(() => device.close());
    device.options.baseUrl = port ? `http://127.0.0.1:${port}` : getServer().url;
    await device.restart();
    await device.store.saveChanges(Array.from({ length: EDIT_COUNT }, () => buildTestCreate('patients')));
    return { device, otherDevice };
}

/** Starts the engine, holds its push inside the transaction by locking a table, and calls `interrupt` meanwhile. */
async function holdPush(device, interrupt: (client: pg.Client) => unknown) {
    const client = new pg.Client(buildConnectionConfig(getServer().testDatabase.url));
    await client.connect();
    try {
        await client.query('begin; lock table stamp_ranges in share mode');
        device.engine.start();
        await waitUntil(async () => {
            const { rowCount } = await client.query(
                'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
            );
            return rowCount > 0;
        });
        await interrupt(client);
    } finally {
        await client.end();
    }
}

/** Returns the engine's status once `interrupt` has made the held push fail. */
async function interruptPush(device, interrupt: (client: pg.Client) => Promise<unknown>) {
    await holdPush(device, async (client) => {
        await interrupt(client);
        await waitUntil(() => device.engine.getStatus().failure !== null);
    });
    const { failure, pendingEdits } = device.engine.getStatus();
    return { failure, pendingCount: pendingEdits.length };
}

async function assertAppliedOnce(device, otherDevice) {
    await waitUntil(() => device.store.getQueuedEditCount() === 0);
    await otherDevice.sync();
    assert.equal(Object.keys(otherDevice.getSnapshot()).length, EDIT_COUNT);
    assert.deepEqual(device.getSnapshot(), otherDevice.getSnapshot());
}

test('after the server is killed during a push, the device retries by itself until it is back', async (context) => {
    const { port, killProcess } = await startServerProcess(context);
    const { device, otherDevice } = await setUpQueuedEdits(context, port);

    assert.deepEqual(await interruptPush(device, killProcess), { failure: 'offline', pendingCount: EDIT_COUNT });
    await startServerProcess(context, port);

    await assertAppliedOnce(device, otherDevice);
});

test('a second instance takes over the push of one that was killed before its commit', async (context) => {
    const { port, killProcess } = await startServerProcess(context);
    const { device, otherDevice } = await setUpQueuedEdits(context, port);
    await interruptPush(device, killProcess);

    device.http.defaults.baseURL = getServer().url;

    await assertAppliedOnce(device, otherDevice);
});

test("an instance that freezes during a push does not keep the clinician's row locked", async (context) => {
    const { port, freezeProcess } = await startServerProcess(context);
    const { device, otherDevice } = await setUpQueuedEdits(context, port);
    await holdPush(device, freezeProcess);
    await otherDevice.createRecord('patients');

    await otherDevice.engine.syncNow();

    assert.equal(otherDevice.store.getQueuedEditCount(), 0);
});

test('a second instance does not repeat a push that one committed before it was killed', async (context) => {
    const { port, killProcess } = await startServerProcess(context);
    const { device, otherDevice } = await setUpQueuedEdits(context, port);
    device.interceptor = async (_request, send) => {
        await send();
        await killProcess();
        throw new ApiError('offline');
    };
    await device.engine.syncNow();
    await otherDevice.sync();
    const expectedSnapshot = otherDevice.getSnapshot();

    device.interceptor = null;
    device.http.defaults.baseURL = getServer().url;
    await device.sync();

    await assertAppliedOnce(device, otherDevice);
    assert.deepEqual(device.getSnapshot(), expectedSnapshot);
});

test('after the database drops every connection during a push, server and device recover by themselves', async (context) => {
    const { device, otherDevice } = await setUpQueuedEdits(context);

    const status = await interruptPush(device, (client) =>
        client.query(`
            select pg_terminate_backend(pid) from pg_stat_activity
            where datname = current_database() and pid <> pg_backend_pid()`),
    );

    assert.deepEqual(status, { failure: 'server', pendingCount: EDIT_COUNT });
    await assertAppliedOnce(device, otherDevice);
});
