// Devices that sync with the in-memory API.

import type { TestContext } from 'node:test';

import { MemoryApi } from '@/dev/memoryApi/memoryApi';
import { SyncDevice } from '@/test/support/syncDevice';

export function openMemoryDevice(api = new MemoryApi(), email = 'clinician@clinic.example') {
    const { token, clinician } = api.accounts.createSession(email);
    const changeFeed = api.createChangeFeed({ baseUrl: '', token, onAccountChanged() {} });
    return new SyncDevice({ ownerId: clinician.id, token, baseUrl: '', adapter: api.adapter, changeFeed }).restart();
}

/** Opens two devices of one clinician, and closes them when the test of `context` ends. */
export async function openDevicePair(context: TestContext) {
    const api = new MemoryApi();
    const [device, otherDevice] = [await openMemoryDevice(api), await openMemoryDevice(api)];
    context.after(() => Promise.all([device.close(), otherDevice.close()]));
    return { api, device, otherDevice };
}

/** Returns the kind of each key, such as `queue` or `summary`. */
export function listKeyKinds(keys: Iterable<string>) {
    return [...keys].map((key) => key.split('/')[2]);
}
