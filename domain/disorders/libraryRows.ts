// The rows of the Disorder tab's list: disorders under their groups, or resources under their disorders.

import { listAssignableResources } from '@/domain/assignments/assignableResources';
import { groupDisorders, type TDisorderGrouping } from '@/domain/disorders/disorderGroups';
import type { IRecordReader } from '@/domain/records';
import type { TResourceType } from '@/domain/resources/format';
import { searchEntries } from '@/domain/search';
import type { TRecord } from '@/domain/tables';

export type TLibraryRow = { key: string } & (
    | { kind: 'heading'; label: string }
    | { kind: 'disorder'; disorder: TRecord<'disorders'>; resourceCount: number }
    | { kind: 'resource'; resource: TRecord<'resources'> }
);

export interface IResourceFilter {
    type: TResourceType;
    /** Null selects every disorder. */
    disorderId: string | null;
    query: string;
}

export function listDisorderRows(grouping: TDisorderGrouping, query: string, records: IRecordReader): TLibraryRow[] {
    const groups = groupDisorders(records.listRecords('disorders'), grouping, query);
    return groups.flatMap(({ label, disorders }): TLibraryRow[] => [
        { key: `group:${label}`, kind: 'heading', label },
        ...disorders.map((disorder): TLibraryRow => ({
            key: `${disorder.id}:${label}`,
            kind: 'disorder',
            disorder,
            resourceCount: records.listByRoot('resources', disorder.id).length,
        })),
    ]);
}

export function listResourceRows({ type, disorderId, query }: IResourceFilter, records: IRecordReader): TLibraryRow[] {
    const entries = searchEntries(listAssignableResources([], records), query).filter(
        ({ resource }) => resource.type === type && (disorderId === null || resource.disorderId === disorderId),
    );
    return entries.flatMap(({ disorder, resource }, index): TLibraryRow[] => {
        const row: TLibraryRow = { key: resource.id, kind: 'resource', resource };
        const isFirstOfDisorder = entries[index - 1]?.disorder !== disorder;
        return isFirstOfDisorder ? [{ key: disorder.id, kind: 'heading', label: disorder.name }, row] : [row];
    });
}

/** Counts the resources of one disorder, or of all when `disorderId` is null. */
export function countResourcesByType(disorderId: string | null, records: IRecordReader): Record<TResourceType, number> {
    const resources =
        disorderId === null ? records.listRecords('resources') : records.listByRoot('resources', disorderId);
    const counts = { activity: 0, video: 0, document: 0 };
    for (const { type } of resources) {
        counts[type] += 1;
    }
    return counts;
}
