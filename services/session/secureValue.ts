// One JSON value in secure storage.

import type { ISecureStorage } from '@/services/platform/types';

export interface ISecureValue<TValue> {
    read(): Promise<TValue | null>;
    write(value: TValue): Promise<void>;
    remove(): Promise<void>;
}

export function createSecureValue<TValue>(secureStorage: ISecureStorage, key: string): ISecureValue<TValue> {
    return {
        async read() {
            const json = await secureStorage.getItem(key);
            return json === null ? null : (JSON.parse(json) as TValue);
        },
        write: (value) => secureStorage.setItem(key, JSON.stringify(value)),
        remove: () => secureStorage.removeItem(key),
    };
}
