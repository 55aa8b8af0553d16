// The app's breakpoints. They apply to the window's width divided by the font scale, since large text needs more room.

import { createContext, useContext, useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { getFontScale } from '@/native/fontScale';

/** `narrow` is a phone with large text, `compact` a phone, `medium` an upright tablet and `wide` a desk. */
type TLayoutSize = 'narrow' | 'compact' | 'medium' | 'wide';

const BREAKPOINTS = [
    { size: 'wide', minWidth: 900 },
    { size: 'medium', minWidth: 700 },
    { size: 'compact', minWidth: 260 },
] as const;

export const LayoutSizeContext = createContext<TLayoutSize>('compact');

function subscribeToDimensions(listener: () => void): () => void {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
}

function getLayoutSize(textScale: number): TLayoutSize {
    const scaledWidth = Dimensions.get('window').width / Math.max(1, getFontScale() * textScale);
    return BREAKPOINTS.find(({ minWidth }) => scaledWidth >= minWidth)?.size ?? 'narrow';
}

/** The value for `LayoutSizeContext`. It changes only when the window crosses a breakpoint, not on every resize. */
export function useWindowLayoutSize(textScale = 1): TLayoutSize {
    return useSyncExternalStore(subscribeToDimensions, () => getLayoutSize(textScale));
}

export function useLayoutSize(): TLayoutSize {
    return useContext(LayoutSizeContext);
}
