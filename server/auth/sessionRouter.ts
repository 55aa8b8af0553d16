// Signing out this device, and listing and signing out the clinician's other devices.

import { Router } from 'express';

import { idField } from '@/domain/validation/fields';
import { getSession } from '@/server/auth/sessionGuard';
import { listSessions, revokeSession } from '@/server/auth/sessions';
import type { IServerContext } from '@/server/context';
import { HttpError } from '@/server/http/httpError';

export function createSessionRouter(context: IServerContext): Router {
    const router = Router();

    router.post('/auth/signout', async (request, response) => {
        await revokeSession(context, getSession(request));
        response.status(204).end();
    });

    router.get('/account/sessions', async (request, response) => {
        response.json({ sessions: await listSessions(context, getSession(request)) });
    });

    router.delete('/account/sessions/:id', async (request, response) => {
        const { ownerId } = getSession(request);
        const { data: id } = idField.safeParse(request.params.id);
        const isRevoked = id !== undefined && (await revokeSession(context, { id, ownerId }));
        if (!isRevoked) {
            throw new HttpError(404, 'not_found', 'The account has no session with this id.');
        }
        response.status(204).end();
    });

    return router;
}
