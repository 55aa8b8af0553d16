// FlashList settings that shorten the first paint of a list.

import type { FlashListProps } from '@shopify/flash-list';
import { useDeferredValue } from 'react';

/** By default FlashList fills its first screen two rows at a time, with a layout pass after each pair. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 12 };
const DRAW_DISTANCE = 250;

export function useRowListProps(): Pick<FlashListProps<unknown>, 'overrideProps' | 'drawDistance'> {
    // The rows outside the window mount after the first paint.
    return { overrideProps: OVERRIDE_PROPS, drawDistance: useDeferredValue(DRAW_DISTANCE, 0) };
}
