// Tracks whether a vertical scroll view has content below its visible area.

import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** A smaller overflow holds only the content's bottom padding. */
const MIN_OVERFLOW_HEIGHT = 40;
const PAGE_SCROLL_FRACTION = 0.8;

interface IScrollOverflow {
    hasContentBelow: boolean;
    getNextPageOffset: () => number;
    scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange' | 'onScroll' | 'scrollEventThrottle'>;
}

export function useScrollOverflow(): IScrollOverflow {
    const metricsRef = useRef({ contentHeight: 0, viewportHeight: Infinity, offsetY: 0 });
    const [hasContentBelow, setHasContentBelow] = useState(false);

    function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
        metricsRef.current = { ...metricsRef.current, ...changes };
        const { contentHeight, viewportHeight, offsetY } = metricsRef.current;
        setHasContentBelow(contentHeight - viewportHeight - offsetY > MIN_OVERFLOW_HEIGHT);
    }

    function getNextPageOffset(): number {
        const { viewportHeight, offsetY } = metricsRef.current;
        return offsetY + viewportHeight * PAGE_SCROLL_FRACTION;
    }

    return {
        hasContentBelow,
        getNextPageOffset,
        scrollProps: {
            onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
            onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
            onScroll: ({ nativeEvent }) => updateMetrics({ offsetY: nativeEvent.contentOffset.y }),
            scrollEventThrottle: 16,
        },
    };
}
