// Splits a whole name, written as "Last, First" or "First Last".

/** Words that belong to the surname after them. */
const SURNAME_PARTICLE_PATTERN =
    /^(?:de|del|la|las|los|da|das|dos|di|du|le|van|von|der|den|ter|el|bin|ibn|san|st\.?|y)$/i;
/** Matches only before at least two more words, so that no name is left without its first name. */
const HONORIFIC_PREFIX_PATTERN = /^(?:mr|mrs|ms|miss|mx|dr|dra|prof|sr|sra|srta)\.?\s+(?=\S+\s+\S)/i;
const GENERATION_SUFFIX_PATTERN = /^(?:jr|sr|ii|iii|iv)\.?$/i;

interface IName {
    firstName: string;
    lastName: string;
}

/** Groups words into names: "Juan de la Cruz Jr." is "Juan" and "de la Cruz Jr.". */
function groupWords(words: string[]): string[] {
    const groups: string[] = [];
    words.forEach((word, index) => {
        // A first word such as "Van" or "Di" is a given name.
        const continuesGroup =
            index > 1 && (SURNAME_PARTICLE_PATTERN.test(words[index - 1]) || GENERATION_SUFFIX_PATTERN.test(word));
        if (continuesGroup) {
            groups[groups.length - 1] += ` ${word}`;
        } else {
            groups.push(word);
        }
    });
    return groups;
}

/** Without a comma, the last name is the last `surnameCount` names, or the first ones if `isSurnameFirst` is set. */
export function splitFullName(fullName: string, surnameCount: number, isSurnameFirst = false): IName {
    const parts = fullName.split(/[,，、]/).map((part) => part.trim());
    const suffixes = parts.filter((part) => GENERATION_SUFFIX_PATTERN.test(part));
    const [firstPart = '', ...otherParts] = parts.filter((part) => !suffixes.includes(part));
    if (otherParts.length > 0) {
        return { firstName: otherParts.join(' '), lastName: [firstPart, ...suffixes].join(' ') };
    }

    const groups = groupWords([...firstPart.replace(HONORIFIC_PREFIX_PATTERN, '').split(/\s+/), ...suffixes]);
    const lastNameLength = Math.min(surnameCount, groups.length - 1);
    const lastNames = groups.splice(isSurnameFirst ? 0 : groups.length - lastNameLength, lastNameLength);
    return { firstName: groups.join(' '), lastName: lastNames.join(' ') };
}
