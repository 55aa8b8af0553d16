// Looks up a header or cell among its known spellings, whatever its case, accents, spacing or punctuation.

import { normalizeSearchText } from '@/domain/search';

const PUNCTUATION_PATTERN = /[\s._:*#?¿"&+|\\[\]º°\u200b]/g;
/** No known spelling is longer, so longer text is not normalized. */
export const MAX_TERM_LENGTH = 80;

export function toTermKey(text: string): string {
    return normalizeSearchText(text.trim().slice(0, MAX_TERM_LENGTH)).replace(PUNCTUATION_PATTERN, '');
}

/** Each value of `spellings` is a comma-separated list. */
export function createLookup<TValue extends string>(
    spellings: Partial<Record<TValue, string>>,
): (text: string) => TValue | undefined {
    const valuesByKey = new Map<string, TValue>();
    for (const [value, list] of Object.entries(spellings) as [TValue, string][]) {
        list.split(',').forEach((spelling) => valuesByKey.set(toTermKey(spelling), value));
    }
    return (text) => valuesByKey.get(toTermKey(text));
}
