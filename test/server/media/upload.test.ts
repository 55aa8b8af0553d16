import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { after, before, beforeEach, describe, it } from 'node:test';

import { getMaxMediaBytes } from '@/domain/media/mediaFile';
import { copyFileToMedia } from '@/server/media/saveMedia';
import { createTestPdf, createUploadForm, padFile, readTestVideo } from '@/test/support/mediaFiles';
import { listStoredFileNames, startPartialUpload } from '@/test/support/mediaServer';
import { startTestServer } from '@/test/support/server';

const PDF = createTestPdf();
const VIDEO = readTestVideo();

describe('media endpoints', () => {
    let server;
    let device;

    const uploadFile = (content, id?) => device.request('POST', '/media', createUploadForm(content, id));
    const listFiles = () => listStoredFileNames(server.mediaDirectory);

    before(async () => (server = await startTestServer({ dependencies: { mediaQuotaBytes: 2 ** 30 } })));
    after(() => server.close());
    beforeEach(async () => {
        if (device) {
            await server.context.mediaStore.removeOwnerFiles(device.ownerId);
        }
        device = await server.signIn();
    });

    it('serves an uploaded file at the returned URL', async () => {
        const { body } = await uploadFile(PDF);
        assert.equal(body.url, `/media/${body.id}`);
        assert.deepEqual((await device.request('GET', body.url)).body, PDF);
    });

    it('takes the type from the bytes, not from the name or declared type', async () => {
        const form = new FormData();
        form.append('file', new Blob([VIDEO], { type: 'text/html' }), 'leaflet.pdf');
        const { body } = await device.request('POST', '/media', form);
        assert.equal((await device.request('GET', body.url)).headers.get('Content-Type'), 'video/webm');
    });

    it('forbids HTTP caches to keep a file', async () => {
        const { body } = await uploadFile(PDF);
        assert.equal((await device.request('GET', body.url)).headers.get('Cache-Control'), 'no-store');
    });

    it('serves a byte range', async () => {
        const { body } = await uploadFile(VIDEO);
        const response = await device.request('GET', body.url, undefined, { Range: 'bytes=10-19' });
        assert.equal(response.status, 206);
        assert.equal(response.headers.get('Content-Range'), `bytes 10-19/${VIDEO.length}`);
        assert.deepEqual(response.body, VIDEO.subarray(10, 20));
    });

    it('answers 416 for a range past the end', async () => {
        const { body } = await uploadFile(VIDEO);
        assert.equal((await device.request('GET', body.url, undefined, { Range: 'bytes=99999-' })).status, 416);
    });

    it("answers 404 for another clinician's file", async () => {
        const { body } = await uploadFile(PDF);
        assert.equal((await (await server.signIn()).request('GET', body.url)).status, 404);
    });

    it('answers 404 for a malformed id', async () => {
        assert.equal((await device.request('GET', '/media/leaflet.pdf')).status, 404);
    });

    for (const [kind, content] of [
        ['pdf', PDF],
        ['video', VIDEO],
    ]) {
        it(`accepts a ${kind} of exactly the limit`, async () => {
            assert.equal((await uploadFile(padFile(content, getMaxMediaBytes(kind)))).status, 200);
        });

        it(`answers 413 and stores nothing for a ${kind} one byte over the limit`, async () => {
            const { status, body } = await uploadFile(padFile(content, getMaxMediaBytes(kind) + 1));
            assert.deepEqual([status, body.error.code, listFiles()], [413, 'media_too_large', []]);
        });
    }

    it('answers 413 before receiving a body that declares an oversized length', async () => {
        const upload = startPartialUpload(server.url, device.token, VIDEO, 2 * getMaxMediaBytes('video'));
        assert.equal(await upload.status, 413);
        upload.disconnect();
    });

    for (const [name, text] of [
        ['HTML', '<html>Leaflet</html>'],
        ['an empty file', ''],
    ]) {
        it(`answers 415 and stores nothing for ${name}`, async () => {
            const { status, body } = await uploadFile(Buffer.from(text));
            assert.deepEqual([status, body.error.code, listFiles()], [415, 'unsupported_media_type', []]);
        });
    }

    it('answers 400 for a JSON body', async () => {
        assert.equal((await device.request('POST', '/media', {})).status, 400);
    });

    it('answers 400 for a form with no file', async () => {
        const form = new FormData();
        form.append('id', randomUUID());
        assert.equal((await device.request('POST', '/media', form)).status, 400);
    });

    it('answers 400 and stores nothing for two files', async () => {
        const form = createUploadForm(PDF);
        form.append('file', new Blob([PDF]), 'second');
        assert.deepEqual([(await device.request('POST', '/media', form)).status, listFiles()], [400, []]);
    });

    it('answers 400 and stores nothing for an id that is not a UUID', async () => {
        assert.deepEqual([(await uploadFile(PDF, '../leaflet')).status, listFiles()], [400, []]);
    });

    it('stores one file for concurrent retries with one id', async () => {
        const id = randomUUID();
        const responses = await Promise.all([1, 2, 3].map(() => uploadFile(PDF, id)));
        assert.deepEqual(
            responses.map(({ body }) => body.id),
            [id, id, id],
        );
        assert.deepEqual(listFiles(), [id]);
    });

    it('accepts the id after the file', async () => {
        const id = randomUUID();
        const form = createUploadForm(PDF);
        form.append('id', id);
        assert.equal((await device.request('POST', '/media', form)).body.id, id);
    });

    it('keeps the first file of an id', async () => {
        const { body } = await uploadFile(PDF);
        await uploadFile(VIDEO, body.id);
        assert.deepEqual((await device.request('GET', body.url)).body, PDF);
    });

    it("keeps two clinicians' files with the same id apart", async (test) => {
        const other = await server.signIn();
        test.after(() => server.context.mediaStore.removeOwnerFiles(other.ownerId));
        const { body } = await uploadFile(PDF);
        await other.request('POST', '/media', createUploadForm(VIDEO, body.id));
        assert.deepEqual((await device.request('GET', body.url)).body, PDF);
        assert.deepEqual((await other.request('GET', body.url)).body, VIDEO);
    });

    it('lists the files with their total size and the quota', async () => {
        const { body } = await uploadFile(PDF);
        const expected = { ids: [body.id], usedBytes: PDF.length, quotaBytes: 2 ** 30 };
        assert.deepEqual((await device.request('GET', '/media')).body, expected);
    });

    it('stores a file again after the media directory has lost it', async () => {
        const { body } = await uploadFile(PDF);
        await rm(server.context.mediaStore.getFilePath(device.ownerId, body.id));
        assert.deepEqual((await device.request('GET', '/media')).body.ids, []);
        await uploadFile(PDF, body.id);
        assert.deepEqual((await device.request('GET', body.url)).body, PDF);
    });

    it('copies a bundled file once', async () => {
        const key = { ownerId: device.ownerId, mediaId: randomUUID() };
        await copyFileToMedia(server.context, key, 'test/support/videos/3-seconds.webm');
        await copyFileToMedia(server.context, key, 'test/support/videos/3-seconds.webm');
        assert.deepEqual(listFiles(), [key.mediaId]);
        assert.deepEqual((await device.request('GET', `/media/${key.mediaId}`)).body, VIDEO);
    });
});
