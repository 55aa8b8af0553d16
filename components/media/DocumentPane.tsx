// The browser's scrolling area for a PDF or an article. It allows no selection and no context menu, since their
// commands (search, open in a new tab) lead out of Patient mode.

import { type ReactNode, type RefObject, useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { IScrollMetrics } from '@/domain/media/documentEnd';

export interface IPaneMetrics extends IScrollMetrics {
    viewportWidth: number;
}

interface IDocumentPaneProps {
    label: string;
    paneRef: RefObject<HTMLDivElement | null>;
    /** Called after the first layout, and on every scroll and resize while the pane is visible. */
    onMeasure: (metrics: IPaneMetrics) => void;
    children: ReactNode;
}

export function DocumentPane({ label, paneRef, onMeasure, children }: IDocumentPaneProps): ReactNode {
    const contentRef = useRef<HTMLDivElement>(null);

    const measurePane = useLatestCallback(() => {
        const pane = paneRef.current;
        if (pane && pane.clientHeight > 0) {
            onMeasure({
                offset: pane.scrollTop,
                viewportWidth: pane.clientWidth,
                viewportHeight: pane.clientHeight,
                contentHeight: pane.scrollHeight,
            });
        }
    });

    useEffect(() => {
        const observer = new ResizeObserver(measurePane);
        observer.observe(paneRef.current!);
        observer.observe(contentRef.current!);
        return () => observer.disconnect();
    }, [paneRef, measurePane]);

    return (
        <div
            ref={paneRef}
            role="region"
            aria-label={label}
            tabIndex={0}
            onScroll={measurePane}
            onContextMenu={(event) => event.preventDefault()}
            className="h-0 grow overflow-x-auto overflow-y-scroll overscroll-contain -outline-offset-2 select-none [overflow-anchor:none]"
        >
            <div ref={contentRef}>{children}</div>
        </div>
    );
}
