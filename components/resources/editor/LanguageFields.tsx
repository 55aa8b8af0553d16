// The language that a resource is written in, and whether it has a translation.

import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { useEditorContext } from '@/components/resources/editor/editorContext';
import { FormChoiceGroup, FormSwitch } from '@/components/ui/form/FormFields';
import { getTranslationLanguage, LANGUAGES } from '@/domain/languages';

export function LanguageFields({ hasSavedTranslation }: { hasSavedTranslation: boolean }): ReactNode {
    const { t } = useTranslation(['resources', 'common']);
    const { control, translationLanguage } = useEditorContext();
    const language = useWatch({ control, name: 'language' });
    const hasTranslation = translationLanguage !== null;
    return (
        <View className="gap-2">
            {/* Changing the language of a translated draft would file each text under the wrong language. */}
            {!hasSavedTranslation && (
                <FormChoiceGroup
                    control={control}
                    name="language"
                    label={t('fields.language')}
                    variant="segmented"
                    options={LANGUAGES.map((value) => ({ value, label: t(`common:languages.${value}`) }))}
                    className="flex-row flex-wrap items-center justify-between"
                />
            )}
            <FormSwitch
                control={control}
                name="hasTranslation"
                label={t(`translation.switch.${getTranslationLanguage(language)}`)}
                description={hasTranslation ? t('translation.hint') : undefined}
            />
            {hasSavedTranslation && !hasTranslation && <Notice tone="warning" message={t('translation.removal')} />}
        </View>
    );
}
