// One table's records as columns, which name each field once.

import type { TUntypedRecord } from '@/domain/tables';

/** For each field, one cell for every record. */
export type TRecordColumns<TCell = unknown> = Record<string, TCell[]>;

/** A record lacks the fields for whose cell `getValue` returns undefined. */
export function buildRecords<TCell>(
    columns: TRecordColumns<TCell>,
    getValue: (cell: TCell) => unknown = (cell) => cell,
): TUntypedRecord[] {
    return columns.id.map((_idCell, recordIndex) => {
        // Copying `columns` allocates every field at once, which is faster than adding them one by one.
        const record: Record<string, unknown> = { ...columns };
        for (const field in columns) {
            const value = getValue(columns[field][recordIndex]);
            if (value === undefined) {
                delete record[field];
            } else {
                record[field] = value;
            }
        }
        return record as TUntypedRecord;
    });
}
