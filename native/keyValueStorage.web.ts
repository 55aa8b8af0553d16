// Binary values in IndexedDB. A prefix is read as one key range, not key by key.

import isEqual from 'fast-deep-equal';
import { createStore, getMany, promisifyRequest, setMany } from 'idb-keyval';

import type { IKeyValueStorage } from '@/services/platform/types';

const MIN_RANGE_KEY_COUNT = 10;

const valueStore = createStore('kenwell-data', 'values');

function createPrefixRange(prefix: string): IDBKeyRange {
    return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

/** One request deletes adjacent keys, such as those of an emptied queue, several times as fast as one for each key. */
async function deleteKeys(store: IDBObjectStore, keys: string[]): Promise<void> {
    if (keys.length >= MIN_RANGE_KEY_COUNT) {
        const sortedKeys = [...keys].sort();
        const range = IDBKeyRange.bound(sortedKeys[0], sortedKeys.at(-1));
        if (isEqual(await promisifyRequest(store.getAllKeys(range)), sortedKeys)) {
            store.delete(range);
            return;
        }
    }
    keys.forEach((key) => store.delete(key));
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
    removeMany: (keys) =>
        valueStore('readwrite', async (store) => {
            await Promise.all([deleteKeys(store, keys), promisifyRequest(store.transaction)]);
        }),
};
