// The job that removes an account 14 days after its deletion was requested.

import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { DAY_MS, MINUTE_MS } from '@/domain/durations';
import { removeDueAccounts } from '@/server/account/accountRemoval';
import { updateClinician } from '@/server/account/clinicians';
import { startTestServer, type TTestServer } from '@/test/support/server';
import { fillOwnedTables, listOwnedTables, listTablesContaining } from '@/test/support/serverRows';
import { waitUntil } from '@/test/support/waitUntil';

const NO_DATA = { tables: [], hasMediaDirectory: false };

describe('account removal', () => {
    let server: TTestServer;
    let allData;
    before(async () => {
        server = await startTestServer();
        const tables = [...(await listOwnedTables(server.testDatabase)), 'clinicians', 'sessions'].sort();
        allData = { tables, hasMediaDirectory: true };
    });
    after(() => server.close());

    async function createFilledAccount() {
        const account = await server.signIn();
        await fillOwnedTables(server.testDatabase, server.context.database, account.ownerId);
        await mkdir(path.join(server.mediaDirectory, account.ownerId));
        await writeFile(path.join(server.mediaDirectory, account.ownerId, 'file'), 'content');
        return account;
    }

    async function createDueAccount() {
        const account = await createFilledAccount();
        await account.request('POST', '/account/deletion');
        server.clock.advanceTime(14 * DAY_MS);
        return account;
    }

    async function findStoredData({ ownerId }) {
        return {
            tables: (await listTablesContaining(server.testDatabase, ownerId)).sort(),
            hasMediaDirectory: existsSync(path.join(server.mediaDirectory, ownerId)),
        };
    }

    it('leaves nothing of the account in any table or directory', async () => {
        const account = await createDueAccount();
        assert.deepEqual(await findStoredData(account), allData);

        await removeDueAccounts(server.context);

        assert.deepEqual(await findStoredData(account), NO_DATA);
        assert.deepEqual(await listTablesContaining(server.testDatabase, account.email), []);
    });

    it("leaves another clinician's data untouched", async () => {
        const otherAccount = await createFilledAccount();
        await createDueAccount();

        await removeDueAccounts(server.context);

        assert.deepEqual(await findStoredData(otherAccount), allData);
    });

    it('removes nothing before 14 days have passed', async () => {
        const account = await createFilledAccount();
        await account.request('POST', '/account/deletion');
        server.clock.advanceTime(14 * DAY_MS - 5 * MINUTE_MS);

        await removeDueAccounts(server.context);

        assert.deepEqual(await findStoredData(account), allData);
    });

    it('keeps an account whose deletion is cancelled while the job waits for its row', async () => {
        const account = await createDueAccount();
        const lockWaitQuery = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
        let removal;

        await server.context.database.withOwner(account.ownerId, async (transaction) => {
            await updateClinician(transaction, account.ownerId, { deletionRequestedAt: null });
            removal = removeDueAccounts(server.context);
            await waitUntil(async () => (await server.testDatabase.query(lockWaitQuery)).length > 0);
        });
        await removal;

        assert.deepEqual(await findStoredData(account), allData);
    });

    it('answers account_removed to a token of the account', async () => {
        const account = await createDueAccount();

        await removeDueAccounts(server.context);

        const { status, body } = await account.request('GET', '/account');
        assert.deepEqual([status, body.error.code], [401, 'account_removed']);
    });

    it('gives the same address a new, empty account afterwards', async () => {
        const account = await createDueAccount();
        await removeDueAccounts(server.context);

        const newAccount = await server.signIn(account.email);

        assert.notEqual(newAccount.ownerId, account.ownerId);
        assert.deepEqual((await findStoredData(newAccount)).tables, ['clinicians', 'sessions']);
    });

    it('removes the files on the next run after failing between the rows and the files', async () => {
        const account = await createDueAccount();
        const mediaStore = { removeOwnerFiles: () => Promise.reject(new Error('volume unavailable')) };
        await removeDueAccounts({ ...server.context, mediaStore });
        assert.deepEqual(await findStoredData(account), {
            tables: ['pending_media_removals'],
            hasMediaDirectory: true,
        });

        await removeDueAccounts(server.context);

        assert.deepEqual(await findStoredData(account), NO_DATA);
    });
});
