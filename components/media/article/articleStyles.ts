// An article's style sheet, shared by the phone's web view and the browser. Sizes follow the text size.

import type { TThemeColors } from '@/hooks/ui/useThemeColors';

const BASE_FONT_SIZE_REM = 1.125;

/** Styles the element of class `article`, with or without a CSS reset around it. */
export function buildArticleCss(colors: TThemeColors, textScale: number): string {
    return `
.article {
    box-sizing: border-box;
    max-width: 38em;
    margin: 0 auto;
    padding: 20px 20px 28px;
    color: ${colors.foreground};
    font-size: ${BASE_FONT_SIZE_REM * textScale}rem;
    line-height: 1.6;
    overflow-wrap: anywhere;
}
.article :is(p, ul, ol, blockquote, pre, table) { margin: 0 0 1em; }
.article :is(h1, h2, h3, h4, h5, h6) { margin: 1.6em 0 0.5em; font-size: 1em; font-weight: 700; line-height: 1.25; }
.article :is(h1, h2) { font-family: var(--font-heading, Georgia), serif; font-synthesis: none; }
.article h1 { font-size: 1.6em; }
.article h2 { font-size: 1.35em; color: ${colors.accent}; }
.article h3 { font-size: 1.12em; }
.article > :first-child { margin-top: 0; }
.article > :last-child, .article blockquote > :last-child { margin-bottom: 0; }
.article strong { font-weight: 700; }
.article ul { padding-left: 1.25em; list-style: disc; }
.article ol { padding-left: 1.6em; list-style: decimal; }
.article li { margin: 0.5em 0; padding-left: 0.2em; }
.article li::marker { color: ${colors.accent}; font-weight: 700; }
.article blockquote { padding: 0.8em 1em; border-radius: 12px; background: ${colors['accent-soft']}; }
.article img { display: block; width: 30em; max-width: 100%; height: auto; margin: 1.4em auto; pointer-events: none; }
.article hr { margin: 2em 0; border: 0; border-top: 1px solid ${colors.border}; }
.article code { font-family: ui-monospace, monospace; font-size: 0.9em; }
.article pre { padding: 0.8em 1em; border-radius: 12px; background: ${colors['surface-secondary']}; white-space: pre-wrap; }
.article table { width: 100%; border-collapse: collapse; font-size: 0.9em; line-height: 1.4; }
.article :is(th, td) { padding: 0.5em; border-bottom: 1px solid ${colors.border}; text-align: left; vertical-align: top; }
.article th { background: ${colors['surface-secondary']}; }
.article .link-url { color: ${colors.muted}; font-size: 0.9em; }
`;
}
