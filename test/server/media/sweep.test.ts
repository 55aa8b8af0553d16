import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { DAY_MS } from '@/domain/durations';
import { media } from '@/server/db/schema/mediaSchema';
import { sweepMedia, UNREFERENCED_RETENTION_DAYS } from '@/server/media/sweepMedia';
import { createTestPdf, createUploadForm } from '@/test/support/mediaFiles';
import { openDevice, setUpSyncServer } from '@/test/support/syncServer';

describe('sweepMedia', () => {
    const { getServer } = setUpSyncServer();

    async function setUpAccount() {
        const server = getServer();
        const session = await server.signIn();
        const device = await openDevice(server, session.email);
        const { body: file } = await session.request('POST', '/media', createUploadForm(createTestPdf()));
        return {
            session,
            device,
            file,
            async createResource(fields) {
                const disorderId = await device.createRecord('disorders');
                const id = await device.createRecord('resources', {
                    disorderId,
                    type: 'document',
                    activityKind: null,
                    mediaKind: 'pdf',
                    ...fields,
                });
                await device.sync();
                return id;
            },
            /** Sweeps, lets `dayCount` days pass and sweeps again. Returns whether the file remains. */
            async isKeptAfter(dayCount = UNREFERENCED_RETENTION_DAYS + 1) {
                await sweepMedia(server.context);
                server.clock.advanceTime(dayCount * DAY_MS);
                await sweepMedia(server.context);
                return (await server.context.mediaStore.listMediaIds(session.ownerId)).includes(file.id);
            },
        };
    }

    it('removes a file that nothing refers to', async () => {
        const { isKeptAfter } = await setUpAccount();
        assert.equal(await isKeptAfter(), false);
    });

    it('keeps a file whose record arrives long after it', async () => {
        const { file, createResource, isKeptAfter } = await setUpAccount();
        assert.equal(await isKeptAfter(UNREFERENCED_RETENTION_DAYS - 1), true);
        await createResource({ mediaUrl: file.url });
        assert.equal(await isKeptAfter(), true);
    });

    it("keeps a translation's file", async () => {
        const { file, createResource, isKeptAfter } = await setUpAccount();
        await createResource({ translations: { es: { title: 'Folleto', mediaUrl: file.url } } });
        assert.equal(await isKeptAfter(), true);
    });

    it("removes a deleted resource's file", async () => {
        const { device, file, createResource, isKeptAfter } = await setUpAccount();
        await device.updateRecord('resources', await createResource({ mediaUrl: file.url }), { deleted: true });
        await device.sync();
        assert.equal(await isKeptAfter(), false);
    });

    it("keeps a deleted disorder's file, since the disorder can be restored", async () => {
        const { device, file, createResource, isKeptAfter } = await setUpAccount();
        const { disorderId } = device.getRecord('resources', await createResource({ mediaUrl: file.url }));
        await device.updateRecord('disorders', disorderId, { deleted: true });
        await device.sync();
        assert.equal(await isKeptAfter(), true);
    });

    it('keeps the file that lost a conflict', async () => {
        const { session, device, file, createResource, isKeptAfter } = await setUpAccount();
        const id = await createResource({});
        const secondDevice = await openDevice(getServer(), session.email);
        await secondDevice.sync();
        await device.updateRecord('resources', id, { mediaUrl: file.url });
        getServer().clock.advanceTime(DAY_MS);
        await secondDevice.updateRecord('resources', id, { mediaUrl: 'https://clinic.example/video.mp4' });
        await secondDevice.sync();
        await device.sync();

        assert.notEqual(device.getRecord('resources', id).mediaUrl, file.url);
        assert.equal(await isKeptAfter(), true);
    });

    it('serves a file again after a database restore has lost its row', async () => {
        const { session, file } = await setUpAccount();
        const { context } = getServer();
        await context.database.withOwner(session.ownerId, (transaction) => transaction.delete(media));
        await sweepMedia(context);
        assert.deepEqual((await session.request('GET', file.url)).body, createTestPdf());
    });
});
