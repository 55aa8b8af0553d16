// The backdrop and modal behaviour shared by sheets and dialogs. Everything under the topmost layer is inert.

import { useId, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { InertView } from '@/components/ui/InertView';
import { useModalBehavior } from '@/hooks/ui/useModalBehavior';
import { useOverlayStore } from '@/hooks/ui/useOverlayStore';

const FADE_MS = 150;
// In a browser, Reanimated hides an entering element for a frame, during which it cannot take the focus.
const FADE_PROPS = Platform.select({
    native: { entering: FadeIn.duration(FADE_MS), exiting: FadeOut.duration(FADE_MS) },
});

interface IModalLayerProps {
    label: string;
    role: 'dialog' | 'alertdialog';
    onDismiss: () => void;
    children: ReactNode;
}

export function ModalLayer({ label, role, onDismiss, children }: IModalLayerProps): ReactNode {
    const layerId = useId();
    const dialogRef = useRef<View>(null);
    const store = useOverlayStore();
    const isCovered = useStore(store, (state) => state.layerIds.slice(0, -1).includes(layerId));

    useLayoutEffect(() => {
        store.getState().addLayer(layerId);
        return (): void => store.getState().removeLayer(layerId);
    }, [store, layerId]);
    useModalBehavior({ dialogRef, isCovered, onDismiss });

    return (
        <Animated.View style={StyleSheet.absoluteFill} {...FADE_PROPS}>
            <InertView isInert={isCovered} className="flex-1">
                <View
                    ref={dialogRef}
                    role={role}
                    aria-modal
                    aria-label={label}
                    tabIndex={-1}
                    onAccessibilityEscape={onDismiss}
                    className="flex-1 items-center justify-center web:outline-none"
                >
                    <Pressable
                        aria-hidden
                        tabIndex={-1}
                        onPress={onDismiss}
                        className="absolute inset-0 bg-backdrop web:cursor-default"
                    />
                    {children}
                </View>
            </InertView>
        </Animated.View>
    );
}
