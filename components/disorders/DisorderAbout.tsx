// A disorder's symptom tags, causes, symptoms and treatment options.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyNote } from '@/components/feedback/EmptyNote';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { getLanguageProps } from '@/components/ui/languageProps';
import { Section } from '@/components/ui/Section';
import type { TDisorderText } from '@/domain/api/starter';
import type { TLanguage } from '@/domain/languages';

export const DESCRIPTION_FIELDS = ['causes', 'symptoms', 'treatment'] as const;

export function DisorderAbout({ disorder, language }: { disorder: TDisorderText; language: TLanguage }): ReactNode {
    const { t } = useTranslation('disorders');
    const hasTags = disorder.symptomTags.length > 0;
    const hasDescription = DESCRIPTION_FIELDS.some((field) => disorder[field] !== '');
    return (
        <Section title={t('detail.about')}>
            {hasTags || hasDescription ? (
                <Card className="gap-4">
                    {hasTags && (
                        <View className="flex-row flex-wrap gap-2" {...getLanguageProps(language)}>
                            {disorder.symptomTags.map((tag, index) => (
                                <Chip key={index} label={tag} />
                            ))}
                        </View>
                    )}
                    {DESCRIPTION_FIELDS.map((field) => (
                        <LabeledValue
                            key={field}
                            label={t(`fields.${field}`)}
                            value={disorder[field]}
                            valueLanguage={language}
                            emptyText={t('detail.notWritten')}
                        />
                    ))}
                </Card>
            ) : (
                <EmptyNote message={t('detail.noDescription')} />
            )}
        </Section>
    );
}
