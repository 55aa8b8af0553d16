// When a PDF or an article has been read to its end, and how far along the reader is.

import { clampToRange } from '@/domain/numbers';

/** Covers fractional scroll offsets and the blank margin below the last line. */
const END_TOLERANCE_PX = 32;

export interface IScrollMetrics {
    offset: number;
    viewportHeight: number;
    contentHeight: number;
}

/** A document shorter than its viewport is at its end. A viewport or document with no height has not rendered. */
export function isScrolledToEnd({ offset, viewportHeight, contentHeight }: IScrollMetrics): boolean {
    return viewportHeight > 0 && contentHeight > 0 && offset + viewportHeight >= contentHeight - END_TOLERANCE_PX;
}

/** The rule for a viewer that reports pages but no scroll position. Page numbers start at 1. */
export function isLastPage(pageNumber: number, pageCount: number): boolean {
    return pageCount > 0 && pageNumber >= pageCount;
}

/** Returns a value from 0 to 1, also during overscroll. */
export function getScrollFraction({ offset, viewportHeight, contentHeight }: IScrollMetrics): number {
    const maxOffset = contentHeight - viewportHeight;
    return maxOffset > 0 ? clampToRange(offset / maxOffset, 0, 1) : 0;
}
