// The device's copy of the server's records, stored under `<tier>/<table>/<shard>`.
// The index holds each of them directly, unless queued edits overlay it.

import type { TRecordsByTable } from '@/domain/api/sync';
import { RecordMap } from '@/domain/sync/recordMap';
import { ERASABLE_TABLES, listDistinctKeys, listTablesOfTier, type IRecordKey } from '@/domain/sync/tableGraph';
import { getTable, isTableName, TABLE_NAMES, type TTableName, type TUntypedRecord } from '@/domain/tables';
import type { EditQueue } from '@/services/records/editQueue';
import type { EncryptedValues, IReadResult } from '@/services/records/encryptedValues';
import { overlayEdits } from '@/services/records/overlayEdits';
import type { RecordIndex } from '@/services/records/recordIndex';
import { runInBatches } from '@/services/records/runInBatches';
import { decodeShard, encodeShard, type IEncodedShard } from '@/services/records/shardEncoding';
import { getShard } from '@/services/records/storageFormat';
import type { IQueuedEdit } from '@/services/records/types';

/** In shards. */
const BULK_READ_BATCHING = { batchSize: 8, concurrency: 1 };
const WRITE_BATCHING = { batchSize: 16, concurrency: 3 };

interface ILoadCounts {
    valueCount: number;
    unreadableCount: number;
}

function parseKey(key: string): { table: string; shard: number } {
    const [, table, shard] = key.split('/');
    return { table, shard: Number(shard) };
}

/** Lists the tables of `recordsByTable` that this version of the app knows. */
export function listKnownTables(recordsByTable: TRecordsByTable): [TTableName, TUntypedRecord[]][] {
    return Object.entries(recordsByTable).filter((entry): entry is [TTableName, TUntypedRecord[]] =>
        isTableName(entry[0]),
    );
}

export class RecordCache {
    /** The server's version of each record that has queued edits. Undefined when the server has sent none. */
    private readonly overlaidRecords = new RecordMap<TUntypedRecord | undefined>();
    /** During a resync, the records that the server has not sent again. */
    private readonly staleRecords = new Map<TUntypedRecord, TTableName>();
    private readonly dirtyKeys = new Set<string>();

    constructor(
        private readonly values: EncryptedValues,
        private readonly index: RecordIndex,
        private readonly queue: EditQueue,
        private readonly ownerId: string,
    ) {}

    /** Home waits for this tier, so its tables are read at once. The index must be empty. */
    async loadSummaryTier(): Promise<ILoadCounts> {
        const counts = { valueCount: 0, unreadableCount: 0 };
        const loads = listTablesOfTier('summary').map(async (table) => {
            const result = await this.values.readByPrefix<IEncodedShard>(`summary/${table}/`);
            result.entries.forEach(([, shard]) => this.index.addRecords(table, decodeShard(shard)));
            this.countValues(result, counts);
        });
        await Promise.all(loads);
        return counts;
    }

    /** This tier loads while the clinician taps, so it is read in small batches. */
    async loadBulkTier(): Promise<ILoadCounts> {
        const counts = { valueCount: 0, unreadableCount: 0 };
        await runInBatches(await this.values.listKeys('bulk/'), BULK_READ_BATCHING, async (keys) => {
            const result = await this.values.readMany<IEncodedShard>(keys);
            for (const [key, shard] of result.entries) {
                const { table } = parseKey(key);
                if (isTableName(table)) {
                    decodeShard(shard).forEach((record) => this.setServerRecord(table, record));
                }
            }
            this.countValues(result, counts);
        });
        return counts;
    }

    getServerRecord(key: IRecordKey): TUntypedRecord | undefined {
        return this.overlaidRecords.has(key) ? this.overlaidRecords.get(key) : this.index.getRecord(key.table, key.id);
    }

    /** Takes a record from a response. The stored object stays when its stamp is the same. */
    receiveRecord(table: TTableName, record: TUntypedRecord): void {
        const storedRecord = this.getServerRecord({ table, id: record.id });
        if (storedRecord) {
            if (!this.staleRecords.delete(storedRecord) && storedRecord.stamp === record.stamp) {
                return;
            }
            this.markDirty(table, storedRecord.rootId);
        }
        this.markDirty(table, record.rootId);
        this.setServerRecord(table, record);
    }

