// The stored form of a shard's records. Each field name and each distinct value is written once, which leaves less to
// decrypt and parse, and lets the loaded records share their repeated strings.

import { buildRecords } from '@/domain/sync/recordColumns';
import type { TUntypedRecord } from '@/domain/tables';

/** The value index of a field that a record lacks. Records pulled before the server gained a field lack it. */
const ABSENT_INDEX = -1;

export interface IEncodedShard {
    values: unknown[];
    /** For each field, one index into `values` per record. */
    columns: Record<string, number[]>;
}

/** Assigns each distinct value an index. Arrays and objects are distinct when their JSON is. */
class ValueTable {
    readonly values: unknown[] = [];
    private readonly indexesByPrimitive = new Map<unknown, number>();
    private readonly indexesByJson = new Map<unknown, number>();

    getIndex(value: unknown): number {
        const isPrimitive = typeof value !== 'object' || value === null;
        const indexes = isPrimitive ? this.indexesByPrimitive : this.indexesByJson;
        const key = isPrimitive ? value : JSON.stringify(value);
        let index = indexes.get(key);
        if (index === undefined) {
            index = this.values.push(value) - 1;
            indexes.set(key, index);
        }
        return index;
    }
}

export function encodeShard(records: TUntypedRecord[]): IEncodedShard {
    const valueTable = new ValueTable();
    const columns: IEncodedShard['columns'] = {};
    records.forEach((record, recordIndex) => {
        for (const field in record) {
            const column = (columns[field] ??= new Array<number>(records.length).fill(ABSENT_INDEX));
            // Adjacent records share their owner and root, and comparing a string is cheaper than hashing it.
            const isRepeated = recordIndex > 0 && record[field] === records[recordIndex - 1][field];
            column[recordIndex] = isRepeated ? column[recordIndex - 1] : valueTable.getIndex(record[field]);
        }
    });
    return { values: valueTable.values, columns };
}

export function decodeShard({ values, columns }: IEncodedShard): TUntypedRecord[] {
    return buildRecords(columns, (index) => (index === ABSENT_INDEX ? undefined : values[index]));
}
