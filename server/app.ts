// The Express app: its middleware and routers, in the order in which a request passes them.

import cors from 'cors';
import express, { type Express, type NextFunction, type Request, type Response } from 'express';

import { MAX_PUSH_BYTES } from '@/domain/limits';
import { createSessionGuard } from '@/server/auth/sessionGuard';
import { createSignInRouter } from '@/server/auth/signInRouter';
import { CLINICIAN_ROUTER_FACTORIES } from '@/server/clinicianRouters';
import type { IServerContext } from '@/server/context';
import { createCompression } from '@/server/http/compression';
import { createErrorHandler, rejectUnknownPath } from '@/server/http/errorHandler';
import { createHealthRouter } from '@/server/http/healthRouter';
import { createJsonBodyParser } from '@/server/http/jsonBody';
import { createRequestLog } from '@/server/http/requestLog';
import { createSecurityHeaders, rejectForwardedPlainHttp } from '@/server/http/security';
import { createWebAppRouter } from '@/server/http/webApp';

const PREFLIGHT_MAX_AGE_SECONDS = 7_200;

export interface IAppConfig {
    /** Express's `trust proxy` setting: a number of hops, or the proxies' addresses. */
    trustProxy?: number | string[];
    /** Origins, other than the server's own, whose pages may call the API. */
    allowedOrigins?: string[];
    /** The e-mail domains that may create an account. By default any may. */
    signUpDomains?: string[];
    /** The exported browser app. Without it only the API is served. */
    webDirectory?: string;
}

function disableCaching(_request: Request, response: Response, next: NextFunction): void {
    response.set('Cache-Control', 'no-store');
    next();
}

export function createApp(context: IServerContext, config: IAppConfig): Express {
    const { trustProxy = false, allowedOrigins = [], signUpDomains = [], webDirectory } = config;
    const app = express();
    app.set('trust proxy', trustProxy);
    app.set('etag', false);

    app.use(createRequestLog(context.logger));
    app.use(createSecurityHeaders());
    app.use(rejectForwardedPlainHttp);
    app.use(cors({ origin: allowedOrigins, exposedHeaders: '*', maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
    if (webDirectory !== undefined) {
        app.use(createWebAppRouter(webDirectory));
    }

    app.use(createCompression());
    app.use(disableCaching);
    app.use(createHealthRouter(context));
    app.use(createSignInRouter(context, signUpDomains));

    app.use(createSessionGuard(context));
    app.use(createJsonBodyParser(MAX_PUSH_BYTES));
    app.use(CLINICIAN_ROUTER_FACTORIES.map((createRouter) => createRouter(context)));

    app.use(rejectUnknownPath);
    app.use(createErrorHandler(context.logger));
    return app;
}
