// Polls for a condition that has no event to wait for.

import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

export async function waitUntil(isDone: () => unknown, timeoutMs = 30_000) {
    const deadline = performance.now() + timeoutMs;
    while (!(await isDone())) {
        if (performance.now() > deadline) {
            throw new Error(`Condition not met within ${timeoutMs} ms: ${String(isDone)}`);
        }
        await sleep(POLL_INTERVAL_MS);
    }
}
