// Classifies the error that ends a sync run.

import { UNKNOWN_STAMP_CODE } from '@/domain/api/sync';
import { ApiError, hasStatus } from '@/services/api/apiError';

/** `storage` means that the device could not read or store its data. */
export type TSyncFailure = 'offline' | 'timeout' | 'unauthorized' | 'server' | 'storage';

export function toSyncFailure(error: unknown): TSyncFailure {
    if (!(error instanceof ApiError)) {
        return 'storage';
    }
    if (error.kind === 'refused') {
        return error.status === 401 ? 'unauthorized' : 'server';
    }
    return error.kind === 'timeout' ? 'timeout' : 'offline';
}

export function isServerRestoredError(error: unknown): boolean {
    return hasStatus(error, 409) && error.detail?.code === UNKNOWN_STAMP_CODE;
}
