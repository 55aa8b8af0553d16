// An in-memory key-value storage whose writes can be made to fail, and a real AES-GCM cipher for it.

import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { ICipher, IKeyValueStorage } from '@/services/platform/types';

const IV_LENGTH = 12;
const TAG_LENGTH = 16;

export class FaultyStorage implements IKeyValueStorage<Uint8Array> {
    readonly values = new Map<string, Uint8Array>();
    /** The key of each entry that was set or removed, in order. */
    readonly writtenKeys: string[] = [];
    /** Setting a value fails, and removing one succeeds. */
    isFull = false;
    /** How many more entries can be set or removed. Every later write fails, as it would after a crash. */
    remainingWriteCount = Infinity;

    async getMany(keys: string[]) {
        return keys.map((key) => this.values.get(key) ?? null);
    }

    async getByPrefix(prefix: string) {
        return [...this.values].filter(([key]) => key.startsWith(prefix));
    }

    async listKeys(prefix: string) {
        return [...this.values.keys()].filter((key) => key.startsWith(prefix));
    }

    async setMany(entries: [string, Uint8Array][]) {
        if (this.isFull) {
            throw new Error('The storage is full.');
        }
        for (const [key, value] of entries) {
            this.countWrite(key);
            this.values.set(key, value);
        }
    }

    async removeMany(keys: string[]) {
        for (const key of keys) {
            this.countWrite(key);
            this.values.delete(key);
        }
    }

    /** Flips a bit in the value of every key that contains `keyPart`. */
    corruptValues(keyPart: string) {
        for (const [key, value] of this.values) {
            if (key.includes(keyPart)) {
                value[0] ^= 1;
            }
        }
    }

    private countWrite(key: string) {
        this.remainingWriteCount -= 1;
        if (this.remainingWriteCount < 0) {
            throw new Error('The app has crashed.');
        }
        this.writtenKeys.push(key);
    }
}

export function createNodeCipher(): ICipher {
    const key = randomBytes(32);
    return {
        async encrypt(text) {
            const iv = randomBytes(IV_LENGTH);
            const cipher = createCipheriv('aes-256-gcm', key, iv);
            return Buffer.concat([iv, cipher.update(text, 'utf8'), cipher.final(), cipher.getAuthTag()]);
        },
        async decrypt(bytes) {
            const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, IV_LENGTH));
            decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
            return Buffer.concat([
                decipher.update(bytes.subarray(IV_LENGTH, -TAG_LENGTH)),
                decipher.final(),
            ]).toString();
        },
    };
}
