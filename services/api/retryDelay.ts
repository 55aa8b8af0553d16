// Exponential back-off. The jitter keeps devices from retrying together after an outage.

interface IRetryDelayRange {
    initialMs: number;
    maxMs: number;
}

/** `failureCount` counts consecutive failures, from 1. */
export function getRetryDelayMs(failureCount: number, { initialMs, maxMs }: IRetryDelayRange): number {
    const delayMs = Math.min(initialMs * 2 ** (failureCount - 1), maxMs);
    return delayMs * (0.5 + Math.random() / 2);
}
