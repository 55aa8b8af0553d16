import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { after, before, test } from 'node:test';

import { getTableName } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';

import { writeArchive } from '@/server/archive/writeArchive';
import { createZipWriter } from '@/server/archive/zipWriter';
import { SYNCED_TABLES } from '@/server/db/syncedTables';
import { createTestPdf, createUploadForm, readTestVideo } from '@/test/support/mediaFiles';
import { startTestServer, type TTestServer, type TTestSession } from '@/test/support/server';
import { fillOwnedTables, listOwnedTables } from '@/test/support/serverRows';
import { buildCreateEdit, createContractClient } from '@/test/support/syncServer';
import { waitUntil } from '@/test/support/waitUntil';

/** These hold edit ids and stamps, and nothing that a clinician entered. */
const SYNC_METADATA_TABLES = ['applied_edits', 'stamp_ranges'];

let server: TTestServer;
before(async () => (server = await startTestServer()));
after(() => server.close());

function openArchive(bytes: Uint8Array) {
    const entries = unzipSync(bytes);
    return {
        entries,
        readJson: (path: string) => JSON.parse(strFromU8(entries[path])),
        readAllText: () =>
            Object.entries(entries)
                .map(([path, content]) => path + strFromU8(content))
                .join(),
    };
}

async function downloadArchive(session: TTestSession) {
    const response = await session.request('GET', '/account/archive');
    assert.equal(response.headers.get('Content-Type'), 'application/zip');
    return openArchive(response.body);
}

async function uploadFile(session: TTestSession, content: Buffer): Promise<string> {
    return (await session.request('POST', '/media', createUploadForm(content))).body.id;
}

/** The tables of this account exceed the socket buffers, so an unread download stalls inside its transaction. */
async function createLargeAccount() {
    const session = await server.signIn();
    for (let pushIndex = 0; pushIndex < 6; pushIndex += 1) {
        const edits = Array.from({ length: 200 }, () =>
            buildCreateEdit('patients', { notes: randomBytes(15_000).toString('base64') }),
        );
        await createContractClient(session).pushEdits(edits);
    }
    return session;
}

async function countOpenTransactions() {
    const rows = await server.testDatabase.query(
        `select 1 from pg_stat_activity where datname = current_database() and xact_start is not null
        and backend_type = 'client backend' and pid <> pg_backend_pid()`,
    );
    return rows.length;
}

function startDownload({ token }: TTestSession) {
    return fetch(`${server.url}/account/archive`, { headers: { Authorization: `Bearer ${token}` } });
}

test("holds the rows of every owned table in PostgreSQL's catalogue", async () => {
    const session = await server.signIn();
    const recordId = await fillOwnedTables(server.testDatabase, server.context.database, session.ownerId);
    const archive = await downloadArchive(session);

    const manifest = archive.readJson('manifest.json');
    const rowsByTable = { media: manifest.media };
    for (const name of Object.keys(manifest.rowCounts)) {
        rowsByTable[getTableName(SYNCED_TABLES[name])] = archive.readJson(`tables/${name}.json`);
    }
    const ownedTables = await listOwnedTables(server.testDatabase);
    assert.deepEqual(
        ownedTables.filter((table) => rowsByTable[table]?.[0]?.id !== recordId),
        SYNC_METADATA_TABLES,
    );
});

test('holds the same records as a full pull, across pages and with deleted ones', async () => {
    const session = await server.signIn();
    const client = createContractClient(session);
    await client.pushEdits(
        Array.from({ length: 450 }, (_value, index) =>
            buildCreateEdit('patients', { lastName: `司马 "${index}"`, deleted: index === 0 }),
        ),
    );
    const archive = await downloadArchive(session);

    const rows = archive.readJson('tables/patients.json');
    assert.deepEqual(Object.fromEntries(rows.map((row) => [`patients/${row.id}`, row])), await client.pullSnapshot());
    assert.equal(archive.readJson('manifest.json').rowCounts.patients, 450);
});

test('holds every file byte for byte', async () => {
    const session = await server.signIn();
    const pdfId = await uploadFile(session, createTestPdf());
    const videoId = await uploadFile(session, readTestVideo());
    const { entries } = await downloadArchive(session);
    assert.deepEqual(Buffer.from(entries[`media/${pdfId}.pdf`]), createTestPdf());
    assert.deepEqual(Buffer.from(entries[`media/${videoId}.webm`]), readTestVideo());
});

test("holds nothing of another clinician's", async () => {
    const other = await server.signIn();
    const recordId = await fillOwnedTables(server.testDatabase, server.context.database, other.ownerId);
    const mediaId = await uploadFile(other, createTestPdf());
    const text = (await downloadArchive(await server.signIn())).readAllText();
    assert.deepEqual(
        [other.ownerId, other.email, recordId, mediaId].filter((value) => text.includes(value)),
        [],
    );
});

test('holds the account without its PIN hash', async () => {
    const session = await server.signIn();
    await session.request('PATCH', '/account', { displayName: 'Dr. Okafor', pinHash: 'secret-pin-hash' });
    const archive = await downloadArchive(session);
    assert.equal(archive.readJson('account.json').displayName, 'Dr. Okafor');
    assert.doesNotMatch(archive.readAllText(), /secret-pin-hash/);
});

test('leaves out a record that is saved while the archive is being written', async () => {
    const session = await server.signIn();
    const zip = createZipWriter(new AbortController().signal);
    const addEntry: typeof zip.addEntry = async (path, ...parameters) => {
        if (path === 'tables/disorders.json') {
            await createContractClient(session).createRecord('patients');
        }
        await zip.addEntry(path, ...parameters);
    };
    const [bytes] = await Promise.all([
        buffer(zip.output),
        writeArchive({ ...zip, addEntry }, session.ownerId, server.context),
    ]);
    assert.deepEqual(openArchive(bytes).readJson('tables/patients.json'), []);
});

test('lists a file that the server has lost without a path', async () => {
    const session = await server.signIn();
    await server.context.mediaStore.removeFile(session.ownerId, await uploadFile(session, createTestPdf()));
    assert.equal((await downloadArchive(session)).readJson('manifest.json').media[0].path, null);
});

test('fails the download when a file cannot be read', async () => {
    const session = await server.signIn();
    const { mediaStore } = server.context;
    const mediaId = await uploadFile(session, createTestPdf());
    await mediaStore.removeFile(session.ownerId, mediaId);
    await mkdir(mediaStore.getFilePath(session.ownerId, mediaId));
    await assert.rejects(session.request('GET', '/account/archive'));
});

test('does not accept the token in the address', async () => {
    const { token } = await server.signIn();
    assert.equal((await server.request('GET', `/account/archive?token=${token}`)).status, 401);
});

test('limits concurrent downloads, and frees their connections when clients disconnect', async () => {
    const session = await createLargeAccount();
    const downloads = [await startDownload(session), await startDownload(session)];
    assert.equal((await session.request('GET', '/account/archive')).status, 429);

    await Promise.all(downloads.map((response) => response.body.cancel()));
    await waitUntil(async () => (await countOpenTransactions()) === 0);
    assert.equal((await downloadArchive(session)).readJson('manifest.json').rowCounts.patients, 1_200);
});
