// A marker laps the avoidance loop while the worry grows, then exits up a staircase. A chart plots anxiety throughout.
import {
    getEasedProgress,
    getFadeOpacity,
    getProgress,
    interpolateNumber,
    sampleKeyframes,
    type TKeyframe,
} from '../animation';
import type { IFrameContext } from '../scene';
import { COLORS, drawCircle, drawGroup, drawShape, drawStroke, drawText } from '../svg';

const LABELS = {
    en: {
        worry: 'Worry',
        avoid: 'Avoid',
        relief: 'Relief',
        steps: 'Small steps',
        anxiety: 'Anxiety',
        avoiding: 'Avoiding it',
        facing: 'Facing it',
    },
    es: {
        worry: 'Preocupación',
        avoid: 'Evitar',
        relief: 'Alivio',
        steps: 'Pasos pequeños',
        anxiety: 'Ansiedad',
        avoiding: 'Al evitarlo',
        facing: 'Al afrontarlo',
    },
};
type TLabels = typeof LABELS.en;
type TPoint = [x: number, y: number];

const LOOP = { x: 226, y: 176, radius: 106 };
const STAIRS = { left: 462, bottom: 240, stepWidth: 74, stepHeight: 46 };
const CHART = { left: 40, right: 684, top: 330, bottom: 484, avoidanceEnd: 0.42 };
const MARKER_RADIUS = 17;

/** The caption positions between which the marker moves onto each step. */
const STEP_INTERVALS = [
    [3.45, 3.85],
    [5, 5.14],
    [5.4, 5.54],
];
const LAP_KEYFRAMES: TKeyframe[] = [
    [1, 0],
    [1.35, 1 / 3],
    [1.5, 1 / 3],
    [1.85, 2 / 3],
    [2, 2 / 3],
    [2.98, 3],
];
const WORRY_SIZE_KEYFRAMES: TKeyframe[] = [
    [0, 0.2],
    [0.8, 0.55],
    [1.5, 0.55],
    [1.85, 0.35],
    [2.1, 0.35],
    [2.9, 1],
    [4.4, 1],
    [5, 0.7],
    [5.85, 0.22],
];

/** Anxiety (0..1) against the fraction of the chart's width: three growing spikes, then three shrinking waves. */
const ANXIETY_KEYFRAMES: TKeyframe[] = [
    [0, 0.06],
    [0.1, 0.55],
    [0.14, 0.12],
    [0.24, 0.76],
    [0.28, 0.2],
    [0.38, 1],
    [0.42, 0.28],
    [0.5, 0.84],
    [0.68, 0.16],
    [0.74, 0.52],
    [0.86, 0.1],
    [0.91, 0.28],
    [1, 0.05],
];

function getLoopPoint(lapCount: number): TPoint {
    const angle = 2 * Math.PI * lapCount;
    return [LOOP.x + LOOP.radius * Math.sin(angle), LOOP.y - LOOP.radius * Math.cos(angle)];
}

function drawLoop(labels: TLabels, opacity: number): string {
    const outline = { stroke: COLORS.coral, 'stroke-width': 5 };
    const arrowhead = `M${LOOP.x - 6} ${LOOP.y - LOOP.radius - 11} l12 11 l-12 11`;
    return drawGroup({ opacity }, [
        drawCircle(LOOP.x, LOOP.y, LOOP.radius, COLORS.paleCoral, outline),
        ...[60, 180, 300].map((angleDeg) =>
            drawStroke(arrowhead, COLORS.coral, 5, { transform: `rotate(${angleDeg} ${LOOP.x} ${LOOP.y})` }),
        ),
        ...[0, 1 / 3, 2 / 3].map((lapCount) => drawCircle(...getLoopPoint(lapCount), 11, COLORS.background, outline)),
        drawText(labels.worry, LOOP.x, 42, { 'font-size': 30 }),
        drawText(labels.avoid, LOOP.x + 114, 252, { 'font-size': 30, 'text-anchor': 'start' }),
        drawText(labels.relief, LOOP.x - 114, 252, { 'font-size': 30, 'text-anchor': 'end' }),
    ]);
}

function drawWorryScribble(size: number, timeSec: number): string {
    const points = Array.from({ length: 360 }, (_, index) => {
        const angle = (index / 360) * 2 * Math.PI;
        const x = 44 * Math.cos(11 * angle) + 26 * Math.cos(4 * angle + timeSec * 0.5) + 8 * Math.sin(17 * angle);
        const y = 42 * Math.sin(11 * angle) + 26 * Math.sin(3 * angle + timeSec * 0.4) + 8 * Math.cos(7 * angle);
        return [LOOP.x + size * x, LOOP.y + size * y];
    });
    return drawStroke(`M${points.join(' L')}Z`, COLORS.ink, interpolateNumber(1.2, 3.5, size));
}

function getStepLeft(stepIndex: number): number {
    return STAIRS.left + stepIndex * STAIRS.stepWidth;
}

function getStepTop(stepIndex: number): number {
    return STAIRS.bottom - (stepIndex + 1) * STAIRS.stepHeight;
}

