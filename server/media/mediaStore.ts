// Stores uploaded files on disk, in one directory for each clinician. A file is written under `incoming/` and renamed
// once it is complete, so a clinician's directory never holds a partial file.

import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { idField } from '@/domain/validation/fields';

const DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 };

export interface ITemporaryFile {
    moveTo(ownerId: string, mediaId: string): Promise<void>;
    /** Does nothing after `moveTo`. */
    remove(): Promise<void>;
}

export interface IMediaStore {
    /** Resolves once the file is flushed to disk. Leaves no file behind when it rejects. */
    writeTemporaryFile(content: AsyncIterable<Buffer>): Promise<ITemporaryFile>;
    removeTemporaryFiles(lastWrittenBefore: Date): Promise<void>;
    getFilePath(ownerId: string, mediaId: string): string;
    listMediaIds(ownerId: string): Promise<string[]>;
    removeFile(ownerId: string, mediaId: string): Promise<void>;
    /** Removes every file of `ownerId`. Succeeds when there is none. */
    removeOwnerFiles(ownerId: string): Promise<void>;
}

function ignoreMissingPath(error: NodeJS.ErrnoException): undefined {
    if (error.code !== 'ENOENT') {
        throw error;
    }
}

async function listFileNames(directory: string): Promise<string[]> {
    return (await readdir(directory).catch(ignoreMissingPath)) ?? [];
}

export function createMediaStore(mediaDirectory: string): IMediaStore {
    const incomingDirectory = path.resolve(mediaDirectory, 'incoming');

    function getOwnerDirectory(ownerId: string): string {
        return path.resolve(mediaDirectory, idField.parse(ownerId));
    }

    function getFilePath(ownerId: string, mediaId: string): string {
        return path.join(getOwnerDirectory(ownerId), idField.parse(mediaId));
    }

    return {
        getFilePath,
        async writeTemporaryFile(content) {
            const temporaryPath = path.join(incomingDirectory, randomUUID());
            const removePath = (): Promise<void> => rm(temporaryPath, { force: true });
            try {
                await mkdir(incomingDirectory, DIRECTORY_OPTIONS);
                await writeFile(temporaryPath, content, { mode: 0o600, flush: true });
            } catch (error) {
                await removePath();
                throw error;
            }
            return {
                remove: removePath,
                async moveTo(ownerId, mediaId) {
                    await mkdir(getOwnerDirectory(ownerId), DIRECTORY_OPTIONS);
                    await rename(temporaryPath, getFilePath(ownerId, mediaId));
                },
            };
        },
        async removeTemporaryFiles(lastWrittenBefore) {
            for (const name of await listFileNames(incomingDirectory)) {
                const temporaryPath = path.join(incomingDirectory, name);
                const stats = await stat(temporaryPath).catch(ignoreMissingPath);
                if (stats && stats.mtime < lastWrittenBefore) {
                    await rm(temporaryPath, { force: true });
                }
            }
        },
        async listMediaIds(ownerId) {
            const names = await listFileNames(getOwnerDirectory(ownerId));
            return names.filter((name) => idField.safeParse(name).success);
        },
        removeFile: (ownerId, mediaId) => rm(getFilePath(ownerId, mediaId), { force: true }),
        removeOwnerFiles: (ownerId) => rm(getOwnerDirectory(ownerId), { recursive: true, force: true }),
    };
}
