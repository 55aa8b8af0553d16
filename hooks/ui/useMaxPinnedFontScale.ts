// The `maxFontSizeMultiplier` for text in a viewer's pinned bars, which grows less than the content.

import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import { useTextScale } from '@/hooks/ui/useTextScale';

const MAX_PINNED_FONT_SCALE = 1.4;

/** In a narrow layout, the patient's text size counts toward the limit. React Native's minimum multiplier is 1. */
export function useMaxPinnedFontScale(): number {
    const textScale = useTextScale();
    const isNarrow = useLayoutSize() === 'narrow';
    return isNarrow ? Math.max(1, MAX_PINNED_FONT_SCALE / textScale) : MAX_PINNED_FONT_SCALE;
}
