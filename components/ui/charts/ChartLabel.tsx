// Text inside a plot. Its growth is capped because the plot's geometry is fixed.

import type { ComponentProps, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { mergeClassNames } from '@/styles/classNames';

export function ChartLabel({ className, ...textProps }: ComponentProps<typeof AppText>): ReactNode {
    return (
        <AppText
            tone="muted"
            maxFontSizeMultiplier={1.2}
            className={mergeClassNames('text-[12px] leading-[16px]', className)}
            {...textProps}
        />
    );
}
