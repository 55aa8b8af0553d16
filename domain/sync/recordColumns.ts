// One table's records as columns, which name each field once.

import type { TUntypedRecord } from '@/domain/tables';

/** For each field, its value in every record. Undefined means that the record lacks the field. */
export type TRecordColumns = Record<string, unknown[]>;

export function buildRecords(columns: TRecordColumns): TUntypedRecord[] {
    // Copying `columns` allocates every field at once, which is faster than adding them one by one.
    const records = columns.id.map((): Record<string, unknown> => ({ ...columns }));
    for (const [field, values] of Object.entries(columns)) {
        for (let index = 0; index < records.length; index += 1) {
            if (values[index] === undefined) {
                delete records[index][field];
            } else {
                records[index][field] = values[index];
            }
        }
    }
    return records as TUntypedRecord[];
}
