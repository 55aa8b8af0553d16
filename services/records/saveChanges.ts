// Saves changes on the device. The save has succeeded once its edits are in the stored queue.

import type { IChange } from '@/domain/records';
import type { TEditReplacements } from '@/services/records/editQueue';
import { correctRefusedEdits } from '@/services/records/refusedEdits';
import type { StoreCore } from '@/services/records/storeCore';

/** Saving a record again corrects its refused edits with the new values, and retries them. */
function retryRefusedEdits(core: StoreCore, changes: IChange[]): Promise<void> {
    const replacements: TEditReplacements = new Map();
    for (const recordEdits of core.groupQueuedEdits(changes).filter((edits) => edits.some(({ error }) => error))) {
        recordEdits
            .filter(({ error }) => error)
            .forEach((edit) => replacements.set(edit.editId, { ...edit, error: null }));
        correctRefusedEdits(recordEdits).forEach((edit, editId) => replacements.set(editId, edit));
    }
    return core.replaceEdits(replacements);
}

/** Must run inside `core.runExclusive`. */
export async function saveChanges(core: StoreCore, changes: IChange[]): Promise<void> {
    const edits = core.buildEdits(changes);
    if (edits.length > 0) {
        // Writes only when the device id that the edits carry is not stored yet.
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
    core.pendingEditListeners.emit();
}
