import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { startTransfer } from '@/services/media/transfer';

function startPendingTransfer(test) {
    test.mock.timers.enable({ apis: ['setTimeout'] });
    const percentages = [];
    let options;
    const transfer = startTransfer(
        (transferOptions) => {
            options = transferOptions;
            return new Promise((_resolve, reject) => options.signal.addEventListener('abort', reject));
        },
        (progressPct) => percentages.push(progressPct),
    );
    return { transfer, options, percentages };
}

describe('startTransfer', () => {
    it('times out after 60 s without progress', async (test) => {
        const { transfer } = startPendingTransfer(test);
        test.mock.timers.tick(60_000);
        await assert.rejects(transfer.result, { kind: 'timeout' });
    });

    it('does not time out while it progresses', (test) => {
        const { options } = startPendingTransfer(test);
        test.mock.timers.tick(59_000);
        options.onProgress(1, null);
        test.mock.timers.tick(59_000);
        assert.equal(options.signal.aborted, false);
    });

    it('rejects as cancelled when aborted', async (test) => {
        const { transfer } = startPendingTransfer(test);
        transfer.abort();
        await assert.rejects(transfer.result, { kind: 'cancelled' });
    });

    it('reports each percentage once', (test) => {
        const { options, percentages } = startPendingTransfer(test);
        [100, 101, 1000].forEach((loadedBytes) => options.onProgress(loadedBytes, 1000));
        assert.deepEqual(percentages, [10, 100]);
    });
});
