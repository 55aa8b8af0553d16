// The root stack. Only one area's routes exist at a time, so no link or Back action can reach another area.

import { Stack, useRouter } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useAppArea } from '@/hooks/session/useAppArea';

// A transition would show the outgoing area to the person who receives the device.
const SCREEN_OPTIONS = { headerShown: false, animation: 'none', gestureEnabled: false } as const;

export function RootNavigator(): ReactNode {
    const area = useAppArea();
    const router = useRouter();

    useEffect(() => {
        if (Platform.OS !== 'android' || area !== 'patient') {
            return undefined;
        }
        // On Patient mode's first screen, Android's Back would otherwise leave the app.
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => !router.canGoBack());
        return (): void => subscription.remove();
    }, [area, router]);

    return (
        <Stack screenOptions={SCREEN_OPTIONS}>
            <Stack.Protected guard={area === 'clinician'}>
                <Stack.Screen name="(clinician)" />
                <Stack.Screen name="+not-found" />
            </Stack.Protected>
            <Stack.Protected guard={area === 'patient'}>
                <Stack.Screen name="(patient)" />
            </Stack.Protected>
            <Stack.Protected guard={area === 'signIn'}>
                <Stack.Screen name="(public)/sign-in" />
            </Stack.Protected>
            <Stack.Protected guard={area === 'welcome'}>
                <Stack.Screen name="(public)/welcome" />
            </Stack.Protected>
        </Stack>
    );
}
