// The parts of one clinician's store, how they are loaded, and the lock under which they change.

import pLimit from 'p-limit';

import type { IChange } from '@/domain/records';
import { isErased, listDistinctKeys, type IRecordKey } from '@/domain/sync/tableGraph';
import type { TStorageTier } from '@/domain/tables/defineTable';
import type { ICipher, IClock, IKeyValueStorage } from '@/services/platform/types';
import { buildEdits } from '@/services/records/buildEdits';
import { CheckpointStore, SCHEMA_SIGNATURE } from '@/services/records/checkpoint';
import { EditQueue, type TEditReplacements } from '@/services/records/editQueue';
import { EncryptedValues, StorageError } from '@/services/records/encryptedValues';
import { Listeners } from '@/services/records/listeners';
import { RecordCache } from '@/services/records/recordCache';
import { RecordIndex } from '@/services/records/recordIndex';
import { findCorrections } from '@/services/records/refusedEdits';
import { SentLog } from '@/services/records/sentLog';
import type { IQueuedEdit, IStoreEvent } from '@/services/records/types';

export interface IStoreOptions {
    ownerId: string;
    storage: IKeyValueStorage<Uint8Array>;
    cipher: ICipher;
    clock: IClock;
    createId: () => string;
}

export class StoreCore {
    readonly index = new RecordIndex();
    readonly changeListeners = new Listeners<IStoreEvent>();
    readonly saveListeners = new Listeners();
    readonly queue: EditQueue;
    readonly cache: RecordCache;
    readonly sentLog: SentLog;
    readonly checkpoint: CheckpointStore;
    private readonly lock = pLimit(1);
    private isBulkLoaded = false;
    private isClosed = false;
    private isCheckpointNew = false;
    private needsResync = false;
    private nextSequence = 0;

    constructor(readonly options: IStoreOptions) {
        const { storage, cipher, createId, ownerId } = options;
        const values = new EncryptedValues(storage, cipher, createId);
        this.queue = new EditQueue(values);
        this.cache = new RecordCache(values, this.index, this.queue, ownerId);
        this.sentLog = new SentLog(values, createId);
        this.checkpoint = new CheckpointStore(values, createId());
    }

    /** Loads what Home needs. It requires no write to succeed, so a full device still opens. */
    async loadSummary(): Promise<void> {
        const [checkpointStatus, , { valueCount, unreadableCount }] = await Promise.all([
            this.checkpoint.load(),
            this.queue.load(),
            this.cache.loadSummaryTier(),
        ]);
        const { isResyncing, schemaSignature, nextSequence } = this.checkpoint.value;
        this.isCheckpointNew = checkpointStatus !== 'loaded';
        this.needsResync = isResyncing || schemaSignature !== SCHEMA_SIGNATURE;
        this.checkLoadedTier(valueCount, unreadableCount);
        if (checkpointStatus === 'unreadable') {
            // Without `lastSeenStamp` a restore would go unnoticed. A replay is harmless if there was none.
            this.checkpoint.update({ isReplayPending: true });
        }
        const edits = this.queue.listEdits();
        this.nextSequence = edits.reduce(
            (sequence, { origin }) => Math.max(sequence, origin.sequence + 1),
            nextSequence,
        );
        this.cache.refreshOverlays(edits);
        this.index.takeEvent();
    }

    /** Runs `task` with every tier loaded and no other task in progress. */
    runExclusive<TResult>(task: () => Promise<TResult> | TResult): Promise<TResult> {
        if (this.isClosed) {
            return Promise.reject(new StorageError('The record store is closed.'));
        }
        return this.lock(async () => {
            if (!this.isBulkLoaded) {
                await this.loadBulk();
            }
            return task();
        });
    }

    /** Refuses new tasks, and resolves once those already accepted have finished. */
    async close(): Promise<void> {
        this.isClosed = true;
        await this.lock(() => undefined);
    }

    emitChanges(): void {
        this.changeListeners.emit(this.index.takeEvent());
    }

    isTierComplete(tier: TStorageTier): boolean {
        return (tier === 'summary' || this.isBulkLoaded) && this.checkpoint.value.pulledTiers.includes(tier);
    }

