// HeroUI's button with the app's variants, an optional icon and a busy state.

import { Button as HeroButton, buttonClassNames } from 'heroui-native/button';
import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type TIcon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { mergeClassNames } from '@/styles/classNames';

const VARIANT_STYLES = {
    primary: { text: 'text-accent-foreground', iconColor: 'accent-foreground' },
    secondary: { text: 'text-accent-soft-foreground', iconColor: 'accent' },
    outline: { text: 'text-foreground', iconColor: 'foreground' },
    ghost: { text: 'text-accent', iconColor: 'accent' },
    danger: { text: 'text-danger-foreground', iconColor: 'danger-foreground' },
    'danger-soft': { text: 'text-danger-soft-foreground', iconColor: 'danger' },
} as const;

const SIZE_STYLES = {
    sm: { text: 'text-sm', iconSize: 18 },
    md: { text: 'text-base', iconSize: 20 },
    lg: { text: 'text-lg', iconSize: 24 },
};

interface IButtonProps {
    label: string;
    onPress: () => void;
    variant?: keyof typeof VARIANT_STYLES;
    size?: keyof typeof SIZE_STYLES;
    icon?: TIcon;
    /** Shows a spinner and ignores presses, while keeping the keyboard focus. */
    isBusy?: boolean;
    isDisabled?: boolean;
    /** A fuller name for screen readers. It must contain `label`. */
    accessibilityLabel?: string;
    className?: string;
    testID?: string;
}

export const Button = memo(function Button({
    label,
    onPress,
    variant = 'primary',
    size = 'md',
    icon,
    isBusy = false,
    isDisabled = false,
    accessibilityLabel,
    className,
    testID,
}: IButtonProps): ReactNode {
    const variantStyle = VARIANT_STYLES[variant];
    const sizeStyle = SIZE_STYLES[size];

    function handlePress(): void {
        if (!isBusy) {
            onPress();
        }
    }

    const sharedProps = {
        'aria-busy': isBusy,
        'aria-label': accessibilityLabel,
        onPress: handlePress,
        className: mergeClassNames('max-w-full py-2 hover:opacity-90 active:opacity-80', className),
        testID,
    };
    const content = (
        <>
            {isBusy && <Spinner color={variantStyle.iconColor} />}
            {!isBusy && icon && <Icon icon={icon} color={variantStyle.iconColor} size={sizeStyle.iconSize} />}
            <AppText className={mergeClassNames('shrink text-center font-semibold', variantStyle.text, sizeStyle.text)}>
                {label}
            </AppText>
        </>
    );

    // A page holds many small buttons, so they take HeroUI's styles without the cost of mounting its animation.
    if (size === 'sm') {
        const rootClassName = buttonClassNames.root({ variant, size, isDisabled, className: sharedProps.className });
        return (
            <Pressable {...sharedProps} role="button" disabled={isDisabled} className={rootClassName}>
                {content}
            </Pressable>
        );
    }
    return (
        <HeroButton {...sharedProps} variant={variant} size={size} feedbackVariant="scale" isDisabled={isDisabled}>
            {content}
        </HeroButton>
    );
});
