// A blood vessel above three cells. Insulin opens each cell's gate to glucose, and a gauge tracks blood sugar.
import {
    getEasedProgress,
    getFadeOpacity,
    getParticleOffset,
    getProgress,
    interpolateNumber,
    sampleKeyframes,
    type TKeyframe,
} from '../animation';
import type { IFrameContext } from '../scene';
import { COLORS, drawCircle, drawElement, drawGroup, drawShape, drawStroke, drawText } from '../svg';

const LABELS = {
    en: {
        sugar: 'Sugar',
        insulin: 'Insulin',
        pancreas: 'Pancreas',
        cell: 'Cell',
        gauge: 'Blood sugar',
        inRange: 'In range',
        high: 'High',
    },
    es: {
        sugar: 'Azúcar',
        insulin: 'Insulina',
        pancreas: 'Páncreas',
        cell: 'Célula',
        gauge: 'Azúcar en la sangre',
        inRange: 'En la meta',
        high: 'Nivel alto',
    },
};
type TLabels = typeof LABELS.en;

const PANCREAS = { x: 92, y: 44 };
const VESSEL = { top: 88, bottom: 218 };
const CELL = { top: 258, width: 200, height: 144, centerXs: [136, 360, 584], receptorOffsetX: -58, gateOffsetX: 22 };
const GAUGE = { left: 36, right: 684, y: 474, highThreshold: 0.6 };
const MAX_GLUCOSE_COUNT = 36;

const BLOOD_SUGAR_KEYFRAMES: TKeyframe[] = [
    [0.1, 0.2],
    [0.9, 0.54],
    [2.05, 0.54],
    [2.9, 0.24],
    [3.2, 0.24],
    [3.85, 0.94],
    [4.25, 0.94],
    [5, 0.54],
    [5.6, 0.32],
];
const GATE_OPENING_KEYFRAMES: TKeyframe[] = [
    [1.8, 0],
    [2, 1],
    [3, 1],
    [3.2, 0.2],
    [4.1, 0.2],
    [4.35, 1],
];
const UPTAKE_KEYFRAMES: TKeyframe[] = [
    [1.95, 0],
    [2.1, 1],
    [2.95, 1],
    [3.1, 0.12],
    [4.2, 0.12],
    [4.4, 1],
];
const CELL_ENERGY_KEYFRAMES: TKeyframe[] = [
    [2.1, 0],
    [2.7, 1],
    [3.1, 1],
    [3.6, 0.15],
    [4.3, 0.15],
    [4.9, 1],
];

function drawGlucose(x: number, y: number, scale: number): string {
    return drawShape('M0 -14 L12 -7 V7 L0 14 L-12 7 V-7Z', COLORS.amber, {
        transform: `translate(${x} ${y}) scale(${scale})`,
    });
}

function drawInsulin(x: number, y: number, rotationDeg: number, scale = 1): string {
    return drawGroup({ transform: `translate(${x} ${y}) rotate(${rotationDeg}) scale(${scale})` }, [
        drawCircle(0, -16, 10, COLORS.background, { stroke: COLORS.teal, 'stroke-width': 7 }),
        drawStroke('M0 -5 V24 h9 M0 13 h8', COLORS.teal, 7),
    ]);
}

function drawLegend(labels: TLabels): string[] {
    const pancreas = 'M-52 2 C-54 -26 -22 -26 0 -18 C20 -12 40 -26 54 -20 C52 2 20 12 -8 10 C-16 32 -50 30 -52 2Z';
    const style = { 'text-anchor': 'start' };
    return [
        drawGroup({ transform: `translate(${PANCREAS.x} ${PANCREAS.y})` }, [
            drawShape(pancreas, COLORS.paleTeal, { stroke: COLORS.teal, 'stroke-width': 3 }),
            drawStroke('M-36 8 C-24 -12 6 4 36 -10', COLORS.teal, 3),
        ]),
        drawText(labels.pancreas, 158, 54, style),
        drawInsulin(362, 44, -90),
        drawText(labels.insulin, 400, 54, style),
        drawGlucose(570, 44, 1),
        drawText(labels.sugar, 594, 54, style),
    ];
}

function drawVessel(bloodSugar: number, timeSec: number): string[] {
    const particles = Array.from({ length: MAX_GLUCOSE_COUNT }, (_, index) => {
        const offset = getParticleOffset(index);
        const x = interpolateNumber(-24, 744, (offset.x + timeSec / 16) % 1);
        const y = interpolateNumber(VESSEL.top + 18, VESSEL.bottom - 18, offset.y);
        return drawGlucose(x, y, getProgress(bloodSugar * MAX_GLUCOSE_COUNT, index, index + 1));
    });
    return [
        drawElement('rect', { y: VESSEL.top, width: 720, height: VESSEL.bottom - VESSEL.top, fill: COLORS.paleCoral }),
        drawStroke(`M0 ${VESSEL.top} H720`, COLORS.coral, 5),
        drawStroke(`M0 ${VESSEL.bottom} H720`, COLORS.coral, 5, { 'stroke-dasharray': '16 12' }),
        ...particles,
    ];
}

