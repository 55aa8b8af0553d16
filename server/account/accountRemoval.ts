// Removes the accounts whose deletion is due. Rows are deleted in one transaction, which also records that the
// account's files remain to be deleted, so a run that crashes at any point is completed by the next one.

import dayjs from 'dayjs';
import { and, eq, lte, type SQL } from 'drizzle-orm';

import { DELETION_DELAY_DAYS } from '@/domain/api/account';
import type { IServerContext } from '@/server/context';
import type { TTransaction } from '@/server/db/database';
import { clinicians, removedAccountTokens, sessions, signInCodes } from '@/server/db/schema/authSchema';
import { pendingMediaRemovals } from '@/server/db/schema/platformSchema';
import { hashText } from '@/server/hash';
import { runForOwners } from '@/server/jobs/runForOwners';

async function removeAccountRows(transaction: TTransaction, ownerId: string, isDue: SQL): Promise<void> {
    // Checked again under the row lock: the request may have been cancelled, or handled by another instance.
    const [clinician] = await transaction
        .select()
        .from(clinicians)
        .where(and(eq(clinicians.id, ownerId), isDue))
        .for('update');
    if (clinician === undefined) {
        return;
    }
    const tokenHashes = transaction
        .select({ tokenHash: sessions.tokenHash })
        .from(sessions)
        .where(eq(sessions.clinicianId, ownerId));
    await transaction.insert(removedAccountTokens).select(tokenHashes).onConflictDoNothing();
    await transaction.insert(pendingMediaRemovals).values({ removedAccountId: ownerId });
    await transaction.delete(signInCodes).where(eq(signInCodes.emailHash, hashText(clinician.authUserId)));
    // Cascades to the sessions and to every owned table.
    await transaction.delete(clinicians).where(eq(clinicians.id, ownerId));
}

async function finishRemoval(
    { database, mediaStore, realtime, logger }: IServerContext,
    ownerId: string,
): Promise<void> {
    realtime.disconnectOwner(ownerId);
    await mediaStore.removeOwnerFiles(ownerId);
    await database.unscoped.delete(pendingMediaRemovals).where(eq(pendingMediaRemovals.removedAccountId, ownerId));
    logger.info({ clinicianId: ownerId }, 'account removed');
}

export async function removeDueAccounts(context: IServerContext): Promise<void> {
    const { database, clock } = context;
    const cutoff = dayjs(clock.getNow()).subtract(DELETION_DELAY_DAYS * 24, 'hour');
    const isDue = lte(clinicians.deletionRequestedAt, cutoff.toISOString());

    const dueAccounts = await database.unscoped.select({ id: clinicians.id }).from(clinicians).where(isDue);
    await runForOwners(context, dueAccounts, (ownerId) =>
        database.withOwner(ownerId, (transaction) => removeAccountRows(transaction, ownerId, isDue)),
    );

    const removedAccounts = await database.unscoped
        .select({ id: pendingMediaRemovals.removedAccountId })
        .from(pendingMediaRemovals);
    await runForOwners(context, removedAccounts, (ownerId) => finishRemoval(context, ownerId));
}
