// Hermes has no Intl.PluralRules, so on a phone i18next selects plural forms with a built-in rule of its own.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LANGUAGES } from '@/domain/languages';
import { I18N_BY_LANGUAGE } from '@/locales/i18n';

const COUNTS = Array.from({ length: 200 }, (_, count) => count);
const { PluralRules } = Intl;
Reflect.deleteProperty(Intl, 'PluralRules');

for (const language of LANGUAGES) {
    test(`without Intl.PluralRules, each count still gets its plural form in "${language}"`, () => {
        const instance = I18N_BY_LANGUAGE[language];
        const pluralRules = new PluralRules(language);
        for (const category of pluralRules.resolvedOptions().pluralCategories) {
            instance.addResource(language, 'common', `category_${category}`, category);
        }

        assert.deepEqual(
            COUNTS.map((count) => instance.t('category' as never, { count })),
            COUNTS.map((count) => pluralRules.select(count)),
        );
    });
}
