// Asks a yes-or-no question in a dialog.

import { useOverlayStore } from '@/hooks/ui/useOverlayStore';
import type { IConfirmOptions } from '@/stores/overlayStore';

/** Returns a stable function that resolves to true on confirmation, and to false on any dismissal. */
export function useConfirm(): (options: IConfirmOptions) => Promise<boolean> {
    return useOverlayStore().getState().requestConfirmation;
}
