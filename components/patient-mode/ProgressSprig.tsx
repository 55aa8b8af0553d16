// The drawing beside the greeting: a sprig whose leaves turn gold as tasks are finished.

import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useThemeColors } from '@/hooks/ui/useThemeColors';

const LEAF_PATH = 'M0 0C0-19 13-31 36-31 36-12 23 0 0 0Z';

/** From the bottom of the stem to its tip. */
const LEAF_TRANSFORMS = [
    'translate(44 106) scale(-1.1 1.1)',
    'translate(44 88) scale(1.1)',
    'translate(44 68) scale(-0.9 0.9)',
    'translate(44 52) scale(0.85)',
    'translate(44 36) rotate(-58) scale(0.7)',
];

export function ProgressSprig({ completedFraction }: { completedFraction: number }): ReactNode {
    const colors = useThemeColors();
    const goldLeafCount = Math.floor(completedFraction * LEAF_TRANSFORMS.length);
    return (
        <View aria-hidden>
            <Svg width={88} height={124} viewBox="0 0 88 124">
                {LEAF_TRANSFORMS.map((transform, index) => (
                    <Path
                        key={transform}
                        d={LEAF_PATH}
                        transform={transform}
                        fill={index < goldLeafCount ? colors.gold : colors['brand-muted']}
                        opacity={index < goldLeafCount ? 1 : 0.35}
                    />
                ))}
                <Path d="M44 126V36" stroke={colors['brand-muted']} strokeWidth={3} strokeLinecap="round" />
            </Svg>
        </View>
    );
}
