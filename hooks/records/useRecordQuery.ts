// Reads a value that is derived from the device's records.

import { useQuery, type QueryKey } from '@tanstack/react-query';

import type { IRecordReader } from '@/domain/records';
import { useStoreSnapshot } from '@/hooks/records/useStoreSnapshot';
import { useClinicianServices } from '@/hooks/useClinicianServices';
import type { IRecordScope } from '@/services/records/types';

/** Long enough for a render to commit. The entry of an earlier version is never read again. */
const UNUSED_ENTRY_LIFETIME_MS = 1_000;

/**
 * Returns the result of `select`, from the first render on. `key` must hold every input of `select` other than the
 * records, and `scope` must cover every record that it reads. The version of `scope` is part of the query's key, so
 * `select` runs once for each change in `scope`, however many components use it.
 */
export function useRecordQuery<TValue>(
    key: QueryKey,
    select: (records: IRecordReader) => TValue,
    scope: IRecordScope = {},
): TValue {
    const { store } = useClinicianServices();
    const version = useStoreSnapshot(() => store.getVersion(scope));
    // TanStack Query does not accept undefined as data.
    const selectWrapped = (): { value: TValue } => ({ value: select(store) });

    const { data } = useQuery({
        queryKey: ['records', ...key, version],
        queryFn: selectWrapped,
        initialData: selectWrapped,
        networkMode: 'always',
        staleTime: 'static',
        gcTime: UNUSED_ENTRY_LIFETIME_MS,
        structuralSharing: false,
    });
    return data.value;
}
