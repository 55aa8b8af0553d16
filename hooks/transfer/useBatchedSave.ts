// Saves a long list in small batches, so that the screen responds and can show progress.

import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import type { IChange, TChangeBuilder } from '@/domain/records';
import { useRecordSave } from '@/hooks/records/useRecordSave';

const BATCH_ITEM_COUNT = 100;

export interface IBatchedSave<TItem> {
    /** Continues if the component unmounts. */
    start: (items: TItem[]) => void;
    /** Ends the run after the current batch. */
    stop: () => void;
    status: 'idle' | 'pending' | 'success' | 'error';
    processedCount: number;
    totalCount: number;
    changeCount: number;
}

/** A failed batch ends the run. The batches before it stay saved. */
export function useBatchedSave<TItem>(
    buildChanges: TChangeBuilder<TItem[]>,
    onSettled: (savedChanges: IChange[], remainingItems: TItem[]) => void,
): IBatchedSave<TItem> {
    const saveBatch = useRecordSave(buildChanges);
    const [progress, setProgress] = useState({ processedCount: 0, totalCount: 0, changeCount: 0 });
    const isStopRequested = useRef(false);

    async function saveItems(items: TItem[]): Promise<void> {
        const savedChanges: IChange[] = [];
        let processedCount = 0;
        try {
            while (processedCount < items.length && !isStopRequested.current) {
                const batch = items.slice(processedCount, processedCount + BATCH_ITEM_COUNT);
                savedChanges.push(...(await saveBatch(batch)));
                processedCount += batch.length;
                setProgress({ processedCount, totalCount: items.length, changeCount: savedChanges.length });
            }
        } finally {
            onSettled(savedChanges, items.slice(processedCount));
        }
    }

    const isRunning = useRef(false);
    const { mutate, status } = useMutation({
        mutationFn: saveItems,
        onSettled: () => {
            isRunning.current = false;
        },
        gcTime: 0,
    });

    function startSave(items: TItem[]): void {
        // A double press arrives before `status` has changed.
        if (isRunning.current) {
            return;
        }
        isRunning.current = true;
        isStopRequested.current = false;
        setProgress({ processedCount: 0, totalCount: items.length, changeCount: 0 });
        mutate(items);
    }

    function stopSave(): void {
        isStopRequested.current = true;
    }

    return { start: startSave, stop: stopSave, status, ...progress };
}
