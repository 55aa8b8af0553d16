// A device with the real media service beside its real store and sync engine, for tests against a running server.

import { randomUUID } from 'node:crypto';

import { createHttpClient } from '@/services/api/httpClient';
import { createMediaService, loadMediaIndex } from '@/services/media/mediaService';
import { Listeners } from '@/services/records/listeners';
import { createTestPdf } from '@/test/support/mediaFiles';
import { createPickedDocument, MemoryMediaFiles } from '@/test/support/memoryMediaFiles';
import type { TTestServer } from '@/test/support/server';
import { openDevice } from '@/test/support/syncServer';

export async function openMediaDevice(server: TTestServer, email: string) {
    const syncDevice = await openDevice(server, email);
    const http = createHttpClient({
        baseUrl: server.url,
        getToken: () => syncDevice.options.token,
        onUnauthorized() {},
    });
    const files = new MemoryMediaFiles(http);
    const networkListeners = new Listeners<boolean>();
    let isOnline = true;

    const context = {
        http,
        storage: syncDevice.storage,
        createId: randomUUID,
        network: { isOnline: () => isOnline, subscribe: (listener) => networkListeners.subscribe(listener) },
        appState: { subscribe: () => () => {} },
    };
    const createService = async () =>
        createMediaService({
            context,
            records: syncDevice.store,
            files,
            index: await loadMediaIndex({ context, files }),
        });

    const device = {
        syncDevice,
        http,
        files,
        media: await createService(),
        setOnline(isNowOnline: boolean) {
            isOnline = isNowOnline;
            networkListeners.emit(isOnline);
        },
        async restart() {
            await device.media.stop();
            await syncDevice.restart();
            device.media = await createService();
            await device.media.start();
        },
        async signOut(scope) {
            await device.media.stop();
            const removalService = await createService();
            await removalService.removeLocalData(scope);
        },
        /** Picks a PDF and saves a resource that refers to it. */
        async addDocument(content = createTestPdf()) {
            const mediaUrl = await device.media.addFile(createPickedDocument(content), 'pdf');
            const disorderId = await syncDevice.createRecord('disorders');
            const fields = { disorderId, type: 'document', activityKind: null, mediaKind: 'pdf', mediaUrl };
            return { mediaUrl, kind: 'pdf', resourceId: await syncDevice.createRecord('resources', fields) };
        },
        getSyncState: ({ resourceId }) => syncDevice.store.getSyncState('resources', resourceId),
        async close() {
            await device.media.stop();
            await syncDevice.close();
        },
    };
    await device.media.start();
    return device;
}
