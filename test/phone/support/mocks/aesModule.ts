// expo-crypto's native AES-GCM module on Node's crypto. The library's own JavaScript runs on top of it.

import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import { Platform } from 'react-native';

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** The native module reads a string as base64, never as text. */
function toBuffer(input, encoding = 'base64') {
    return typeof input === 'string' ? Buffer.from(input, encoding) : Buffer.from(input);
}

function formatBytes(buffer, encoding = 'bytes') {
    return encoding === 'bytes' ? new Uint8Array(buffer) : buffer.toString(encoding);
}

class EncryptionKey {
    constructor(buffer) {
        if (![16, 24, 32].includes(buffer.length)) {
            throw new Error(`An AES key has 16, 24 or 32 bytes, not ${buffer.length}`);
        }
        this.buffer = buffer;
        this.size = buffer.length * 8;
    }

    static async generate(size = 256) {
        return new EncryptionKey(randomBytes(size / 8));
    }

    static async import(input, encoding) {
        return new EncryptionKey(toBuffer(input, encoding));
    }

    async encoded(encoding) {
        return formatBytes(this.buffer, encoding);
    }
}

/** Holds the IV, the ciphertext and the tag, concatenated in that order. */
class SealedData {
    ivSize = IV_BYTES;
    tagSize = TAG_BYTES;

    constructor(buffer) {
        if (buffer.length < IV_BYTES + TAG_BYTES) {
            throw new Error(`Sealed data of ${buffer.length} bytes is shorter than an IV and a tag`);
        }
        this.buffer = buffer;
        this.combinedSize = buffer.length;
    }

    static fromCombined(combined) {
        if (Platform.OS === 'android' && typeof combined === 'string') {
            throw new Error('On Android, fromCombined accepts bytes only');
        }
        return new SealedData(toBuffer(combined));
    }

    async combined(encoding) {
        return formatBytes(this.buffer, encoding);
    }
}

async function encryptAsync(plaintext, key, { additionalData = '' } = {}) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(`aes-${key.size}-gcm`, key.buffer, iv).setAAD(toBuffer(additionalData));
    return new SealedData(Buffer.concat([iv, cipher.update(toBuffer(plaintext)), cipher.final(), cipher.getAuthTag()]));
}

async function decryptAsync({ buffer }, key, { additionalData = '', output } = {}) {
    const decipher = createDecipheriv(`aes-${key.size}-gcm`, key.buffer, buffer.subarray(0, IV_BYTES))
        .setAAD(toBuffer(additionalData))
        .setAuthTag(buffer.subarray(-TAG_BYTES));
    const plaintext = Buffer.concat([decipher.update(buffer.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]);
    // Android returns its whole output buffer, which some cipher providers size to include the tag.
    const padding = Buffer.alloc(Platform.OS === 'android' ? TAG_BYTES : 0);
    return formatBytes(Buffer.concat([plaintext, padding]), output);
}

export const aesModule = { EncryptionKey, SealedData, encryptAsync, decryptAsync };
