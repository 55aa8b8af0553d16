// Security headers, the browser app's content policy, and the check that a proxy's client used TLS.

import type { IncomingMessage } from 'node:http';

import type { NextFunction, Request, RequestHandler, Response } from 'express';
import helmet from 'helmet';

import { isLoopbackHost } from '@/domain/loopback';
import { HttpError } from '@/server/http/httpError';

const SELF = "'self'";
const NONE = "'none'";
const PLAIN_PROTOCOLS = ['http', 'ws'];

/** The srcdoc iframes that show articles and printouts inherit this policy. */
const CONTENT_POLICY = {
    defaultSrc: [SELF],
    // pdf.js decodes some images with WebAssembly.
    scriptSrc: [SELF, "'wasm-unsafe-eval'"],
    workerSrc: [SELF, 'blob:'],
    // React Native for Web, articles and printouts write their styles inline.
    styleSrc: [SELF, "'unsafe-inline'"],
    imgSrc: [SELF, 'data:', 'blob:'],
    fontSrc: [SELF, 'data:'],
    // A clinician can give the https address of a video. Nothing else is loaded from another host.
    mediaSrc: [SELF, 'blob:', 'https:'],
    connectSrc: [SELF, 'blob:', 'data:'],
    frameSrc: [SELF, 'blob:'],
    objectSrc: [NONE],
    baseUri: [NONE],
    formAction: [NONE],
    frameAncestors: [NONE],
};

export function createSecurityHeaders(): RequestHandler {
    return helmet({
        contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
        xFrameOptions: { action: 'deny' },
    });
}

/** Returns whether a proxy reports having received the request without TLS, under a host other than loopback. */
export function isForwardedWithoutTls({ headers }: IncomingMessage): boolean {
    const hostname = String(headers['x-forwarded-host'] ?? headers.host).replace(/:\d+$/, '');
    return PLAIN_PROTOCOLS.includes(String(headers['x-forwarded-proto'])) && !isLoopbackHost(hostname);
}

export function rejectForwardedPlainHttp(request: Request, _response: Response, next: NextFunction): void {
    if (isForwardedWithoutTls(request)) {
        throw new HttpError(403, 'tls_required', 'This server accepts only https requests.');
    }
    next();
}
