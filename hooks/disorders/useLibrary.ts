// What the Disorder screens read from the clinician's library.

import { listDisordersByName } from '@/domain/assignments/assignableResources';
import { countAssignedPatients } from '@/domain/disorders/disorderChanges';
import { listUsedLabels, type TDisorderGrouping } from '@/domain/disorders/disorderGroups';
import {
    countResourcesByType,
    listDisorderRows,
    listResourceRows,
    type IResourceFilter,
    type TLibraryRow,
} from '@/domain/disorders/libraryRows';
import type { TResourceType } from '@/domain/resources/format';
import { normalizeSearchText } from '@/domain/search';
import { compareAscending } from '@/domain/sorting';
import type { TRecord } from '@/domain/tables';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';
import type { IRecordScope } from '@/services/records/types';

const LIBRARY_SCOPE: IRecordScope = { tables: ['disorders', 'resources'] };

export function useSortedDisorders(): TRecord<'disorders'>[] {
    return useRecordQuery(['sortedDisorders'], listDisordersByName, { tables: ['disorders'] });
}

export function useDisorderRows(grouping: TDisorderGrouping, query: string): TLibraryRow[] {
    return useRecordQuery(
        ['disorderRows', grouping, query],
        (records) => listDisorderRows(grouping, query, records),
        LIBRARY_SCOPE,
    );
}

export function useResourceRows(filter: IResourceFilter | null): TLibraryRow[] {
    return useRecordQuery(
        ['resourceRows', filter],
        (records) => (filter ? listResourceRows(filter, records) : []),
        LIBRARY_SCOPE,
    );
}

export function useResourceCounts(disorderId: string | null): Record<TResourceType, number> {
    return useRecordQuery(
        ['resourceCounts', disorderId],
        (records) => countResourcesByType(disorderId, records),
        LIBRARY_SCOPE,
    );
}

export function useDisorderResources(disorderId: string): TRecord<'resources'>[] {
    return useRecordQuery(
        ['disorderResources', disorderId],
        (records) =>
            records
                .listByRoot('resources', disorderId)
                .sort(compareAscending(({ title }) => normalizeSearchText(title))),
        { rootId: disorderId },
    );
}

export function useAssignedPatientCount(disorderId: string): number {
    return useRecordQuery(
        ['assignedPatientCount', disorderId],
        (records) => countAssignedPatients(disorderId, records),
        {
            tables: ['patients', 'patientDisorders'],
        },
    );
}

export function useUsedLabels(grouping: TDisorderGrouping): string[] {
    return useRecordQuery(
        ['usedDisorderLabels', grouping],
        (records) => listUsedLabels(records.listRecords('disorders'), grouping),
        {
            tables: ['disorders'],
        },
    );
}
