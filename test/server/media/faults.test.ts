import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, it } from 'node:test';

import { MINUTE_MS } from '@/domain/durations';
import { removeAbandonedUploads } from '@/server/media/sweepMedia';
import { createTestPdf, createUploadForm, padFile } from '@/test/support/mediaFiles';
import { listStoredFileNames, startPartialUpload } from '@/test/support/mediaServer';
import { startTestServer } from '@/test/support/server';
import { prepareEnvironment, spawnServer } from '@/test/support/serverProcess';
import { waitUntil } from '@/test/support/waitUntil';

const PDF = padFile(createTestPdf(), 200_000);

async function setUpServer(test, dependencies = {}) {
    const server = await startTestServer({ dependencies });
    test.after(() => server.close());
    const device = await server.signIn();
    return {
        server,
        device,
        uploadPdf: (id?) => device.request('POST', '/media', createUploadForm(PDF, id)),
        countFiles: () => listStoredFileNames(server.mediaDirectory).length,
    };
}

/** Starts a second instance, as its own process, on the database and media directory of `server`. */
async function spawnInstance(test, server) {
    const directory = await mkdtemp(path.join(tmpdir(), 'kenwell-instance-'));
    const instance = spawnServer({
        ...(await prepareEnvironment(directory)),
        DATABASE_URL: server.testDatabase.url,
        MEDIA_DIR: server.mediaDirectory,
    });
    test.after(() => instance.sendSignal('SIGKILL'));
    test.after(() => rm(directory, { recursive: true }));
    return { instance, url: `http://127.0.0.1:${await instance.waitForPort()}` };
}

describe('media quota', () => {
    it('refuses a file that would exceed the quota', async (test) => {
        const { uploadPdf, countFiles } = await setUpServer(test, { mediaQuotaBytes: 2 * PDF.length - 1 });
        await uploadPdf();
        const { status, body } = await uploadPdf();
        assert.deepEqual([status, body.error.code, countFiles()], [413, 'media_quota_exceeded', 1]);
    });

    it('refuses it before receiving the body', async (test) => {
        const { server, device } = await setUpServer(test, { mediaQuotaBytes: PDF.length });
        const upload = startPartialUpload(server.url, device.token, createTestPdf(), 10 * PDF.length);
        assert.equal(await upload.status, 413);
        upload.disconnect();
    });

    it('accepts a retry of the file that filled the quota', async (test) => {
        const { uploadPdf } = await setUpServer(test, { mediaQuotaBytes: PDF.length });
        const { body } = await uploadPdf();
        assert.equal((await uploadPdf(body.id)).status, 200);
    });
});

describe('media faults', () => {
    it('removes the partial file when the client disconnects', async (test) => {
        const { server, device, countFiles } = await setUpServer(test);
        const upload = startPartialUpload(server.url, device.token, PDF, 10 * PDF.length);
        await waitUntil(() => countFiles() === 1);
        upload.disconnect();
        await waitUntil(() => countFiles() === 0);
        assert.deepEqual((await device.request('GET', '/media')).body.ids, []);
    });

    it('removes the partial file of a server killed during an upload', async (test) => {
        const { server, device, countFiles } = await setUpServer(test);
        const { instance, url } = await spawnInstance(test, server);
        startPartialUpload(url, device.token, PDF, 10 * PDF.length);
        await waitUntil(() => countFiles() === 1);
        instance.sendSignal('SIGKILL');
        await instance.waitForExitCode();

        server.clock.advanceTime(6 * MINUTE_MS);
        await removeAbandonedUploads(server.context);
        assert.equal(countFiles(), 0);
    });

    it('keeps the partial file of an upload in progress', async (test) => {
        const { server, device, countFiles } = await setUpServer(test);
        const upload = startPartialUpload(server.url, device.token, PDF, 10 * PDF.length);
        await waitUntil(() => countFiles() === 1);
        await removeAbandonedUploads(server.context);
        assert.equal(countFiles(), 1);
        upload.disconnect();
    });

    it('answers 507 while the media directory is full, and accepts the retry afterwards', async (test) => {
        const { server, uploadPdf, countFiles } = await setUpServer(test);
        const { mediaStore } = server.context;
        const { writeTemporaryFile } = mediaStore;
        async function* failAfterFirstChunk(content) {
            yield (await content.next()).value;
            throw Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });
        }
        const writePartialFile = (content) => writeTemporaryFile(failAfterFirstChunk(content));
        test.mock.method(mediaStore, 'writeTemporaryFile', writePartialFile, { times: 1 });

        const id = randomUUID();
        const { status, body } = await uploadPdf(id);
        assert.deepEqual([status, body.error.code, countFiles()], [507, 'media_storage_full', 0]);
        assert.equal((await uploadPdf(id)).status, 200);
    });
});
