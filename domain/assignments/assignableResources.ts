// The library's resources, grouped by disorder for choosing what to assign.

import type { IRecordReader } from '@/domain/records';
import { normalizeSearchText } from '@/domain/search';
import { compareAscending, compareNames } from '@/domain/sorting';
import type { TRecord } from '@/domain/tables';

export interface IAssignableResource {
    disorder: TRecord<'disorders'>;
    resource: TRecord<'resources'>;
    searchText: string;
}

export function listDisordersByName(records: IRecordReader): TRecord<'disorders'>[] {
    return records.listRecords('disorders').sort(compareNames);
}

/** Lists resources by disorder name and title, with those of `firstDisorderIds` before the others. */
export function listAssignableResources(firstDisorderIds: string[], records: IRecordReader): IAssignableResource[] {
    const disorders = listDisordersByName(records);
    const isFirst = ({ id }: TRecord<'disorders'>): boolean => firstDisorderIds.includes(id);
    return [...disorders.filter(isFirst), ...disorders.filter((disorder) => !isFirst(disorder))].flatMap((disorder) =>
        records
            .listByRoot('resources', disorder.id)
            .map((resource) => ({
                disorder,
                resource,
                searchText: normalizeSearchText(`${disorder.name} ${resource.title}`),
            }))
            .sort(compareAscending(({ searchText }) => searchText)),
    );
}
