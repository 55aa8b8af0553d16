// Makes the browser's storage fail.

import type { Page } from '@playwright/test';

import { bundleScript } from '@/bench/support/bundleScript';
import { FORMAT_KEY } from '@/services/records/storageFormat';

/** Makes every IndexedDB write fail as on a full device, and returns the function that undoes it. */
export async function failStorageWrites(page: Page) {
    const originalPut = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
    await page.evaluate(() => {
        IDBObjectStore.prototype.put = () => {
            throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
        };
    });
    return () =>
        originalPut.evaluate((put) => {
            IDBObjectStore.prototype.put = put;
        });
}

/** Adds a value that cannot be decrypted to the queue of the signed-in clinician. The app reads it at its next start. */
export async function addUnreadableQueueValue(page: Page) {
    await page.evaluate(await bundleScript('native/keyValueStorage.web.ts', 'storageModule'));
    await page.evaluate(async (formatKey) => {
        const { keyValueStorage } = (window as any).storageModule;
        const keys: string[] = await keyValueStorage.listKeys('clinician/');
        const queueKey = keys.find((key) => key.endsWith(formatKey))!.replace(formatKey, 'queue/1/0');
        await keyValueStorage.setMany([[queueKey, new Uint8Array(64)]]);
    }, FORMAT_KEY);
}
