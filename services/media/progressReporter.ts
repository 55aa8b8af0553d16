// Collects a viewer's frequent position updates and passes them on at a rate that is fit for saving and syncing.

import type { TProgressState } from '@/domain/tables/educationTables';

export const PROGRESS_INTERVAL_MS = 2_000;

export interface IProgressReporter {
    getProgress: () => TProgressState;
    updateProgress: (changes: TProgressState) => void;
    /** Reports now, if there is an unreported update. */
    flushProgress: () => void;
    /** Only the first call has an effect. */
    reportCompletion: () => void;
}

export interface IProgressListeners {
    onProgress?: (state: TProgressState) => void;
    onComplete?: () => void;
}

export function createProgressReporter(
    initialProgress: TProgressState,
    getListeners: () => IProgressListeners,
): IProgressReporter {
    let progress = initialProgress;
    let flushTimer: ReturnType<typeof setTimeout> | null = null;
    let isComplete = false;

    function flushProgress(): void {
        if (flushTimer !== null) {
            clearTimeout(flushTimer);
            flushTimer = null;
            getListeners().onProgress?.(progress);
        }
    }

    return {
        getProgress: () => progress,
        updateProgress(changes) {
            const changedKeys = Object.keys(changes) as (keyof TProgressState)[];
            if (changedKeys.some((key) => changes[key] !== progress[key])) {
                progress = { ...progress, ...changes };
                flushTimer ??= setTimeout(flushProgress, PROGRESS_INTERVAL_MS);
            }
        },
        flushProgress,
        reportCompletion() {
            if (!isComplete) {
                isComplete = true;
                flushProgress();
                getListeners().onComplete?.();
            }
        },
    };
}
