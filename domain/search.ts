// Text matching that ignores case, accents, apostrophes and word order.

const COMBINING_ACCENTS_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHES_PATTERN = /['’‘ʼʻ`´]/g;
const SEPARATORS_PATTERN = /[\s,;/()‐–—-]+/g;

/** Letters whose mark is part of the glyph, so Unicode decomposition leaves them unchanged. */
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };
const UNDECOMPOSABLE_LETTERS_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

export function normalizeSearchText(text: string): string {
    return text
        .replace(APOSTROPHES_PATTERN, '')
        .normalize('NFKD')
        .toLowerCase()
        .replace(COMBINING_ACCENTS_PATTERN, '')
        .replace(UNDECOMPOSABLE_LETTERS_PATTERN, (letter) => BASE_LETTERS[letter])
        .replace(SEPARATORS_PATTERN, ' ')
        .trim();
}

/** Returns a predicate over the output of `normalizeSearchText`. An empty `query` matches everything. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
    const words = normalizeSearchText(query).split(' ');
    return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

/** Selects the entries whose `searchText`, an output of `normalizeSearchText`, matches `query`. */
export function searchEntries<TEntry extends { searchText: string }>(entries: TEntry[], query: string): TEntry[] {
    const isMatch = createSearchMatcher(query);
    return entries.filter((entry) => isMatch(entry.searchText));
}
