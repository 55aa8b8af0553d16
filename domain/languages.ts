// The languages of the interface and of patient content.

export const LANGUAGES = ['en', 'es'] as const;

export type TLanguage = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: TLanguage = 'en';
