// How the synced tables relate: record keys, references, roots and tiers.

import { getTable, TABLE_NAMES, type TTableName, type TUntypedFields } from '@/domain/tables';
import type { TStorageTier } from '@/domain/tables/defineTable';

export interface IRecordKey {
    table: TTableName;
    id: string;
}

export interface IReferencedKey extends IRecordKey {
    field: string;
}

export function formatRecordKey({ table, id }: IRecordKey): string {
    return `${table}/${id}`;
}

/** Keeps one of `keys` for each record. */
export function listDistinctKeys<TKey extends IRecordKey>(keys: readonly TKey[]): TKey[] {
    return [...new Map(keys.map((key) => [formatRecordKey(key), key])).values()];
}

/** Lists the parent and the other records that `fields` refers to. */
export function listReferencedKeys(table: TTableName, fields: TUntypedFields): IReferencedKey[] {
    const { parent, references } = getTable(table);
    return (parent ? [parent, ...references] : references).flatMap((foreignKey) => {
        const id = fields[foreignKey.field];
        return typeof id === 'string' ? [{ ...foreignKey, id }] : [];
    });
}

export function getRootTable(table: TTableName): TTableName {
    const { parent } = getTable(table);
    return parent ? getRootTable(parent.table) : table;
}

/** Lists every table when `tier` is undefined. */
export function listTablesOfTier(tier: TStorageTier | undefined): TTableName[] {
    return TABLE_NAMES.filter((table) => tier === undefined || getTable(table).tier === tier);
}

/** The tables from which an erasure removes the records whose `rootId` is its patient. */
export const ERASABLE_TABLES = TABLE_NAMES.filter(
    (table) => table === 'conflicts' || getRootTable(table) === 'patients',
);

export function isErased(table: TTableName, rootId: string, erasedPatientIds: ReadonlySet<string>): boolean {
    return erasedPatientIds.has(rootId) && ERASABLE_TABLES.includes(table);
}
