// Adds a file to a clinician's media, within their quota. The file of an id never changes, since devices cache by id.

import { createReadStream } from 'node:fs';

import { eq, ne, sum } from 'drizzle-orm';

import { AuthError } from '@/server/auth/authError';
import type { IServerDependencies } from '@/server/context';
import type { TTransaction } from '@/server/db/database';
import { clinicians } from '@/server/db/schema/authSchema';
import { media } from '@/server/db/schema/mediaSchema';
import { createMediaError, rethrowStorageError } from '@/server/media/mediaErrors';
import { type IReceivedFile, receiveFile } from '@/server/media/receiveFile';

interface IMediaKey {
    ownerId: string;
    mediaId: string;
}

/** Orders the transaction against the owner's other uploads, sweeps, pushes and account removal. */
export async function lockOwnerMedia(transaction: TTransaction, ownerId: string): Promise<void> {
    const owners = await transaction
        .select({ id: clinicians.id })
        .from(clinicians)
        .where(eq(clinicians.id, ownerId))
        .for('update');
    if (owners.length === 0) {
        throw new AuthError('account_removed');
    }
}

/** A file that already has `mediaId` is not counted, so that a retry fits wherever the first attempt did. */
export async function assertWithinQuota(
    transaction: TTransaction,
    { mediaId, sizeBytes, quotaBytes }: { mediaId: string; sizeBytes: number; quotaBytes: number },
): Promise<void> {
    const [{ usedBytes }] = await transaction
        .select({ usedBytes: sum(media.sizeBytes) })
        .from(media)
        .where(ne(media.id, mediaId));
    if (Number(usedBytes) + sizeBytes > quotaBytes) {
        throw createMediaError('media_quota_exceeded');
    }
}

export async function saveReceivedFile(
    { database, mediaStore, mediaQuotaBytes: quotaBytes, clock }: IServerDependencies,
    { ownerId, mediaId }: IMediaKey,
    { temporaryFile, ...description }: IReceivedFile,
): Promise<void> {
    await database.withOwner(ownerId, async (transaction) => {
        await lockOwnerMedia(transaction, ownerId);
        const existingRows = await transaction
            .update(media)
            .set({ unreferencedSince: null })
            .where(eq(media.id, mediaId))
            .returning({ id: media.id });
        if (existingRows.length > 0 && (await mediaStore.listMediaIds(ownerId)).includes(mediaId)) {
            return;
        }
        await assertWithinQuota(transaction, { mediaId, sizeBytes: description.sizeBytes, quotaBytes });
        await transaction
            .insert(media)
            .values({ ownerId, id: mediaId, createdAt: clock.getNow().toISOString(), ...description })
            .onConflictDoUpdate({ target: [media.ownerId, media.id], set: description });
        await temporaryFile.moveTo(ownerId, mediaId).catch(rethrowStorageError);
    });
}

/** Copies a file that ships with the server. Calling it again with the same key changes nothing. */
export async function copyFileToMedia(
    dependencies: IServerDependencies,
    key: IMediaKey,
    sourcePath: string,
): Promise<void> {
    const content = createReadStream(sourcePath);
    const file = await receiveFile(dependencies.mediaStore, content).finally(() => content.destroy());
    try {
        await saveReceivedFile(dependencies, key, file);
    } finally {
        await file.temporaryFile.remove();
    }
}
