// Parses a JSON body of bounded size.

import express, { type RequestHandler } from 'express';

import { HttpError } from '@/server/http/httpError';

function createTooLargeError(maxBytes: number): HttpError {
    return new HttpError(413, 'payload_too_large', `The request body must be at most ${maxBytes} bytes.`);
}

export function createJsonBodyParser(maxBytes: number): RequestHandler {
    const parseJson = express.json({ limit: maxBytes });

    return (request, response, next) => {
        // Express's parser receives the whole of an oversized body before it reports the error.
        if (request.is('json') && Number(request.get('Content-Length')) > maxBytes) {
            throw createTooLargeError(maxBytes);
        }
        parseJson(request, response, (error?: { status?: number }) => {
            if (error === undefined) {
                next();
            } else if (error.status === 413) {
                next(createTooLargeError(maxBytes));
            } else {
                next(new HttpError(400, 'invalid_request', 'The request body must be a JSON object in UTF-8.'));
            }
        });
    };
}
