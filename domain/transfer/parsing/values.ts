// The usual English and Spanish spellings of sex, language, phone numbers and yes-or-no values.

import type { TLanguage } from '@/domain/languages';
import { normalizeSearchText } from '@/domain/search';
import type { TFields } from '@/domain/tables';
import { isDateText } from '@/domain/transfer/parsing/birthDates';
import { createLookup, MAX_TERM_LENGTH, toTermKey } from '@/domain/transfer/parsing/vocabulary';
import type { IColumnConventions } from '@/domain/transfer/types';

type TPatientFields = TFields<'patients'>;

const lookUpSex = createLookup<TPatientFields['sex']>({
    female: 'f, female, fem, woman, w, girl, feminine, femenino, femenina, mujer, niña, hembra',
    male: 'male, man, boy, masculine, masculino, masc, h, hombre, v, varón, niño',
    other: 'o, other, x, non binary, nb, intersex, diverse, genderqueer, otro, otra, no binario, no binaria, intersexual',
    unstated: `u, unk, unstated, not stated, unspecified, not specified, not known, undisclosed, declined, prefer not to say,
        desconocida, sin especificar, no especificado, no indicado, sin indicar, no consta, prefiero no decirlo,
        prefiere no decirlo, prefiero no decir`,
});

const lookUpLanguage = createLookup<TLanguage>({
    en: 'en, eng, english, inglés',
    es: 'es, spa, esp, spanish, español, castellano',
});

const lookUpTerm = createLookup({
    yes: 'yes, y, true, t, 1, x, ✓, ✔, sí, s, verdadero',
    no: 'no, not, non',
    absent: 'n/a, none, null, nan, unknown, desconocido, ninguno, sin datos, s/d, n/d',
    death: 'deceased, dead, died, fallecido, fallecida, fallecido/a, falleció, difunto, difunta, muerto, muerta',
});

export const parseTextSize = createLookup<TPatientFields['textSize']>({
    standard: 'standard, normal, estándar',
    large: 'large, grande',
    largest: 'largest, extra large, muy grande',
});

/** True for an empty cell, a lone dash, "N/A" and the like. */
export function isAbsentValue(text: string): boolean {
    return toTermKey(text) === '' || lookUpTerm(text) === 'absent';
}

export function isYes(text: string): boolean {
    return lookUpTerm(text) === 'yes';
}

/** True for "Deceased", "Died 2020" and "Inactive - deceased", but not for "Not deceased". */
export function hasDeathTerm(text: string): boolean {
    const terms = normalizeSearchText(text.slice(0, MAX_TERM_LENGTH)).split(' ').map(lookUpTerm);
    return terms.some((term, index) => term === 'death' && terms[index - 1] !== 'no');
}

/** Accepts a yes with or without a remark, a word for deceased, or a date of death. */
export function isDeceasedValue(text: string): boolean {
    return isYes(text.split(/[,;(]| - /)[0]) || hasDeathTerm(text) || isDateText(text);
}

/** Returns undefined for an unknown spelling, and for "M" while `sexOfLetterM` is null. */
export function parseSex(
    text: string,
    sexOfLetterM: IColumnConventions['sexOfLetterM'],
): TPatientFields['sex'] | undefined {
    if (toTermKey(text) === 'm') {
        return sexOfLetterM ?? undefined;
    }
    return lookUpSex(text) ?? (isAbsentValue(text) ? 'unstated' : undefined);
}

/** "M" is male beside "F", and "mujer" beside "H" or "V". Returns null where the column is ambiguous. */
export function detectSexOfLetterM(cells: string[], hasSpanishHeader: boolean): IColumnConventions['sexOfLetterM'] {
    const keys = new Set([...new Set(cells)].map(toTermKey));
    if (!keys.has('m')) {
        return 'male';
    }
    if (keys.has('h') || keys.has('v')) {
        return keys.has('f') ? null : 'female';
    }
    return !hasSpanishHeader || ['f', 'femenino', 'masculino'].some((key) => keys.has(key)) ? 'male' : null;
}

/** Ignores a region: "es-MX" and "Spanish (Mexico)" are Spanish. */
export function parseLanguage(text: string): TLanguage | undefined {
    return lookUpLanguage(text.split(/[-_(;]/)[0]);
}

/** Removes the wrappers with which people keep a leading zero in a spreadsheet: `'0123` and `="0123"`. */
export function parsePhone(text: string): string {
    const phone = text
        .trim()
        .replace(/^="(.*)"$/, '$1')
        .replace(/^'(?=[\d(])/, '');
    return isAbsentValue(phone) ? '' : phone;
}

/** A spreadsheet program has rounded the number, as in 4.47701E+11, and its digits are lost. */
export function isScientificNotation(text: string): boolean {
    return /^\d(?:[.,]\d+)?e\+?\d+$/i.test(text);
}
