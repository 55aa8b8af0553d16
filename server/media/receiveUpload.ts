// Reads the multipart body of `POST /media` without holding the file in memory.

import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { finished, type Readable } from 'node:stream';

import busboy, { type Busboy } from 'busboy';
import { z } from 'zod';

import { getMaxMediaBytes } from '@/domain/media/mediaFile';
import { idField } from '@/domain/validation/fields';
import type { IServerDependencies } from '@/server/context';
import { HttpError } from '@/server/http/httpError';
import { parseInput } from '@/server/http/parseInput';
import { createMediaError } from '@/server/media/mediaErrors';
import { type IReceivedFile, receiveFile } from '@/server/media/receiveFile';
import { assertWithinQuota, saveReceivedFile } from '@/server/media/saveMedia';

/** The most that boundaries, part headers and other fields are allowed to add to the file's own size. */
const MAX_FORM_OVERHEAD_BYTES = 65_536;
const FORM_LIMITS = { files: 1, fields: 10, fieldSize: 1_024 };

const formFieldsSchema = z.object({ id: idField });

function createInvalidFormError(): HttpError {
    return new HttpError(400, 'invalid_request', 'The body must be complete multipart/form-data with a "file" part.');
}

function createFormParser(request: IncomingMessage): Busboy {
    try {
        return busboy({ headers: request.headers, limits: FORM_LIMITS });
    } catch {
        throw createInvalidFormError();
    }
}

/** Stores the uploaded file and returns its id. */
export async function receiveUpload(
    dependencies: IServerDependencies,
    ownerId: string,
    request: IncomingMessage,
): Promise<string> {
    const { database, mediaStore, mediaQuotaBytes } = dependencies;
    const minFileBytes = Number(request.headers['content-length'] ?? 0) - MAX_FORM_OVERHEAD_BYTES;
    if (minFileBytes > getMaxMediaBytes('video')) {
        throw createMediaError('media_too_large');
    }

    const parser = createFormParser(request);
    const fields: Record<string, string> = { id: randomUUID() };
    const getMediaId = (): string => parseInput(formFieldsSchema, fields).id;
    let receivedFile: Promise<IReceivedFile> | undefined;

    async function receiveFilePart(content: Readable): Promise<IReceivedFile> {
        const estimate = { mediaId: getMediaId(), sizeBytes: minFileBytes, quotaBytes: mediaQuotaBytes };
        await database.withOwner(ownerId, (transaction) => assertWithinQuota(transaction, estimate));
        return receiveFile(mediaStore, content);
    }

    function parseForm(): Promise<void> {
        return new Promise((resolve, reject) => {
            const rejectAsInvalid = (): void => reject(createInvalidFormError());
            parser.on('field', (name, value) => (fields[name] = value));
            parser.on('file', (name, content) => {
                content.on('error', rejectAsInvalid);
                if (name === 'file') {
                    receivedFile = receiveFilePart(content);
                    receivedFile.catch(reject);
                } else {
                    rejectAsInvalid();
                }
            });
            parser.on('filesLimit', rejectAsInvalid).on('error', rejectAsInvalid).on('finish', resolve);
            finished(request, (error) => error && rejectAsInvalid());
            request.pipe(parser);
        });
    }

    try {
        await parseForm();
        if (receivedFile === undefined) {
            throw createInvalidFormError();
        }
        const mediaId = getMediaId();
        await saveReceivedFile(dependencies, { ownerId, mediaId }, await receivedFile);
        return mediaId;
    } finally {
        // The rest of a refused body is discarded as it arrives: a browser reads the response only once it has sent all.
        request.unpipe(parser).resume();
        parser.destroy();
        const file = await receivedFile?.catch(() => undefined);
        await file?.temporaryFile.remove();
    }
}
