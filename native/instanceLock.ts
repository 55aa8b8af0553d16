// A phone runs one instance of the app, so that instance always holds the lock.

import type { IInstanceLock } from '@/services/platform/types';

export const instanceLock: IInstanceLock = {
    tryAcquire: () => Promise.resolve(true),
    takeOver: () => Promise.resolve(),
};
