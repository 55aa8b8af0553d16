// Runs a use case and saves its changes on the device, with or without a network.

import type { IChange, TChangeBuilder } from '@/domain/records';
import { useClinicianServices } from '@/hooks/useClinicianServices';
import { useServices } from '@/hooks/useServices';

/** The function resolves to the changes once they are durable. It rejects with an EditError or a StorageError. */
export function useRecordSave<TInput = void>(
    buildChanges: TChangeBuilder<TInput>,
): (input: TInput) => Promise<IChange[]> {
    const { clock, createId } = useServices();
    const { store, syncEngine } = useClinicianServices();

    return async (input) => {
        await syncEngine.waitForFirstPull();
        return store.buildAndSaveChanges(() => buildChanges(input, { records: store, now: clock.getNow(), createId }));
    };
}
