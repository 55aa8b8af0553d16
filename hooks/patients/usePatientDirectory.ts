// The patients in name order, narrowed by a search.

import { useDeferredValue, useMemo } from 'react';

import { listDirectory, type IDirectoryEntry } from '@/domain/patients/directory';
import { searchEntries } from '@/domain/search';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';

export function usePatientDirectory(query = ''): IDirectoryEntry[] {
    const directory = useRecordQuery(['patientDirectory'], listDirectory, { tables: ['patients'] });
    const deferredQuery = useDeferredValue(query);
    return useMemo(() => searchEntries(directory, deferredQuery), [directory, deferredQuery]);
}
