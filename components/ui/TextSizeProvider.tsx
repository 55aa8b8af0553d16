// Renders a subtree at a patient's text size, by scaling the variables behind the `text-*` class names.

import { useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { ScopedVariables } from 'uniwind';

import type { TFields } from '@/domain/tables';
import { LayoutSizeContext, useWindowLayoutSize } from '@/hooks/ui/useLayoutSize';
import { TextScaleContext } from '@/hooks/ui/useTextScale';

export type TTextSize = TFields<'patients'>['textSize'];

const POINTS_PER_REM = 16;
const TEXT_SCALES: Record<TTextSize, number> = { standard: 1, large: 1.2, largest: 1.45 };
const FONT_SIZES = { xs: 12, sm: 14, base: 16, lg: 18, xl: 20, '2xl': 24, '3xl': 30, '4xl': 36, '5xl': 48 };

function createFontSizeVariables(scale: number): Record<string, string | number> {
    return Object.fromEntries(
        Object.entries(FONT_SIZES).map(([name, fontSize]) => {
            const points = Math.round(fontSize * scale);
            // A browser applies its own text size setting to rem only. A phone applies it to points.
            return [`--text-${name}`, Platform.OS === 'web' ? `${points / POINTS_PER_REM}rem` : points];
        }),
    );
}

export function TextSizeProvider({ textSize, children }: { textSize: TTextSize; children: ReactNode }): ReactNode {
    const scale = TEXT_SCALES[textSize];
    const layoutSize = useWindowLayoutSize(scale);
    const variables = useMemo(() => createFontSizeVariables(scale), [scale]);
    return (
        <TextScaleContext value={scale}>
            <LayoutSizeContext value={layoutSize}>
                <ScopedVariables variables={variables}>{children}</ScopedVariables>
            </LayoutSizeContext>
        </TextScaleContext>
    );
}
