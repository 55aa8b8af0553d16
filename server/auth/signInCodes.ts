// Sign-in codes. A new code leaves earlier ones valid, so that a third party's request cannot invalidate them.

import { randomInt, randomUUID } from 'node:crypto';

import dayjs from 'dayjs';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { SIGN_IN_CODE_LENGTH } from '@/domain/api/account';
import type { IDatabase, TTransaction } from '@/server/db/database';
import { signInCodes } from '@/server/db/schema/authSchema';
import { hashText } from '@/server/hash';

export const CODE_LIFETIME_MINUTES = 10;

const MAX_ATTEMPT_COUNT = 5;

function hashCode(codeId: string, code: string): string {
    return hashText(`${codeId}:${code}`);
}

export async function issueSignInCode(database: IDatabase, email: string, now: Date): Promise<string> {
    const id = randomUUID();
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    await database.unscoped.insert(signInCodes).values({
        id,
        emailHash: hashText(email),
        codeHash: hashCode(id, code),
        expiresAt: dayjs(now).add(CODE_LIFETIME_MINUTES, 'minute').toISOString(),
    });
    return code;
}

/**
 * Deletes the valid code of `email` that equals `code`, and returns whether there was one. A wrong code counts as an
 * attempt at every valid code, so the caller must commit `transaction` in either case.
 */
export async function redeemSignInCode(
    transaction: TTransaction,
    email: string,
    code: string,
    now: Date,
): Promise<boolean> {
    const isValid = and(
        eq(signInCodes.emailHash, hashText(email)),
        gt(signInCodes.expiresAt, now.toISOString()),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
    );
    // The row locks serialize concurrent attempts. Taking them in id order prevents a deadlock.
    const validCodes = await transaction
        .select()
        .from(signInCodes)
        .where(isValid)
        .orderBy(signInCodes.id)
        .for('update');

    const matchingCode = validCodes.find(({ id, codeHash }) => codeHash === hashCode(id, code));
    if (matchingCode === undefined) {
        await transaction
            .update(signInCodes)
            .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
            .where(isValid);
        return false;
    }
    await transaction.delete(signInCodes).where(eq(signInCodes.id, matchingCode.id));
    return true;
}
