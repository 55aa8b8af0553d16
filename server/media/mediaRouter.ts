// Uploads, lists and serves a clinician's videos and PDFs.

import { eq } from 'drizzle-orm';
import { Router } from 'express';

import type { IMediaListResponse, IMediaUploadResponse } from '@/domain/api/media';
import { formatMediaUrl } from '@/domain/media/mediaUrl';
import { sumNumbers } from '@/domain/numbers';
import { idField } from '@/domain/validation/fields';
import { getSession } from '@/server/auth/sessionGuard';
import type { IServerContext } from '@/server/context';
import { media } from '@/server/db/schema/mediaSchema';
import { HttpError } from '@/server/http/httpError';
import { receiveUpload } from '@/server/media/receiveUpload';

type TMediaRow = typeof media.$inferSelect;

export function createMediaRouter(context: IServerContext): Router {
    const { database, mediaStore } = context;
    const router = Router();

    /** Leaves out a row whose file is missing, as after a restore of the media directory, so a device sends it again. */
    async function listAvailableMedia(ownerId: string, mediaId?: string): Promise<TMediaRow[]> {
        const filter = mediaId === undefined ? undefined : eq(media.id, mediaId);
        const rows = await database.withOwner(ownerId, (transaction) => transaction.select().from(media).where(filter));
        const storedIds = new Set(await mediaStore.listMediaIds(ownerId));
        return rows.filter(({ id }) => storedIds.has(id));
    }

    router.post('/media', async (request, response) => {
        const id = await receiveUpload(context, getSession(request).ownerId, request);
        response.json({ id, url: formatMediaUrl(id) } satisfies IMediaUploadResponse);
    });

    router.get('/media', async (request, response) => {
        const rows = await listAvailableMedia(getSession(request).ownerId);
        response.json({
            ids: rows.map(({ id }) => id),
            usedBytes: sumNumbers(rows.map(({ sizeBytes }) => sizeBytes)),
            quotaBytes: context.mediaQuotaBytes,
        } satisfies IMediaListResponse);
    });

    router.get('/media/:id', async (request, response) => {
        const { ownerId } = getSession(request);
        const mediaId = idField.safeParse(request.params.id).data;
        const [row] = mediaId === undefined ? [] : await listAvailableMedia(ownerId, mediaId);
        if (row === undefined) {
            throw new HttpError(404, 'not_found', 'No media file has this id.');
        }
        // `dotfiles` applies to the whole path, and MEDIA_DIR may lie under a hidden directory.
        response
            .type(row.contentType)
            .sendFile(mediaStore.getFilePath(ownerId, row.id), { dotfiles: 'allow', cacheControl: false });
    });

    return router;
}
