// Binary values in IndexedDB. A prefix is read as one key range, not key by key.

import { createStore, delMany, getMany, promisifyRequest, setMany } from 'idb-keyval';

import type { IKeyValueStorage } from '@/services/platform/types';

const valueStore = createStore('kenwell-data', 'values');

function createPrefixRange(prefix: string): IDBKeyRange {
    return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

export const keyValueStorage: IKeyValueStorage<Uint8Array> = {
    async getMany(keys) {
        const values = await getMany<Uint8Array>(keys, valueStore);
        return values.map((value) => value ?? null);
    },
    getByPrefix: (prefix) =>
        valueStore('readonly', async (store) => {
            const range = createPrefixRange(prefix);
            const [keys, values] = await Promise.all([
                promisifyRequest(store.getAllKeys(range)),
                promisifyRequest(store.getAll(range) as IDBRequest<Uint8Array[]>),
            ]);
            return keys.map((key, index): [string, Uint8Array] => [key as string, values[index]]);
        }),
    listKeys: (prefix) =>
        valueStore('readonly', async (store) => {
            const keys = await promisifyRequest(store.getAllKeys(createPrefixRange(prefix)));
            return keys as string[];
        }),
    setMany: (entries) => setMany(entries, valueStore),
    removeMany: (keys) => delMany(keys, valueStore),
};
