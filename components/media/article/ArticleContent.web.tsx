// An article in the browser, as part of the page. `html` comes from renderMarkdown, which escapes all of the author's text.

import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';

import { buildArticleCss } from '@/components/media/article/articleStyles';
import { reportArticleScroll } from '@/components/media/article/reportArticleScroll';
import { DocumentPane } from '@/components/media/DocumentPane';
import type { IArticleContentProps } from '@/components/media/viewer.types';
import type { IScrollMetrics } from '@/domain/media/documentEnd';
import { useTextScale } from '@/hooks/ui/useTextScale';
import { useThemeColors } from '@/hooks/ui/useThemeColors';

export function ArticleContent({ html, title, language, reporter }: IArticleContentProps): ReactNode {
    const css = buildArticleCss(useThemeColors(), useTextScale());
    const innerHtml = useMemo(() => ({ __html: html }), [html]);
    const paneRef = useRef<HTMLDivElement>(null);
    const hasResumedRef = useRef(false);
    // Until its images have their size, an article is too short to resume in, and its end may be in view.
    const [hasLoadedImages, setHasLoadedImages] = useState(false);

    useEffect(() => {
        const images = Array.from(paneRef.current!.querySelectorAll('img'));
        void Promise.allSettled(images.map((image) => image.decode())).then(() => setHasLoadedImages(true));
    }, []);

    function handleMeasure(metrics: IScrollMetrics): void {
        const pane = paneRef.current;
        if (!pane || !hasLoadedImages) {
            return;
        }
        if (!hasResumedRef.current) {
            hasResumedRef.current = true;
            const { scrollFraction = 0 } = reporter.getProgress();
            pane.scrollTo({ top: scrollFraction * (metrics.contentHeight - metrics.viewportHeight) });
        }
        reportArticleScroll(reporter, { ...metrics, offset: pane.scrollTop });
    }

    return (
        <DocumentPane label={title} paneRef={paneRef} onMeasure={handleMeasure}>
            <style>{css}</style>
            <article
                lang={language}
                className="article"
                hidden={!hasLoadedImages}
                dangerouslySetInnerHTML={innerHtml}
            />
        </DocumentPane>
    );
}
