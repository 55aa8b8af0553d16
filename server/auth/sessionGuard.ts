// The middleware in front of every route that needs a signed-in clinician.

import type { Request, RequestHandler } from 'express';

import { createTokenAuthenticator, type ISession } from '@/server/auth/sessions';
import type { IServerContext } from '@/server/context';
import { createBatchedRateLimiter } from '@/server/http/rateLimiter';

const BEARER_HEADER_PATTERN = /^Bearer +(\S+)$/i;

const sessionsByRequest = new WeakMap<Request, ISession>();

export function createSessionGuard(context: IServerContext): RequestHandler {
    const authenticateToken = createTokenAuthenticator(context);
    const requestLimiter = createBatchedRateLimiter(context.database.pool, 'requestsPerClinician');

    return async (request, _response, next) => {
        const token = BEARER_HEADER_PATTERN.exec(request.get('Authorization') ?? '')?.[1];
        const session = await authenticateToken(token);
        await requestLimiter.consume(session.ownerId);
        sessionsByRequest.set(request, session);
        next();
    };
}

export function getSession(request: Request): ISession {
    const session = sessionsByRequest.get(request);
    if (session === undefined) {
        throw new Error('getSession was called on a route that is mounted before the session guard.');
    }
    return session;
}
