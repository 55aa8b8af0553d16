// A modal panel: a bottom sheet on a phone and a centred dialog on larger screens. It is open while it is mounted.

import { Portal } from 'heroui-native/portal';
import { createContext, memo, use, useId, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { ModalLayer } from '@/components/ui/overlay/ModalLayer';
import { SheetContent, type ISheetContentProps } from '@/components/ui/overlay/SheetContent';
import { SheetFrame } from '@/components/ui/overlay/SheetFrame';
import { useOverlayStore } from '@/hooks/ui/useOverlayStore';

interface ISheetProps extends ISheetContentProps {
    /** Set to false when `onClose` may leave the sheet open, since a completed swipe has already hidden it. */
    isSwipeEnabled?: boolean;
}

type TSheetLayerProps = Pick<ISheetProps, 'title' | 'layout' | 'onClose'> & { isSwipeEnabled: boolean };

/** Passes the content around `SheetLayer`, so that a change of content does not render its gestures and animations. */
const SheetContentContext = createContext<ReactNode>(null);

function SheetContentSlot(): ReactNode {
    return use(SheetContentContext);
}

const SheetLayer = memo(function SheetLayer({ title, layout, isSwipeEnabled, onClose }: TSheetLayerProps): ReactNode {
    return (
        <ModalLayer role="dialog" label={title} onDismiss={onClose}>
            <SheetFrame
                isFullHeight={layout === 'fill'}
                isMenu={layout === 'rows'}
                isSwipeEnabled={isSwipeEnabled}
                onSwipeClose={onClose}
            >
                <SheetContentSlot />
            </SheetFrame>
        </ModalLayer>
    );
});

export function Sheet({ isSwipeEnabled = true, ...contentProps }: ISheetProps): ReactNode {
    const portalName = useId();
    const { hostName } = useOverlayStore().getState();
    const { title, layout } = contentProps;
    const closeSheet = useLatestCallback(contentProps.onClose);
    return (
        <Portal name={portalName} hostName={hostName}>
            <SheetContentContext value={<SheetContent {...contentProps} onClose={closeSheet} />}>
                <SheetLayer title={title} layout={layout} isSwipeEnabled={isSwipeEnabled} onClose={closeSheet} />
            </SheetContentContext>
        </Portal>
    );
}
