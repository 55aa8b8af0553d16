// A view of a key-value storage that reaches only the keys under one prefix.

import type { IKeyValueStorage } from '@/services/platform/types';

export function createScopedStorage<TValue>(
    storage: IKeyValueStorage<TValue>,
    scope: string,
): IKeyValueStorage<TValue> {
    const addScope = (key: string): string => scope + key;
    const removeScope = (key: string): string => key.slice(scope.length);

    return {
        getMany: (keys) => storage.getMany(keys.map(addScope)),
        async getByPrefix(prefix) {
            const entries = await storage.getByPrefix(addScope(prefix));
            return entries.map(([key, value]) => [removeScope(key), value]);
        },
        async listKeys(prefix) {
            const keys = await storage.listKeys(addScope(prefix));
            return keys.map(removeScope);
        },
        setMany: (entries) => storage.setMany(entries.map(([key, value]) => [addScope(key), value])),
        removeMany: (keys) => storage.removeMany(keys.map(addScope)),
    };
}
