// A decorative Lucide icon in a theme colour, and the leaf-shaped tile that holds one.

import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useThemeColors, type TThemeColor } from '@/hooks/ui/useThemeColors';
import { mergeClassNames } from '@/styles/classNames';
import { TONE_STYLES, type TTone } from '@/styles/tones';

export type TIcon = LucideIcon;

interface IIconProps {
    icon: TIcon;
    color?: TThemeColor;
    size?: number;
}

interface IIconTileProps {
    icon: TIcon;
    tone?: TTone;
    size?: 'md' | 'lg';
}

export const Icon = memo(function Icon({ icon: Glyph, color = 'muted', size = 20 }: IIconProps): ReactNode {
    const colors = useThemeColors();
    return (
        <View aria-hidden>
            <Glyph color={colors[color]} size={size} />
        </View>
    );
});

export function IconTile({ icon, tone = 'accent', size = 'md' }: IIconTileProps): ReactNode {
    const { softFill, iconColor } = TONE_STYLES[tone];
    const isLarge = size === 'lg';
    return (
        <View
            className={mergeClassNames(
                'shape-leaf items-center justify-center',
                isLarge ? 'size-14' : 'size-10',
                softFill,
            )}
        >
            <Icon icon={icon} color={iconColor} size={isLarge ? 28 : 20} />
        </View>
    );
}
