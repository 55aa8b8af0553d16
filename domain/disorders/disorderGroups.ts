// Groups disorders by category or by symptom tag. Labels that differ only in case or accents form one group.

import type { TDisorderText } from '@/domain/api/starter';
import { createSearchMatcher, normalizeSearchText } from '@/domain/search';
import { compareAscending, compareNames } from '@/domain/sorting';

export type TDisorderGrouping = 'category' | 'symptom';

type TGroupedDisorder = Pick<TDisorderText, 'name' | 'category' | 'symptomTags'> & { code: string | null };

interface IDisorderGroup<TDisorder> {
    /** Empty for the disorders that have no symptom tag. */
    label: string;
    disorders: TDisorder[];
}

function listGroupLabels({ category, symptomTags }: TGroupedDisorder, grouping: TDisorderGrouping): string[] {
    if (grouping === 'category') {
        return [category];
    }
    return symptomTags.length > 0 ? symptomTags : [''];
}

/** Sorts groups by label, with the empty label last, and each group's disorders by name. */
export function groupDisorders<TDisorder extends TGroupedDisorder>(
    disorders: TDisorder[],
    grouping: TDisorderGrouping,
    query = '',
): IDisorderGroup<TDisorder>[] {
    const isMatch = createSearchMatcher(query);
    const groupsByKey = new Map<string, IDisorderGroup<TDisorder>>();
    for (const disorder of [...disorders].sort(compareNames)) {
        // Under one symptom, the disorder's other tags must not match, or a search for a tag would list all its groups.
        const searchedTags = grouping === 'category' ? disorder.symptomTags : [];
        const searchText = normalizeSearchText([disorder.name, disorder.code, ...searchedTags].join(' '));
        for (const label of listGroupLabels(disorder, grouping)) {
            const key = normalizeSearchText(label);
            const group = groupsByKey.get(key) ?? { label, disorders: [] };
            if (isMatch(`${key} ${searchText}`) && !group.disorders.includes(disorder)) {
                group.disorders.push(disorder);
                groupsByKey.set(key, group);
            }
        }
    }
    const groups = [...groupsByKey.values()].sort(compareAscending(({ label }) => normalizeSearchText(label)));
    return [...groups.filter(({ label }) => label !== ''), ...groups.filter(({ label }) => label === '')];
}

/** Lists the categories or symptom tags in use, the most frequent first. */
export function listUsedLabels(disorders: TGroupedDisorder[], grouping: TDisorderGrouping): string[] {
    return groupDisorders(disorders, grouping)
        .filter(({ label }) => label !== '')
        .sort((first, second) => second.disorders.length - first.disorders.length)
        .map(({ label }) => label);
}
