// The value schemas that the tables are built from. Each one normalizes its input, and parsing twice changes nothing.

import { z } from 'zod';

import { DEFAULT_LANGUAGE, LANGUAGES, type TLanguage } from '@/domain/languages';
import {
    MAX_ARTICLE_LENGTH,
    MAX_LINE_LENGTH,
    MAX_NAME_LENGTH,
    MAX_TEXT_LENGTH,
    MAX_TITLE_LENGTH,
    MAX_URL_LENGTH,
    MIN_NAME_LENGTH,
} from '@/domain/limits';
import { reportIssue, type TIssueReason } from '@/domain/validation/issues';

/** In Unicode mode this range matches only a surrogate that is not part of a pair. */
const UNPAIRED_SURROGATE_PATTERN = /[\ud800-\udfff]/u;
const DIAGNOSIS_CODE_PATTERN = /^([A-Z]\d{2})\.?([A-Z0-9]{0,4})$/;
const MEDIA_URL_PATTERN = /^(https:\/\/[^\s/]+\S*|\/media\/[0-9a-f-]{36})$/i;
const SUPPORTED_YEAR_PATTERN = /^(19|20|21)\d\d-/;

type TTranslations<TValue> = Partial<Record<TLanguage, TValue>>;

/** PostgreSQL stores neither a NUL character nor an unpaired surrogate. */
function isStorableText(text: string): boolean {
    return !text.includes('\0') && !UNPAIRED_SURROGATE_PATTERN.test(text);
}

function countCharacters(text: string): number {
    return Array.from(text).length;
}

function createNameField(maxLength: number, tooShortReason: TIssueReason): z.ZodString {
    return z
        .string()
        .trim()
        .min(1, { abort: true })
        .refine((name) => countCharacters(name) <= maxLength, reportIssue('too_long', maxLength))
        .refine((name) => countCharacters(name) >= MIN_NAME_LENGTH, reportIssue(tooShortReason, MIN_NAME_LENGTH))
        .refine(isStorableText, reportIssue('unsupported_character'));
}

export function createTextField(maxLength: number): z.ZodString {
    return z.string().max(maxLength, { abort: true }).refine(isStorableText, reportIssue('unsupported_character'));
}

/** Builds the schema of a record's text in languages other than its own. */
export function createTranslationsField<TSchema extends z.ZodType>(
    schema: TSchema,
): z.ZodDefault<z.ZodType<TTranslations<z.output<TSchema>>, TTranslations<z.input<TSchema>>>> {
    const translations = z.partialRecord(z.enum(LANGUAGES), schema) as unknown as z.ZodType<
        TTranslations<z.output<TSchema>>,
        TTranslations<z.input<TSchema>>
    >;
    return translations.default({});
}

/** Converts `f411` or ` f41.1` to `F41.1`. Text that is no code is returned trimmed and in upper case. */
export function normalizeDiagnosisCode(text: string): string {
    return text
        .trim()
        .toUpperCase()
        .replace(DIAGNOSIS_CODE_PATTERN, (_code, category: string, detail: string) =>
            detail === '' ? category : `${category}.${detail}`,
        );
}

export const idField = z.guid().toLowerCase();
export const personNameField = createNameField(MAX_NAME_LENGTH, 'name_too_short');
export const nameField = createNameField(MAX_NAME_LENGTH, 'too_short');
export const titleField = createNameField(MAX_TITLE_LENGTH, 'too_short');
export const labelField = createTextField(MAX_NAME_LENGTH).trim();
export const lineField = createTextField(MAX_LINE_LENGTH).trim();
export const textField = createTextField(MAX_TEXT_LENGTH);
export const articleField = createTextField(MAX_ARTICLE_LENGTH);
export const percentField = z.int().min(0).max(100);
export const indexField = z.int().min(0).max(1_000_000);
export const languageField = z.enum(LANGUAGES).default(DEFAULT_LANGUAGE);

export const calendarDateField = z.iso
    .date({ abort: true })
    .refine((date) => SUPPORTED_YEAR_PATTERN.test(date), reportIssue('invalid_date'));

/** An instant in UTC with milliseconds, so that instants sort and compare as plain strings. */
export const instantField = z.iso
    .datetime({ offset: true, abort: true })
    .overwrite((instant) => new Date(instant).toISOString())
    .refine((instant) => SUPPORTED_YEAR_PATTERN.test(instant), reportIssue('invalid_date'));

export const diagnosisCodeField = z
    .string()
    .overwrite(normalizeDiagnosisCode)
    .refine((code) => DIAGNOSIS_CODE_PATTERN.test(code), reportIssue('invalid_diagnosis_code'));

export const mediaUrlField = createTextField(MAX_URL_LENGTH)
    .trim()
    .refine((url) => MEDIA_URL_PATTERN.test(url), reportIssue('invalid_media_url'));
