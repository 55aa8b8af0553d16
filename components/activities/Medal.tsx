// The drawing of a badge: a rosette on a ribbon, in a wreath of the mark's leaves that grows with the badge.

import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Circle, G, Path, Polygon } from 'react-native-svg';

import type { TBadge } from '@/domain/activities/scoring';
import { useThemeColors } from '@/hooks/ui/useThemeColors';

interface IMedalProps {
    badge: TBadge;
    size: number;
    isAnimated: boolean;
}

const BADGE_STYLES = {
    gold: { fill: 'gold', ink: 'medal-foreground', leafPairCount: 5 },
    silver: { fill: 'silver', ink: 'medal-foreground', leafPairCount: 4 },
    keep_going: { fill: 'accent', ink: 'accent-foreground', leafPairCount: 2 },
} as const;

const INITIAL_SCALE = 0.5;
const SPRING_CONFIG = { duration: 700, dampingRatio: 0.5 };

// The coordinates below have their origin at the centre of the rosette.
const LEAF_PATH = 'M0 0C-7-6-7-17 0-26 7-17 7-6 0 0Z';
const RIBBON_PATH = 'M6 36 32 28 48 94 33 87 23 101Z';
const SPARKLE_PATH = 'M0-9Q1.5-1.5 9 0 1.5 1.5 0 9-1.5 1.5-9 0-1.5-1.5 0-9Z';
const SPROUT_PATH = 'M0 24V-2M0 2C0-13 9-21 24-21 24-6 15 2 0 2ZM0 11C-13 11-21 4-21-9-8-9 0-2 0 11Z';
const MIRROR_TRANSFORMS = ['scale(1 1)', 'scale(-1 1)'];
const SPARKLE_TRANSFORMS = ['translate(0 -76)', 'translate(-24 -70) scale(0.55)', 'translate(24 -70) scale(0.55)'];
const WREATH_RADIUS = 76;
const FIRST_LEAF_DEGREES = 46;
const LEAF_STEP_DEGREES = 19;

function createStarPoints(tipCount: number, outerRadius: number, innerRadius: number): string {
    return Array.from({ length: tipCount * 2 }, (_, index) => {
        const radius = index % 2 === 0 ? outerRadius : innerRadius;
        const angle = (index * Math.PI) / tipCount;
        return `${(radius * Math.sin(angle)).toFixed(2)},${(-radius * Math.cos(angle)).toFixed(2)}`;
    }).join(' ');
}

const ROSETTE_POINTS = createStarPoints(18, 54, 49);
const STAR_POINTS = createStarPoints(5, 24, 11.5);

export function Medal({ badge, size, isAnimated }: IMedalProps): ReactNode {
    const colors = useThemeColors();
    const isMotionReduced = useReducedMotion();
    const scale = useSharedValue(isAnimated && !isMotionReduced ? INITIAL_SCALE : 1);
    const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
    useEffect(() => scale.set(withSpring(1, SPRING_CONFIG)), [scale]);

    const style = BADGE_STYLES[badge];
    const fill = colors[style.fill];
    const leafAngles = Array.from(
        { length: style.leafPairCount },
        (_, index) => FIRST_LEAF_DEGREES - index * LEAF_STEP_DEGREES,
    );

    return (
        <Animated.View aria-hidden style={scaleStyle}>
            <Svg width={size} height={size} viewBox="-100 -92 200 200">
                {MIRROR_TRANSFORMS.map((transform) => (
                    <G key={transform} transform={transform}>
                        <Path d={RIBBON_PATH} fill={badge === 'keep_going' ? colors.gold : colors.accent} />
                        {leafAngles.map((angle) => (
                            <G key={angle} transform={`rotate(${angle}) translate(${WREATH_RADIUS} 0)`}>
                                <Path d={LEAF_PATH} transform="rotate(24)" fill={colors.accent} />
                                <Path
                                    d={LEAF_PATH}
                                    transform="rotate(-36) scale(0.8)"
                                    fill={colors.accent}
                                    opacity={0.5}
                                />
                            </G>
                        ))}
                    </G>
                ))}
                <G strokeLinejoin="round" strokeLinecap="round">
                    <Polygon points={ROSETTE_POINTS} fill={fill} stroke={fill} strokeWidth={6} />
                    <Circle
                        r={43}
                        fill="none"
                        stroke={colors[style.ink]}
                        strokeWidth={2}
                        strokeDasharray="0.1 5.9"
                        opacity={0.55}
                    />
                    <Circle r={37} fill={colors.brand} />
                    {badge === 'keep_going' ? (
                        <Path
                            d={SPROUT_PATH}
                            fill={colors['brand-muted']}
                            stroke={colors['brand-muted']}
                            strokeWidth={3}
                        />
                    ) : (
                        <Polygon points={STAR_POINTS} fill={fill} stroke={fill} strokeWidth={5} />
                    )}
                </G>
                {badge === 'gold' &&
                    SPARKLE_TRANSFORMS.map((transform) => (
                        <Path key={transform} d={SPARKLE_PATH} transform={transform} fill={fill} />
                    ))}
            </Svg>
        </Animated.View>
    );
}
