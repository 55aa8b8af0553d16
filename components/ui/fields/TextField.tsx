// HeroUI's input, with its label, hint and error tied to it for screen readers.

import { Input } from 'heroui-native/input';
import { useId, type ReactNode, type Ref } from 'react';
import { View, type TextInput, type TextInputProps } from 'react-native';

import { FieldFrame } from '@/components/ui/fields/FieldFrame';
import { Icon, type TIcon } from '@/components/ui/Icon';
import type { IFieldProps } from '@/components/ui/types';
import { mergeClassNames } from '@/styles/classNames';

export interface ITextFieldProps extends IFieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText' | 'onBlur'> {
    value: string;
    onChange: (text: string) => void;
    onBlur?: () => void;
    icon?: TIcon;
    /** An icon button or a short unit, at the end of the input. */
    trailing?: ReactNode;
    inputClassName?: string;
    ref?: Ref<TextInput>;
}

export function TextField({
    label,
    hint,
    error,
    isOptional,
    isLabelHidden,
    className,
    onChange,
    icon,
    trailing,
    inputClassName,
    ...inputProps
}: ITextFieldProps): ReactNode {
    const messageId = useId();
    const message = error ?? hint;
    return (
        <FieldFrame {...{ label, hint, error, isOptional, isLabelHidden, className, messageId }}>
            <View className="justify-center">
                <Input
                    variant="primary"
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    aria-describedby={message ? messageId : undefined}
                    accessibilityHint={message}
                    // Fields hold other people's data, which autofill must neither store nor suggest.
                    autoComplete="off"
                    isInvalid={Boolean(error)}
                    onChangeText={onChange}
                    textAlignVertical={inputProps.multiline ? 'top' : 'center'}
                    className={mergeClassNames(
                        'w-full text-(length:--text-base)',
                        error ? 'border-danger! web:outline-danger' : 'android:border-field-border',
                        inputProps.multiline &&
                            'max-h-72 min-h-28! py-3 web:resize-none web:field-sizing-content web:leading-normal',
                        icon && 'pl-10!',
                        Boolean(trailing) && 'pr-12!',
                        inputClassName,
                    )}
                    {...inputProps}
                />
                {icon && (
                    <View className="pointer-events-none absolute left-3">
                        <Icon icon={icon} />
                    </View>
                )}
                {trailing ? <View className="absolute right-0.5 min-w-11 items-center">{trailing}</View> : null}
            </View>
        </FieldFrame>
    );
}
