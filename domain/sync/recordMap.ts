// A map keyed by table and record id. Nesting avoids building a string for each lookup.

import type { IRecordKey } from '@/domain/sync/tableGraph';
import type { TTableName } from '@/domain/tables';

export class RecordMap<TValue> {
    private readonly valuesByTable = new Map<TTableName, Map<string, TValue>>();

    get({ table, id }: IRecordKey): TValue | undefined {
        return this.valuesByTable.get(table)?.get(id);
    }

    has({ table, id }: IRecordKey): boolean {
        return this.valuesByTable.get(table)?.has(id) ?? false;
    }

    set({ table, id }: IRecordKey, value: TValue): void {
        const values = this.valuesByTable.get(table) ?? new Map<string, TValue>();
        this.valuesByTable.set(table, values.set(id, value));
    }

    delete({ table, id }: IRecordKey): void {
        this.valuesByTable.get(table)?.delete(id);
    }

    clear(): void {
        this.valuesByTable.clear();
    }

    listValues(table: TTableName): TValue[] {
        return [...(this.valuesByTable.get(table)?.values() ?? [])];
    }
}
