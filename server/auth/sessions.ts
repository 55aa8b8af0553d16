// Sessions: one for each signed-in device, identified by a random token that is stored only as a hash.

import { randomBytes } from 'node:crypto';

import dayjs from 'dayjs';
import { and, desc, eq, gt, isNull, sql } from 'drizzle-orm';

import type { IDeviceSession } from '@/domain/api/account';
import { AuthError } from '@/server/auth/authError';
import type { IServerContext, IServerDependencies } from '@/server/context';
import type { IDatabase, TTransaction } from '@/server/db/database';
import { removedAccountTokens, sessions } from '@/server/db/schema/authSchema';
import { hashText } from '@/server/hash';

/** A token that has not been used for this long has expired. */
export const SESSION_IDLE_DAYS = 60;

const TOKEN_BYTE_COUNT = 32;

/** `lastUsedAt` is written at most this often, so that most requests authenticate with one read. */
const LAST_USED_RESOLUTION_MINUTES = 5;

export interface ISession {
    id: string;
    ownerId: string;
}

function getIdleCutoff(now: Date): string {
    return dayjs(now)
        .subtract(SESSION_IDLE_DAYS * 24, 'hour')
        .toISOString();
}

async function isRemovedAccountToken(database: IDatabase, tokenHash: string): Promise<boolean> {
    const rowCount = await database.unscoped.$count(
        removedAccountTokens,
        eq(removedAccountTokens.tokenHash, tokenHash),
    );
    return rowCount > 0;
}

/** Returns the new session's token. */
export async function createSession(
    transaction: TTransaction,
    clinicianId: string,
    deviceName: string,
    now: Date,
): Promise<string> {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    await transaction.insert(sessions).values({
        clinicianId,
        tokenHash: hashText(token),
        deviceName,
        createdAt: now.toISOString(),
        lastUsedAt: now.toISOString(),
    });
    return token;
}

/** The returned function resolves to the active session of its `token`, or rejects with an AuthError. */
export function createTokenAuthenticator({
    database,
    clock,
}: IServerDependencies): (token: unknown) => Promise<ISession> {
    const sessionQuery = database.unscoped
        .select()
        .from(sessions)
        .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
        .prepare('select_session');

    return async (token) => {
        if (typeof token !== 'string') {
            throw new AuthError('unauthorized');
        }
        const tokenHash = hashText(token);
        const now = clock.getNow();

        const [session] = await sessionQuery.execute({ tokenHash });
        if (session === undefined) {
            throw new AuthError(
                (await isRemovedAccountToken(database, tokenHash)) ? 'account_removed' : 'unauthorized',
            );
        }
        if (session.revokedAt !== null) {
            throw new AuthError('session_revoked');
        }
        if (session.lastUsedAt <= getIdleCutoff(now)) {
            throw new AuthError('unauthorized');
        }

        if (dayjs(now).diff(session.lastUsedAt, 'minute') >= LAST_USED_RESOLUTION_MINUTES) {
            await database.unscoped
                .update(sessions)
                .set({ lastUsedAt: now.toISOString() })
                .where(eq(sessions.id, session.id));
        }
        return { id: session.id, ownerId: session.clinicianId };
    };
}

/** Lists the active sessions of the clinician of `currentSession`, most recently used first. */
export async function listSessions(
    { database, clock }: IServerContext,
    currentSession: ISession,
): Promise<IDeviceSession[]> {
    const { ownerId } = currentSession;
    const isActive = and(isNull(sessions.revokedAt), gt(sessions.lastUsedAt, getIdleCutoff(clock.getNow())));
    const rows = await database.withOwner(ownerId, (transaction) =>
        transaction
            .select()
            .from(sessions)
            .where(and(eq(sessions.clinicianId, ownerId), isActive))
            .orderBy(desc(sessions.lastUsedAt)),
    );
    return rows.map(({ id, deviceName, createdAt, lastUsedAt }) => ({
        id,
        deviceName,
        createdAt,
        lastUsedAt,
        isCurrent: id === currentSession.id,
    }));
}

/** Ends the session and closes its sockets on every instance. Returns false if `ownerId` has no session `id`. */
export async function revokeSession(
    { database, clock, realtime }: IServerContext,
    { id, ownerId }: ISession,
): Promise<boolean> {
    const { rowCount } = await database.withOwner(ownerId, (transaction) =>
        transaction
            .update(sessions)
            .set({ revokedAt: clock.getNow().toISOString() })
            .where(and(eq(sessions.clinicianId, ownerId), eq(sessions.id, id))),
    );
    if (rowCount === 0) {
        return false;
    }
    realtime.disconnectSession(id);
    return true;
}
