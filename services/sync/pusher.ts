// Sends queued edits in batches that are bounded in count and in bytes.

import type { IEdit } from '@/domain/api/sync';
import { MAX_PUSH_BYTES, MAX_PUSH_EDIT_COUNT } from '@/domain/limits';
import { type ApiError, hasStatus } from '@/services/api/apiError';
import type { ISyncApi } from '@/services/api/syncApi';
import type { IClock } from '@/services/platform/types';
import type { ILocalStore } from '@/services/records/localStore';
import type { IQueuedEdit } from '@/services/records/types';
import { AdaptiveLimit } from '@/services/sync/adaptiveLimit';
import { toSyncFailure } from '@/services/sync/syncFailure';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so the body stays within its limit. */
const MAX_BATCH_LENGTH = MAX_PUSH_BYTES / 4;
const BODY_REFUSAL_STATUSES = [400, 413, 422];

function isBodyRefusal(error: unknown): error is ApiError {
    return BODY_REFUSAL_STATUSES.some((status) => hasStatus(error, status));
}

function selectBatch(queuedEdits: IQueuedEdit[], maxEditCount: number): IEdit[] {
    const edits: IEdit[] = [];
    let batchLength = 0;
    for (const { editId, table, id, updatedAt, base, fields, ifAbsent, origin, receipt } of queuedEdits.slice(
        0,
        maxEditCount,
    )) {
        const edit = { editId, table, id, updatedAt, base, fields, ifAbsent, origin, receipt };
        batchLength += JSON.stringify(edit).length;
        if (edits.length > 0 && batchLength > MAX_BATCH_LENGTH) {
            break;
        }
        edits.push(edit);
    }
    return edits;
}

export class Pusher {
    private readonly batchLimit = new AdaptiveLimit(MAX_PUSH_EDIT_COUNT);

    constructor(
        private readonly store: ILocalStore,
        private readonly api: ISyncApi,
        private readonly clock: IClock,
    ) {}

    /** Sends one batch. Returns false when there is nothing to send. */
    async pushBatch(signal: AbortSignal): Promise<boolean> {
        const { outbox, inbox } = this.store;
        const edits = selectBatch(outbox.listSendableEdits(), this.batchLimit.value);
        if (edits.length === 0) {
            return false;
        }
        try {
            const sentAt = this.clock.getNow().toISOString();
            const lastSeen = inbox.getCheckpoint().lastSeenStamp;
            await outbox.applyResponse(await this.api.pushEdits({ sentAt, edits, lastSeen }, signal));
            this.batchLimit.recordSuccess();
        } catch (error) {
            if (['timeout', 'server'].includes(toSyncFailure(error))) {
                this.batchLimit.recordFailure(edits.length);
            }
            if (!isBodyRefusal(error)) {
                throw error;
            }
            // A refused batch is halved until the edit at fault is alone.
            if (edits.length === 1) {
                await outbox.refuseEdit(
                    edits[0].editId,
                    error.detail ?? { code: 'invalid_edit', message: error.message },
                );
            }
        }
        return true;
    }
}
