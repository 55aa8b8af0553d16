// Stores encrypted JSON values of any size, each one atomically.
// A large value is written as parts under new keys, and then its own key is pointed at those parts.

import type { ICipher, IKeyValueStorage } from '@/services/platform/types';

/** Chromium stores a value of over 64 KB as a separate file, which is slow. Android cannot read one of 2 MB. */
const MAX_PART_LENGTH = 64_000;
/** Separates a value's key from the name of a part, and starts the text that lists a value's part keys. */
const PART_MARKER = '#';
const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

export class StorageError extends Error {
    override readonly name = 'StorageError';
}

type TStoredEntry = [string, Uint8Array];

export interface IReadResult<TValue> {
    entries: [string, TValue][];
    unreadableKeys: string[];
}

function splitText(text: string): string[] {
    const parts: string[] = [];
    for (let start = 0; start < text.length; start += parts[parts.length - 1].length) {
        const part = text.slice(start, start + MAX_PART_LENGTH);
        parts.push(TRAILING_HIGH_SURROGATE_PATTERN.test(part.slice(-1)) ? part.slice(0, -1) : part);
    }
    return parts;
}

export function throwStorageError(cause: unknown): never {
    throw new StorageError('Could not write to the storage of the device.', { cause });
}

/** Calls may overlap only if they concern different keys. */
export class EncryptedValues {
    /** Every part key that may be in storage, including those of an interrupted write. */
    private readonly partKeysByKey = new Map<string, string[]>();

    constructor(
        private readonly storage: IKeyValueStorage<Uint8Array>,
        private readonly cipher: ICipher,
        private readonly createId: () => string,
    ) {}

    async listKeys(prefix: string): Promise<string[]> {
        const keys = await this.storage.listKeys(prefix);
        keys.filter((key) => key.includes(PART_MARKER)).forEach((key) => this.trackPartKey(key));
        return [...new Set(keys.map((key) => key.split(PART_MARKER)[0]))];
    }

    async readByPrefix<TValue>(prefix: string): Promise<IReadResult<TValue>> {
        return this.decodeEntries(await this.storage.getByPrefix(prefix));
    }

    /** `keys` must come from `listKeys`, which also finds their parts. */
    async readMany<TValue>(keys: string[]): Promise<IReadResult<TValue>> {
        const storageKeys = [...keys, ...this.listPartKeys(keys)];
        const ciphertexts = await this.storage.getMany(storageKeys);
        return this.decodeEntries(
            ciphertexts.flatMap((bytes, index): TStoredEntry[] => (bytes ? [[storageKeys[index], bytes]] : [])),
        );
    }

    async writeMany(entries: [string, unknown][]): Promise<void> {
        const parts: [string, string][] = [];
        const heads = entries.map(([key, value]): [string, string] => {
            const json = JSON.stringify(value);
            if (json.length <= MAX_PART_LENGTH) {
                return [key, json];
            }
            const partPrefix = `${key}${PART_MARKER}${this.createId()}`;
            const valueParts = splitText(json).map((text, index): [string, string] => [`${partPrefix}.${index}`, text]);
            parts.push(...valueParts);
            return [key, PART_MARKER + valueParts.map(([partKey]) => partKey).join('\n')];
        });
        const obsoletePartKeys = this.listPartKeys(entries.map(([key]) => key));
        parts.forEach(([partKey]) => this.trackPartKey(partKey));
        await this.writeTexts(parts);
        await this.writeTexts(heads);
        await this.removeParts(obsoletePartKeys);
    }

    async removeMany(keys: string[]): Promise<void> {
        await this.removeKeys(keys);
        await this.removeParts(this.listPartKeys(keys));
    }

    private async decodeEntries<TValue>(storedEntries: TStoredEntry[]): Promise<IReadResult<TValue>> {
        const texts = await Promise.all(storedEntries.map(([, bytes]) => this.cipher.decrypt(bytes).catch(() => null)));
        const textsByKey = new Map(storedEntries.map(([key], index) => [key, texts[index]]));

        function getText(key: string): string {
            const text = textsByKey.get(key);
            if (typeof text !== 'string') {
                throw new StorageError(`The value of key "${key}" is missing or cannot be decrypted.`);
            }
            return text;
        }

        const result: IReadResult<TValue> = { entries: [], unreadableKeys: [] };
        for (const [key] of storedEntries) {
            if (key.includes(PART_MARKER)) {
                this.trackPartKey(key);
                continue;
            }
            try {
                const text = getText(key);
                const json = text.startsWith(PART_MARKER) ? text.slice(1).split('\n').map(getText).join('') : text;
                result.entries.push([key, JSON.parse(json) as TValue]);
            } catch {
                result.unreadableKeys.push(key);
            }
        }
        return result;
    }

    private listPartKeys(keys: string[]): string[] {
        return keys.flatMap((key) => this.partKeysByKey.get(key) ?? []);
    }

    private trackPartKey(partKey: string): void {
        const [key] = partKey.split(PART_MARKER);
        this.partKeysByKey.set(key, [...new Set([...this.listPartKeys([key]), partKey])]);
    }

    private async removeParts(partKeys: string[]): Promise<void> {
        await this.removeKeys(partKeys);
        for (const key of new Set(partKeys.map((partKey) => partKey.split(PART_MARKER)[0]))) {
            const remainingKeys = this.listPartKeys([key]).filter((partKey) => !partKeys.includes(partKey));
            this.partKeysByKey.set(key, remainingKeys);
        }
    }

    private async removeKeys(keys: string[]): Promise<void> {
        if (keys.length > 0) {
            await this.storage.removeMany(keys).catch(throwStorageError);
        }
    }

    private async writeTexts(entries: [string, string][]): Promise<void> {
        if (entries.length > 0) {
            const ciphertexts = await Promise.all(entries.map(([, text]) => this.cipher.encrypt(text)));
            await this.storage
                .setMany(entries.map(([key], index) => [key, ciphertexts[index]]))
                .catch(throwStorageError);
        }
    }
}
