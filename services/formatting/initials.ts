// The letters that stand for a name in an avatar.

const LETTER = /\p{L}/u;

/** Returns the first letter of the first and last words of `name`, in any script, skipping punctuation. */
export function getInitials(name: string): string {
    const letters = name.split(/\s+/).flatMap((word) => LETTER.exec(word)?.[0] ?? []);
    return letters
        .filter((_letter, index) => index === 0 || index === letters.length - 1)
        .join('')
        .toUpperCase();
}
