// Applies the chosen appearance, and resolves the theme's colours once for the navigators and `useThemeColors`.

import { DefaultTheme, ThemeProvider as NavigationThemeProvider, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { Uniwind, useCSSVariable, useUniwind } from 'uniwind';

import { THEME_COLOR_NAMES, ThemeColorsContext, type TThemeColors } from '@/hooks/ui/useThemeColors';
import { usePreferencesStore } from '@/stores/preferencesStore';

const COLOR_VARIABLES = THEME_COLOR_NAMES.map((name) => `--color-${name}`);

function createNavigationTheme(colors: TThemeColors, isDark: boolean): Theme {
    return {
        dark: isDark,
        fonts: DefaultTheme.fonts,
        colors: {
            primary: colors.accent,
            background: colors.background,
            card: colors.surface,
            text: colors.foreground,
            border: colors.border,
            notification: colors.danger,
        },
    };
}

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
    const appearance = usePreferencesStore((state) => state.appearance);
    const isDark = useUniwind().theme === 'dark';
    const colorValues = useCSSVariable(COLOR_VARIABLES);
    const colors = useMemo(
        () => Object.fromEntries(THEME_COLOR_NAMES.map((name, index) => [name, colorValues[index]])) as TThemeColors,
        [colorValues],
    );
    const navigationTheme = useMemo(() => createNavigationTheme(colors, isDark), [colors, isDark]);

    useLayoutEffect(() => Uniwind.setTheme(appearance), [appearance]);
    useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);

    return (
        <ThemeColorsContext value={colors}>
            <StatusBar style={isDark ? 'light' : 'dark'} />
            <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
        </ThemeColorsContext>
    );
}
