// Comparators for keys that order as plain strings: instants, calendar dates and normalized names.

import { normalizeSearchText } from '@/domain/search';

type TComparator<TItem> = (first: TItem, second: TItem) => number;

export function compareAscending<TItem>(getKey: (item: TItem) => string): TComparator<TItem> {
    return (first, second) => {
        const firstKey = getKey(first);
        const secondKey = getKey(second);
        if (firstKey === secondKey) {
            return 0;
        }
        return firstKey < secondKey ? -1 : 1;
    };
}

export function compareDescending<TItem>(getKey: (item: TItem) => string): TComparator<TItem> {
    const compare = compareAscending(getKey);
    return (first, second) => compare(second, first);
}

export const compareNames = compareAscending(({ name }: { name: string }) => normalizeSearchText(name));
