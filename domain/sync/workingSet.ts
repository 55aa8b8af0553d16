// The rows that one push reads and changes, held in memory so that the merge itself does no I/O.

import { MICROSECONDS_PER_MILLISECOND } from '@/domain/durations';
import type { IFieldVersion } from '@/domain/sync/fieldVersions';
import { RecordMap } from '@/domain/sync/recordMap';
import { ERASABLE_TABLES, type IRecordKey } from '@/domain/sync/tableGraph';
import { TABLE_NAMES, type TTableName, type TUntypedRecord } from '@/domain/tables';

export interface ISyncedRow {
    table: TTableName;
    record: TUntypedRecord & { stamp: number };
    versions: IFieldVersion[];
}

/** The stamps that one push issued, both ends included. */
export interface IStampRange {
    firstStamp: number;
    lastStamp: number;
}

export class WorkingSet {
    readonly erasedPatientIds = new Set<string>();
    private readonly rows = new RecordMap<ISyncedRow>();
    private readonly firstStamp: number;
    private nextStamp: number;

    constructor(lastStamp: number, now: Date) {
        this.firstStamp = Math.max(now.getTime() * MICROSECONDS_PER_MILLISECOND, lastStamp + 1);
        this.nextStamp = this.firstStamp;
    }

    issueStamp(): number {
        this.nextStamp += 1;
        return this.nextStamp - 1;
    }

    getIssuedRange(): IStampRange | null {
        return this.nextStamp > this.firstStamp ? { firstStamp: this.firstStamp, lastStamp: this.nextStamp - 1 } : null;
    }

    getRow(key: IRecordKey): ISyncedRow | undefined {
        return this.rows.get(key);
    }

    listRows(table: TTableName): ISyncedRow[] {
        return this.rows.listValues(table);
    }

    listChangedRows(): ISyncedRow[] {
        return TABLE_NAMES.flatMap((table) => this.listRows(table)).filter(
            ({ record }) => record.stamp >= this.firstStamp,
        );
    }

    setRow(row: ISyncedRow): void {
        this.rows.set({ table: row.table, id: row.record.id }, row);
        if (row.table === 'patientErasures') {
            this.erasePatient(row.record.patientId as string);
        }
    }

    removeRow(key: IRecordKey): void {
        this.rows.delete(key);
    }

    private erasePatient(patientId: string): void {
        this.erasedPatientIds.add(patientId);
        for (const { table, record } of ERASABLE_TABLES.flatMap((name) => this.listRows(name))) {
            if (record.rootId === patientId) {
                this.removeRow({ table, id: record.id });
            }
        }
    }
}
