// AES-256-GCM from expo-crypto, with each key held in secure storage.

import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import { secureStorage } from '@/native/secureStorage';
import type { ICipherKeyStore } from '@/services/platform/types';

function getStorageKey(keyId: string): string {
    return `cipherKey.${keyId}`;
}

async function loadOrGenerateKey(keyId: string): Promise<AESEncryptionKey> {
    const encodedKey = await secureStorage.getItem(getStorageKey(keyId));
    if (encodedKey !== null) {
        return AESEncryptionKey.import(encodedKey, 'base64');
    }
    const key = await AESEncryptionKey.generate();
    await secureStorage.setItem(getStorageKey(keyId), await key.encoded('base64'));
    return key;
}

export const cipherKeyStore: ICipherKeyStore = {
    async openCipher(keyId) {
        const key = await loadOrGenerateKey(keyId);
        return {
            async encrypt(text) {
                const sealedData = await aesEncryptAsync(new TextEncoder().encode(text), key);
                return sealedData.combined();
            },
            async decrypt(ciphertext) {
                const sealedData = AESSealedData.fromCombined(ciphertext);
                const buffer = await aesDecryptAsync(sealedData, key);
                // Android returns its whole output buffer, which can have zero bytes after the plaintext.
                const plaintextLength = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
                return new TextDecoder().decode(buffer.subarray(0, plaintextLength));
            },
        };
    },
    removeKey: (keyId) => secureStorage.removeItem(getStorageKey(keyId)),
};
