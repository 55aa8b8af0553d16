// The stored form of a shard's records. Each field name and each distinct value is written once, which leaves less to
// decrypt and parse, and lets the loaded records share their repeated strings.

import type { TUntypedRecord } from '@/domain/tables';

/** The value index of a field that a record lacks. Records pulled before the server gained a field lack it. */
const ABSENT_INDEX = -1;

export interface IEncodedShard {
    values: unknown[];
    /** For each field, one index into `values` per record. */
    columns: Record<string, number[]>;
}

export function encodeShard(records: TUntypedRecord[]): IEncodedShard {
    const indexesByValue = new Map<unknown, number>();
    const columns: IEncodedShard['columns'] = {};
    records.forEach((record, recordIndex) => {
        for (const field in record) {
            const value = record[field];
            let valueIndex = indexesByValue.get(value);
            if (valueIndex === undefined) {
                valueIndex = indexesByValue.size;
                indexesByValue.set(value, valueIndex);
            }
            const column = (columns[field] ??= new Array<number>(records.length).fill(ABSENT_INDEX));
            column[recordIndex] = valueIndex;
        }
    });
    return { values: [...indexesByValue.keys()], columns };
}

export function decodeShard({ values, columns }: IEncodedShard): TUntypedRecord[] {
    return columns.id.map((_idIndex, recordIndex) => {
        // Copying `columns` allocates every field at once, which is faster than adding them one by one.
        const record: Record<string, unknown> = { ...columns };
        for (const field in columns) {
            const valueIndex = columns[field][recordIndex];
            if (valueIndex === ABSENT_INDEX) {
                delete record[field];
            } else {
                record[field] = values[valueIndex];
            }
        }
        return record as TUntypedRecord;
    });
}
