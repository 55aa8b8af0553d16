// A 44-point button that shows only an icon. It has no animation, so list rows can hold one cheaply.

import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type TIcon } from '@/components/ui/Icon';
import type { TThemeColor } from '@/hooks/ui/useThemeColors';
import { mergeClassNames } from '@/styles/classNames';

const VARIANT_STYLES = {
    ghost: { fill: 'hover:bg-foreground/5 active:bg-foreground/10', iconColor: 'foreground' },
    secondary: { fill: 'bg-accent-soft hover:opacity-90 active:opacity-70', iconColor: 'accent' },
    primary: { fill: 'bg-accent hover:opacity-90 active:opacity-70', iconColor: 'accent-foreground' },
} as const;

interface IIconButtonProps {
    icon: TIcon;
    label: string;
    onPress: () => void;
    variant?: keyof typeof VARIANT_STYLES;
    color?: TThemeColor;
    isDisabled?: boolean;
    className?: string;
    testID?: string;
}

export function IconButton({
    icon,
    label,
    onPress,
    variant = 'ghost',
    color,
    isDisabled = false,
    className,
    testID,
}: IIconButtonProps): ReactNode {
    const { fill, iconColor } = VARIANT_STYLES[variant];
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            className={mergeClassNames(
                'size-11 items-center justify-center rounded-xl',
                fill,
                isDisabled && 'opacity-40',
                className,
            )}
            testID={testID}
        >
            <Icon icon={icon} color={color ?? iconColor} size={22} />
        </Pressable>
    );
}
