// Binary values in AsyncStorage, which holds only strings, as base64.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fromByteArray, toByteArray } from 'base64-js';

import type { IKeyValueStorage } from '@/services/platform/types';

let scheduledKeyListing: Promise<readonly string[]> | null = null;

/** AsyncStorage cannot list by prefix. Calls made in one tick, as for each table at start, share one native call. */
function listAllKeys(): Promise<readonly string[]> {
    scheduledKeyListing ??= Promise.resolve().then(() => {
        scheduledKeyListing = null;
        return AsyncStorage.getAllKeys();
    });
    return scheduledKeyListing;
}

async function listKeys(prefix: string): Promise<string[]> {
    const keys = await listAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).sort();
}

async function readEntries(keys: string[]): Promise<[string, Uint8Array][]> {
    if (keys.length === 0) {
        return [];
    }
    const entries = await AsyncStorage.multiGet(keys);
    return entries.flatMap<[string, Uint8Array]>(([key, value]) => (value === null ? [] : [[key, toByteArray(value)]]));
}

// AsyncStorage rejects an empty batch, so each method checks for one.
export const keyValueStorage: IKeyValueStorage<Uint8Array> = {
    listKeys,
    async getMany(keys) {
        const valuesByKey = new Map(await readEntries(keys));
        return keys.map((key) => valuesByKey.get(key) ?? null);
    },
    async getByPrefix(prefix) {
        return readEntries(await listKeys(prefix));
    },
    async setMany(entries) {
        if (entries.length > 0) {
            await AsyncStorage.multiSet(entries.map(([key, value]) => [key, fromByteArray(value)]));
        }
    },
    async removeMany(keys) {
        if (keys.length > 0) {
            await AsyncStorage.multiRemove(keys);
        }
    },
};
