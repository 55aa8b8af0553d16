// Text inside a plot. Its growth is capped, because labels and plot share a fixed width.

import type { ComponentProps, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { getFontScale } from '@/native/fontScale';

const FONT_SIZE = 12;
const LINE_HEIGHT = 16;
const MAX_LABEL_SCALE = 1.25;

export function getChartLabelScale(): number {
    return Math.min(getFontScale(), MAX_LABEL_SCALE);
}

export function ChartLabel({ style, ...textProps }: ComponentProps<typeof AppText>): ReactNode {
    const scale = getChartLabelScale();
    const fontStyle = { fontSize: FONT_SIZE * scale, lineHeight: LINE_HEIGHT * scale };
    return <AppText tone="muted" allowFontScaling={false} style={[fontStyle, style]} {...textProps} />;
}
