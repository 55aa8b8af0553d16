// Counts the taps that a task takes.

import type { Page } from '@playwright/test';

/** Returns a function that resolves to the number of taps since this call. */
export async function startTapCounter(page: Page) {
    const counterHandle = await page.evaluateHandle(() => {
        const counter = { tapCount: 0 };
        document.addEventListener('pointerdown', () => (counter.tapCount += 1), { capture: true });
        return counter;
    });
    return async () => (await counterHandle.jsonValue()).tapCount;
}
