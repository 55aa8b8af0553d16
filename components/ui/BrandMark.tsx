// The Kenwell mark: a K whose arms are two leaves.

import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useThemeColors, type TThemeColor } from '@/hooks/ui/useThemeColors';

interface IBrandMarkProps {
    size?: number;
    color?: TThemeColor;
}

export function BrandMark({ size = 48, color = 'accent' }: IBrandMarkProps): ReactNode {
    const colors = useThemeColors();
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox="8 8 48 48">
                <Rect x={11} y={8} width={11} height={48} rx={5.5} fill={colors[color]} />
                <Path d="M26 30.5C26 17 36 8 53 8c0 13.5-10 22.5-27 22.5Z" fill={colors.gold} />
                <Path d="M26 33.5C43 33.5 53 42.5 53 56c-17 0-27-9-27-22.5Z" fill={colors[color]} />
            </Svg>
        </View>
    );
}
