// Compresses responses.

import compression from 'compression';
import type { RequestHandler } from 'express';

/** Above the size of a typical save's response, which is not worth a compression stream. */
const THRESHOLD_BYTES = 4_096;

export function createCompression(): RequestHandler {
    return compression({ threshold: THRESHOLD_BYTES });
}
