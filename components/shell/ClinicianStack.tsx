// The native stack that holds the tabs and every page above them. Route files join it without being listed here.

import { useDrawerStatus } from '@react-navigation/drawer';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { ConsumedInset } from '@/components/shell/ConsumedInset';
import { Scene } from '@/components/shell/Scene';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { InertView } from '@/components/ui/InertView';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';

const SCREEN_OPTIONS = {
    headerShown: false,
    // In a browser the default presentation gives a covered page `display: none`. A FlashList on that page would then
    // measure its rows as 0 high, and render all of them to fill its window. `Scene` hides the page instead.
    presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

export function ClinicianStack(): ReactNode {
    const isWide = useIsWideLayout();
    const isCoveredByDrawer = useDrawerStatus() === 'open' && !isWide;
    return (
        <InertView role="main" isInert={isCoveredByDrawer} className="flex-1 bg-background pt-safe">
            <SyncNotice />
            <ConsumedInset edge="top">
                <Stack screenOptions={SCREEN_OPTIONS} screenLayout={({ children }) => <Scene>{children}</Scene>}>
                    <Stack.Screen name="(tabs)" />
                </Stack>
            </ConsumedInset>
        </InertView>
    );
}
