// Widens a box that holds text by the device's font scale.

import { getFontScale } from '@/native/fontScale';

/** `width` is in points at the default text size. A smaller text size does not reduce it. */
export function scaleWidthWithText(width: number): number {
    return width * Math.max(1, getFontScale());
}
