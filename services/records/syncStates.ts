// Derives the synced, pending or error state of a record from its queued edits and its upload.

import type { TTableName } from '@/domain/tables';
import type { EditQueue } from '@/services/records/editQueue';
import type { RecordIndex } from '@/services/records/recordIndex';
import type { IQueuedEdit, ISyncState } from '@/services/records/types';

const SYNCED_STATE: ISyncState = { state: 'synced', lastError: null };
const PENDING_STATE: ISyncState = { state: 'pending', lastError: null };

function getWorstState(edits: IQueuedEdit[], attachmentStates: ISyncState[]): ISyncState {
    const editStates = edits.map(({ error }): ISyncState =>
        error ? { state: 'error', lastError: error } : PENDING_STATE,
    );
    const states = [...editStates, ...attachmentStates];
    return (
        states.find(({ state }) => state === 'error') ?? states.find(({ state }) => state === 'pending') ?? SYNCED_STATE
    );
}

export class SyncStates {
    private attachmentStates: ReadonlyMap<string, ISyncState> = new Map();

    constructor(
        private readonly index: RecordIndex,
        private readonly queue: EditQueue,
    ) {}

    getRecordState(table: TTableName, id: string): ISyncState {
        const attachmentState = table === 'resources' ? this.attachmentStates.get(id) : undefined;
        return getWorstState(this.queue.listByRecord({ table, id }), attachmentState ? [attachmentState] : []);
    }

    getRootState(rootId: string): ISyncState {
        const resources = this.index.listByRoot('resources', rootId);
        const attachmentStates = resources.flatMap(({ id }) => this.attachmentStates.get(id) ?? []);
        return getWorstState(this.queue.listByRoot(rootId), attachmentStates);
    }

    /** Returns whether the state of any resource has changed. */
    setAttachmentStates(states: ReadonlyMap<string, ISyncState>): boolean {
        const previousStates = this.attachmentStates;
        this.attachmentStates = new Map(states);
        const changedResources = [...new Set([...previousStates.keys(), ...states.keys()])]
            .filter((id) => {
                const [previous, current] = [previousStates.get(id) ?? SYNCED_STATE, states.get(id) ?? SYNCED_STATE];
                return previous.state !== current.state || previous.lastError?.code !== current.lastError?.code;
            })
            .flatMap((id) => this.index.getRecord('resources', id) ?? []);
        changedResources.forEach(({ rootId }) => this.index.markChanged('resources', rootId));
        return changedResources.length > 0;
    }
}
