// Streams the signed-in clinician's whole account as a zip.

import { pipeline } from 'node:stream/promises';

import { Router, type Response } from 'express';

import { writeArchive } from '@/server/archive/writeArchive';
import { createZipWriter } from '@/server/archive/zipWriter';
import { getSession } from '@/server/auth/sessionGuard';
import type { IServerContext } from '@/server/context';
import { HttpError } from '@/server/http/httpError';

// A download holds a database connection while the client reads the tables. These limits keep the pool available.
const MAX_DOWNLOAD_COUNT = 4;
const MAX_DOWNLOAD_COUNT_PER_OWNER = 2;
const IDLE_TIMEOUT_MS = 60_000;
const RETRY_AFTER_SECONDS = 60;

async function sendArchive(response: Response, ownerId: string, context: IServerContext): Promise<void> {
    const disconnection = new AbortController();
    const zip = createZipWriter(disconnection.signal);
    response.attachment('kenwell-account.zip');
    response.setTimeout(IDLE_TIMEOUT_MS, () => response.destroy());
    const transmission = pipeline(zip.output, response).catch(() => disconnection.abort());
    try {
        await Promise.race([transmission, writeArchive(zip, ownerId, context)]);
    } catch (error) {
        if (!disconnection.signal.aborted) {
            // The client must see a failed download, not a zip that ends early.
            response.destroy();
            throw error;
        }
    }
}

export function createArchiveRouter(context: IServerContext): Router {
    const router = Router();
    const downloadingOwnerIds: string[] = [];

    router.get('/account/archive', async (request, response) => {
        const { ownerId } = getSession(request);
        const ownDownloadCount = downloadingOwnerIds.filter((id) => id === ownerId).length;
        if (downloadingOwnerIds.length >= MAX_DOWNLOAD_COUNT || ownDownloadCount >= MAX_DOWNLOAD_COUNT_PER_OWNER) {
            throw new HttpError(
                429,
                'rate_limited',
                `Too many archives are being downloaded. Retry after ${RETRY_AFTER_SECONDS} s.`,
                {
                    headers: { 'Retry-After': String(RETRY_AFTER_SECONDS) },
                },
            );
        }
        downloadingOwnerIds.push(ownerId);
        try {
            await sendArchive(response, ownerId, context);
        } finally {
            downloadingOwnerIds.splice(downloadingOwnerIds.indexOf(ownerId), 1);
        }
    });

    return router;
}
