// The browser's key-value storage, on real IndexedDB.

import { bundleScript } from '@/bench/support/bundleScript';
import { expect, test } from '@/e2e/support/fixtures';

const KEYS = Array.from({ length: 30 }, (_item, index) => `test/${index + 10}`);

for (const [description, keptKeys] of [
    ['around them', ['test/10', 'test/39']],
    ['between them', ['test/25']],
]) {
    test(`removing many keys leaves the keys ${description}`, async ({ page }) => {
        await page.addInitScript(await bundleScript('native/keyValueStorage.web.ts', 'storageModule'));
        await page.goto('/');

        const remainingKeys = await page.evaluate(
            async ([keys, removedKeys]) => {
                const { keyValueStorage } = (window as any).storageModule;
                await keyValueStorage.setMany(keys.map((key) => [key, new Uint8Array(1)]));
                await keyValueStorage.removeMany(removedKeys);
                return keyValueStorage.listKeys('test/');
            },
            [KEYS, KEYS.filter((key) => !keptKeys.includes(key))],
        );

        expect(remainingKeys).toEqual(keptKeys);
    });
}
