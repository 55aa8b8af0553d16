// The state of a save that runs in the background of a viewer, with the means to repeat it.

import type { UseMutationResult } from '@tanstack/react-query';

export interface ISaveState {
    /** No save is in progress or has failed. */
    isSaved: boolean;
    isFailed: boolean;
    retrySave: () => void;
}

export function toSaveState<TData, TInput>(mutation: UseMutationResult<TData, Error, TInput>): ISaveState {
    return {
        isSaved: mutation.isIdle || mutation.isSuccess,
        isFailed: mutation.isError,
        retrySave: () => {
            if (mutation.isError) {
                mutation.mutate(mutation.variables);
            }
        },
    };
}
