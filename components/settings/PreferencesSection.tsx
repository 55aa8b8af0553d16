// The appearance and language of this device.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { LANGUAGES } from '@/domain/languages';
import { usePreferencesStore } from '@/stores/preferencesStore';

const APPEARANCE_VALUES = ['system', 'light', 'dark'] as const;
const LANGUAGE_VALUES = ['system', ...LANGUAGES] as const;

export function PreferencesSection(): ReactNode {
    const { t } = useTranslation('settings');
    const { appearance, language, setAppearance, setLanguage } = usePreferencesStore();

    return (
        <Section title={t('preferences.title')}>
            <Card className="gap-2">
                <AppText variant="label">{t('preferences.appearance')}</AppText>
                <SegmentedControl
                    label={t('preferences.appearance')}
                    options={APPEARANCE_VALUES.map((value) => ({ value, label: t(`preferences.options.${value}`) }))}
                    value={appearance}
                    onChange={setAppearance}
                />
                <AppText variant="label" className="mt-3">
                    {t('preferences.language')}
                </AppText>
                <SegmentedControl
                    label={t('preferences.language')}
                    options={LANGUAGE_VALUES.map((value) => ({ value, label: t(`preferences.options.${value}`) }))}
                    value={language}
                    onChange={setLanguage}
                />
                <AppText variant="small" tone="muted">
                    {t('preferences.languageHint')}
                </AppText>
            </Card>
        </Section>
    );
}
