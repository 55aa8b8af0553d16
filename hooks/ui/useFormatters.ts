// Date and number formatters by language. They are cached, since constructing an Intl formatter is slow.

import { LANGUAGES, type TLanguage } from '@/domain/languages';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { I18N_BY_LANGUAGE } from '@/locales/i18n';
import { getLocale } from '@/native/locale';
import { createFormatters, type IFormatters } from '@/services/formatting/formatters';

const formattersByLanguage: Partial<Record<TLanguage, IFormatters>> = {};

export function getFormatters(language: TLanguage): IFormatters {
    formattersByLanguage[language] ??= createFormatters(getLocale(language), I18N_BY_LANGUAGE[language].t);
    return formattersByLanguage[language];
}

// i18next would format `{{value, number}}` by language alone, but digit separators also depend on the device's region.
for (const language of LANGUAGES) {
    I18N_BY_LANGUAGE[language].services.formatter?.add('number', (value: number) =>
        getFormatters(language).formatNumber(value),
    );
}

export function useFormatters(): IFormatters {
    return getFormatters(useLanguage());
}
