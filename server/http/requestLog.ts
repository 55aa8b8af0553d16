// Logs one line for each request. It has the route's pattern and never the URL, which can hold a diagnosis code.

import type { IRoute, RequestHandler } from 'express';
import type { Logger } from 'pino';

export function createRequestLog(logger: Logger): RequestHandler {
    return (request, response, next) => {
        const startTimeMs = performance.now();
        response.on('finish', () => {
            const route = (request.route as IRoute | undefined)?.path;
            const durationMs = Math.round(performance.now() - startTimeMs);
            logger.info({ method: request.method, route, status: response.statusCode, durationMs }, 'request');
        });
        next();
    };
}
