// The template of every printed page. It is self-contained, so it prints offline and loads nothing.

import type { TLanguage } from '@/domain/languages';
import { html, SafeHtml, STATIC_PAGE_POLICY } from '@/services/printing/html';

/** Paper is white in both themes, so these are the light theme's values. */
export const PRINT_COLORS = {
    text: '#1b2a2a',
    muted: '#53615f',
    accent: '#0b615d',
    border: '#cfc7b8',
    fill: '#f7f3ec',
};

export const PAGE_MARGIN_POINTS = 45;

const BASE_CSS = `
@page { margin: ${PAGE_MARGIN_POINTS}pt; }
* { box-sizing: border-box; }
html { font-size: 11pt; -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${PRINT_COLORS.text}; font-family: system-ui, sans-serif; line-height: 1.45; }
body { overflow-wrap: anywhere; orphans: 3; widows: 3; }
h1, h2, h3 { font-family: Georgia, serif; line-height: 1.2; break-after: avoid; }
h1 { margin: 0; color: ${PRINT_COLORS.accent}; font-size: 2rem; }
h2 { margin: 1.2rem 0 0.4rem; color: ${PRINT_COLORS.accent}; font-size: 1.35rem; }
h3 { margin: 0.9rem 0 0.3rem; font-size: 1.1rem; }
p, ul, ol { margin: 0 0 0.5rem; }
img, svg { max-width: 100%; }
img, svg, tr, li, .panel { break-inside: avoid; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 0.25rem 0.5rem 0.25rem 0; border-bottom: 0.5pt solid ${PRINT_COLORS.border}; text-align: left; }
header { display: flex; align-items: flex-end; justify-content: space-between; gap: 1.5rem; margin-bottom: 1rem; }
header { padding-bottom: 0.6rem; border-bottom: 2pt solid ${PRINT_COLORS.accent}; }
header p { margin: 0; }
footer { margin-top: 1.2rem; padding-top: 0.5rem; border-top: 0.5pt solid ${PRINT_COLORS.border}; break-before: avoid; }
.subtitle { font-size: 1.2rem; font-weight: 600; }
.details { flex-shrink: 0; max-width: 45%; text-align: right; }
.muted { color: ${PRINT_COLORS.muted}; font-size: 0.85rem; }
.columns { display: flex; gap: 0.8rem; }
.columns > * { flex: 1; min-width: 0; }
.panel { padding: 0.7rem 0.9rem 0.3rem; border: 1pt solid ${PRINT_COLORS.border}; border-radius: 12pt 4pt; }
.panel h2 { margin-top: 0; font-size: 1.1rem; }
`;

interface IPrintPage {
    language: TLanguage;
    /** Also the print job's name and the PDF's file name, so it must not name a patient. */
    title: string;
    subtitle: string;
    /** Short lines beside the title, such as the date and the clinician's name. */
    details: string[];
    body: SafeHtml;
    footer?: string;
    /** Appended to the base styles without escaping, so it must not contain user text. */
    css?: string;
}

export function renderPrintPage({ language, title, subtitle, details, body, footer, css = '' }: IPrintPage): string {
    const styleElement = new SafeHtml(`<style>${BASE_CSS}${css}</style>`);
    return html`<!doctype html>
        <html lang="${language}">
            <head>
                <meta charset="utf-8" />
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <meta http-equiv="Content-Security-Policy" content="${STATIC_PAGE_POLICY}" />
                <title>${title}</title>
                ${styleElement}
            </head>
            <body>
                <header>
                    <div>
                        <h1>${title}</h1>
                        <p class="subtitle">${subtitle}</p>
                    </div>
                    <div class="details muted">${details.map((line) => html`<p>${line}</p>`)}</div>
                </header>
                <main>${body}</main>
                ${footer && html`<footer class="muted">${footer}</footer>`}
            </body>
        </html>`.markup;
}
