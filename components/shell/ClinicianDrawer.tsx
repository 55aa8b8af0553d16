// The outermost clinician navigator. Its drawer slides over a phone's page and stays open on a wide screen.
// It has its own overlay host, so that no clinician sheet or toast outlives it into Patient mode or Sign-in.

import { Drawer } from 'expo-router/drawer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DrawerMenu } from '@/components/shell/DrawerMenu';
import { scaleWidthWithText } from '@/components/ui/layout/scaleWidthWithText';
import { OverlayProvider } from '@/components/ui/overlay/OverlayProvider';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import { useThemeColors } from '@/hooks/ui/useThemeColors';

const PERMANENT_DRAWER_WIDTH = 240;
const SLIDING_DRAWER_WIDTH = 296;

export function ClinicianDrawer(): ReactNode {
    const { t } = useTranslation('shell');
    const colors = useThemeColors();
    const isWide = useIsWideLayout();
    return (
        <OverlayProvider>
            <Drawer
                drawerContent={({ navigation }) => <DrawerMenu navigation={navigation} />}
                screenOptions={{
                    headerShown: false,
                    drawerType: isWide ? 'permanent' : 'front',
                    drawerStyle: {
                        width: isWide ? scaleWidthWithText(PERMANENT_DRAWER_WIDTH) : SLIDING_DRAWER_WIDTH,
                        backgroundColor: colors.brand,
                        borderRightWidth: 0,
                    },
                    overlayColor: colors.backdrop,
                    overlayAccessibilityLabel: t('closeMenu'),
                    // The screen's edge belongs to the system's back gesture.
                    swipeEnabled: false,
                }}
            />
        </OverlayProvider>
    );
}
