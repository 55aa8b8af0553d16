// Positions and sizes a sheet in the space that the status bar and the keyboard leave free.

import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { Dimensions, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsPhoneLayout } from '@/hooks/ui/useIsPhoneLayout';

/** Room for the handle and a strip of backdrop. */
const VERTICAL_MARGIN = 56;
const MAX_DIALOG_HEIGHT = 760;
const SLIDE_ANIMATION = { duration: 220 };

const styles = StyleSheet.create({
    container: { position: 'absolute', right: 0, left: 0, pointerEvents: 'box-none' },
});

interface ISheetFrameProps {
    isFullHeight: boolean;
    /** Makes the dialog narrower. */
    isMenu: boolean;
    isSwipeEnabled: boolean;
    onSwipeClose: () => void;
    children: ReactNode;
}

function getLongestScreenSide(): number {
    const { width, height } = Dimensions.get('screen');
    // A zoomed-out browser window is taller than its screen.
    return Math.max(width, height, Dimensions.get('window').height);
}

/**
 * Before Android 15, the window's height excludes the system bars, under which the root view extends.
 * In a browser, `useSafeAreaFrame` keeps its first value after a resize or rotation.
 */
function useRootViewHeight(): number {
    const windowHeight = useWindowDimensions().height;
    const frameHeight = useSafeAreaFrame().height;
    return Platform.OS === 'web' ? windowHeight : frameHeight;
}

function SheetHandle(): ReactNode {
    return (
        <View className="-mb-px items-center rounded-t-3xl bg-overlay pt-2.5 pb-2.5">
            <View className="h-1 w-10 rounded-full bg-field-border" />
        </View>
    );
}

export function SheetFrame({
    isFullHeight,
    isMenu,
    isSwipeEnabled,
    onSwipeClose,
    children,
}: ISheetFrameProps): ReactNode {
    // Fixed at opening: switching frames on rotation would remount the content and lose its state.
    const [isDialog] = useState(!useIsPhoneLayout());
    // BottomSheet can stop at a wrong position when its container and content resize together, as they would on
    // rotation or for the keyboard. So the container has a constant height, and only moves.
    const [containerHeight] = useState(getLongestScreenSide);
    const insets = useSafeAreaInsets();
    const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
    const availableHeight = useRootViewHeight() - insets.top - keyboardHeight - VERTICAL_MARGIN;
    const heightProperty = isFullHeight ? 'height' : 'maxHeight';

    if (isDialog) {
        const dialogStyle = {
            [heightProperty]: Math.min(availableHeight, MAX_DIALOG_HEIGHT),
            marginBottom: keyboardHeight,
        };
        return (
            <View
                className={`w-full overflow-hidden rounded-3xl border border-border bg-overlay px-2 pt-4 pb-2 ${isMenu ? 'max-w-md' : 'max-w-[40rem]'}`}
                style={dialogStyle}
            >
                {children}
            </View>
        );
    }

    const sheetStyle = { [heightProperty]: availableHeight, paddingBottom: keyboardHeight > 0 ? 0 : insets.bottom };
    return (
        <View style={[styles.container, { height: containerHeight, bottom: keyboardHeight }]}>
            <BottomSheet
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                animationConfigs={SLIDE_ANIMATION}
                backgroundComponent={null}
                handleComponent={SheetHandle}
                enableContentPanningGesture={false}
                enableOverDrag={false}
                overDragResistanceFactor={0}
                enablePanDownToClose={isSwipeEnabled}
                onClose={onSwipeClose}
            >
                <BottomSheetView>
                    <View className="bg-overlay px-safe" style={sheetStyle}>
                        {children}
                    </View>
                </BottomSheetView>
            </BottomSheet>
        </View>
    );
}
