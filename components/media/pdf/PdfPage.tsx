// One page of a PDF in the browser. It holds a canvas only while it is near the viewport.

import { memo, type ReactElement, useEffect, useRef } from 'react';

import type { IPdfDocument } from '@/components/media/pdf/pdfDocument';

import '@/components/media/pdf/PdfPage.css';

interface IPdfPageProps {
    pdf: IPdfDocument;
    pageNumber: number;
    width: number;
    height: number;
    isNearViewport: boolean;
    onRender: (pageNumber: number) => void;
    onError: (error: unknown) => void;
}

export const PdfPage = memo(function PdfPage(props: IPdfPageProps): ReactElement {
    const { pdf, pageNumber, width, height, isNearViewport, onRender, onError } = props;
    const elementRef = useRef<HTMLDivElement>(null);

    useEffect(() => {
        if (!isNearViewport) {
            elementRef.current?.replaceChildren();
            return;
        }
        const controller = new AbortController();
        // After a zoom, the previous canvas stays in place, stretched, until the new one is ready.
        pdf.renderPage(pageNumber, width, controller.signal).then(
            (layers) => {
                if (!controller.signal.aborted) {
                    elementRef.current?.replaceChildren(...layers);
                    onRender(pageNumber);
                }
            },
            (error: unknown) => {
                if (!controller.signal.aborted) {
                    onError(error);
                }
            },
        );
        return () => controller.abort();
    }, [pdf, pageNumber, width, isNearViewport, onRender, onError]);

    const size = { width, height };
    return <div ref={elementRef} className="pdf-page" style={size} />;
});
