// Shows a PDF resource, and completes it once its end has been on screen.

import type { ReactNode } from 'react';

import { MediaViewer } from '@/components/media/MediaViewer';
import { PdfContent } from '@/components/media/pdf/PdfContent';
import type { IViewerProps } from '@/components/media/viewer.types';

export function PdfViewer(props: IViewerProps): ReactNode {
    return <MediaViewer Content={PdfContent} {...props} />;
}
