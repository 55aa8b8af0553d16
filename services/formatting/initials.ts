// The letters that stand for a name in an avatar.

const LETTER = /\p{L}/u;
const LEADING_TITLES = /^(?:(?:Dra?|Prof|Mrs?|Ms|Mx|Sra?|Lic)(?:\.\s*|\s+))+(?=\p{L})/iu;
/** Credentials or a suffix, as in "Ada Reyes, MD". */
const TRAILING_QUALIFIERS = /,.*/;

/** Returns the first letter of the first and last words of `name`, in any script, without titles or punctuation. */
export function getInitials(name: string): string {
    const bareName = name.replace(LEADING_TITLES, '').replace(TRAILING_QUALIFIERS, '');
    const letters = bareName.split(/\s+/).flatMap((word) => LETTER.exec(word)?.[0] ?? []);
    return letters
        .filter((_letter, index) => index === 0 || index === letters.length - 1)
        .join('')
        .toUpperCase();
}
