// A modal layer in a browser: it takes the focus, returns it on closing, and Escape dismisses it.

import { useEffect, useState } from 'react';

import { useLatestRef } from '@/hooks/ui/useLatestRef';
import type { IModalBehaviorOptions } from '@/hooks/ui/useModalBehavior.types';

/** The control outside any dialog that last opened one. It takes the focus when a layer's own opener is gone. */
let pageOpener: HTMLElement | null = null;

export function useModalBehavior({ dialogRef, isCovered, onDismiss }: IModalBehaviorOptions): void {
    const onDismissRef = useLatestRef(onDismiss);
    const [opener] = useState(() => document.activeElement as HTMLElement | null);

    useEffect(() => {
        if (opener !== document.body && opener?.isConnected && !opener.closest('[aria-modal]')) {
            pageOpener = opener;
        }

        function restoreFocus(): void {
            const isOpenerFocusable = opener?.isConnected && opener !== document.body;
            (isOpenerFocusable ? opener : pageOpener)?.focus({ preventScroll: true });
        }

        // The opener stays inert until the render that follows this layer's removal.
        return (): void => void requestAnimationFrame(restoreFocus);
    }, [opener]);

    useEffect(() => {
        if (isCovered) {
            return undefined;
        }
        const dialog = dialogRef.current as unknown as HTMLElement;
        if (!dialog.contains(document.activeElement)) {
            dialog.focus({ preventScroll: true });
        }

        function handleKeyDown(event: KeyboardEvent): void {
            if (event.key === 'Escape' && !event.isComposing && !dialog.closest('[inert]')) {
                onDismissRef.current();
            }
        }

        // The capture phase is needed because react-native-web's TextInput stops key events from bubbling.
        document.addEventListener('keydown', handleKeyDown, true);
        return (): void => document.removeEventListener('keydown', handleKeyDown, true);
    }, [dialogRef, isCovered, onDismissRef]);
}
