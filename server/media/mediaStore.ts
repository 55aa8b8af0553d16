// Stores uploaded files on disk, in one directory for each clinician.

import { rm } from 'node:fs/promises';
import path from 'node:path';

import { idField } from '@/domain/validation/fields';

export interface IMediaStore {
    /** Removes every file of `ownerId`. Succeeds when there is none. */
    removeOwnerFiles(ownerId: string): Promise<void>;
}

export function createMediaStore(mediaDirectory: string): IMediaStore {
    return {
        removeOwnerFiles: (ownerId) =>
            rm(path.join(mediaDirectory, idField.parse(ownerId)), { recursive: true, force: true }),
    };
}
