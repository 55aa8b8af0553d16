// The keys of the device's format, and its version.

import type { TStorageTier } from '@/domain/tables/defineTable';
import type { IKeyValueStorage } from '@/services/platform/types';

const FORMAT_VERSION = 1;
const FORMAT_PREFIX = 'format/';

/** The version is in the key, so that reading it depends on no other part of the format. */
export const FORMAT_KEY = `${FORMAT_PREFIX}${FORMAT_VERSION}`;
export const CHECKPOINT_KEY = 'checkpoint';
export const QUEUE_PREFIX = 'queue/';
export const SENT_PREFIX = 'sent/';

/**
 * A table is stored as this many values. Each value costs a storage request and a cipher call at start-up, and a synced
 * edit rewrites one. Home waits for the summary tier, whereas the bulk tier has the tables that grow fastest.
 */
const SHARD_COUNTS: Record<TStorageTier, number> = { summary: 16, bulk: 64 };

/** Uses the last byte of `rootId`, which is evenly distributed in random, derived and time-ordered UUIDs. */
export function getShard(tier: TStorageTier, rootId: string): number {
    return Number.parseInt(rootId.slice(-2), 16) % SHARD_COUNTS[tier];
}

class UnsupportedFormatError extends Error {
    override readonly name = 'UnsupportedFormatError';
}

/** Rejects when another version of the app wrote `storage`, so that this version cannot damage its queue. */
export async function checkFormatVersion(storage: IKeyValueStorage<Uint8Array>): Promise<void> {
    const otherKey = (await storage.listKeys(FORMAT_PREFIX)).find((key) => key !== FORMAT_KEY);
    if (otherKey) {
        throw new UnsupportedFormatError(
            `The stored records are in "${otherKey}", but this app reads "${FORMAT_KEY}".`,
        );
    }
}

export async function removeStoredData(storage: IKeyValueStorage<Uint8Array>, keepsQueue: boolean): Promise<void> {
    // The checkpoint goes first, so that an interrupted removal leaves no cursor that is ahead of the records.
    await storage.removeMany([CHECKPOINT_KEY]);
    const keys = await storage.listKeys('');
    const queueKeys = keepsQueue ? keys.filter((key) => key.startsWith(QUEUE_PREFIX)) : [];
    const keptKeys = new Set(queueKeys.length > 0 ? [FORMAT_KEY, ...queueKeys] : []);
    await storage.removeMany(keys.filter((key) => !keptKeys.has(key)));
}

export async function countStoredBytes(storage: IKeyValueStorage<Uint8Array>): Promise<number> {
    const entries = await storage.getByPrefix('');
    return entries.reduce((byteCount, [, value]) => byteCount + value.byteLength, 0);
}
