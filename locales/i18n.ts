// One i18next instance a language. `LanguageProvider` selects the instance that a subtree renders with.

import { createInstance, type i18n } from 'i18next';

import { DEFAULT_LANGUAGE, type TLanguage } from '@/domain/languages';
import { en } from '@/locales/en';
import { es } from '@/locales/es';

function createI18n(language: TLanguage): i18n {
    const instance = createInstance();
    void instance.init({
        lng: language,
        fallbackLng: DEFAULT_LANGUAGE,
        resources: { en, es },
        defaultNS: 'common',
        initAsync: false,
        // React escapes what it renders. Code that builds HTML must escape the translated text itself.
        interpolation: { escapeValue: false },
    });
    return instance;
}

export const I18N_BY_LANGUAGE: Record<TLanguage, i18n> = { en: createI18n('en'), es: createI18n('es') };
