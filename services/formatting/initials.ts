// The letters that stand for a name in an avatar.

const LETTER_PATTERN = /\p{L}/u;
const LEADING_TITLES_PATTERN = /^(?:(?:Dra?|Prof|Mrs?|Ms|Mx|Sra?|Lic)(?:\.\s*|\s+))+(?=\p{L})/iu;
/** Credentials or a suffix, as in "Ada Reyes, MD". */
const TRAILING_QUALIFIERS_PATTERN = /,.*/;

/** Returns the first letter of the first and last words of `name`, in any script, without titles or punctuation. */
export function getInitials(name: string): string {
    const nameWithoutTitles = name.replace(LEADING_TITLES_PATTERN, '').replace(TRAILING_QUALIFIERS_PATTERN, '');
    const letters = nameWithoutTitles.split(/\s+/).flatMap((word) => LETTER_PATTERN.exec(word)?.[0] ?? []);
    return letters
        .filter((_letter, index) => index === 0 || index === letters.length - 1)
        .join('')
        .toUpperCase();
}
