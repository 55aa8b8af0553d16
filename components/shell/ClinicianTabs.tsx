// The four main areas. On a wide screen the open drawer replaces their tab bar.

import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';

import { ConsumedInset } from '@/components/shell/ConsumedInset';
import { TAB_DESTINATIONS } from '@/components/shell/destinations';
import { Scene } from '@/components/shell/Scene';
import { TabBar } from '@/components/shell/TabBar';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';

const SCREEN_OPTIONS = { headerShown: false };

export function ClinicianTabs(): ReactNode {
    const isWide = useIsWideLayout();
    return (
        <Tabs
            screenOptions={SCREEN_OPTIONS}
            screenLayout={({ children }) => (
                <Scene>
                    <ConsumedInset edge="bottom">{children}</ConsumedInset>
                </Scene>
            )}
            tabBar={({ state, navigation }) => !isWide && <TabBar state={state} navigation={navigation} />}
        >
            {TAB_DESTINATIONS.map((tab) => (
                <Tabs.Screen key={tab.key} name={tab.routeName} />
            ))}
        </Tabs>
    );
}
