// The records that screens see, indexed by table and by root, with a version for each.

import type { IListOptions, IRecordReader } from '@/domain/records';
import { getRootTable } from '@/domain/sync/tableGraph';
import { isTableName, TABLE_NAMES, type TRecord, type TTableName, type TUntypedRecord } from '@/domain/tables';
import type { TStorageTier } from '@/domain/tables/defineTable';
import { getShard } from '@/services/records/storageFormat';
import type { IRecordScope, IStoreEvent } from '@/services/records/types';

interface ITableEntry {
    version: number;
    records: Map<string, TUntypedRecord>;
    /** Loaded records that enter `records` at the first lookup by id, which Home makes in few tables. */
    unmappedRecords: TUntypedRecord[];
    /** Listing a table tests each record's root against this set, which is much smaller than `records`. */
    deletedIds: Set<string>;
}

/** The records of one table under one root. Most groups hold a few, for which an array is cheaper than a map. */
interface IRecordGroup {
    version: number;
    records: TUntypedRecord[];
}

interface IRootEntry {
    version: number;
    groups: Partial<Record<TTableName, IRecordGroup>>;
}

/** Shared by all indexes, so that a value cached for one index never matches a version of another. */
let latestVersion = 0;

function createTableEntry(): ITableEntry {
    return { version: 0, records: new Map(), unmappedRecords: [], deletedIds: new Set() };
}

export class RecordIndex implements IRecordReader {
    private readonly tables = Object.fromEntries(TABLE_NAMES.map((table) => [table, createTableEntry()])) as Record<
        TTableName,
        ITableEntry
    >;
    private readonly roots = new Map<string, IRootEntry>();
    private readonly rootIdsByShard: Record<TStorageTier, Partial<Record<number, string[]>>> = {
        summary: {},
        bulk: {},
    };
    private event = { tables: new Set<TTableName>(), rootIds: new Set<string>() };

    getRecord<TName extends TTableName>(table: TName, id: string): TRecord<TName> | undefined {
        return this.getTableEntry(table).records.get(id) as TRecord<TName> | undefined;
    }

    listRecords<TName extends TTableName>(table: TName, options?: IListOptions): TRecord<TName>[] {
        const records = [...this.tables[table].records.values()].concat(this.tables[table].unmappedRecords);
        if (options?.includeDeleted) {
            return records as TRecord<TName>[];
        }
        const rootTable = getRootTable(table);
        return records.filter(
            (record) => !record.deleted && !this.isRootDeleted(rootTable, record),
        ) as TRecord<TName>[];
    }

    listByRoot<TName extends TTableName>(table: TName, rootId: string, options?: IListOptions): TRecord<TName>[] {
        const records = this.roots.get(rootId)?.groups[table]?.records ?? [];
        return (options?.includeDeleted ? [...records] : records.filter(({ deleted }) => !deleted)) as TRecord<TName>[];
    }

    listRootIdsOfShard(tier: TStorageTier, shard: number): readonly string[] {
        return this.rootIdsByShard[tier][shard] ?? [];
    }

    getRootVersion(rootId: string): number {
        return this.roots.get(rootId)?.version ?? 0;
    }

    getVersion({ tables = TABLE_NAMES, rootId }: IRecordScope): number {
        const groups = rootId === undefined ? this.tables : this.roots.get(rootId)?.groups;
        return Math.max(0, ...tables.map((table) => groups?.[table]?.version ?? 0));
    }

    /** Adds `records`, none of which the index holds yet. */
    addRecords(table: TTableName, records: TUntypedRecord[]): void {
        const { unmappedRecords, deletedIds } = this.tables[table];
        let group: IRecordGroup | undefined;
        for (const record of records) {
            if (group?.records[0].rootId !== record.rootId) {
                group = this.markChanged(table, record.rootId);
            }
            group.records.push(record);
            unmappedRecords.push(record);
            if (record.deleted) {
                deletedIds.add(record.id);
            }
        }
    }

    setRecord(table: TTableName, record: TUntypedRecord): void {
        const { records, deletedIds } = this.getTableEntry(table);
        const previousRecord = records.get(record.id);
        if (previousRecord && previousRecord.rootId !== record.rootId) {
            this.removeRecord(table, record.id);
        }
        records.set(record.id, record);
        if (record.deleted) {
            deletedIds.add(record.id);
        } else if (previousRecord) {
            deletedIds.delete(record.id);
        }
        const group = this.markChanged(table, record.rootId);
        if (previousRecord?.rootId === record.rootId) {
            group.records[group.records.indexOf(previousRecord)] = record;
        } else {
            group.records.push(record);
        }
    }

    removeRecord(table: TTableName, id: string): void {
        const record = this.getRecord(table, id);
        if (record) {
            this.tables[table].records.delete(id);
            this.tables[table].deletedIds.delete(id);
            const group = this.markChanged(table, record.rootId);
            group.records.splice(group.records.indexOf(record), 1);
        }
    }

    /** Advances the versions of `table` and `rootId`, adds both to the next event, and returns their records. */
    markChanged(table: TTableName, rootId: string): IRecordGroup {
        let root = this.roots.get(rootId);
        if (!root) {
            root = { version: 0, groups: {} };
            this.roots.set(rootId, root);
            (this.rootIdsByShard.summary[getShard('summary', rootId)] ??= []).push(rootId);
            (this.rootIdsByShard.bulk[getShard('bulk', rootId)] ??= []).push(rootId);
        }
        const group = (root.groups[table] ??= { version: 0, records: [] });
        latestVersion += 1;
        group.version = latestVersion;
        root.version = latestVersion;
        this.tables[table].version = latestVersion;
        this.event.tables.add(table);
        this.event.rootIds.add(rootId);
        return group;
    }

    /** Returns what has changed since the previous call. */
    takeEvent(): IStoreEvent {
        const { event } = this;
        this.event = { tables: new Set(), rootIds: new Set() };
        return event;
    }

    /** Returns the entry of `table` with every record in `records`. */
    private getTableEntry(table: TTableName): ITableEntry {
        const entry = this.tables[table];
        if (entry.unmappedRecords.length > 0) {
            entry.unmappedRecords.splice(0).forEach((record) => entry.records.set(record.id, record));
        }
        return entry;
    }

    private isRootDeleted(rootTable: TTableName, record: TUntypedRecord): boolean {
        // A conflict has the root of the record that it is about.
        const conflictTable = rootTable === 'conflicts' ? String(record.table) : null;
        const table = conflictTable && isTableName(conflictTable) ? getRootTable(conflictTable) : rootTable;
        return this.tables[table].deletedIds.has(record.rootId);
    }
}
