// Where the TanStack persister keeps one clinician's cached server responses, encrypted under that clinician's key.

import type { IClinicianContext, IClinicianService } from '@/services/session/types';

export interface IQueryCacheStorage extends IClinicianService {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
}

const KEY_PREFIX = 'queryCache/';

export function createQueryCacheStorage({ storage, cipher }: IClinicianContext): IQueryCacheStorage {
    let isRunning = false;

    return {
        start() {
            isRunning = true;
        },
        stop() {
            isRunning = false;
        },
        async removeLocalData() {
            await storage.removeMany(await storage.listKeys(KEY_PREFIX));
        },
        async getItem(key) {
            const [ciphertext] = await storage.getMany([KEY_PREFIX + key]);
            // An unreadable cache is the same as an empty one.
            return ciphertext === null ? null : cipher.decrypt(ciphertext).catch(() => null);
        },
        async setItem(key, value) {
            const ciphertext = await cipher.encrypt(value);
            // The persister throttles its writes, so one can arrive after a sign-out.
            if (isRunning) {
                await storage.setMany([[KEY_PREFIX + key, ciphertext]]);
            }
        },
        removeItem: (key) => storage.removeMany([KEY_PREFIX + key]),
    };
}
