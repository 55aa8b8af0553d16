// The rate limits. Their counters are in PostgreSQL, so that all instances share them.

import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { hashText } from '@/server/hash';
import { HttpError } from '@/server/http/httpError';

const SIGN_IN_WINDOW_SECONDS = 15 * 60;
const USES_PER_BATCH = 20;

export const RATE_LIMITS = {
    codesPerNetwork: { maxCount: 300, windowSeconds: SIGN_IN_WINDOW_SECONDS },
    codesPerEmailAndNetwork: { maxCount: 5, windowSeconds: SIGN_IN_WINDOW_SECONDS },
    codesPerEmail: { maxCount: 20, windowSeconds: SIGN_IN_WINDOW_SECONDS },
    signInsPerNetwork: { maxCount: 1_500, windowSeconds: SIGN_IN_WINDOW_SECONDS },
    signInsPerEmailAndNetwork: { maxCount: 50, windowSeconds: SIGN_IN_WINDOW_SECONDS },
    requestsPerClinician: { maxCount: 3_000, windowSeconds: 60 },
};

type TRateLimitName = keyof typeof RATE_LIMITS;

interface IRateLimiter {
    /** Counts `useCount` uses by `key`, by default one, and throws a 429 if they exceed the limit. */
    consume(key: string, useCount?: number): Promise<void>;
    /** Returns one use to `key`. */
    refund(key: string): Promise<void>;
}

function createRateLimitError(name: TRateLimitName, msBeforeNext: number): HttpError {
    const { maxCount, windowSeconds } = RATE_LIMITS[name];
    const retryAfterSeconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
    const message = `The limit is ${maxCount} requests in ${windowSeconds} s. Retry after ${retryAfterSeconds} s.`;
    return new HttpError(429, 'rate_limited', message, { headers: { 'Retry-After': String(retryAfterSeconds) } });
}

/** Keys are stored as hashes, since they contain e-mail and IP addresses. */
export function createRateLimiter(pool: pg.Pool, name: TRateLimitName): IRateLimiter {
    const limiter = new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: RATE_LIMITS[name].maxCount,
        duration: RATE_LIMITS[name].windowSeconds,
    });

    return {
        async consume(key, useCount = 1) {
            try {
                await limiter.consume(hashText(key), useCount);
            } catch (rejection) {
                if (rejection instanceof RateLimiterRes) {
                    throw createRateLimitError(name, rejection.msBeforeNext);
                }
                throw rejection;
            }
        },
        async refund(key) {
            await limiter.reward(hashText(key));
        },
    };
}

/** For a limit that every request passes. It reserves uses in batches, so that few requests write to the database. */
export function createBatchedRateLimiter(pool: pg.Pool, name: TRateLimitName): Pick<IRateLimiter, 'consume'> {
    const limiter = createRateLimiter(pool, name);
    const batchesByKey = new Map<string, { reservation: Promise<void>; useCount: number }>();

    return {
        async consume(key) {
            let batch = batchesByKey.get(key);
            if (batch === undefined || batch.useCount === USES_PER_BATCH) {
                batch = { reservation: limiter.consume(key, USES_PER_BATCH), useCount: 0 };
                batchesByKey.set(key, batch);
            }
            batch.useCount++;
            try {
                await batch.reservation;
            } catch (error) {
                batchesByKey.delete(key);
                throw error;
            }
        },
    };
}

/** Identifies the client's network: its IPv4 address, or the /64 prefix that one IPv6 subscriber controls. */
export function getNetworkKey({ ip = '' }: Request): string {
    if (!ipaddr.isValid(ip)) {
        return 'unknown';
    }
    const address = ipaddr.process(ip);
    return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
