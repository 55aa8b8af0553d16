// Small secrets in IndexedDB, encrypted under a non-extractable WebCrypto key.

import { createStore, del, get, set } from 'idb-keyval';

import { cipherKeyStore } from '@/native/cipherKeyStore';
import type { ISecureStorage } from '@/services/platform/types';

const KEY_ID = 'secureStorage';

const secretStore = createStore('kenwell-secrets', 'secrets');

export const secureStorage: ISecureStorage = {
    async getItem(key) {
        const ciphertext = await get<Uint8Array>(key, secretStore);
        if (ciphertext === undefined) {
            return null;
        }
        const cipher = await cipherKeyStore.openCipher(KEY_ID);
        // A corrupt value reads as missing, as it does in expo-secure-store.
        return cipher.decrypt(ciphertext).catch(() => null);
    },
    async setItem(key, value) {
        const cipher = await cipherKeyStore.openCipher(KEY_ID);
        await set(key, await cipher.encrypt(value), secretStore);
    },
    removeItem: (key) => del(key, secretStore),
};
