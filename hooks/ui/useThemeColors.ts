// The theme's colours as values, for what takes no class name: icons, drawings, charts, navigators and web views.

import { createContext, useContext } from 'react';

export const THEME_COLOR_NAMES = [
    'background',
    'foreground',
    'muted',
    'surface',
    'surface-secondary',
    'surface-tertiary',
    'backdrop',
    'border',
    'field-border',
    'accent',
    'accent-foreground',
    'accent-soft',
    'success',
    'success-soft',
    'warning',
    'warning-soft',
    'danger',
    'danger-foreground',
    'danger-soft',
    'brand',
    'brand-foreground',
    'brand-muted',
    'gold',
    'silver',
    'medal-foreground',
    'chart-secondary',
] as const;

export type TThemeColor = (typeof THEME_COLOR_NAMES)[number];
export type TThemeColors = Record<TThemeColor, string>;

export const ThemeColorsContext = createContext<TThemeColors | null>(null);

export function useThemeColors(): TThemeColors {
    const colors = useContext(ThemeColorsContext);
    if (!colors) {
        throw new Error('useThemeColors requires a UiProvider ancestor.');
    }
    return colors;
}
