// The four main areas. On a wide screen the open drawer replaces their tab bar.

import { useIsFocused } from '@react-navigation/native';
import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ConsumedInset } from '@/components/shell/ConsumedInset';
import { TAB_DESTINATIONS } from '@/components/shell/destinations';
import { TabBar } from '@/components/shell/TabBar';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';

const SCREEN_OPTIONS = { headerShown: false };

/** In a browser an unfocused tab stays in the document, where the keyboard would still reach it unless hidden. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
    const isFocused = useIsFocused();
    return (
        <View className={isFocused ? 'flex-1' : 'flex-1 web:invisible'}>
            <ConsumedInset edge="bottom">{children}</ConsumedInset>
        </View>
    );
}

export function ClinicianTabs(): ReactNode {
    const isWide = useIsWideLayout();
    return (
        <Tabs
            screenOptions={SCREEN_OPTIONS}
            screenLayout={({ children }) => <TabScene>{children}</TabScene>}
            tabBar={({ state, navigation }) => !isWide && <TabBar state={state} navigation={navigation} />}
        >
            {TAB_DESTINATIONS.map((tab) => (
                <Tabs.Screen key={tab.key} name={tab.routeName} />
            ))}
        </Tabs>
    );
}
