// A loaded PDF's pages as one scrolling, zoomable column in the browser.

import { type ReactNode, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { DocumentPane, type IPaneMetrics } from '@/components/media/DocumentPane';
import type { IPdfDocument } from '@/components/media/pdf/pdfDocument';
import { reportPdfPosition } from '@/components/media/pdf/pdfEvents';
import {
    getCurrentPageNumber,
    getInitialZoom,
    getPageNumberAt,
    getPageOffset,
    layOutPages,
    MIN_ZOOM,
} from '@/components/media/pdf/pdfLayout';
import { PdfPage } from '@/components/media/pdf/PdfPage';
import { PdfToolbar } from '@/components/media/pdf/PdfToolbar';
import type { TLanguage } from '@/domain/languages';
import { isScrolledToEnd } from '@/domain/media/documentEnd';
import type { IProgressReporter } from '@/services/media/progressReporter';

const INITIAL_PANE_METRICS: IPaneMetrics = { offset: 0, viewportWidth: 0, viewportHeight: 0, contentHeight: 0 };

interface IPdfColumnProps {
    pdf: IPdfDocument;
    title: string;
    language: TLanguage;
    reporter: IProgressReporter;
    onError: (error: unknown) => void;
}

export function PdfColumn({ pdf, title, language, reporter, onError }: IPdfColumnProps): ReactNode {
    const paneRef = useRef<HTMLDivElement>(null);
    const previousPageWidthRef = useRef(0);
    const [metrics, setMetrics] = useState(INITIAL_PANE_METRICS);
    const [chosenZoom, setChosenZoom] = useState<number | null>(null);
    const [highestRenderedPage, setHighestRenderedPage] = useState(0);

    const { offset, viewportHeight } = metrics;
    const viewport = { width: metrics.viewportWidth, height: viewportHeight };
    const zoom = chosenZoom ?? (metrics === INITIAL_PANE_METRICS ? MIN_ZOOM : getInitialZoom(pdf, viewport));
    const layout = layOutPages(pdf, viewport, zoom);
    const pageCount = layout.pages.length;
    const isEndInView = isScrolledToEnd({ ...metrics, contentHeight: layout.contentEnd });
    const pageNumber = isEndInView ? pageCount : getCurrentPageNumber(layout, offset, viewportHeight);
    const firstNearPage = getPageNumberAt(layout, offset - viewportHeight);
    const lastNearPage = getPageNumberAt(layout, offset + 2 * viewportHeight);

    const handlePageRender = useCallback(
        (page: number) => setHighestRenderedPage((highest) => Math.max(highest, page)),
        [],
    );

    /** Resumes at the first layout, and keeps the same line at the top after a zoom or a rotation. */
    const restoreScrollPosition = useLatestCallback(() => {
        const previousPageWidth = previousPageWidthRef.current;
        const top =
            previousPageWidth === 0
                ? getPageOffset(layout, reporter.getProgress().pageNumber ?? 1)
                : (offset * layout.pageWidth) / previousPageWidth;
        paneRef.current?.scrollTo({ top, left: layout.contentScrollLeft });
        previousPageWidthRef.current = layout.pageWidth;
    });

    useLayoutEffect(() => restoreScrollPosition(), [restoreScrollPosition, layout.pageWidth, viewport.width]);

    useEffect(() => {
        if (highestRenderedPage > 0) {
            reportPdfPosition(reporter, pageNumber, isEndInView && highestRenderedPage === pageCount);
        }
    }, [reporter, pageNumber, pageCount, isEndInView, highestRenderedPage]);

    function scrollToPage(targetPageNumber: number): void {
        paneRef.current?.scrollTo({ top: getPageOffset(layout, targetPageNumber) });
    }

    return (
        <View className="flex-1">
            <DocumentPane label={title} paneRef={paneRef} onMeasure={setMetrics}>
                <div lang={language} className="pdf-column">
                    {layout.pages.map(({ height }, index) => (
                        <PdfPage
                            key={index}
                            pdf={pdf}
                            pageNumber={index + 1}
                            width={layout.pageWidth}
                            height={height}
                            isNearViewport={height > 0 && index + 1 >= firstNearPage && index + 1 <= lastNearPage}
                            onRender={handlePageRender}
                            onError={onError}
                        />
                    ))}
                </div>
            </DocumentPane>
            <PdfToolbar
                pageNumber={pageNumber}
                pageCount={pageCount}
                // Near the end several short pages can be in view, and the previous one may need no scrolling.
                onPrevious={() => scrollToPage(Math.min(pageNumber - 1, getPageNumberAt(layout, offset - 1)))}
                onNext={() => scrollToPage(pageNumber + 1)}
                zoom={zoom}
                onZoom={setChosenZoom}
            />
        </View>
    );
}
