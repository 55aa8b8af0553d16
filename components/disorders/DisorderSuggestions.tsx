// The disorder editor's suggestions: categories and tags from the library, and codes from the name typed.

import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { SuggestionChips } from '@/components/ui/fields/SuggestionChips';
import { Icon } from '@/components/ui/Icon';
import { getLanguageProps } from '@/components/ui/languageProps';
import { ListRow } from '@/components/ui/ListRow';
import { REFERENCE_LANGUAGE } from '@/domain/api/reference';
import type { TDisorderFormInput, TDisorderFormValues } from '@/domain/disorders/disorderChanges';
import { useUsedLabels } from '@/hooks/disorders/useLibrary';
import { useCodeSuggestions } from '@/hooks/disorders/useReference';

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface ISuggestionsProps {
    form: UseFormReturn<TDisorderFormInput, unknown, TDisorderFormValues>;
}

export function CategorySuggestions({ form }: ISuggestionsProps): ReactNode {
    const category = useWatch({ control: form.control, name: 'category' });
    const categories = useUsedLabels('category');
    return (
        <SuggestionChips
            suggestions={categories}
            query={category}
            excludedValues={[category]}
            onSelect={(value) => form.setValue('category', value, SET_VALUE_OPTIONS)}
        />
    );
}

export function CodeSuggestions({ form }: ISuggestionsProps): ReactNode {
    const { t } = useTranslation('disorders');
    const [name, enteredCode] = useWatch({ control: form.control, name: ['name', 'code'] });
    const suggestions = useCodeSuggestions(enteredCode ? '' : name);
    if (enteredCode || suggestions.length === 0) {
        return null;
    }
    return (
        <View className="gap-1.5">
            <AppText variant="label" tone="muted">
                {t('editor.codeSuggestions')}
            </AppText>
            <ListCard {...getLanguageProps(REFERENCE_LANGUAGE)}>
                {suggestions.map(({ code, title }) => (
                    <ListRow
                        key={code}
                        title={code}
                        subtitle={title}
                        trailing={<Icon icon={Plus} color="accent" />}
                        hasChevron={false}
                        onPress={() => form.setValue('code', code, SET_VALUE_OPTIONS)}
                    />
                ))}
            </ListCard>
        </View>
    );
}
