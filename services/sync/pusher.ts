// Sends queued edits in batches that are bounded in count and in bytes.

import type { IApiError } from '@/domain/api/errors';
import type { IEdit, IPushResponse } from '@/domain/api/sync';
import { MAX_PUSH_BYTES, MAX_PUSH_EDIT_COUNT } from '@/domain/limits';
import { ApiError } from '@/services/api/apiError';
import type { ISyncApi } from '@/services/api/syncApi';
import type { IClock } from '@/services/platform/types';
import type { ILocalStore } from '@/services/records/localStore';
import type { IQueuedEdit } from '@/services/records/types';
import { AdaptiveLimit } from '@/services/sync/adaptiveLimit';
import { toSyncFailure } from '@/services/sync/syncFailure';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so the body stays within its limit. */
const MAX_BATCH_LENGTH = MAX_PUSH_BYTES / 4;
/** The statuses that can refuse a request for its body, each with the code for a response that has none. */
const BODY_REFUSAL_CODES = new Map<number | null, string>([
    [400, 'invalid_edit'],
    [403, 'blocked'],
    [413, 'payload_too_large'],
    [422, 'invalid_edit'],
]);

function toSentEdit(queuedEdit: IQueuedEdit, restoreSequence: number): IEdit {
    const { editId, table, id, updatedAt, base, fields, ifAbsent, origin, receipt } = queuedEdit;
    const baseDigests = origin.sequence < restoreSequence ? queuedEdit.baseDigests : undefined;
    return { editId, table, id, updatedAt, base, fields, ifAbsent, origin, receipt, baseDigests };
}

function selectBatch(queuedEdits: IQueuedEdit[], restoreSequence: number): IEdit[] {
    const edits: IEdit[] = [];
    let batchLength = 0;
    for (const queuedEdit of queuedEdits) {
        const edit = toSentEdit(queuedEdit, restoreSequence);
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
        const { restoreSequence = 0 } = inbox.getCheckpoint();
        const edits = selectBatch(outbox.listSendableEdits().slice(0, this.batchLimit.value), restoreSequence);
        if (edits.length === 0) {
            return false;
        }
        try {
            await outbox.applyResponse(await this.sendEdits(edits, signal));
            this.batchLimit.recordSuccess();
        } catch (error) {
            if (['timeout', 'server'].includes(toSyncFailure(error))) {
                this.batchLimit.recordFailure(edits.length);
            }
            const refusal = await this.findBodyRefusal(error, signal);
            if (!refusal) {
                throw error;
            }
            // A refused batch is halved until the edit at fault is alone.
            if (edits.length === 1) {
                await outbox.refuseEdit(edits[0].editId, refusal);
            }
        }
        return true;
    }

    private sendEdits(edits: IEdit[], signal: AbortSignal): Promise<IPushResponse> {
        const sentAt = this.clock.getNow().toISOString();
        const lastSeen = this.store.inbox.getCheckpoint().lastSeenStamp;
        return this.api.pushEdits({ sentAt, edits, lastSeen }, signal);
    }

    private async findBodyRefusal(error: unknown, signal: AbortSignal): Promise<IApiError | null> {
        if (!(error instanceof ApiError)) {
            return null;
        }
        if (error.status === 403) {
            // A firewall objects either to a text in the body or to every request. In the second case this rejects.
            await this.sendEdits([], signal);
        }
        const code = BODY_REFUSAL_CODES.get(error.status);
        return code ? (error.detail ?? { code, message: error.message }) : null;
    }
}
