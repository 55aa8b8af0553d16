// Identifies the values that an edit replaces, without keeping them.

import { deriveId } from '@/domain/ids';
import type { TUntypedFields } from '@/domain/tables';

export type TFieldDigests = Record<string, string>;

/** A `JSON.stringify` replacer. A value's keys have one order in an edit and another in a `jsonb` column. */
function sortObjectKeys(_key: string, value: unknown): unknown {
    if (typeof value !== 'object' || value === null || Array.isArray(value)) {
        return value;
    }
    return Object.fromEntries(Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)));
}

function digestValue(value: unknown): string {
    return deriveId('value', JSON.stringify(value ?? null, sortObjectKeys));
}

export function digestFields(record: TUntypedFields, fieldNames: string[]): TFieldDigests {
    return Object.fromEntries(fieldNames.map((field) => [field, digestValue(record[field])]));
}

export function matchesDigests(fields: TUntypedFields, digests: TFieldDigests): boolean {
    return Object.entries(fields).every(([field, value]) => digests[field] === digestValue(value));
}
