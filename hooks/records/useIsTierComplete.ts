// Distinguishes an empty list from one whose records are still loading.

import type { TStorageTier } from '@/domain/tables/defineTable';
import { useStoreSnapshot } from '@/hooks/records/useStoreSnapshot';

export function useIsTierComplete(tier: TStorageTier): boolean {
    return useStoreSnapshot((store) => store.isTierComplete(tier));
}
