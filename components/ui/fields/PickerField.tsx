// A field that shows its value and opens a picker when pressed.

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldFrame } from '@/components/ui/fields/FieldFrame';
import { Icon, type TIcon } from '@/components/ui/Icon';
import type { IFieldProps } from '@/components/ui/types';
import { mergeClassNames } from '@/styles/classNames';

interface IPickerFieldProps extends IFieldProps {
    valueText: string | undefined;
    placeholder?: string;
    icon?: TIcon;
    onPress: () => void;
}

export function PickerField({
    valueText,
    placeholder,
    icon = ChevronDown,
    onPress,
    ...fieldProps
}: IPickerFieldProps): ReactNode {
    const { t } = useTranslation();
    const messageId = useId();
    const message = fieldProps.error ?? fieldProps.hint;
    const text = valueText ?? placeholder ?? t('fields.choose');
    return (
        <FieldFrame messageId={messageId} {...fieldProps}>
            <Pressable
                role="button"
                aria-label={t('fields.labelWithValue', { label: fieldProps.label, value: text })}
                aria-haspopup="dialog"
                aria-describedby={message ? messageId : undefined}
                accessibilityHint={message}
                onPress={() => onPress()}
                className={mergeClassNames(
                    'min-h-12 flex-row items-center gap-2 rounded-xl border bg-field px-3 py-2 active:opacity-70',
                    fieldProps.error ? 'border-danger' : 'border-field-border',
                )}
            >
                <AppText tone={valueText ? 'default' : 'muted'} className="flex-1">
                    {text}
                </AppText>
                <Icon icon={icon} color="accent" />
            </Pressable>
        </FieldFrame>
    );
}
