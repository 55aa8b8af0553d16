// The result that counts for an assignment.

import { findBestResult, type TResult } from '@/domain/activities/results';
import { useStoreSnapshot } from '@/hooks/records/useStoreSnapshot';

export function useBestResult(assignmentId: string | undefined): TResult | undefined {
    return useStoreSnapshot((store) => (assignmentId ? findBestResult(assignmentId, store) : undefined));
}
