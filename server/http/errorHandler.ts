// Turns every failure into the API's error body. Only an HttpError's own text reaches the client.

import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import type { IApiErrorBody } from '@/domain/api/errors';
import { isConnectionError } from '@/server/db/connectionErrors';
import { HttpError } from '@/server/http/httpError';

/** Express and its middleware set `status` on the errors that a malformed request causes. */
function isClientError(error: unknown): error is Error & { status: number } {
    return error instanceof Error && 'status' in error && typeof error.status === 'number' && error.status < 500;
}

function toHttpError(error: unknown): HttpError {
    if (error instanceof HttpError) {
        return error;
    }
    if (isClientError(error)) {
        return new HttpError(error.status, 'invalid_request', "The request's path or headers are invalid.");
    }
    if (isConnectionError(error)) {
        return new HttpError(503, 'database_unavailable', 'The database is unavailable. Retry the request.');
    }
    return new HttpError(500, 'internal_error', 'The server failed to handle the request.');
}

export function rejectUnknownPath(): never {
    throw new HttpError(404, 'not_found', 'No resource matches this method and path.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
    // Express recognizes an error handler by its four parameters.
    return (error: unknown, _request, response, _next) => {
        const { status, code, message, issue, headers } = toHttpError(error);
        if (status >= 500) {
            logger.error({ err: error }, 'request failed');
        }
        if (response.headersSent) {
            // Express's default handler would also print the error's message.
            response.destroy();
            return;
        }
        const body: IApiErrorBody = { error: { code, message, issue } };
        response.status(status).set(headers).type('json').json(body);
    };
}
