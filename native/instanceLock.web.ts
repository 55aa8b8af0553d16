// One browser tab at a time holds a Web Lock. A tab that takes over asks the holder to finish its writes first.

import type { IInstanceLock } from '@/services/platform/types';

const LOCK_NAME = 'kenwell-active-tab';
/** On a reload, the previous page can release the lock slightly after the new page asks for it. */
const ACQUIRE_TIMEOUT_MS = 1_000;
/** A frozen tab cannot answer, so its lock is stolen after this timeout. */
const RELEASE_TIMEOUT_MS = 5_000;

const releaseRequests = new BroadcastChannel(LOCK_NAME);

function waitForReleaseRequest(): Promise<unknown> {
    return new Promise((resolve) => {
        releaseRequests.onmessage = resolve;
    });
}

/** Resolves to true once the lock is held, or to false if it is not granted under `options`. */
function acquireLock(options: LockOptions, onLost: () => Promise<void>): Promise<boolean> {
    return new Promise((resolve) => {
        let wasGranted = false;

        async function holdLock(lock: Lock | null): Promise<void> {
            wasGranted = lock !== null;
            resolve(wasGranted);
            if (wasGranted) {
                await waitForReleaseRequest();
                await onLost();
            }
        }

        // The request rejects when it times out before the grant, or when the lock is stolen after it.
        navigator.locks.request(LOCK_NAME, options, holdLock).catch(() => (wasGranted ? onLost() : resolve(false)));
    });
}

export const instanceLock: IInstanceLock = {
    async tryAcquire(onLost) {
        const isAcquired = await acquireLock({ ifAvailable: true }, onLost);
        return isAcquired || acquireLock({ signal: AbortSignal.timeout(ACQUIRE_TIMEOUT_MS) }, onLost);
    },
    async takeOver(onLost) {
        releaseRequests.postMessage('release');
        const isAcquired = await acquireLock({ signal: AbortSignal.timeout(RELEASE_TIMEOUT_MS) }, onLost);
        if (!isAcquired) {
            await acquireLock({ steal: true }, onLost);
        }
    },
};
