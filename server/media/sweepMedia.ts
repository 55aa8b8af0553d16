// The scheduled jobs that remove files which nothing refers to, and what a killed server left of an upload.

import { stat } from 'node:fs/promises';

import dayjs from 'dayjs';
import { eq } from 'drizzle-orm';
import { fileTypeFromFile } from 'file-type';

import { parseMediaId } from '@/domain/media/mediaUrl';
import { selectReferencedMediaUrls } from '@/domain/media/references';
import type { IServerContext } from '@/server/context';
import type { TTransaction } from '@/server/db/database';
import { conflicts } from '@/server/db/schema/accountSchema';
import { clinicians } from '@/server/db/schema/authSchema';
import { resources } from '@/server/db/schema/librarySchema';
import { media } from '@/server/db/schema/mediaSchema';
import { runForOwners } from '@/server/jobs/runForOwners';
import { toMediaType } from '@/server/media/receiveFile';
import { lockOwnerMedia } from '@/server/media/saveMedia';

/** A device can upload a file and then stay offline with the record that refers to it still queued. */
export const UNREFERENCED_RETENTION_DAYS = 30;

/** Longer than the server's inactivity timeout, so an upload that another instance is receiving is never removed. */
const ABANDONED_UPLOAD_MINUTES = 5;

async function listReferencedMediaIds(transaction: TTransaction): Promise<Set<string | null>> {
    const { id, deleted, mediaUrl, translations } = resources;
    const resourceRows = await transaction.select({ id, deleted, mediaUrl, translations }).from(resources);
    const conflictRows = await transaction.select().from(conflicts).where(eq(conflicts.table, 'resources'));
    return new Set([...selectReferencedMediaUrls(resourceRows, conflictRows)].map(parseMediaId));
}

/** A file has no row after a crash before the commit, or a restore of the database alone. It may be the only copy. */
async function insertMissingRows(
    { mediaStore, clock }: IServerContext,
    transaction: TTransaction,
    ownerId: string,
): Promise<void> {
    const rows = await transaction.select({ id: media.id }).from(media);
    const knownIds = new Set(rows.map(({ id }) => id));
    const storedIds = await mediaStore.listMediaIds(ownerId);
    for (const id of storedIds.filter((storedId) => !knownIds.has(storedId))) {
        const filePath = mediaStore.getFilePath(ownerId, id);
        const mediaType = toMediaType(await fileTypeFromFile(filePath));
        if (mediaType !== null) {
            const { size: sizeBytes } = await stat(filePath);
            const createdAt = clock.getNow().toISOString();
            await transaction.insert(media).values({ ownerId, id, sizeBytes, createdAt, ...mediaType });
        }
    }
}

async function sweepOwnerMedia(context: IServerContext, transaction: TTransaction, ownerId: string): Promise<void> {
    await lockOwnerMedia(transaction, ownerId);
    await insertMissingRows(context, transaction, ownerId);

    const now = context.clock.getNow();
    const cutoff = dayjs(now).subtract(UNREFERENCED_RETENTION_DAYS, 'day').toISOString();
    const referencedIds = await listReferencedMediaIds(transaction);
    for (const row of await transaction.select().from(media)) {
        const unreferencedSince = referencedIds.has(row.id) ? null : (row.unreferencedSince ?? now.toISOString());
        if (unreferencedSince !== null && unreferencedSince < cutoff) {
            await transaction.delete(media).where(eq(media.id, row.id));
            await context.mediaStore.removeFile(ownerId, row.id);
        } else if (unreferencedSince !== row.unreferencedSince) {
            await transaction.update(media).set({ unreferencedSince }).where(eq(media.id, row.id));
        }
    }
}

export async function sweepMedia(context: IServerContext): Promise<void> {
    const { database } = context;
    const owners = await database.unscoped.select({ id: clinicians.id }).from(clinicians);
    await runForOwners(context, owners, (ownerId) =>
        database.withOwner(ownerId, (transaction) => sweepOwnerMedia(context, transaction, ownerId)),
    );
}

export async function removeAbandonedUploads({ mediaStore, clock }: IServerContext): Promise<void> {
    await mediaStore.removeTemporaryFiles(dayjs(clock.getNow()).subtract(ABANDONED_UPLOAD_MINUTES, 'minute').toDate());
}
