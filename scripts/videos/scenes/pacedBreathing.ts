// Three breaths to follow in real time: a figure in profile, a counting circle and the curve of one breath.
import { getEasedProgress, getParticleOffset, getProgress, interpolateNumber, sampleKeyframes } from '../animation';
import type { IFrameContext } from '../scene';
import { COLORS, drawCircle, drawGroup, drawShape, drawStroke, drawText } from '../svg';

const LABELS = {
    en: { ready: 'Ready', inhale: 'In', exhale: 'Out', finished: 'Rest' },
    es: { ready: 'Prepárese', inhale: 'Inhale', exhale: 'Exhale', finished: 'Descanse' },
};
type TLabels = typeof LABELS.en;

// The caption times in video.json follow these durations.
const INTRO_SEC = 5;
const INHALE_SEC = 4;
const EXHALE_SEC = 6;
const CYCLE_SEC = INHALE_SEC + EXHALE_SEC;
const CYCLE_COUNT = 3;

const PACER = { x: 540, y: 180, minRadius: 78, maxRadius: 140 };
const CURVE = { left: 400, right: 680, top: 360, bottom: 440 };

interface IBreathState {
    phase: keyof TLabels;
    cycleTimeSec: number;
}

function getBreathState(timeSec: number): IBreathState {
    const elapsedSec = timeSec - INTRO_SEC;
    if (elapsedSec < 0) return { phase: 'ready', cycleTimeSec: 0 };
    if (elapsedSec >= CYCLE_COUNT * CYCLE_SEC) return { phase: 'finished', cycleTimeSec: CYCLE_SEC };
    const cycleTimeSec = elapsedSec % CYCLE_SEC;
    return { phase: cycleTimeSec < INHALE_SEC ? 'inhale' : 'exhale', cycleTimeSec };
}

/** Returns 0 for resting lungs and 1 for full lungs. */
function getLungVolume(cycleTimeSec: number): number {
    return sampleKeyframes(cycleTimeSec, [
        [0, 0],
        [INHALE_SEC, 1],
        [CYCLE_SEC, 0],
    ]);
}

function drawAirflow({ phase, cycleTimeSec }: IBreathState): string[] {
    const isInhaling = phase === 'inhale';
    const [startSec, endSec] = isInhaling ? [0, INHALE_SEC] : [INHALE_SEC, CYCLE_SEC];
    const origin = isInhaling ? { x: 236, y: 108 } : { x: 230, y: 121 };
    const strength = Math.min(1, 3 * Math.sin(Math.PI * getProgress(cycleTimeSec, startSec, endSec)));
    return Array.from({ length: 14 }, (_, index) => {
        const offset = getParticleOffset(index);
        const pathFraction = (offset.x + 2 * getEasedProgress(cycleTimeSec, startSec, endSec)) % 1;
        const distance = isInhaling ? 1 - pathFraction : pathFraction;
        const y = origin.y + distance * interpolateNumber(-4, 50, offset.y);
        return drawCircle(origin.x + distance * 84, y, 4.5 * strength * Math.sin(Math.PI * distance), COLORS.teal);
    });
}

