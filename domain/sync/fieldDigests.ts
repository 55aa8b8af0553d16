// Identifies the values that an edit replaces, without keeping them.

import { deriveId } from '@/domain/ids';
import type { TUntypedFields } from '@/domain/tables';

export type TFieldDigests = Record<string, string>;

function digestValue(value: unknown): string {
    return deriveId('value', JSON.stringify(value ?? null));
}

export function digestFields(record: TUntypedFields, fieldNames: string[]): TFieldDigests {
    return Object.fromEntries(fieldNames.map((field) => [field, digestValue(record[field])]));
}

export function matchesDigests(fields: TUntypedFields, digests: TFieldDigests): boolean {
    return Object.entries(fields).every(([field, value]) => digests[field] === digestValue(value));
}
