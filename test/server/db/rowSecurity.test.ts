// Row-level security must bind a query that has no owner filter, whichever kind of login DATABASE_URL names.

import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { sql } from 'drizzle-orm';

import { DAY_MS } from '@/domain/durations';
import { TABLE_NAMES } from '@/domain/tables';
import { removeDueAccounts } from '@/server/account/accountRemoval';
import { startTestServer, type TTestServer } from '@/test/support/server';
import {
    createEmptyDatabase,
    createUniqueName,
    runAdminQuery,
    type ITestDatabase,
} from '@/test/support/serverDatabase';
import { buildSampleInserts, fillOwnedTables, listOwnedTables, listTablesContaining } from '@/test/support/serverRows';

const LOGIN_ATTRIBUTES = ['superuser', 'nosuperuser nocreaterole', 'nosuperuser nocreaterole bypassrls'];

/** The only tables that may lack a policy. None refers to an existing account. */
const UNOWNED_TABLES = [
    'pending_media_removals',
    'rate_limits',
    'removed_account_tokens',
    'sign_in_codes',
    'socket_io_attachments',
];

const INSUFFICIENT_PRIVILEGE = '42501';
const FOREIGN_KEY_VIOLATION = '23503';

for (const loginAttributes of LOGIN_ATTRIBUTES) {
    describe(`row-level security for a login with ${loginAttributes}`, () => {
        const loginName = createUniqueName();
        let testDatabase: ITestDatabase;
        let server: TTestServer;
        let ownedTables: string[];
        let ownerId: string;
        let otherOwnerId: string;
        let recordId: string;

        before(async () => {
            await runAdminQuery(`create role ${loginName} login password '${loginName}' ${loginAttributes}`);
            testDatabase = await createEmptyDatabase(`owner ${loginName}`);
            const loginUrl = Object.assign(new URL(testDatabase.url), { username: loginName, password: loginName });
            server = await startTestServer({ testDatabase: { ...testDatabase, url: loginUrl.href } });
            ownedTables = await listOwnedTables(testDatabase);
            ownerId = (await server.signIn()).ownerId;
            otherOwnerId = (await server.signIn()).ownerId;
            recordId = await fillOwnedTables(testDatabase, server.context.database, ownerId);
        });
        after(async () => {
            await server?.close();
            await testDatabase.drop();
            await runAdminQuery(`drop role ${loginName}`);
        });

        async function countAffectedRows(queryOwnerId: string, statement: string) {
            const { database } = server.context;
            const result = await database.withOwner(queryOwnerId, (transaction) =>
                transaction.execute(sql.raw(statement)),
            );
            return result.rowCount;
        }

        it("is forced on every table that holds a clinician's data", async () => {
            const unforcedTables = await testDatabase.query(`
                select relname from pg_class
                where relnamespace = 'public'::regnamespace and relkind = 'r'
                    and not (relrowsecurity and relforcerowsecurity)`);

            assert.deepEqual(unforcedTables.map((row) => row.relname).sort(), UNOWNED_TABLES);
            assert.ok(ownedTables.length > TABLE_NAMES.length);
        });

        it("reads, updates and deletes none of another clinician's rows", async () => {
            for (const table of ownedTables) {
                assert.equal(await countAffectedRows(otherOwnerId, `select * from ${table}`), 0, table);
                assert.equal(
                    await countAffectedRows(otherOwnerId, `update ${table} set owner_id = '${otherOwnerId}'`),
                    0,
                    table,
                );
                assert.equal(await countAffectedRows(otherOwnerId, `delete from ${table}`), 0, table);
                assert.equal(await countAffectedRows(ownerId, `select * from ${table}`), 1, table);
            }
        });

        it("reads only the owner's own account and sessions", async () => {
            assert.equal(await countAffectedRows(ownerId, 'select * from clinicians'), 1);
            assert.equal(await countAffectedRows(ownerId, 'select * from sessions'), 1);
        });

        it("refuses to insert a row under another clinician's id", async () => {
            for (const insert of Object.values(await buildSampleInserts(testDatabase, ownerId))) {
                await assert.rejects(
                    countAffectedRows(otherOwnerId, insert),
                    ({ cause }) => cause.code === INSUFFICIENT_PRIVILEGE,
                );
            }
        });

        it("refuses a row whose parent is another clinician's", async () => {
            const { appointments } = await buildSampleInserts(testDatabase, otherOwnerId, recordId);

            await assert.rejects(
                countAffectedRows(otherOwnerId, appointments),
                ({ cause }) => cause.code === FOREIGN_KEY_VIOLATION,
            );
        });

        it('shows no owned row to a query that has no owner', async () => {
            for (const table of ownedTables) {
                const { rowCount } = await server.context.database.unscoped.execute(sql.raw(`select * from ${table}`));
                assert.equal(rowCount, 0, table);
            }
        });

        it('does not prevent the removal of an account', async () => {
            const account = await server.signIn();
            await fillOwnedTables(testDatabase, server.context.database, account.ownerId);
            await account.request('POST', '/account/deletion');
            server.clock.advanceTime(14 * DAY_MS);

            await removeDueAccounts(server.context);

            assert.deepEqual(await listTablesContaining(testDatabase, account.ownerId), []);
        });
    });
}
