// Turns an article's scroll position into progress, on phones and in the browser.

import { getScrollFraction, type IScrollMetrics, isScrolledToEnd } from '@/domain/media/documentEnd';
import type { IProgressReporter } from '@/services/media/progressReporter';

/** An article that was left at its end reopens at its start. */
export function reportArticleScroll(reporter: IProgressReporter, metrics: IScrollMetrics): void {
    const isAtEnd = isScrolledToEnd(metrics);
    reporter.updateProgress({ scrollFraction: isAtEnd ? 0 : getScrollFraction(metrics) });
    if (isAtEnd) {
        reporter.reportCompletion();
    }
}
