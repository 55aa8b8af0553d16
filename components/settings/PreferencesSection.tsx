// The appearance and language of this device.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/fields/ChoiceGroup';
import { Section } from '@/components/ui/Section';
import { LANGUAGES } from '@/domain/languages';
import { usePreferencesStore } from '@/stores/preferencesStore';

const APPEARANCE_VALUES = ['system', 'light', 'dark'] as const;
const LANGUAGE_VALUES = ['system', ...LANGUAGES] as const;

export function PreferencesSection(): ReactNode {
    const { t } = useTranslation('settings');
    const { appearance, language, setAppearance, setLanguage } = usePreferencesStore();

    return (
        <Section title={t('preferences.title')}>
            <Card className="gap-4">
                <ChoiceGroup
                    variant="segmented"
                    label={t('preferences.appearance')}
                    options={APPEARANCE_VALUES.map((value) => ({ value, label: t(`preferences.options.${value}`) }))}
                    value={appearance}
                    onChange={setAppearance}
                />
                <ChoiceGroup
                    variant="segmented"
                    label={t('preferences.language')}
                    options={LANGUAGE_VALUES.map((value) => ({ value, label: t(`preferences.options.${value}`) }))}
                    value={language}
                    onChange={setLanguage}
                    hint={t('preferences.languageHint')}
                />
            </Card>
        </Section>
    );
}
