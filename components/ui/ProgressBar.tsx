// A labelled bar that shows a completed fraction.

import { useMemo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { clampToRange } from '@/domain/numbers';
import { mergeClassNames } from '@/styles/classNames';
import { TONE_STYLES, type TTone } from '@/styles/tones';

interface IProgressBarProps {
    label: string;
    value: number;
    /** The value of a full bar. A `max` of 0 shows an empty bar. */
    max?: number;
    tone?: TTone;
    size?: 'md' | 'lg';
    className?: string;
}

export function ProgressBar({
    label,
    value,
    max = 1,
    tone = 'accent',
    size = 'md',
    className,
}: IProgressBarProps): ReactNode {
    const percent = max > 0 ? Math.round(100 * clampToRange(value / max, 0, 1)) : 0;
    const fillStyle = useMemo<ViewStyle>(() => ({ width: `${percent}%` }), [percent]);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className={mergeClassNames(
                'overflow-hidden rounded-full bg-surface-tertiary',
                size === 'lg' ? 'h-3' : 'h-1.5',
                className,
            )}
        >
            <View className={`h-full rounded-full ${TONE_STYLES[tone].solidFill}`} style={fillStyle} />
        </View>
    );
}
