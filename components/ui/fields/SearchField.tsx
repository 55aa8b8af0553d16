// A search input with a button that clears it.

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { TextField, type ITextFieldProps } from '@/components/ui/fields/TextField';
import { IconButton } from '@/components/ui/IconButton';

export const SearchField = memo(function SearchField(
    props: Pick<ITextFieldProps, 'label' | 'value' | 'onChange' | 'autoFocus' | 'className'>,
): ReactNode {
    const { t } = useTranslation();
    const inputRef = useRef<TextInput>(null);

    function clearQuery(): void {
        props.onChange('');
        inputRef.current?.focus();
    }

    return (
        <TextField
            ref={inputRef}
            role="searchbox"
            isLabelHidden
            placeholder={props.label}
            icon={Search}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            trailing={
                props.value !== '' && (
                    <IconButton icon={X} color="muted" label={t('fields.clearSearch')} onPress={clearQuery} />
                )
            }
            {...props}
        />
    );
});
