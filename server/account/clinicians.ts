// Reads and writes the clinician's own account row.

import { and, eq, isNull, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import type { IClinician } from '@/domain/api/account';
import { AuthError } from '@/server/auth/authError';
import type { IDatabase, TTransaction } from '@/server/db/database';
import { clinicians, sessions } from '@/server/db/schema/authSchema';

const CLINICIAN_COLUMNS = {
    id: clinicians.id,
    authUserId: clinicians.authUserId,
    displayName: clinicians.displayName,
    pinHash: clinicians.pinHash,
    createdAt: clinicians.createdAt,
    deletionRequestedAt: clinicians.deletionRequestedAt,
};

/** An account can be removed between a request's authentication and its query. */
function requireClinician([clinician]: IClinician[]): IClinician {
    if (clinician === undefined) {
        throw new AuthError('account_removed');
    }
    return clinician;
}

export async function hasClinician(database: IDatabase, email: string): Promise<boolean> {
    const rowCount = await database.unscoped.$count(clinicians, eq(clinicians.authUserId, email));
    return rowCount > 0;
}

export async function findOrCreateClinician(transaction: TTransaction, email: string, now: Date): Promise<IClinician> {
    const [clinician] = await transaction
        .insert(clinicians)
        .values({ authUserId: email, createdAt: now.toISOString() })
        // The update changes nothing. It returns the existing row, locked against a concurrent removal.
        .onConflictDoUpdate({ target: clinicians.authUserId, set: { authUserId: email } })
        .returning(CLINICIAN_COLUMNS);
    return clinician;
}

export async function getClinician(transaction: TTransaction, id: string): Promise<IClinician> {
    return requireClinician(await transaction.select(CLINICIAN_COLUMNS).from(clinicians).where(eq(clinicians.id, id)));
}

export async function updateClinician(
    transaction: TTransaction,
    id: string,
    changes: PgUpdateSetSource<typeof clinicians>,
): Promise<IClinician> {
    if (Object.keys(changes).length === 0) {
        return getClinician(transaction, id);
    }
    return requireClinician(
        await transaction.update(clinicians).set(changes).where(eq(clinicians.id, id)).returning(CLINICIAN_COLUMNS),
    );
}

/** Marks the account for removal and revokes all of its sessions. A repeated request keeps the first date. */
export async function requestDeletion(transaction: TTransaction, id: string, now: Date): Promise<IClinician> {
    const clinician = await updateClinician(transaction, id, {
        deletionRequestedAt: sql`coalesce(${clinicians.deletionRequestedAt}, ${now.toISOString()})`,
    });
    await transaction
        .update(sessions)
        .set({ revokedAt: now.toISOString() })
        .where(and(eq(sessions.clinicianId, id), isNull(sessions.revokedAt)));
    return clinician;
}
