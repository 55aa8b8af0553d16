// The rows that one push reads and changes, held in memory so that the merge itself does no I/O.

import type { IFieldVersion } from '@/domain/sync/fieldVersions';
import { ERASABLE_TABLES, type IRecordKey } from '@/domain/sync/tableGraph';
import type { TTableName, TUntypedRecord } from '@/domain/tables';

const MICROSECONDS_PER_MILLISECOND = 1_000;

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
    private readonly rowsByTable = new Map<TTableName, Map<string, ISyncedRow>>();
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

    getRow({ table, id }: IRecordKey): ISyncedRow | undefined {
        return this.rowsByTable.get(table)?.get(id);
    }

    listRows(table: TTableName): ISyncedRow[] {
        return [...(this.rowsByTable.get(table)?.values() ?? [])];
    }

    listChangedRows(): ISyncedRow[] {
        return [...this.rowsByTable.keys()]
            .flatMap((table) => this.listRows(table))
            .filter(({ record }) => record.stamp >= this.firstStamp);
    }

    setRow(row: ISyncedRow): void {
        const rows = this.rowsByTable.get(row.table) ?? new Map<string, ISyncedRow>();
        this.rowsByTable.set(row.table, rows.set(row.record.id, row));
        if (row.table === 'patientErasures') {
            this.erasePatient(row.record.patientId as string);
        }
    }

    removeRow({ table, id }: IRecordKey): void {
        this.rowsByTable.get(table)?.delete(id);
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
