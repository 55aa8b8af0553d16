// A viewer's progress reporter, which also reports when the viewer closes or the app leaves the foreground.

import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { getMediaContentKey, getResumableProgress, type TViewedResource } from '@/domain/media/resume';
import type { TProgressState } from '@/domain/tables/educationTables';
import { useServices } from '@/hooks/useServices';
import {
    createProgressReporter,
    type IProgressListeners,
    type IProgressReporter,
} from '@/services/media/progressReporter';

export interface IProgressOptions extends IProgressListeners {
    /** Read once, when the viewer opens. */
    initialProgress?: TProgressState;
}

/** The calling component must be remounted when the resource's file or text changes. */
export function useProgressReporter(resource: TViewedResource, options: IProgressOptions): IProgressReporter {
    const { appState } = useServices();
    const getListeners = useLatestCallback(() => options);
    const [reporter] = useState(() =>
        createProgressReporter(
            getResumableProgress(options.initialProgress ?? {}, getMediaContentKey(resource)),
            getListeners,
        ),
    );

    useEffect(() => {
        const unsubscribe = appState.subscribe(reporter.flushProgress);
        return () => {
            unsubscribe();
            reporter.flushProgress();
        };
    }, [appState, reporter]);

    return reporter;
}
