// A field group is the unit of an edit and of a merge. A field that is in no declared group is a group of one.

import { getTable, type TTableName, type TUntypedFields } from '@/domain/tables';

/** Lists the groups that contain at least one of `fieldNames`. */
export function listFieldGroups(table: TTableName, fieldNames: string[]): string[][] {
    const { fieldGroups } = getTable(table);
    return [...new Set(fieldNames.map((field) => fieldGroups.find((group) => group.includes(field)) ?? [field]))];
}

export function pickFields(source: TUntypedFields, fieldNames: string[]): TUntypedFields {
    return Object.fromEntries(fieldNames.map((field) => [field, source[field]]));
}
