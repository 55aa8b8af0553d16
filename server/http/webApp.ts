// Serves the exported browser app from the API's origin.

import path from 'node:path';

import compression from 'compression';
import express, { Router, type Response } from 'express';

import { API_PATH_PATTERN } from '@/domain/api/paths';
import { rejectUnknownPath } from '@/server/http/errorHandler';

/** Metro puts an MD5 hash of the content in the name of each bundle and asset. */
export const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;

function setCacheControl(response: Response, filePath: string): void {
    const isImmutable = CONTENT_HASH_PATTERN.test(path.basename(filePath));
    response.set('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
}

export function createWebAppRouter(webDirectory: string): Router {
    const router = Router();

    router.use((request, _response, next) => next(API_PATH_PATTERN.test(request.path) ? 'router' : undefined));
    router.use(compression());
    router.use(express.static(webDirectory, { redirect: false, setHeaders: setCacheControl }));

    router.use((request, response) => {
        const isScreenRequest = ['GET', 'HEAD'].includes(request.method) && path.extname(request.path) === '';
        if (!isScreenRequest) {
            rejectUnknownPath();
        }
        setCacheControl(response, 'index.html');
        response.sendFile('index.html', { root: webDirectory });
    });

    return router;
}