    isOnServer(key: IRecordKey): boolean {
        return this.cache.getServerRecord(key) !== undefined;
    }

    getErasedPatientIds(): Set<string> {
        return new Set(this.index.listRecords('patientErasures').map(({ patientId }) => patientId));
    }

    getNextSequence(): number {
        return this.nextSequence;
    }

    buildEdits(changes: IChange[]): IQueuedEdit[] {
        const edits = buildEdits(changes, {
            records: this.index,
            now: this.options.clock.getNow(),
            createId: this.options.createId,
            origin: { deviceId: this.checkpoint.value.deviceId, sequence: this.nextSequence },
            erasedPatientIds: this.getErasedPatientIds(),
        });
        this.nextSequence += edits.length;
        return edits;
    }

    /** Applies the later edits of each record to its refused ones. */
    correctRefusedEdits(): Promise<void> {
        const refusedEdits = this.queue.listEdits().filter(({ error }) => error);
        const corrections = listDistinctKeys(refusedEdits).flatMap((key) => [
            ...findCorrections(this.queue.listByRecord(key)),
        ]);
        return this.replaceEdits(new Map(corrections));
    }

    /** Makes the matching refused edits pending again. */
    retryRefusedEdits(isMatch: (edit: IQueuedEdit) => boolean): Promise<void> {
        const edits = this.queue.listEdits().filter((edit) => edit.error && isMatch(edit));
        return this.replaceEdits(new Map(edits.map((edit) => [edit.editId, { ...edit, error: null }])));
    }

    async replaceEdits(replacements: TEditReplacements): Promise<void> {
        if (replacements.size > 0) {
            const replacedEdits = this.queue.listEdits().filter(({ editId }) => replacements.has(editId));
            await this.queue.replace(replacements);
            this.cache.refreshOverlays(replacedEdits);
            this.emitChanges();
        }
    }

    removeEdits(edits: Iterable<IQueuedEdit>): Promise<void> {
        return this.replaceEdits(new Map([...edits].map(({ editId }) => [editId, null])));
    }

    /** Stores `lastSeenStamp`, the changed records and then the cursors, so that none is ahead of the one before. */
    async flushRecords(): Promise<void> {
        await this.checkpoint.flush();
        await this.cache.flush();
        this.checkpoint.commitStaged();
        await this.checkpoint.flush();
    }

    /** Starts a pull from 0, after which the records that it did not bring are removed. */
    beginResync(): void {
        const cursors = { summary: 0, bulk: 0 };
        this.checkpoint.discardStaged();
        this.checkpoint.update({ cursors, isResyncing: true, schemaSignature: SCHEMA_SIGNATURE });
        this.cache.markAllStale();
    }

    /** Removes the records, queued edits and sent edits of `patientIds`. It is idempotent. */
    async erasePatients(patientIds: ReadonlySet<string>): Promise<void> {
        if (patientIds.size === 0) {
            return;
        }
        const isErasedEdit = ({ table, rootId }: IQueuedEdit): boolean => isErased(table, rootId, patientIds);
        patientIds.forEach((patientId) => this.cache.removePatient(patientId));
        this.emitChanges();
        await this.removeEdits(this.queue.listEdits().filter(isErasedEdit));
        await this.sentLog.removeMatching(isErasedEdit);
        await this.flushRecords();
    }

    private checkLoadedTier(valueCount: number, unreadableCount: number): void {
        this.needsResync ||= unreadableCount > 0 || (this.isCheckpointNew && valueCount > 0);
        if (unreadableCount > 0) {
            // This device no longer sees all of its own edits, so new ones must not replace them without a conflict.
            this.checkpoint.update({ deviceId: this.options.createId() });
        }
    }

    private async loadBulk(): Promise<void> {
        const { valueCount, unreadableCount } = await this.cache.loadBulkTier();
        this.checkLoadedTier(valueCount, unreadableCount);
        if (this.needsResync) {
            this.beginResync();
        }
        this.isBulkLoaded = true;
        this.emitChanges();

        const unfinishedIds = [...this.getErasedPatientIds()].filter((id) => this.index.getRootVersion(id) > 0);
        // If this fails, pulling the erasure record repeats it.
        await this.erasePatients(new Set(unfinishedIds)).catch(() => undefined);
    }
}
