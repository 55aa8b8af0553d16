// A modal panel: a bottom sheet on a phone and a centred dialog on larger screens. It is open while it is mounted.

import { Portal } from 'heroui-native/portal';
import { useId, type ReactNode } from 'react';

import { ModalLayer } from '@/components/ui/overlay/ModalLayer';
import { SheetContent, type ISheetContentProps } from '@/components/ui/overlay/SheetContent';
import { SheetFrame } from '@/components/ui/overlay/SheetFrame';
import { useOverlayStore } from '@/hooks/ui/useOverlayStore';

interface ISheetProps extends ISheetContentProps {
    /** Set to false when `onClose` may leave the sheet open, since a completed swipe has already hidden it. */
    isSwipeEnabled?: boolean;
}

export function Sheet({ isSwipeEnabled = true, ...contentProps }: ISheetProps): ReactNode {
    const portalName = useId();
    const { hostName } = useOverlayStore().getState();
    const { title, layout, onClose } = contentProps;
    return (
        <Portal name={portalName} hostName={hostName}>
            <ModalLayer role="dialog" label={title} onDismiss={onClose}>
                <SheetFrame
                    isFullHeight={layout === 'fill'}
                    isMenu={layout === 'rows'}
                    isSwipeEnabled={isSwipeEnabled}
                    onSwipeClose={onClose}
                >
                    <SheetContent {...contentProps} />
                </SheetFrame>
            </ModalLayer>
        </Portal>
    );
}
