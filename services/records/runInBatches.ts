// Splits storage work into batches, so that screens can render between them and I/O overlaps with computation.

import pLimit from 'p-limit';

interface IBatching {
    batchSize: number;
    concurrency: number;
}

/** Rejects with the first failure, but only once no batch is still running. */
export async function runInBatches(
    keys: string[],
    { batchSize, concurrency }: IBatching,
    runBatch: (batchKeys: string[]) => Promise<void>,
): Promise<void> {
    const limitConcurrency = pLimit(concurrency);
    const runs = Array.from({ length: Math.ceil(keys.length / batchSize) }, (_item, index) =>
        limitConcurrency(runBatch, keys.slice(index * batchSize, (index + 1) * batchSize)),
    );
    await Promise.allSettled(runs);
    await Promise.all(runs);
}
