// Draws a trend as a small SVG for a printed page, where the app's chart components cannot run.

import type { ITrend } from '@/domain/assessments/trends';
import { html, type SafeHtml } from '@/services/printing/html';
import { PRINT_COLORS } from '@/services/printing/printPage';

const WIDTH = 260;
const HEIGHT = 62;
const PADDING = 5;
const AXIS_WIDTH = 26;

/** Maps `value` within `values` onto `from`..`to`. Values that are all equal map to the middle. */
function scaleToRange(value: number, values: number[], from: number, to: number): number {
    const min = Math.min(...values);
    const span = Math.max(...values) - min;
    return from + (to - from) * (span === 0 ? 0.5 : (value - min) / span);
}

export function renderTrendFigure({ scale, scores }: ITrend, formatNumber: (value: number) => string): SafeHtml {
    const { accent, border, muted } = PRINT_COLORS;
    const target = scale.measure?.target ?? null;
    const times = scores.map(({ date }) => Date.parse(date));
    const values = [...scores.map(({ score }) => score), ...(scale.range ? [scale.range.min, scale.range.max] : [])];
    const toY = (value: number): number => scaleToRange(value, values, HEIGHT - PADDING, PADDING);
    const points = scores.map(({ score }, index) => ({
        x: scaleToRange(times[index], times, AXIS_WIDTH + PADDING, WIDTH - PADDING),
        y: toY(score),
    }));
    const bandStarts = scale.instrument?.bands.map(({ minScore }) => minScore) ?? [];
    const gridLines = [...new Set([Math.min(...values), ...bandStarts, Math.max(...values)])].map(
        (value) =>
            html`<path d="M${AXIS_WIDTH} ${toY(value)}H${WIDTH}" stroke="${border}" stroke-width="0.5" />
                <text x="${AXIS_WIDTH - 3}" y="${toY(value) + 2.5}">${formatNumber(value)}</text>`,
    );
    return html`<svg
        viewBox="0 0 ${WIDTH} ${HEIGHT}"
        aria-hidden="true"
        font-size="7"
        text-anchor="end"
        fill="${muted}"
    >
        ${gridLines}
        ${target !== null && html`<path d="M${AXIS_WIDTH} ${toY(target)}H${WIDTH}" stroke="${muted}" stroke-dasharray="3" />`}
        <polyline
            points="${points.map(({ x, y }) => `${x},${y} `)}"
            fill="none"
            stroke="${accent}"
            stroke-width="1.5"
        />
        ${points.map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="2.2" fill="${accent}" />`)}
    </svg>`;
}
