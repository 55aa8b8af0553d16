// `GET /sync` and `POST /sync`.

import { Router } from 'express';

import { pullQuerySchema, pushRequestSchema } from '@/domain/sync/requests';
import { getSession } from '@/server/auth/sessionGuard';
import type { IServerContext } from '@/server/context';
import { parseInput } from '@/server/http/parseInput';
import { pullPage } from '@/server/sync/pullPage';
import { pushEdits } from '@/server/sync/pushEdits';

export function createSyncRouter({ database, clock, realtime }: IServerContext): Router {
    const router = Router();

    router.get('/sync', async (request, response) => {
        const query = parseInput(pullQuerySchema, request.query);
        response.type('json').send(await pullPage(database, getSession(request).ownerId, query));
    });

    router.post('/sync', async (request, response) => {
        const { id: sessionId, ownerId } = getSession(request);
        const pushRequest = parseInput(pushRequestSchema, request.body);
        const pushResponse = await pushEdits(database, pushRequest, { ownerId, sessionId, now: clock.getNow() });
        // A retry writes nothing, but its first attempt may have been committed by an instance that then died.
        if (pushResponse.results.some(({ ok }) => ok)) {
            realtime.notifyChanged(ownerId, pushResponse.lastStamp);
        }
        response.json(pushResponse);
    });

    return router;
}
