// The language of the clinician's screens: the one chosen in Settings, or else the device's first supported one.

import { useLocales } from 'expo-localization';

import { DEFAULT_LANGUAGE, LANGUAGES, type TLanguage } from '@/domain/languages';
import { usePreferencesStore } from '@/stores/preferencesStore';

function isSupportedLanguage(languageCode: string | null): languageCode is TLanguage {
    return LANGUAGES.some((language) => language === languageCode);
}

export function useClinicianLanguage(): TLanguage {
    const preference = usePreferencesStore((state) => state.language);
    const deviceLanguageCodes = useLocales().map((locale) => locale.languageCode);
    return preference === 'system' ? (deviceLanguageCodes.find(isSupportedLanguage) ?? DEFAULT_LANGUAGE) : preference;
}
