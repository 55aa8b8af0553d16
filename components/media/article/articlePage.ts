// The whole HTML page that a phone's web view shows for an article.

import { STATIC_PAGE_POLICY } from '@/services/printing/html';

interface IArticlePageOptions {
    html: string;
    css: string;
    language: string;
    scrollFraction: number;
}

/**
 * Restores the scroll position once images have loaded, then posts IScrollMetrics as JSON on every scroll and resize.
 * The web view injects it, so the page's own content policy can forbid all scripts.
 */
export const ARTICLE_PAGE_SCRIPT = `
(() => {
    const root = document.documentElement;
    let hasResumed = false;

    function postMetrics() {
        const viewportHeight = window.innerHeight;
        if (document.readyState !== 'complete' || viewportHeight === 0) {
            return;
        }
        if (!hasResumed) {
            hasResumed = true;
            window.scrollTo(0, Number(root.dataset.scrollFraction) * (root.scrollHeight - viewportHeight));
        }
        const metrics = { offset: window.scrollY, viewportHeight, contentHeight: root.scrollHeight };
        window.ReactNativeWebView.postMessage(JSON.stringify(metrics));
    }

    ['load', 'scroll', 'resize'].forEach((type) => window.addEventListener(type, postMetrics));
    postMetrics();
})();
true;
`;

/** Text cannot be selected, since the selection menu (Look Up, Share, Web search) leads out of Patient mode. */
export function buildArticlePage({ html, css, language, scrollFraction }: IArticlePageOptions): string {
    return `<!doctype html>
<html lang="${language}" data-scroll-fraction="${scrollFraction}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${STATIC_PAGE_POLICY}">
<style>
html { -webkit-text-size-adjust: 100%; -webkit-touch-callout: none; -webkit-user-select: none; user-select: none; }
body { margin: 0; font-family: system-ui, sans-serif; }
${css}
</style>
</head>
<body><article class="article">${html}</article></body>
</html>`;
}
