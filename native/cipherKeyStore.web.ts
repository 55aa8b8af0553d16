// AES-256-GCM from WebCrypto. Each key is stored in IndexedDB as a CryptoKey that scripts cannot export.

import { createStore, del, get, set } from 'idb-keyval';

import type { ICipherKeyStore } from '@/services/platform/types';

const ALGORITHM = 'AES-GCM';
const IV_LENGTH = 12;

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();
const keyStore = createStore('kenwell-keys', 'keys');

async function loadOrGenerateKey(keyId: string): Promise<CryptoKey> {
    const storedKey = await get<CryptoKey>(keyId, keyStore);
    if (storedKey !== undefined) {
        return storedKey;
    }
    const key = await crypto.subtle.generateKey({ name: ALGORITHM, length: 256 }, false, ['encrypt', 'decrypt']);
    await set(keyId, key, keyStore);
    return key;
}

export const cipherKeyStore: ICipherKeyStore = {
    async openCipher(keyId) {
        // The lock keeps two concurrent first uses from generating two keys.
        const key = await navigator.locks.request(`kenwell-key-${keyId}`, () => loadOrGenerateKey(keyId));
        return {
            async encrypt(text) {
                const iv = crypto.getRandomValues(new Uint8Array(IV_LENGTH));
                const body = await crypto.subtle.encrypt({ name: ALGORITHM, iv }, key, textEncoder.encode(text));
                const ciphertext = new Uint8Array(IV_LENGTH + body.byteLength);
                ciphertext.set(iv);
                ciphertext.set(new Uint8Array(body), IV_LENGTH);
                return ciphertext;
            },
            async decrypt(ciphertext) {
                const iv = ciphertext.slice(0, IV_LENGTH);
                const body = ciphertext.subarray(IV_LENGTH) as Uint8Array<ArrayBuffer>;
                return textDecoder.decode(await crypto.subtle.decrypt({ name: ALGORITHM, iv }, key, body));
            },
        };
    },
    removeKey: (keyId) => del(keyId, keyStore),
};