function drawFigure(breath: IBreathState): string {
    const volume = getLungVolume(breath.cycleTimeSec);
    const chestX = interpolateNumber(240, 252, volume);
    const bellyX = interpolateNumber(238, 292, volume);
    const lungX = chestX - 20;
    const lungBaseY = interpolateNumber(292, 318, volume);
    const domeY = interpolateNumber(244, 310, volume);

    const back = 'M92 440 C104 380 110 340 98 290 C86 240 92 195 136 166 C146 156 146 140 140 128';
    const head = 'C110 106 112 38 170 30 C212 25 230 52 228 76 L241 99 Q243 105 230 108 L230 116 L222 121 L228 125';
    const neck = 'C228 148 212 147 196 144 C191 160 196 170 206 182';
    const frontPath = `C230 210 ${chestX - 2 - 8 * volume} 250 ${chestX} 286 C${chestX + 10 * volume} 322 ${bellyX + 10} 370 ${chestX - 8} 440Z`;
    const lung = `M166 192 C128 194 114 246 120 ${lungBaseY} Q170 ${domeY} ${lungX} ${lungBaseY} C${lungX} 246 204 194 166 192Z`;
    const arrowhead = breath.phase === 'inhale' ? 'm-12 -12 l12 12 l-12 12' : 'm-32 -12 l-12 12 l12 12';
    const airway = 'M222 102 C186 92 168 112 168 150 V222 M168 222 L148 248 M168 222 L190 248';

    return drawGroup({ transform: 'translate(-52 -6) scale(1.26)' }, [
        drawShape(`${back} ${head} ${neck} ${frontPath}`, COLORS.paleAmber, {
            stroke: COLORS.amber,
            'stroke-width': 3,
        }),
        drawShape(
            'M138 128 C104 106 106 32 170 25 C206 21 226 40 229 60 C196 52 170 62 160 88 Q156 116 138 128Z',
            COLORS.ink,
        ),
        drawStroke('M202 79 Q209 85 217 79', COLORS.ink, 2.5),
        drawShape(lung, COLORS.paleTeal, { stroke: COLORS.teal, 'stroke-width': 3 }),
        drawShape(lung, COLORS.teal, { 'fill-opacity': 0.3 * volume }),
        drawStroke(airway, COLORS.teal, 6),
        drawStroke(`M120 ${lungBaseY + 13} Q170 ${domeY + 13} ${lungX} ${lungBaseY + 13}`, COLORS.coral, 7),
        drawStroke(`M${bellyX - 84} 374 h44 ${arrowhead}`, COLORS.amber, 5, { 'stroke-opacity': volume }),
        ...drawAirflow(breath),
    ]);
}

function drawPacer({ phase, cycleTimeSec }: IBreathState, labels: TLabels): string[] {
    const radius = interpolateNumber(PACER.minRadius, PACER.maxRadius, getLungVolume(cycleTimeSec));
    const circles = [
        drawCircle(PACER.x, PACER.y, PACER.maxRadius + 6, COLORS.paleTeal),
        drawCircle(PACER.x, PACER.y, radius, COLORS.teal),
    ];
    if (phase === 'ready' || phase === 'finished') {
        return [...circles, drawText(labels[phase], PACER.x, PACER.y + 10, { fill: COLORS.background })];
    }
    const phaseTimeSec = phase === 'inhale' ? cycleTimeSec : cycleTimeSec - INHALE_SEC;
    const count = String(Math.floor(phaseTimeSec) + 1);
    return [
        ...circles,
        drawText(labels[phase], PACER.x, PACER.y - 22, { fill: COLORS.background, 'font-size': 32 }),
        drawText(count, PACER.x, PACER.y + 46, { fill: COLORS.background, 'font-size': 72 }),
    ];
}

function getCurvePoint(cycleTimeSec: number): [x: number, y: number] {
    return [
        interpolateNumber(CURVE.left, CURVE.right, cycleTimeSec / CYCLE_SEC),
        interpolateNumber(CURVE.bottom, CURVE.top, getLungVolume(cycleTimeSec)),
    ];
}

function drawCurveLabel(label: string, startSec: number, durationSec: number): string[] {
    const [x] = getCurvePoint(startSec + durationSec / 2);
    return [
        drawText(label, x, CURVE.bottom + 40),
        drawText(`${durationSec} s`, x, CURVE.bottom + 72, { fill: COLORS.grey }),
    ];
}

function drawBreathCurve({ cycleTimeSec }: IBreathState, labels: TLabels): string[] {
    const points = Array.from({ length: 51 }, (_, index) => getCurvePoint((index / 50) * CYCLE_SEC));
    const curve = `M${points.join(' L')}`;
    const [markerX, markerY] = getCurvePoint(cycleTimeSec);
    return [
        drawShape(curve, COLORS.paleTeal),
        drawStroke(`M${getCurvePoint(INHALE_SEC).join()} V${CURVE.bottom}`, COLORS.background, 4),
        drawStroke(curve, COLORS.teal, 5),
        drawCircle(markerX, markerY, 13, COLORS.coral, { stroke: COLORS.background, 'stroke-width': 4 }),
        ...drawCurveLabel(labels.inhale, 0, INHALE_SEC),
        ...drawCurveLabel(labels.exhale, INHALE_SEC, EXHALE_SEC),
    ];
}

export function drawPacedBreathing({ language, timeSec }: IFrameContext): string[] {
    const breath = getBreathState(timeSec);
    return [drawFigure(breath), ...drawPacer(breath, LABELS[language]), ...drawBreathCurve(breath, LABELS[language])];
}
