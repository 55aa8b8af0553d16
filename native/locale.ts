// The regional conventions that go with a language on this device.

import { getLocales } from 'expo-localization';

import type { TLanguage } from '@/domain/languages';

const DEFAULT_LOCALES: Record<TLanguage, string> = { en: 'en-US', es: 'es-419' };

/** Returns the device's own variant of `language`, such as `en-GB`, or the default variant if it lists none. */
export function getLocale(language: TLanguage): string {
    return getLocales().find((locale) => locale.languageCode === language)?.languageTag ?? DEFAULT_LOCALES[language];
}

/** Returns the separator on the device's decimal keypad. */
export function getDecimalSeparator(): string {
    return getLocales()[0].decimalSeparator ?? '.';
}
