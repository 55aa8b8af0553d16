// The store's side of a push: which edits to send, and what their results do to the queue.

import type { IApiError } from '@/domain/api/errors';
import type { IPushResponse } from '@/domain/api/sync';
import { buildCreate } from '@/domain/records';
import { isMissingRecordError } from '@/domain/sync/editError';
import { combineFields } from '@/domain/sync/fieldGroups';
import { isErased } from '@/domain/sync/tableGraph';
import type { TUnsubscribe } from '@/services/platform/types';
import { findDependentEdits, listRequiredKeys } from '@/services/records/refusedEdits';
import type { StoreCore } from '@/services/records/storeCore';
import type { IQueuedEdit } from '@/services/records/types';

export class Outbox {
    /** The `lastSeenStamp` at which edits were last retried automatically. It limits them to one retry a stamp. */
    private retriedAtStamp: number | null = null;

    constructor(private readonly core: StoreCore) {}

    subscribeToSaves(listener: () => void): TUnsubscribe {
        return this.core.saveListeners.subscribe(listener);
    }

    listEdits(): readonly IQueuedEdit[] {
        return this.core.queue.listEdits();
    }

    hasUnreadableEdits(): boolean {
        return this.core.queue.hasUnreadableEdits();
    }

    /** Lists the pending edits, without those that wait for a refused one. */
    listSendableEdits(): IQueuedEdit[] {
        const waitingEdits = this.findDependents(({ error }) => error !== null);
        return this.listEdits().filter((edit) => !edit.error && !waitingEdits.has(edit));
    }

    /** Lists the edits that discarding `editId` would discard with it. */
    listDependentEdits(editId: string): IQueuedEdit[] {
        return [...this.findDependents((edit) => edit.editId === editId)];
    }

    /** Edits leave the queue last, so that after a crash they are sent again and every step is repeated. */
    applyResponse({ results, lastStamp, completeSince }: IPushResponse): Promise<void> {
        const { core } = this;
        return core.runExclusive(async () => {
            const resultsById = new Map(results.map((result) => [result.editId, result]));
            const erasedPatientIds = core.getErasedPatientIds();
            const acceptedEdits: IQueuedEdit[] = [];
            for (const edit of this.listEdits()) {
                const result = resultsById.get(edit.editId);
                if (result?.ok) {
                    acceptedEdits.push(combineFields<IQueuedEdit>(edit, { receipt: edit.receipt ?? result.receipt }));
                }
                if (result?.record && !isErased(edit.table, result.record.rootId, erasedPatientIds)) {
                    core.cache.receiveRecord(edit.table, result.record);
                }
            }
            core.checkpoint.update({ lastSeenStamp: lastStamp, nextSequence: core.getNextSequence() });
            if (Object.values(core.checkpoint.value.cursors).every((cursor) => cursor === completeSince)) {
                const lastSyncedAt = core.options.clock.getNow().toISOString();
                core.checkpoint.stage({ cursors: { summary: lastStamp, bulk: lastStamp }, lastSyncedAt });
            }
            await core.flushRecords();
            await core.sentLog.append(acceptedEdits, lastStamp);
            await this.markRefused(new Map(results.flatMap(({ editId, error }) => (error ? [[editId, error]] : []))));
            await core.removeEdits(acceptedEdits);
        });
    }

    refuseEdit(editId: string, error: IApiError): Promise<void> {
        return this.core.runExclusive(() => this.markRefused(new Map([[editId, error]])));
    }

    retryEdit(editId: string): Promise<void> {
        return this.core.runExclusive(() => this.core.retryRefusedEdits((edit) => edit.editId === editId));
    }

    /** Retries the edits that were refused for a missing record which has arrived since. */
    retryUnblockedEdits(): Promise<void> {
        const { core } = this;
        return core.runExclusive(async () => {
            const { lastSeenStamp } = core.checkpoint.value;
            const isUnblocked = (edit: IQueuedEdit): boolean =>
                edit.error !== null &&
                isMissingRecordError(edit.error) &&
                listRequiredKeys(edit).every((key) => core.isOnServer(key));
            if (this.retriedAtStamp !== lastSeenStamp && this.listEdits().some(isUnblocked)) {
                await core.retryRefusedEdits(isUnblocked);
                this.retriedAtStamp = lastSeenStamp;
            }
        });
    }

    /** Removes a refused edit and the edits that wait for it. A pending edit stays, since it may have been applied. */
    discardEdit(editId: string): Promise<void> {
        return this.core.runExclusive(async () => {
            const refusedEdit = this.listEdits().find((edit) => edit.editId === editId && edit.error);
            if (refusedEdit) {
                await this.core.removeEdits(this.listDependentEdits(editId));
                await this.core.removeEdits([refusedEdit]);
            }
        });
    }

    discardUnreadableEdits(): Promise<void> {
        return this.core.runExclusive(async () => {
            await this.core.queue.discardUnreadableEdits();
            this.core.emitChanges();
        });
    }

    /** After a restore, moves the sent log to the front of the queue. Otherwise does nothing. */
    replaySentEditsIfPending(): Promise<void> {
        const { core } = this;
        return core.runExclusive(async () => {
            if (!core.checkpoint.value.isReplayPending) {
                return;
            }
            // Every device that has received an erasure replays it, so that a restore does not undo it.
            const erasures = core.index
                .listRecords('patientErasures')
                .map(({ id, patientId }) => buildCreate('patientErasures', id, { patientId }));
            const queuedIds = new Set(this.listEdits().map(({ editId }) => editId));
            const erasedPatientIds = core.getErasedPatientIds();
            const sentEdits = (await core.sentLog.readEdits()).filter(
                ({ editId, table, rootId }) => !queuedIds.has(editId) && !isErased(table, rootId, erasedPatientIds),
            );
            const edits = [...core.buildEdits(erasures), ...sentEdits];

            await core.checkpoint.flush();
            await core.queue.prepend(edits);
            core.cache.refreshOverlays(edits);
            core.emitChanges();
            await core.sentLog.clear();
            core.checkpoint.update({ isReplayPending: false });
            await core.checkpoint.flush();
        });
    }

    removeExpiredSentEdits(): Promise<void> {
        return this.core.runExclusive(() => this.core.sentLog.removeExpired(this.core.checkpoint.value.lastSeenStamp));
    }

    private findDependents(isBlocking: (edit: IQueuedEdit) => boolean): Set<IQueuedEdit> {
        return findDependentEdits(this.listEdits(), isBlocking, (key) => this.core.isOnServer(key));
    }

    /** An edit that failed only because an earlier one was refused stays pending and waits for it. */
    private async markRefused(errorsByEditId: Map<string, IApiError>): Promise<void> {
        if (errorsByEditId.size > 0) {
            const waitingEdits = this.findDependents(
                ({ editId, error }) => error !== null || errorsByEditId.has(editId),
            );
            const refusals = this.listEdits().flatMap((edit): [string, IQueuedEdit][] => {
                const error = errorsByEditId.get(edit.editId);
                return error && !waitingEdits.has(edit) ? [[edit.editId, { ...edit, error }]] : [];
            });
            await this.core.replaceEdits(new Map(refusals));
        }
        await this.core.correctRefusedEdits();
    }
}
