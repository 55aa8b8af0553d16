// Compresses the API's responses.

import { constants as zlibConstants } from 'node:zlib';

import compression from 'compression';
import type { RequestHandler } from 'express';

/** Above the size of a typical save's response, which is not worth a compression stream. */
const THRESHOLD_BYTES = 4_096;
/** The default of 4 takes over five times as long on a page of records, to save a quarter of the bytes. */
const BROTLI_QUALITY = 1;

export function createCompression(): RequestHandler {
    return compression({
        threshold: THRESHOLD_BYTES,
        brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } },
    });
}