function drawGate({ captionPosition, timeSec }: IFrameContext): string {
    const angleDeg = 85 * sampleKeyframes(captionPosition, GATE_OPENING_KEYFRAMES);
    const particleCount = 4;
    const visibleCount = particleCount * sampleKeyframes(captionPosition, UPTAKE_KEYFRAMES);
    const particles = Array.from({ length: particleCount }, (_, index) => {
        const pathFraction = (index / particleCount + timeSec * 0.4) % 1;
        const scale = Math.min(1, 3 * Math.sin(Math.PI * pathFraction)) * getProgress(visibleCount, index, index + 0.7);
        return drawGlucose(0, interpolateNumber(-66, 70, pathFraction), scale);
    });
    return drawGroup({ transform: `translate(${CELL.gateOffsetX} 0)` }, [
        drawElement('rect', { x: -28, y: -3, width: 56, height: 6, fill: COLORS.background }),
        drawStroke('M-28 0 h25', COLORS.ink, 8, { transform: `rotate(${angleDeg} -28 0)` }),
        drawStroke('M28 0 h-25', COLORS.ink, 8, { transform: `rotate(${-angleDeg} 28 0)` }),
        ...particles,
    ]);
}

function drawCell(centerX: number, context: IFrameContext): string {
    const energy = sampleKeyframes(context.captionPosition, CELL_ENERGY_KEYFRAMES);
    const outline = { x: -CELL.width / 2, width: CELL.width, height: CELL.height, rx: 40 };
    return drawGroup({ transform: `translate(${centerX} ${CELL.top})` }, [
        drawElement('rect', {
            ...outline,
            fill: COLORS.paleAmber,
            'fill-opacity': energy,
            stroke: COLORS.grey,
            'stroke-width': 4,
        }),
        drawShape(`M${CELL.receptorOffsetX - 16} -6 v26 a18 18 0 0 0 36 0 v-26`, COLORS.paleTeal, {
            stroke: COLORS.grey,
            'stroke-width': 4,
        }),
        drawGate(context),
        drawShape('M-44 76 l-22 30 h15 l-5 24 l23 -32 h-15Z', COLORS.amber, {
            'fill-opacity': energy,
            stroke: COLORS.amber,
            'stroke-width': 3,
        }),
        drawText(LABELS[context.language].cell, -20, 116, { 'text-anchor': 'start' }),
    ]);
}

/** Moves one insulin key from the pancreas along the vessel to a receptor, where it shakes during resistance. */
function drawInsulinDelivery(centerX: number, cellIndex: number, { captionPosition, timeSec }: IFrameContext): string {
    const releasePosition = 1.3 - 0.12 * cellIndex;
    const pathFraction = getProgress(captionPosition, releasePosition, 1.8);
    const vesselY = (VESSEL.top + VESSEL.bottom) / 2;
    const x = interpolateNumber(PANCREAS.x, centerX + CELL.receptorOffsetX, getEasedProgress(pathFraction, 0.1, 0.85));
    const y = sampleKeyframes(pathFraction, [
        [0, PANCREAS.y],
        [0.3, vesselY],
        [0.65, vesselY],
        [1, CELL.top - 2],
    ]);
    const shakeDeg = 14 * Math.sin(timeSec * 7) * getFadeOpacity(captionPosition, 3.1, 4.15);
    return drawInsulin(x, y, shakeDeg, getEasedProgress(pathFraction, 0, 0.15));
}

function drawGauge(bloodSugar: number, labels: TLabels): string[] {
    const isHigh = bloodSugar > GAUGE.highThreshold;
    const color = isHigh ? COLORS.coral : COLORS.teal;
    const thresholdX = interpolateNumber(GAUGE.left, GAUGE.right, GAUGE.highThreshold);
    const markerX = interpolateNumber(GAUGE.left, GAUGE.right, bloodSugar);
    return [
        drawText(labels.gauge, GAUGE.left, GAUGE.y - 28, { 'text-anchor': 'start' }),
        drawText(labels.inRange, (GAUGE.left + thresholdX) / 2, GAUGE.y + 44, { fill: COLORS.grey }),
        drawText(labels.high, (thresholdX + GAUGE.right) / 2, GAUGE.y + 44, { fill: COLORS.grey }),
        drawStroke(`M${GAUGE.left + 12} ${GAUGE.y} H${thresholdX - 14}`, COLORS.paleTeal, 24),
        drawStroke(`M${thresholdX + 14} ${GAUGE.y} H${GAUGE.right - 12}`, COLORS.paleCoral, 24),
        drawStroke(`M${GAUGE.left + 12} ${GAUGE.y} H${markerX}`, color, 10),
        drawCircle(markerX, GAUGE.y, 17, color, { stroke: COLORS.background, 'stroke-width': 4 }),
    ];
}

export function drawInsulinAndBloodSugar(context: IFrameContext): string[] {
    const labels = LABELS[context.language];
    const bloodSugar = sampleKeyframes(context.captionPosition, BLOOD_SUGAR_KEYFRAMES);
    return [
        ...drawLegend(labels),
        ...drawVessel(bloodSugar, context.timeSec),
        ...CELL.centerXs.map((centerX) => drawCell(centerX, context)),
        ...CELL.centerXs.map((centerX, cellIndex) => drawInsulinDelivery(centerX, cellIndex, context)),
        ...drawGauge(bloodSugar, labels),
    ];
}
