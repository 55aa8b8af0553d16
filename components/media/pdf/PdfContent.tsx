// A PDF on a phone, one page at a time. In a continuous column the library never reports a short last page as current.
// It hands a pressed link to `onPressLink` and does not open it, so links lead nowhere.

import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Pdf, { type PdfRef } from 'react-native-pdf';

import { getPdfFailure, reportPdfPosition } from '@/components/media/pdf/pdfEvents';
import { PdfToolbar } from '@/components/media/pdf/PdfToolbar';
import type { IMediaContentProps } from '@/components/media/viewer.types';
import { Spinner } from '@/components/ui/Spinner';
import { isLastPage } from '@/domain/media/documentEnd';
import { useThemeColors } from '@/hooks/ui/useThemeColors';

const FIT_WIDTH_POLICY = 0;
const MAX_SCALE = 4;
/** Shorter than the long press with which iOS starts a text selection. */
const SELECTION_BLOCK_DELAY_MS = 250;

export function PdfContent({ uri, reporter, onFailure }: IMediaContentProps): ReactNode {
    const colors = useThemeColors();
    const pdfRef = useRef<PdfRef>(null);
    // Android reloads the document when a native prop changes, so `page` keeps its first value.
    const [initialPageNumber] = useState(reporter.getProgress().pageNumber ?? 1);
    const [pageNumber, setPageNumber] = useState(initialPageNumber);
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

    return (
        <View className="flex-1">
            <GestureDetector gesture={selectionBlocker}>
                <View collapsable={false} className="flex-1">
                    <Pdf
                        ref={pdfRef}
                        source={{ uri }}
                        page={initialPageNumber}
                        enablePaging
                        enableTextSelection={false}
                        fitPolicy={FIT_WIDTH_POLICY}
                        maxScale={MAX_SCALE}
                        trustAllCerts={false}
                        onLoadComplete={(count) => (count > 0 ? setPageCount(count) : onFailure('pdf_damaged'))}
                        onPageChanged={handlePageChange}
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
                />
            </View>
        </View>
    );
}
