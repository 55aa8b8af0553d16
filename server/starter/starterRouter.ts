// Serves the starter library, and copies its videos into a clinician's media.

import { Router } from 'express';
import { z } from 'zod';

import type { IStarterListResponse } from '@/domain/api/starter';
import { LANGUAGES } from '@/domain/languages';
import { deriveStarterMediaId } from '@/domain/starter/starterResources';
import { getSession } from '@/server/auth/sessionGuard';
import type { IServerContext } from '@/server/context';
import { parseInput } from '@/server/http/parseInput';
import { copyFileToMedia } from '@/server/media/saveMedia';
import { loadStarterCatalog } from '@/server/starter/starterCatalog';
import { getStarterVideoPath } from '@/server/starter/starterFiles';

export function createStarterRouter(context: IServerContext): Router {
    const catalog = loadStarterCatalog();
    const videoCopySchema = z.object({
        videoSlugs: z.array(z.enum(catalog.videoSlugs)).max(catalog.videoSlugs.length),
    });
    const router = Router();

    router.get('/starter', (_request, response) => {
        response.json({ topics: catalog.summaries } satisfies IStarterListResponse);
    });

    router.get('/starter/:slug', (request, response) => {
        response.json(catalog.getTopic(request.params.slug));
    });

    router.post('/starter/videos', async (request, response) => {
        const { ownerId } = getSession(request);
        for (const videoSlug of parseInput(videoCopySchema, request.body).videoSlugs) {
            for (const language of LANGUAGES) {
                const mediaId = deriveStarterMediaId(videoSlug, language);
                await copyFileToMedia(context, { ownerId, mediaId }, getStarterVideoPath(videoSlug, language));
            }
        }
        response.status(204).end();
    });

    return router;
}
