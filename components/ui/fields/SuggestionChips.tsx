// Values used before, offered under a text field and narrowed by what is typed in it.

import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { createSearchMatcher, normalizeSearchText } from '@/domain/search';

const MAX_SUGGESTION_COUNT = 8;

interface ISuggestionChipsProps {
    suggestions: string[];
    query: string;
    excludedValues: string[];
    onSelect: (value: string) => void;
}

export function SuggestionChips({ suggestions, query, excludedValues, onSelect }: ISuggestionChipsProps): ReactNode {
    const { t } = useTranslation();
    const isMatch = createSearchMatcher(query);
    const excludedKeys = excludedValues.map(normalizeSearchText);
    const matches = suggestions.filter((suggestion) => {
        const key = normalizeSearchText(suggestion);
        return isMatch(key) && !excludedKeys.includes(key);
    });
    if (matches.length === 0) {
        return null;
    }
    return (
        <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="gap-2"
        >
            {matches.slice(0, MAX_SUGGESTION_COUNT).map((value) => (
                <Chip
                    key={value}
                    label={value}
                    icon={Plus}
                    accessibilityLabel={t('fields.addTag', { tag: value })}
                    onPress={() => onSelect(value)}
                />
            ))}
        </ScrollView>
    );
}
