// What a released version stored on a device must open whole. The fixture is the decrypted storage of version 1.0.0.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SyncDevice } from '@/test/support/syncDevice';
import deviceFormat1 from '@/test/unit/sync/deviceFormat1.json';

test('the records and queued edits of version 1.0.0 open whole', async () => {
    const { ownerId, values, expectedSnapshot } = deviceFormat1;
    const device = new SyncDevice({ ownerId, token: '', baseUrl: '' });
    for (const [key, text] of Object.entries(values)) {
        device.storage.values.set(key, await device.cipher.encrypt(text));
    }

    await device.restart();

    assert.deepEqual(device.getSnapshot(), expectedSnapshot);
    assert.equal(device.store.outbox.listSendableEdits().length, 2);
});
