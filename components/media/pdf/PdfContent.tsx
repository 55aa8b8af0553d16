// A PDF on a phone, one page at a time. In a continuous column the library never reports a short last page as current.
// It hands a pressed link to `onPressLink` and does not open it, so links lead nowhere.

import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Pdf, { type PdfRef } from 'react-native-pdf';

import { getPdfFailure, reportPdfPosition } from '@/components/media/pdf/pdfEvents';
import { MAX_ZOOM, MIN_ZOOM } from '@/components/media/pdf/pdfLayout';
import { PdfToolbar } from '@/components/media/pdf/PdfToolbar';
import type { IMediaContentProps } from '@/components/media/viewer.types';
import { Spinner } from '@/components/ui/Spinner';
import { isLastPage } from '@/domain/media/documentEnd';
import { useThemeColors } from '@/hooks/ui/useThemeColors';

const FIT_WIDTH_POLICY = 0;
/** Shorter than the long press with which iOS starts a text selection. */
const SELECTION_BLOCK_DELAY_MS = 250;
/** Too small to see, but enough to change the `scale` prop. */
const SCALE_EPSILON = 0.001;

export function PdfContent({ uri, reporter, onFailure }: IMediaContentProps): ReactNode {
    const colors = useThemeColors();
    const pdfRef = useRef<PdfRef>(null);
    const [pageNumber, setPageNumber] = useState(reporter.getProgress().pageNumber ?? 1);
    const [zoom, setZoom] = useState(MIN_ZOOM);
    // When any native prop changes, Android reloads the document and iOS returns to `page`. So `page` and `scale`
    // change together, and only when a zoom button is pressed.
    const [requestedView, setRequestedView] = useState({ pageNumber, zoom });
    const [pageCount, setPageCount] = useState(0);
    const style = useMemo(() => ({ flex: 1, backgroundColor: colors['surface-secondary'] }), [colors]);

    // The iOS view ignores `enableTextSelection`, and the selection menu (Look Up, Share) leads out of Patient mode.
    const selectionBlocker = useMemo(
        () =>
            Gesture.LongPress()
                .minDuration(SELECTION_BLOCK_DELAY_MS)
                .enabled(Platform.OS === 'ios'),
        [],
    );

    useEffect(() => {
        if (pageCount > 0) {
            reportPdfPosition(reporter, pageNumber, isLastPage(pageNumber, pageCount));
        }
    }, [reporter, pageNumber, pageCount]);

    function handlePageChange(newPageNumber: number, newPageCount: number): void {
        // When PDFKit has no current page, the iOS view reports NSNotFound + 1 as the page number.
        if (newPageNumber <= newPageCount) {
            setPageNumber(newPageNumber);
        }
    }

    function applyZoom(newZoom: number): void {
        // A pinch leaves `scale` as it was, and the native view gets no update if `newZoom` equals that value.
        const isScaleUnchanged = newZoom === requestedView.zoom;
        setZoom(newZoom);
        setRequestedView({ pageNumber, zoom: isScaleUnchanged ? newZoom - SCALE_EPSILON : newZoom });
    }

    return (
        <View className="flex-1">
            <GestureDetector gesture={selectionBlocker}>
                <View collapsable={false} className="flex-1">
                    <Pdf
                        ref={pdfRef}
                        source={{ uri }}
                        page={requestedView.pageNumber}
                        scale={requestedView.zoom}
                        enablePaging
                        enableTextSelection={false}
                        fitPolicy={FIT_WIDTH_POLICY}
                        maxScale={MAX_ZOOM}
                        trustAllCerts={false}
                        onLoadComplete={(count) => (count > 0 ? setPageCount(count) : onFailure('pdf_damaged'))}
                        onPageChanged={handlePageChange}
                        onScaleChanged={setZoom}
                        onError={(error) => onFailure(getPdfFailure(error))}
                        renderActivityIndicator={() => <Spinner size="large" />}
                        style={style}
                    />
                </View>
            </GestureDetector>
            {/* Laid out from the start, because resizing the native view can shift the page. */}
            <View aria-hidden={pageCount === 0} className={pageCount === 0 ? 'opacity-0' : undefined}>
                <PdfToolbar
                    pageNumber={pageNumber}
                    pageCount={pageCount}
                    onPrevious={() => pdfRef.current?.setPage(pageNumber - 1)}
                    onNext={() => pdfRef.current?.setPage(pageNumber + 1)}
                    zoom={zoom}
                    onZoom={applyZoom}
                />
            </View>
        </View>
    );
}
