// The drawing above an empty or error state: the subject's icon on a card, with a sprig of the mark's leaves.

import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Icon, type TIcon } from '@/components/ui/Icon';
import { useThemeColors } from '@/hooks/ui/useThemeColors';

export type TIllustrationTone = 'accent' | 'warning' | 'danger';

export function StateIllustration({ icon, tone }: { icon: TIcon; tone: TIllustrationTone }): ReactNode {
    const colors = useThemeColors();
    return (
        <View aria-hidden>
            <Svg width={168} height={120} viewBox="0 0 168 120">
                <Path d="M22 108V62C22 28 46 6 82 6h56v46c0 34-24 56-60 56Z" fill={colors[`${tone}-soft`]} />
                <Rect
                    x={52}
                    y={26}
                    width={64}
                    height={68}
                    rx={14}
                    fill={colors.surface}
                    stroke={colors[tone]}
                    strokeWidth={2}
                />
                <Path d="M8 108h152M136 108V82" stroke={colors[tone]} strokeWidth={2} strokeLinecap="round" />
                <Path d="M136 86c0-12 8-19 21-19 0 12-8 19-21 19Z" fill={colors.gold} />
                <Path d="M136 100c-10 0-16-6-16-15 10 0 16 6 16 15Z" fill={colors[tone]} />
                <Circle cx={24} cy={22} r={5} fill={colors.gold} />
            </Svg>
            <View className="absolute inset-0 items-center justify-center">
                <Icon icon={icon} color={tone} size={30} />
            </View>
        </View>
    );
}
