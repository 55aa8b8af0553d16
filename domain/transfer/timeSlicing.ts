// Splits long computations into short slices, so that the screen responds. Hermes has no worker threads.

const SLICE_DURATION_MS = 20;

/** Returns a function to await between units of work. It yields to the event loop once a slice has elapsed. */
export function createYielder(): () => Promise<void> {
    let sliceStartMs = performance.now();
    return async () => {
        if (performance.now() - sliceStartMs >= SLICE_DURATION_MS) {
            await new Promise((resolve) => setTimeout(resolve, 0));
            sliceStartMs = performance.now();
        }
    };
}

const ITEMS_PER_CHECK = 50;

export async function mapInSlices<TItem, TResult>(
    items: readonly TItem[],
    transform: (item: TItem, index: number) => TResult,
    signal?: AbortSignal,
): Promise<TResult[]> {
    const yieldIfDue = createYielder();
    const results: TResult[] = [];
    for (let index = 0; index < items.length; index += 1) {
        if (index % ITEMS_PER_CHECK === 0) {
            await yieldIfDue();
        }
        // React Native's AbortSignal has no `throwIfAborted`.
        if (signal?.aborted) {
            throw new Error('mapInSlices was aborted through "signal".');
        }
        results.push(transform(items[index], index));
    }
    return results;
}
