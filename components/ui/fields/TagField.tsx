// A list of short tags. Enter or a comma turns the typed text into a chip.

import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SuggestionChips } from '@/components/ui/fields/SuggestionChips';
import { TextField, type ITextFieldProps } from '@/components/ui/fields/TextField';
import { IconButton } from '@/components/ui/IconButton';
import { normalizeSearchText } from '@/domain/search';
import { mergeClassNames } from '@/styles/classNames';

export interface ITagFieldProps extends Omit<ITextFieldProps, 'value' | 'onChange'> {
    value: string[];
    onChange: (tags: string[]) => void;
    suggestions?: string[];
}

function appendTag(tags: string[], text: string): string[] {
    const isDuplicate = tags.some((tag) => normalizeSearchText(tag) === normalizeSearchText(text));
    return text.trim() === '' || isDuplicate ? tags : [...tags, text.trim()];
}

export function TagField({ value, onChange, suggestions = [], className, ...fieldProps }: ITagFieldProps): ReactNode {
    const { t } = useTranslation();
    // The draft is also the last item of `value`, so that saving the form without pressing Enter keeps it.
    const [draft, setDraft] = useState({ text: '', isInValue: false });
    const chipTags = draft.isInValue && value.at(-1) === draft.text.trim() ? value.slice(0, -1) : value;

    function updateTags(tags: string[], draftText: string): void {
        const allTags = appendTag(tags, draftText);
        setDraft({ text: draftText, isInValue: allTags.length > tags.length });
        onChange(allTags);
    }

    function changeText(text: string): void {
        const parts = text.split(',');
        updateTags(parts.slice(0, -1).reduce(appendTag, chipTags), parts[parts.length - 1].trimStart());
    }

    function commitDraft(): void {
        updateTags(value, '');
    }

    return (
        <View className={mergeClassNames('gap-2', className)}>
            <TextField
                value={draft.text}
                onChange={changeText}
                onSubmitEditing={commitDraft}
                submitBehavior="submit"
                // react-native-web does not read `submitBehavior`.
                blurOnSubmit={false}
                autoCapitalize="none"
                trailing={
                    draft.text !== '' && (
                        <IconButton
                            icon={Plus}
                            color="accent"
                            label={t('fields.addTag', { tag: draft.text })}
                            onPress={commitDraft}
                        />
                    )
                }
                {...fieldProps}
            />
            {chipTags.length > 0 && (
                <View className="flex-row flex-wrap gap-2">
                    {chipTags.map((tag) => (
                        <Chip
                            key={tag}
                            label={tag}
                            icon={X}
                            accessibilityLabel={t('fields.removeTag', { tag })}
                            onPress={() =>
                                updateTags(
                                    chipTags.filter((otherTag) => otherTag !== tag),
                                    draft.text,
                                )
                            }
                        />
                    ))}
                </View>
            )}
            <SuggestionChips
                suggestions={suggestions}
                query={draft.text}
                excludedValues={chipTags}
                onSelect={(tag) => updateTags(appendTag(chipTags, tag), '')}
            />
        </View>
    );
}
