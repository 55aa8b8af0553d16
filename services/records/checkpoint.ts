// How far this device has synced, and the identity under which it edits.

import { getTable, TABLE_NAMES } from '@/domain/tables';
import type { TStorageTier } from '@/domain/tables/defineTable';
import type { EncryptedValues } from '@/services/records/encryptedValues';
import { CHECKPOINT_KEY, FORMAT_KEY } from '@/services/records/storageFormat';

/** Changes when an update of the app adds a table or a field. */
export const SCHEMA_SIGNATURE = TABLE_NAMES.map(
    (table) => `${table}:${Object.keys(getTable(table).fields).join()}`,
).join(';');

export interface ICheckpoint {
    deviceId: string;
    /** Above the sequence number of every edit that has left the queue. */
    nextSequence: number;
    schemaSignature: string;
    /** The `since` of each tier's next pull. */
    cursors: Record<TStorageTier, number>;
    /** The tiers that have been pulled to their end at least once. */
    pulledTiers: TStorageTier[];
    /** The latest stamp that the server has reported. A server that has not issued it has been restored. */
    lastSeenStamp: number;
    lastSyncedAt: string | null;
    /** The stored records are being replaced by a pull from 0. */
    isResyncing: boolean;
    /** The sent log must be queued again before anything else is sent. */
    isReplayPending: boolean;
    /** Edits with a lower sequence number were made before the latest restore. Absent when there has been none. */
    restoreSequence?: number;
}

export class CheckpointStore {
    private checkpoint: ICheckpoint;
    /** Changes that must not be stored before the records that they describe. */
    private stagedChanges: Partial<ICheckpoint> | null = null;
    private isDirty = true;
    private isFormatStored = false;

    constructor(
        private readonly values: EncryptedValues,
        deviceId: string,
    ) {
        this.checkpoint = {
            deviceId,
            nextSequence: 0,
            schemaSignature: SCHEMA_SIGNATURE,
            cursors: { summary: 0, bulk: 0 },
            pulledTiers: [],
            lastSeenStamp: 0,
            lastSyncedAt: null,
            isResyncing: false,
            isReplayPending: false,
        };
    }

    async load(): Promise<'loaded' | 'missing' | 'unreadable'> {
        const { entries, unreadableKeys } = await this.values.readByPrefix<ICheckpoint>(CHECKPOINT_KEY);
        if (entries.length === 0) {
            return unreadableKeys.length > 0 ? 'unreadable' : 'missing';
        }
        [[, this.checkpoint]] = entries;
        this.isDirty = false;
        this.isFormatStored = true;
        return 'loaded';
    }

    get value(): Readonly<ICheckpoint> {
        return { ...this.checkpoint, ...this.stagedChanges };
    }

    /** Changes the checkpoint in memory. `flush` stores it. */
    update(changes: Partial<ICheckpoint>): void {
        this.checkpoint = { ...this.checkpoint, ...changes };
        this.isDirty = true;
    }

    /** Changes `value`, but not what `flush` stores until `commitStaged` is called. */
    stage(changes: Partial<ICheckpoint>): void {
        this.stagedChanges = { ...this.stagedChanges, ...changes };
    }

    commitStaged(): void {
        if (this.stagedChanges) {
            this.update(this.stagedChanges);
            this.discardStaged();
        }
    }

    discardStaged(): void {
        this.stagedChanges = null;
    }

    async flush(): Promise<void> {
        if (!this.isFormatStored) {
            await this.values.writeMany([[FORMAT_KEY, null]]);
            this.isFormatStored = true;
        }
        if (this.isDirty) {
            await this.values.writeMany([[CHECKPOINT_KEY, this.checkpoint]]);
            this.isDirty = false;
        }
    }
}