function drawStairs(captionPosition: number, labels: TLabels): string {
    const steps = STEP_INTERVALS.flatMap(([, arrivalPosition], index) => {
        const step = `M${getStepLeft(index) + 2} ${STAIRS.bottom} V${getStepTop(index)} h${STAIRS.stepWidth - 4} V${STAIRS.bottom}Z`;
        return [
            drawShape(step, COLORS.paleTeal),
            drawShape(step, COLORS.teal, { 'fill-opacity': getFadeOpacity(captionPosition, arrivalPosition) }),
        ];
    });
    return drawGroup({ opacity: getFadeOpacity(captionPosition, 3.25) }, [
        ...steps,
        drawText(labels.steps, getStepLeft(1.5), STAIRS.bottom + 38, { fill: COLORS.teal, 'font-size': 30 }),
    ]);
}

function drawMarker(captionPosition: number, lapCount: number): string {
    let [x, y] = getLoopPoint(lapCount);
    for (const [index, [start, end]] of STEP_INTERVALS.entries()) {
        const progress = getEasedProgress(captionPosition, start, end);
        const arcHeight = index === 0 ? 80 : 44;
        x = interpolateNumber(x, getStepLeft(index + 0.5), progress);
        y =
            interpolateNumber(y, getStepTop(index) - MARKER_RADIUS, progress) -
            arcHeight * Math.sin(Math.PI * progress);
    }
    return drawCircle(x, y, MARKER_RADIUS, COLORS.amber, { stroke: COLORS.background, 'stroke-width': 4 });
}

/** Returns the fraction of the chart's width drawn so far. Each spike peaks at "Avoid" and ends at "Relief". */
function getChartProgress(captionPosition: number, lapCount: number): number {
    if (captionPosition < 1) return 0.1 * getProgress(captionPosition, 0.1, 0.9);
    if (captionPosition < 4) {
        return sampleKeyframes(lapCount * 3, [
            [1, 0.1],
            [2, 0.14],
            [4, 0.24],
            [5, 0.28],
            [7, 0.38],
            [8, CHART.avoidanceEnd],
        ]);
    }
    return sampleKeyframes(captionPosition, [
        [4, CHART.avoidanceEnd],
        [5, 0.68],
        [5.1, 0.68],
        [5.45, 0.86],
        [5.5, 0.86],
        [5.85, 1],
    ]);
}

function getChartPoint(fraction: number): TPoint {
    const anxiety = sampleKeyframes(fraction, ANXIETY_KEYFRAMES);
    return [interpolateNumber(CHART.left, CHART.right, fraction), interpolateNumber(CHART.bottom, CHART.top, anxiety)];
}

function drawChartSeries(start: number, end: number, color: string, fill: string): string[] {
    if (end <= start) return [];
    const points = Array.from({ length: 161 }, (_, index) => getChartPoint(interpolateNumber(start, end, index / 160)));
    const curve = `M${points.join(' L')}`;
    const [startX] = points[0];
    return [drawShape(`${curve} V${CHART.bottom} H${startX}Z`, fill), drawStroke(curve, color, 5)];
}

function drawChart(captionPosition: number, lapCount: number, labels: TLabels): string[] {
    const progress = getChartProgress(captionPosition, lapCount);
    return [
        ...drawChartSeries(0, Math.min(progress, CHART.avoidanceEnd), COLORS.coral, COLORS.paleCoral),
        ...drawChartSeries(CHART.avoidanceEnd, progress, COLORS.teal, COLORS.paleTeal),
        drawStroke(`M${CHART.left} ${CHART.top - 10} V${CHART.bottom} H${CHART.right}`, COLORS.grey, 3),
        drawCircle(...getChartPoint(progress), 11, COLORS.amber, { stroke: COLORS.background, 'stroke-width': 3 }),
        drawText(labels.anxiety, CHART.left + 14, CHART.top + 12, { 'text-anchor': 'start', fill: COLORS.grey }),
        drawText(labels.avoiding, 176, CHART.bottom + 36, { opacity: getFadeOpacity(captionPosition, 1.2) }),
        drawText(labels.facing, 496, CHART.bottom + 36, { opacity: getFadeOpacity(captionPosition, 4) }),
    ];
}

export function drawWorryCycle({ language, timeSec, captionPosition }: IFrameContext): string[] {
    const labels = LABELS[language];
    const lapCount = sampleKeyframes(captionPosition, LAP_KEYFRAMES);
    // The loop starts centred and moves left to make room for the stairs.
    const offsetX = interpolateNumber(360 - LOOP.x, 0, getEasedProgress(captionPosition, 3, 3.25));
    return [
        drawStairs(captionPosition, labels),
        drawGroup({ transform: `translate(${offsetX} 0)` }, [
            drawLoop(labels, interpolateNumber(1, 0.65, getEasedProgress(captionPosition, 3.6, 4))),
            drawWorryScribble(sampleKeyframes(captionPosition, WORRY_SIZE_KEYFRAMES), timeSec),
            drawMarker(captionPosition, lapCount),
        ]),
        ...drawChart(captionPosition, lapCount, labels),
    ];
}
