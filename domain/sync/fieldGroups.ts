// A field group is the unit of an edit and of a merge. A field that is in no declared group is a group of one.

import { getTable, type TTableName, type TUntypedFields } from '@/domain/tables';

/** Lists the groups that contain at least one of `fieldNames`. */
export function listFieldGroups(table: TTableName, fieldNames: string[]): string[][] {
    const { fieldGroups } = getTable(table);
    return [...new Set(fieldNames.map((field) => fieldGroups.find((group) => group.includes(field)) ?? [field]))];
}

export function pickFields<TValue>(source: Record<string, TValue>, fieldNames: string[]): Record<string, TValue> {
    const fields: Record<string, TValue> = {};
    for (const field of fieldNames) {
        fields[field] = source[field];
    }
    return fields;
}

/** Later sources win. In V8, a spread that then gains keys is many times slower and gives each result its own shape. */
export function combineFields<TResult = TUntypedFields>(...sources: object[]): TResult {
    return Object.assign({}, ...sources) as TResult;
}
