// Runs a use case and saves its changes on the device, with or without a network.

import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { IChange, TChangeBuilder } from '@/domain/records';
import { useClinicianServices } from '@/hooks/useClinicianServices';
import { useServices } from '@/hooks/useServices';

/** The mutation succeeds, with the changes, once they are durable. It fails with an EditError or a StorageError. */
export function useRecordMutation<TInput = void>(
    buildChanges: TChangeBuilder<TInput>,
): UseMutationResult<IChange[], Error, TInput> {
    const { clock, createId } = useServices();
    const { store, syncEngine } = useClinicianServices();

    return useMutation({
        mutationFn: async (input: TInput) => {
            await syncEngine.waitForFirstPull();
            return store.buildAndSaveChanges(() =>
                buildChanges(input, { records: store, now: clock.getNow(), createId }),
            );
        },
        networkMode: 'always',
        gcTime: 0,
    });
}
