// The conflicts that wait for the clinician's choice.

import { type IOpenConflict, listOpenConflicts } from '@/domain/review/conflicts';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';

/** Without `rootId`, returns the conflicts of every record. */
export function useOpenConflicts(rootId?: string): IOpenConflict[] {
    return useRecordQuery(['openConflicts', rootId], (records) => listOpenConflicts(records, rootId), { rootId });
}
