// Two instances that share one database.

import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import { MIGRATIONS_DIRECTORY } from '@/server/db/migrate';
import { SCHEDULED_JOBS } from '@/server/jobs/scheduledJobs';
import { startScheduler } from '@/server/jobs/scheduler';
import { removeDueAccounts } from '@/server/account/accountRemoval';
import { createUniqueEmail, startTestServer, type TTestServer } from '@/test/support/server';
import { connectSocket, waitForSocketEvent } from '@/test/support/serverClient';
import { createEmptyDatabase, runAdminQuery, type ITestDatabase } from '@/test/support/serverDatabase';
import { fillOwnedTables, listTablesContaining } from '@/test/support/serverRows';
import { waitUntil } from '@/test/support/waitUntil';

const ERROR_LOG_LEVEL = 50;

describe('two instances', () => {
    let testDatabase: ITestDatabase;
    let first: TTestServer;
    let second: TTestServer;

    before(async () => {
        testDatabase = await createEmptyDatabase();
        [first, second] = await Promise.all([startTestServer({ testDatabase }), startTestServer({ testDatabase })]);
    });
    after(async () => {
        await Promise.all([first.close(), second.close()]);
        await testDatabase.drop();
    });

    function listErrorLogs() {
        return [...first.logLines, ...second.logLines].filter((line) => JSON.parse(line).level >= ERROR_LOG_LEVEL);
    }

    async function createDueAccount() {
        const { ownerId } = await first.signIn();
        await testDatabase.query(
            `update clinicians set deletion_requested_at = now() - interval '15 days' where id = $1`,
            [ownerId],
        );
        return ownerId;
    }

    it('migrate an empty database once when they start together', async () => {
        const appliedMigrations = await testDatabase.query('select * from drizzle.__drizzle_migrations');

        assert.equal(appliedMigrations.length, readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length);
    });

    it("deliver `changed` to the owner's socket on the other instance, and to no other clinician's", async () => {
        const device = await second.signIn();
        const otherClinician = await second.signIn();
        const sockets = [await device.connectSocket(), await otherClinician.connectSocket()];
        const eventCounts = [0, 0];
        sockets.forEach((socket, index) => socket.on('changed', () => eventCounts[index]++));

        first.context.realtime.notifyChanged(device.ownerId);
        await waitForSocketEvent(sockets[0], 'changed');

        // Events arrive in order, so a misdirected one would precede this one.
        first.context.realtime.notifyAccountChanged(otherClinician.ownerId);
        await waitForSocketEvent(sockets[1], 'accountChanged');
        assert.deepEqual(eventCounts, [1, 0]);
    });

    it('close the socket of a session that is signed out on the other instance', async () => {
        const device = await first.signIn();
        const disconnection = waitForSocketEvent(await connectSocket(second.url, device.token), 'disconnect');

        await device.request('POST', '/auth/signout');

        assert.equal(await disconnection, 'io server disconnect');
    });

    it('share a rate limit between concurrent requests', async () => {
        const body = { email: createUniqueEmail() };
        const instances = [first, second, first, second, first, second, first];

        const responses = await Promise.all(
            instances.map((instance) => instance.request('POST', '/auth/code', { body })),
        );

        assert.deepEqual(responses.map(({ status }) => status).sort(), [202, 202, 202, 202, 202, 429, 429]);
    });

    it('remove an account without error when both run the job concurrently', async () => {
        const ownerId = await createDueAccount();
        await fillOwnedTables(testDatabase, first.context.database, ownerId);

        await Promise.all([removeDueAccounts(first.context), removeDueAccounts(second.context)]);

        assert.deepEqual(await listTablesContaining(testDatabase, ownerId), []);
        assert.deepEqual(listErrorLogs(), []);
    });

    it('start their schedulers together and remove a due account', async () => {
        const ownerId = await createDueAccount();

        const schedulers = await Promise.all(
            [first, second].map(({ context }) => startScheduler(context, SCHEDULED_JOBS)),
        );
        await waitUntil(async () => (await listTablesContaining(testDatabase, ownerId)).length === 0);
        await Promise.all(schedulers.map((scheduler) => scheduler.stop()));

        assert.deepEqual(listErrorLogs(), []);
    });

    describe('during and after a database outage', () => {
        let device;
        let socket;
        let outageResponses;
        let interruptedTransaction;

        before(async () => {
            device = await first.signIn();
            socket = await connectSocket(second.url, device.token, { reconnection: true });
            const firstSocket = await device.connectSocket();
            const recoveries = [waitForSocketEvent(socket, 'connect'), waitForSocketEvent(firstSocket, 'disconnect')];

            [interruptedTransaction] = await Promise.allSettled([
                first.context.database.withOwner(device.ownerId, async (transaction) => {
                    await transaction.execute(sql`update clinicians set display_name = 'Uncommitted'`);
                    await runAdminQuery(`alter database ${testDatabase.name} allow_connections false`);
                    await runAdminQuery(
                        'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
                        [testDatabase.name],
                    );
                }),
            ]);
            outageResponses = [await first.request('GET', '/health'), await device.request('GET', '/account')];
            await runAdminQuery(`alter database ${testDatabase.name} allow_connections true`);
            await Promise.all(recoveries);
        });
        after(() => void socket.disconnect());

        it('answer 503, and never 401, while the database is unavailable', () => {
            for (const { status, body } of outageResponses) {
                assert.deepEqual([status, body.error.code], [503, 'database_unavailable']);
            }
        });

        it('report an interrupted transaction as failed and roll it back', async () => {
            assert.equal(interruptedTransaction.status, 'rejected');
            assert.equal((await device.request('GET', '/account')).body.displayName, '');
        });

        it('reach each other again', async () => {
            const disconnection = waitForSocketEvent(socket, 'disconnect');

            await device.request('POST', '/auth/signout');

            assert.equal(await disconnection, 'io server disconnect');
        });
    });
});
