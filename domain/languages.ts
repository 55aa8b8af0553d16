// The languages of the interface and of patient content.

export const LANGUAGES = ['en', 'es'] as const;

export type TLanguage = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: TLanguage = 'en';

export function getTranslationLanguage(originalLanguage: TLanguage): TLanguage {
    return originalLanguage === 'en' ? 'es' : 'en';
}
