// Saves changes on the device. The save has succeeded once its edits are in the stored queue.

import type { IChange } from '@/domain/records';
import { RecordMap } from '@/domain/sync/recordMap';
import type { StoreCore } from '@/services/records/storeCore';

/** Saving a record again corrects its refused edits with the new values, and retries them. */
async function retryRefusedEdits(core: StoreCore, changes: IChange[]): Promise<void> {
    const changesByRecord = new RecordMap<IChange>();
    changes.forEach((change) => changesByRecord.set(change, change));
    await core.correctRefusedEdits();
    await core.retryRefusedEdits((edit) => changesByRecord.has(edit));
}

/** Must run inside `core.runExclusive`. */
export async function saveChanges(core: StoreCore, changes: IChange[]): Promise<void> {
    const edits = core.buildEdits(changes);
    if (edits.length > 0) {
        // The device id that the edits carry may not be stored yet.
        await core.checkpoint.flush();
        await core.queue.append(edits);
        core.cache.refreshOverlays(edits);
        core.emitChanges();
    }
    try {
        const erasures = edits.filter(({ table }) => table === 'patientErasures');
        await core.erasePatients(new Set(erasures.map(({ fields }) => fields.patientId as string)));
        await retryRefusedEdits(core, changes);
    } catch {
        // The edits are durable, so the save must not report a failure. Syncing them repeats both steps.
    }
    core.saveListeners.emit();
}