    /** Recomputes the records of `edits`, which have entered or left the queue or changed in it. */
    refreshOverlays(edits: readonly IQueuedEdit[]): void {
        for (const edit of listDistinctKeys(edits)) {
            this.updateIndex(edit, this.getServerRecord(edit));
            this.index.markChanged(edit.table, edit.rootId);
        }
    }

    markAllStale(): void {
        for (const table of TABLE_NAMES) {
            this.toServerRecords(table, this.index.listRecords(table, { includeDeleted: true })).forEach((record) =>
                this.staleRecords.set(record, table),
            );
        }
    }

    removeStaleRecords(): void {
        this.staleRecords.forEach((table, record) => this.removeServerRecord(table, record));
    }

    removePatient(patientId: string): void {
        for (const table of ERASABLE_TABLES) {
            this.listServerRecords(table, patientId).forEach((record) => this.removeServerRecord(table, record));
            this.markDirty(table, patientId);
        }
    }

    /** Stores every shard that has changed. After a failure, the next call retries them. */
    async flush(): Promise<void> {
        await runInBatches([...this.dirtyKeys], WRITE_BATCHING, async (keys) => {
            const entries = keys.map((key): [string, TUntypedRecord[]] => [key, this.listShardRecords(key)]);
            await this.values.removeMany(entries.filter(([, records]) => records.length === 0).map(([key]) => key));
            await this.values.writeMany(
                entries
                    .filter(([, records]) => records.length > 0)
                    .map(([key, records]) => [key, encodeShard(records)]),
            );
        });
        this.dirtyKeys.clear();
    }

    private countValues({ entries, unreadableKeys }: IReadResult<IEncodedShard>, counts: ILoadCounts): void {
        unreadableKeys.forEach((key) => this.dirtyKeys.add(key));
        counts.valueCount += entries.length;
        counts.unreadableCount += unreadableKeys.length;
    }

    private listShardRecords(key: string): TUntypedRecord[] {
        const { table, shard } = parseKey(key);
        if (!isTableName(table)) {
            return [];
        }
        const rootIds = this.index.listRootIdsOfShard(getTable(table).tier, shard);
        return rootIds.flatMap((rootId) => this.listServerRecords(table, rootId));
    }

    private listServerRecords(table: TTableName, rootId: string): TUntypedRecord[] {
        return this.toServerRecords(table, this.index.listByRoot(table, rootId, { includeDeleted: true }));
    }

    private toServerRecords(table: TTableName, records: TUntypedRecord[]): TUntypedRecord[] {
        return records
            .map((record) => {
                const key = { table, id: record.id };
                return this.overlaidRecords.has(key) ? this.overlaidRecords.get(key) : record;
            })
            .filter((record) => record !== undefined);
    }

    private markDirty(table: TTableName, rootId: string): void {
        const { tier } = getTable(table);
        this.dirtyKeys.add(`${tier}/${table}/${getShard(tier, rootId)}`);
    }

    private removeServerRecord(table: TTableName, record: TUntypedRecord): void {
        this.staleRecords.delete(record);
        this.markDirty(table, record.rootId);
        this.updateIndex({ table, id: record.id }, undefined);
    }

    private setServerRecord(table: TTableName, record: TUntypedRecord): void {
        const key = { table, id: record.id };
        if (this.overlaidRecords.has(key)) {
            this.updateIndex(key, record);
        } else {
            this.index.setRecord(table, record);
        }
    }

    private updateIndex(key: IRecordKey, serverRecord: TUntypedRecord | undefined): void {
        const edits = this.queue.listByRecord(key);
        if (edits.length > 0) {
            this.overlaidRecords.set(key, serverRecord);
        } else {
            this.overlaidRecords.delete(key);
        }
        const record = overlayEdits(serverRecord, edits, this.ownerId);
        if (record) {
            this.index.setRecord(key.table, record);
        } else {
            this.index.removeRecord(key.table, key.id);
        }
    }
}
