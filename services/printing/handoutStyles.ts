// The handout's additions to the styles of a printed page.

import type { TFields } from '@/domain/tables';
import { PRINT_COLORS } from '@/services/printing/printPage';

type TTextSize = TFields<'patients'>['textSize'];

const FONT_SIZE_POINTS: Record<TTextSize, number> = { standard: 12, large: 14, largest: 17 };

export function createHandoutCss(textSize: TTextSize): string {
    const { accent, border, muted, text } = PRINT_COLORS;
    return `
html { font-size: ${FONT_SIZE_POINTS[textSize]}pt; }
@page { @bottom-right { content: counter(page) ' / ' counter(pages); color: ${muted}; font: 9pt system-ui, sans-serif; } }
.resource > h2 { margin-top: 1.6rem; padding-bottom: 0.3rem; border-bottom: 1pt solid ${border}; font-size: 1.5rem; }
.fallback { font-style: italic; break-after: avoid; }
.article :is(h1, h2, h3, h4, h5, h6) { margin: 0.9rem 0 0.3rem; color: ${text}; font-size: 1.15rem; }
.article img { display: block; width: 100%; max-height: 250pt; margin: 0.6rem 0; object-fit: contain; }
.article p:has(+ ul, + ol) { break-after: avoid; }
.article pre { white-space: pre-wrap; }
.article blockquote { margin: 0 0 0.5rem; padding-left: 0.8rem; border-left: 2pt solid ${accent}; }
.source { color: ${muted}; font-size: 9pt; }
.source p { margin: 0; }
.exercise { break-inside: avoid; }
.exercise table { margin-bottom: 0.5rem; }
.exercise td { padding-top: 0.45rem; padding-bottom: 0.45rem; }
.exercise th { color: ${muted}; font-size: 9pt; font-weight: 400; white-space: nowrap; }
.exercise .number { width: 1.6rem; color: ${accent}; font-weight: 700; vertical-align: top; white-space: nowrap; }
.exercise .day { width: 34pt; min-width: 34pt; padding-right: 0; text-align: center; }
.checkbox { width: 17pt; height: 17pt; margin: auto; border: 1.2pt solid ${muted}; border-radius: 3pt; }
`;
}
