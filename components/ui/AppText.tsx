// The app's text styles.

import { memo, type ReactNode } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';

import { getLanguageProps } from '@/components/ui/languageProps';
import type { TLanguage } from '@/domain/languages';
import { getFontScale } from '@/native/fontScale';
import { mergeClassNames } from '@/styles/classNames';

const MAX_FULL_SIZE_TITLE_LENGTH = 24;

const VARIANT_CLASSES = {
    display: 'font-heading text-3xl',
    title: 'font-heading text-2xl',
    heading: 'font-heading text-xl',
    large: 'text-lg',
    body: 'text-base',
    strong: 'text-base font-semibold',
    label: 'text-sm font-semibold',
    small: 'text-sm',
    caption: 'text-xs font-medium',
};

/** Headings grow less than body text, as in the systems' own type scales, so that a long word still fits a phone. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof VARIANT_CLASSES, number>> = {
    display: 1.4,
    title: 1.5,
    heading: 1.7,
};

const TONE_CLASSES = {
    default: 'text-foreground',
    muted: 'text-muted',
    accent: 'text-accent',
    success: 'text-success',
    warning: 'text-warning',
    danger: 'text-danger',
};

interface IAppTextProps extends TextProps {
    variant?: keyof typeof VARIANT_CLASSES;
    tone?: keyof typeof TONE_CLASSES;
    /** Exposes the text to screen readers as a heading of this level. */
    headingLevel?: 1 | 2 | 3;
    /** For content that may be in another language than the interface. */
    language?: TLanguage;
}

/** Returns a smaller variant for a long name or title, which would otherwise fill a phone's screen. */
export function getTitleVariant(text: string): 'title' | 'heading' {
    return text.length > MAX_FULL_SIZE_TITLE_LENGTH ? 'heading' : 'title';
}

/** Applies `maxFontSizeMultiplier` in a browser, where react-native-web ignores that prop. */
function getBrowserScaleStyle(maxFontScale: number | null | undefined): (TextStyle & { zoom: number }) | undefined {
    if (Platform.OS !== 'web' || !maxFontScale || getFontScale() <= maxFontScale) {
        return undefined;
    }
    return { zoom: maxFontScale / getFontScale() };
}

export const AppText = memo(function AppText({
    variant = 'body',
    tone = 'default',
    headingLevel,
    language,
    maxFontSizeMultiplier = MAX_FONT_SCALES[variant],
    className,
    style,
    ...textProps
}: IAppTextProps): ReactNode {
    const scaleStyle = getBrowserScaleStyle(maxFontSizeMultiplier);
    return (
        <Text
            role={headingLevel && 'heading'}
            aria-level={headingLevel}
            className={mergeClassNames('max-w-full min-w-0', VARIANT_CLASSES[variant], TONE_CLASSES[tone], className)}
            style={scaleStyle ? [style, scaleStyle] : style}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            {...getLanguageProps(language)}
            {...textProps}
        />
    );
});
