// Reads one record by its id.

import type { TRecord, TTableName } from '@/domain/tables';
import { useStoreSnapshot } from '@/hooks/records/useStoreSnapshot';

/** Returns the record even if it is deleted. The component renders again only when this record changes. */
export function useRecord<TName extends TTableName>(
    table: TName,
    id: string | null | undefined,
): TRecord<TName> | undefined {
    return useStoreSnapshot((store) => (id ? store.getRecord(table, id) : undefined));
}
