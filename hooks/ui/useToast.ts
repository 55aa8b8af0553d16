// Shows a short message for 5 seconds, optionally with Undo.

import { useOverlayStore } from '@/hooks/ui/useOverlayStore';
import type { IToastOptions } from '@/stores/overlayStore';

/** Returns a stable function. The toast outlives the calling screen. */
export function useToast(): (options: IToastOptions) => void {
    return useOverlayStore().getState().showToast;
}
