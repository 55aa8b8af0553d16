// The app's only import of the markdown renderer. A second one would move markdown-it into the browser's first load.

import type { TFigure } from '@/domain/articles/renderMarkdown';

/** Returns the HTML fragment of `renderMarkdown`. */
export async function renderArticle(markdown: string, figures: TFigure[]): Promise<string> {
    const { renderMarkdown } = await import('@/domain/articles/renderMarkdown');
    return renderMarkdown(markdown, figures);
}
