// Deletes the sign-in codes and rate-limit counters that have expired.

import { lte } from 'drizzle-orm';

import type { IServerContext } from '@/server/context';
import { signInCodes } from '@/server/db/schema/authSchema';
import { rateLimits } from '@/server/db/schema/platformSchema';

export async function deleteExpiredRows({ database, clock }: IServerContext): Promise<void> {
    const now = clock.getNow();
    await database.unscoped.delete(signInCodes).where(lte(signInCodes.expiresAt, now.toISOString()));
    await database.unscoped.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
}
