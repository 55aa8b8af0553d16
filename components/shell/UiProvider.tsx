// Everything that the components of `components/ui` need above them. Expo Router supplies the safe area provider.

import '@/global.css';

import headingFont from '@expo-google-fonts/aleo/Aleo_700Bold.ttf';
import { useFonts } from 'expo-font';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import { useEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppearanceProvider } from '@/components/shell/AppearanceProvider';
import { LanguageProvider } from '@/components/ui/LanguageProvider';
import { OverlayProvider } from '@/components/ui/overlay/OverlayProvider';
import { useClinicianLanguage } from '@/hooks/ui/useClinicianLanguage';
import { LayoutSizeContext, useWindowLayoutSize } from '@/hooks/ui/useLayoutSize';
import { usePreferencesStore } from '@/stores/preferencesStore';

const HERO_UI_CONFIG = { devInfo: { stylingPrinciples: false } };

export function UiProvider({ children }: { children: ReactNode }): ReactNode {
    const language = useClinicianLanguage();
    const layoutSize = useWindowLayoutSize();
    const isHydrated = usePreferencesStore((state) => state.isHydrated);
    const [isFontLoaded, fontError] = useFonts({ AleoBold: headingFont });
    // A browser redraws text when its font arrives. A phone does not, so it has to wait.
    const isFontPending = Platform.OS !== 'web' && !isFontLoaded && !fontError;

    useEffect(() => {
        if (Platform.OS === 'web') {
            document.documentElement.lang = language;
        }
    }, [language]);

    if (!isHydrated || isFontPending) {
        return null;
    }
    return (
        <GestureHandlerRootView>
            <KeyboardProvider>
                <HeroUINativeProviderRaw config={HERO_UI_CONFIG}>
                    <AppearanceProvider>
                        <LanguageProvider language={language}>
                            <LayoutSizeContext value={layoutSize}>
                                <View className="flex-1 bg-background">
                                    <OverlayProvider>{children}</OverlayProvider>
                                </View>
                            </LayoutSizeContext>
                        </LanguageProvider>
                    </AppearanceProvider>
                </HeroUINativeProviderRaw>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
