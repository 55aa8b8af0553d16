// The breakpoint between the phone layout (tabs, bottom sheets) and the desk layout (open drawer, dialogs).

import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

const MIN_WIDE_LAYOUT_WIDTH = 900;

function subscribeToDimensions(listener: () => void): () => void {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
}

function isWideLayout(): boolean {
    return Dimensions.get('window').width >= MIN_WIDE_LAYOUT_WIDTH;
}

/** Renders again only when the window crosses the breakpoint, not on every resize. */
export function useIsWideLayout(): boolean {
    return useSyncExternalStore(subscribeToDimensions, isWideLayout);
}
