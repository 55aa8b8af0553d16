// A person's initials on the leaf of the Kenwell mark. It is decorative: show or announce the name beside it.

import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import { getInitials } from '@/services/formatting/initials';

/** Sizes in px do not follow a browser's font size setting, so the initials stay inside the tile. */
const SIZE_STYLES = {
    sm: { tile: 'size-9', text: 'text-[14px]' },
    md: { tile: 'size-11', text: 'text-[16px]' },
    lg: { tile: 'size-16', text: 'text-[24px]' },
};

const VARIANT_STYLES = {
    soft: { tile: 'bg-accent-soft', text: 'text-accent-soft-foreground' },
    solid: { tile: 'bg-accent', text: 'text-accent-foreground' },
};

interface IAvatarProps {
    name: string;
    size?: keyof typeof SIZE_STYLES;
    variant?: keyof typeof VARIANT_STYLES;
}

export const Avatar = memo(function Avatar({ name, size = 'md', variant = 'soft' }: IAvatarProps): ReactNode {
    const sizeStyle = SIZE_STYLES[size];
    const variantStyle = VARIANT_STYLES[variant];
    return (
        <View aria-hidden className={`shape-leaf items-center justify-center ${sizeStyle.tile} ${variantStyle.tile}`}>
            <Text allowFontScaling={false} className={`font-heading ${sizeStyle.text} ${variantStyle.text}`}>
                {getInitials(name)}
            </Text>
        </View>
    );
});
