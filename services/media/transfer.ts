// Runs one upload or download: reports its progress as a percentage, and aborts it on request or when it stalls.

import { ApiError } from '@/services/api/apiError';
import type { ITransferOptions } from '@/services/media/types';

const STALL_TIMEOUT_MS = 60_000;

export interface ITransfer<TResult> {
    result: Promise<TResult>;
    /** Makes `result` reject with `reason`. */
    abort(reason?: Error): void;
}

export function startTransfer<TResult>(
    run: (options: ITransferOptions) => Promise<TResult>,
    onProgressPct: (progressPct: number) => void,
): ITransfer<TResult> {
    const controller = new AbortController();
    // React Native's AbortSignal has no `reason`.
    let abortReason: Error | undefined;
    let stallTimer: ReturnType<typeof setTimeout> | undefined;
    let lastProgressPct: number | null = null;

    function abortTransfer(reason: Error = new ApiError('cancelled')): void {
        abortReason ??= reason;
        controller.abort();
    }

    function restartStallTimer(): void {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(() => abortTransfer(new ApiError('timeout')), STALL_TIMEOUT_MS);
    }

    let isSettled = false;

    function handleProgress(loadedBytes: number, totalBytes: number | null): void {
        // axios throttles progress events, so one can arrive after the request has ended.
        if (isSettled) {
            return;
        }
        restartStallTimer();
        const progressPct = totalBytes ? Math.min(Math.floor((100 * loadedBytes) / totalBytes), 100) : null;
        if (progressPct !== null && progressPct !== lastProgressPct) {
            lastProgressPct = progressPct;
            onProgressPct(progressPct);
        }
    }

    async function runToEnd(): Promise<TResult> {
        restartStallTimer();
        try {
            return await run({ signal: controller.signal, onProgress: handleProgress });
        } catch (error) {
            throw abortReason ?? error;
        } finally {
            isSettled = true;
            clearTimeout(stallTimer);
        }
    }

    return { result: runToEnd(), abort: abortTransfer };
}
