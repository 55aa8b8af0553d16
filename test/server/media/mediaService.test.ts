import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { ApiError } from '@/services/api/apiError';
import { backUpAccount } from '@/test/server/sync/simulation/accountBackup';
import { openMediaDevice } from '@/test/support/mediaDevice';
import { createTestPdf } from '@/test/support/mediaFiles';
import { createPickedDocument } from '@/test/support/memoryMediaFiles';
import { createUniqueEmail } from '@/test/support/server';
import { setUpSyncServer } from '@/test/support/syncServer';
import { waitUntil } from '@/test/support/waitUntil';

describe('media service', () => {
    const { getServer } = setUpSyncServer();

    async function openDevices(test) {
        const email = createUniqueEmail();
        const devices = [await openMediaDevice(getServer(), email), await openMediaDevice(getServer(), email)];
        test.after(() => Promise.all(devices.map((device) => device.close())));
        return devices;
    }

    async function listServerUrls(device) {
        return (await device.http.get('/media')).data.ids.map((id) => `/media/${id}`);
    }

    function waitForUpload(device, { mediaUrl }) {
        return waitUntil(() => device.media.getUpload(mediaUrl) === null);
    }

    async function addUploadedDocument(device) {
        const document = await device.addDocument();
        await waitForUpload(device, document);
        await device.syncDevice.sync();
        return document;
    }

    function addDocumentOffline(device) {
        device.setOnline(false);
        return device.addDocument();
    }

    it('starts without waiting for storage when it has nothing to remove', async (test) => {
        const [device] = await openDevices(test);
        await addUploadedDocument(device);
        await device.media.stop();
        const storageMocks = [
            test.mock.method(device.files, 'loadFiles'),
            test.mock.method(device.files, 'removeFiles'),
            test.mock.method(device.syncDevice.storage, 'getByPrefix'),
            test.mock.method(device.syncDevice.storage, 'removeMany'),
        ];
        await device.media.start();
        assert.deepEqual(
            storageMocks.flatMap(({ mock }) => mock.calls),
            [],
        );
    });

    it('opens a file picked offline after a restart', async (test) => {
        const [device] = await openDevices(test);
        const document = await addDocumentOffline(device);
        await device.restart();
        assert.match((await device.media.openMedia(document)).uri, /\.pdf$/);
    });

    it('uploads a file picked offline after a restart and a reconnection', async (test) => {
        const [device] = await openDevices(test);
        const document = await addDocumentOffline(device);
        await device.restart();
        device.setOnline(true);
        await waitForUpload(device, document);
        assert.deepEqual(await listServerUrls(device), [document.mediaUrl]);
    });

    it('keeps a pushed record pending until its file is uploaded', async (test) => {
        const [device] = await openDevices(test);
        const document = await addDocumentOffline(device);
        await device.syncDevice.sync();
        assert.equal(device.getSyncState(document).state, 'pending');
        device.setOnline(true);
        await waitForUpload(device, document);
        assert.equal(device.getSyncState(document).state, 'synced');
    });

    it('shows a refused upload as an error on its record, also after a restart', async (test) => {
        const [device] = await openDevices(test);
        const document = await device.addDocument(Buffer.from('Plain text'));
        await waitUntil(() => device.getSyncState(document).state === 'error');
        await device.restart();
        assert.equal(device.getSyncState(document).lastError.code, 'unsupported_media_type');
    });

    it('reports a full media directory and retries by itself', async (test) => {
        const [device] = await openDevices(test);
        const failWrite = () => Promise.reject(Object.assign(new Error('ENOSPC'), { code: 'ENOSPC' }));
        const write = test.mock.method(getServer().context.mediaStore, 'writeTemporaryFile', failWrite);
        const document = await device.addDocument();
        await waitUntil(() => device.media.getUpload(document.mediaUrl).errorCode === 'media_storage_full');
        write.mock.restore();
        await waitForUpload(device, document);
        assert.deepEqual(await listServerUrls(device), [document.mediaUrl]);
    });

    it('does not send a file again when only the response was lost', async (test) => {
        const [device] = await openDevices(test);
        const { postForm } = device.http;
        const post = test.mock.method(device.http, 'postForm', async (...parameters) => {
            await postForm(...parameters);
            throw new ApiError('timeout');
        });
        await waitForUpload(device, await device.addDocument());
        assert.equal(post.mock.callCount(), 1);
    });

    it('skips a paused upload until it is retried', async (test) => {
        const [device] = await openDevices(test);
        const paused = await addDocumentOffline(device);
        device.media.pauseUpload(paused.mediaUrl);
        device.setOnline(true);
        const other = await addUploadedDocument(device);
        assert.deepEqual(await listServerUrls(device), [other.mediaUrl]);
        device.media.retryUpload(paused.mediaUrl);
        await waitForUpload(device, paused);
        assert.equal((await listServerUrls(device)).length, 2);
    });

    it('uploads a downloaded file again when the server has lost it', async (test) => {
        const [first, second] = await openDevices(test);
        const document = await addUploadedDocument(first);
        await first.signOut('synced');
        await second.media.downloadMedia(document);
        await getServer().context.mediaStore.removeOwnerFiles(first.syncDevice.options.ownerId);
        await second.syncDevice.sync();
        await waitUntil(async () => (await listServerUrls(second)).length > 0);
        assert.deepEqual(await listServerUrls(second), [document.mediaUrl]);
    });

    it('uploads a file again when a sync finds that the server was restored from before it', async (test) => {
        const [device] = await openDevices(test);
        const { database, mediaStore } = getServer().context;
        const { ownerId } = device.syncDevice.options;
        const restoreAccount = await backUpAccount(database, ownerId);
        const document = await addUploadedDocument(device);
        await restoreAccount();
        await mediaStore.removeOwnerFiles(ownerId);
        await device.syncDevice.sync();
        await waitUntil(async () => (await listServerUrls(device)).length > 0);
        assert.deepEqual(await listServerUrls(device), [document.mediaUrl]);
    });

    it('reports a file that another device has not uploaded as not arrived', async (test) => {
        const [first, second] = await openDevices(test);
        await assert.rejects(second.media.openMedia(await addDocumentOffline(first)), { reason: 'not_arrived' });
    });

    it('reports an unopened file as unavailable offline', async (test) => {
        const [first, second] = await openDevices(test);
        second.setOnline(false);
        await assert.rejects(second.media.openMedia(await addUploadedDocument(first)), { reason: 'offline' });
    });

    it('opens a file offline once it has been opened online', async (test) => {
        const [first, second] = await openDevices(test);
        const document = await addUploadedDocument(first);
        const openedOnline = await second.media.openMedia(document);
        second.setOnline(false);
        assert.deepEqual(await second.media.openMedia(document), openedOnline);
    });

    it('shares one download between concurrent requests', async (test) => {
        const [first, second] = await openDevices(test);
        const document = await addUploadedDocument(first);
        const download = test.mock.method(second.files, 'downloadFile');
        await Promise.all([second.media.openMedia(document), second.media.downloadMedia(document)]);
        assert.equal(download.mock.callCount(), 1);
    });

    it("reports the device's full storage for a download", async (test) => {
        const [first, second] = await openDevices(test);
        second.files.isFull = true;
        await assert.rejects(second.media.openMedia(await addUploadedDocument(first)), { reason: 'storage_full' });
    });

    it('queues nothing when a picked file cannot be stored', async (test) => {
        const [device] = await openDevices(test);
        device.files.isFull = true;
        await assert.rejects(device.addDocument(), /storage is full/);
        assert.deepEqual(await device.syncDevice.storage.listKeys('media/'), []);
    });

    it('keeps only the files that wait for upload at sign-out', async (test) => {
        const [device] = await openDevices(test);
        const documents = [await addUploadedDocument(device), await addDocumentOffline(device)];
        await device.signOut('synced');
        await device.restart();
        assert.deepEqual(
            documents.map(({ mediaUrl }) => device.media.isStored(mediaUrl)),
            [false, true],
        );
    });

    it('keeps an uploaded file at sign-out while the edit that refers to it is queued', async (test) => {
        const [device] = await openDevices(test);
        const document = await device.addDocument();
        await waitForUpload(device, document);
        await device.signOut('synced');
        await device.restart();
        assert.equal(device.media.isStored(document.mediaUrl), true);
    });

    it('removes waiting files too when the account is removed', async (test) => {
        const [device] = await openDevices(test);
        await addDocumentOffline(device);
        await device.signOut('all');
        assert.equal(device.files.contents.size, 0);
    });

    it('discards only a file that no record refers to', async (test) => {
        const [device] = await openDevices(test);
        const saved = await addDocumentOffline(device);
        const unsavedUrl = await device.media.addFile(createPickedDocument(createTestPdf()), 'pdf');
        await device.media.discardFile(saved.mediaUrl);
        await device.media.discardFile(unsavedUrl);
        assert.deepEqual([saved.mediaUrl, unsavedUrl].map(device.media.isStored), [true, false]);
    });

    it("uploads a waiting file after its resource's deletion is undone", async (test) => {
        const [device] = await openDevices(test);
        const document = await addDocumentOffline(device);
        await device.syncDevice.updateRecord('resources', document.resourceId, { deleted: true });
        await device.syncDevice.updateRecord('resources', document.resourceId, { deleted: false });
        device.setOnline(true);
        await waitForUpload(device, document);
        assert.deepEqual(await listServerUrls(device), [document.mediaUrl]);
    });

    it('removes a replaced file at the next start', async (test) => {
        const [device] = await openDevices(test);
        const documents = [await addUploadedDocument(device), await addUploadedDocument(device)];
        await device.syncDevice.updateRecord('resources', documents[0].resourceId, { mediaUrl: null });
        await device.restart();
        assert.deepEqual(
            documents.map(({ mediaUrl }) => device.media.isStored(mediaUrl)),
            [false, true],
        );
    });
});
