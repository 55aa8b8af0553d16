// Why the device cannot sync now. A device without a network is offline before any request has failed.

import { useSyncStatus } from '@/hooks/records/useSyncStatus';
import type { ISyncStatus } from '@/services/sync/types';

export function useSyncFailure(): ISyncStatus['failure'] {
    const { isOnline, failure } = useSyncStatus();
    return isOnline ? failure : 'offline';
}
