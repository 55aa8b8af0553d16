// Hosts the sheets, confirmations and toasts of a subtree. They are ordinary views, not native modals, so they
// inherit the providers above this one, unmount with it, and are covered by whatever covers it, such as a lock screen.

import { PortalHost } from 'heroui-native/portal';
import { useId, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { InertView } from '@/components/ui/InertView';
import { ConfirmDialog } from '@/components/ui/overlay/ConfirmDialog';
import { ToastList } from '@/components/ui/overlay/ToastList';
import { OverlayStoreContext } from '@/hooks/ui/useOverlayStore';
import { createOverlayStore } from '@/stores/overlayStore';

export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
    const hostName = useId();
    const [store] = useState(() => createOverlayStore(hostName));
    const hasModalLayer = useStore(store, (state) => state.layerIds.length > 0);
    return (
        <OverlayStoreContext value={store}>
            <View className="flex-1">
                <InertView isInert={hasModalLayer} className="flex-1">
                    {children}
                </InertView>
                <PortalHost name={hostName} />
                <ConfirmDialog />
                <ToastList />
            </View>
        </OverlayStoreContext>
    );
}
