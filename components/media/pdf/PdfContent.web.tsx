// A PDF in the browser. pdf.js is loaded only when the first PDF is opened.

import { type ReactNode, useCallback, useEffect, useState } from 'react';

import { LoadingState } from '@/components/feedback/LoadingState';
import { PdfColumn } from '@/components/media/pdf/PdfColumn';
import type { IPdfDocument } from '@/components/media/pdf/pdfDocument';
import { getPdfFailure } from '@/components/media/pdf/pdfEvents';
import type { IMediaContentProps } from '@/components/media/viewer.types';

export function PdfContent({ uri, onFailure, ...columnProps }: IMediaContentProps): ReactNode {
    const [pdf, setPdf] = useState<IPdfDocument | null>(null);
    const handleError = useCallback((error: unknown) => onFailure(getPdfFailure(error)), [onFailure]);

    useEffect(() => {
        const controller = new AbortController();
        import('@/components/media/pdf/pdfDocument')
            .then(({ loadPdfDocument }) => loadPdfDocument(uri, controller.signal))
            .then(setPdf, (error: unknown) => {
                if (!controller.signal.aborted) {
                    handleError(error);
                }
            });
        return () => controller.abort();
    }, [uri, handleError]);

    return pdf ? <PdfColumn pdf={pdf} onError={handleError} {...columnProps} /> : <LoadingState />;
}
