// An airway in cross-section and from the side. Swelling and muscle constriction narrow it; each inhaler undoes one.
import { getFadeOpacity, getParticleOffset, getProgress, interpolateNumber, sampleKeyframes } from '../animation';
import type { IFrameContext } from '../scene';
import { COLORS, drawCircle, drawElement, drawGroup, drawShape, drawStroke, drawText } from '../svg';

const LABELS = {
    en: {
        muscle: 'Muscle',
        lining: 'Lining',
        mucus: 'Mucus',
        airflow: 'Airflow',
        lungs: 'Lungs',
        trigger: 'Smoke',
        reliever: 'Reliever',
        controller: 'Controller',
    },
    es: {
        muscle: 'Músculo',
        lining: 'Capa interna',
        mucus: 'Moco',
        airflow: 'Paso del aire',
        lungs: 'Pulmones',
        trigger: 'Humo',
        reliever: 'De rescate',
        controller: 'De control',
    },
};
type TLabels = typeof LABELS.en;

const SECTION = { x: 356, y: 166 };
const CALLOUT_X = 176;
const TUBE = { y: 448, scale: 0.52 };
const MAX_PARTICLE_COUNT = 44;

interface IAirway {
    swelling: number;
    muscleRadius: number;
    liningRadius: number;
    mucusRadius: number;
    lumenRadius: number;
}

/** `swelling` and `constriction` range from 0 (healthy) to 1. Each radius is that layer's outer edge. */
function getAirway(swelling: number, constriction: number): IAirway {
    const muscleRadius = interpolateNumber(138, 116, constriction);
    const liningRadius = muscleRadius - interpolateNumber(16, 30, constriction);
    const mucusRadius = liningRadius - interpolateNumber(18, 46, swelling);
    return { swelling, muscleRadius, liningRadius, mucusRadius, lumenRadius: mucusRadius - 13 * swelling };
}

const HEALTHY_AIRWAY = getAirway(0, 0);

function getFoldedRingPath(radius: number, foldDepth: number, foldCount: number): string {
    const points = Array.from({ length: 180 }, (_, index) => {
        const angle = (index / 180) * 2 * Math.PI;
        const distance = radius + foldDepth * Math.sin(foldCount * angle);
        return [distance * Math.cos(angle), distance * Math.sin(angle)];
    });
    return `M${points.join(' L')}Z`;
}

function drawCallout(label: string, radius: number, angleRad: number, labelY: number, opacity = 1): string {
    const x = radius * Math.cos(angleRad);
    const y = radius * Math.sin(angleRad);
    return drawGroup({ opacity }, [
        drawStroke(`M${x} ${y} L${CALLOUT_X - 44} ${labelY} h34`, COLORS.ink, 2),
        drawCircle(x, y, 5, COLORS.ink),
        drawText(label, CALLOUT_X, labelY + 9, { 'text-anchor': 'start' }),
    ]);
}

function drawCrossSection(airway: IAirway, labels: TLabels): string {
    const { swelling, muscleRadius, liningRadius, mucusRadius, lumenRadius } = airway;
    const muscleMidRadius = (muscleRadius + liningRadius) / 2;
    return drawGroup({ transform: `translate(${SECTION.x} ${SECTION.y})` }, [
        drawCircle(0, 0, muscleRadius, COLORS.coral),
        drawStroke(getFoldedRingPath(muscleMidRadius, 2, 18), COLORS.paleCoral, 2, { 'stroke-opacity': 0.5 }),
        drawCircle(0, 0, liningRadius, COLORS.paleCoral),
        drawCircle(0, 0, liningRadius, COLORS.coral, { 'fill-opacity': 0.22 * swelling }),
        drawShape(getFoldedRingPath(mucusRadius, 4 * swelling, 9), COLORS.amber, { 'fill-opacity': swelling }),
        drawShape(getFoldedRingPath(lumenRadius, 2 * swelling, 5), COLORS.paleTeal),
        drawCallout(labels.muscle, muscleMidRadius, -0.7, -100),
        drawCallout(labels.lining, (liningRadius + mucusRadius) / 2, 0, 0),
        drawCallout(labels.mucus, (mucusRadius + lumenRadius) / 2, 0.85, 100, swelling),
    ]);
}

function drawTubeLayer(radius: number, fill: string, opacity = 1): string {
    const halfHeight = radius * TUBE.scale;
    return drawElement('rect', {
        y: TUBE.y - halfHeight,
        width: 720,
        height: 2 * halfHeight,
        fill,
        'fill-opacity': opacity,
    });
}

function drawSideView(airway: IAirway, timeSec: number): string[] {
    const visibleCount = MAX_PARTICLE_COUNT * (airway.lumenRadius / HEALTHY_AIRWAY.lumenRadius) ** 1.6;
    const spread = airway.lumenRadius * TUBE.scale - 9;
    const particles = Array.from({ length: MAX_PARTICLE_COUNT }, (_, index) => {
        const offset = getParticleOffset(index);
        const x = interpolateNumber(-10, 730, (offset.x + timeSec * 0.16) % 1);
        const y = TUBE.y + interpolateNumber(-spread, spread, offset.y);
        return drawCircle(x, y, 6 * getProgress(visibleCount, index, index + 1), COLORS.teal);
    });
    return [
        drawTubeLayer(airway.muscleRadius, COLORS.coral),
        drawTubeLayer(airway.liningRadius, COLORS.paleCoral),
        drawTubeLayer(airway.liningRadius, COLORS.coral, 0.22 * airway.swelling),
        drawTubeLayer(airway.mucusRadius, COLORS.amber, airway.swelling),
        drawTubeLayer(airway.lumenRadius, COLORS.paleTeal),
        ...particles,
    ];
}

function drawLungs(): string[] {
    const lung = 'M14 -36 C30 -66 70 -10 70 44 C70 66 40 54 24 46 C10 38 12 0 14 -36Z';
    const bronchi = 'M0 -68 V-22 L34 4 L52 8 M34 4 L38 32 M24 -4 L34 -20';
    const lungShapes = [drawShape(lung, COLORS.paleCoral), drawStroke(bronchi, COLORS.coral, 6)];
    return [
        ...lungShapes,
        drawGroup({ transform: 'scale(-1 1)' }, lungShapes),
        drawCircle(37, 20, 14, 'none', { stroke: COLORS.ink, 'stroke-width': 3 }),
        drawStroke('M46 8 L116 -46 M48 30 L116 62', COLORS.grey, 2, { 'stroke-dasharray': '2 7' }),
    ];
}

function drawPlume(originX: number, originY: number, color: string, timeSec: number): string[] {
    return Array.from({ length: 14 }, (_, index) => {
        const offset = getParticleOffset(index);
        const pathFraction = (offset.x + timeSec * 0.5) % 1;
        const y = originY + pathFraction * interpolateNumber(-44, 24, offset.y);
        return drawCircle(
            interpolateNumber(originX, 116, pathFraction),
            y,
            4.5 * Math.sin(Math.PI * pathFraction),
            color,
        );
    });
}

function drawSmoke(timeSec: number): string[] {
    const cloud = 'M-44 40 a26 26 0 0 1 -4 -52 a36 36 0 0 1 68 -10 a31 31 0 0 1 8 62Z';
    return [drawShape(cloud, COLORS.grey), ...drawPlume(50, 12, COLORS.grey, timeSec)];
}

function drawInhaler(color: string, timeSec: number): string[] {
    return [
        drawElement('rect', { x: -44, y: -68, width: 34, height: 40, rx: 8, fill: COLORS.grey }),
        drawShape('M-52 -42 H-2 V16 H30 q8 0 8 8 V48 q0 8 -8 8 H-30 q-22 0 -22 -22Z', color),
        drawStroke('M-38 -26 V20', COLORS.background, 5, { 'stroke-opacity': 0.5 }),
        ...drawPlume(42, 36, color, timeSec),
    ];
}

function drawInset(label: string, elements: string[], opacity: number): string {
    return drawGroup({ transform: 'translate(104 150)', opacity }, [...elements, drawText(label, 0, 102)]);
}

export function drawAsthmaAirways({ language, timeSec, captionPosition }: IFrameContext): string[] {
    const labels = LABELS[language];
    const swelling = sampleKeyframes(captionPosition, [
        [1.15, 0],
        [1.75, 1],
        [4.2, 1],
        [4.95, 0],
    ]);
    const constriction = sampleKeyframes(captionPosition, [
        [2.25, 0],
        [2.6, 1],
        [3.25, 1],
        [3.55, 0],
    ]);
    const airway = getAirway(swelling, constriction);
    return [
        drawInset(labels.lungs, drawLungs(), 1 - getFadeOpacity(captionPosition, 1.92, 5.08)),
        drawInset(labels.trigger, drawSmoke(timeSec), getFadeOpacity(captionPosition, 2, 3)),
        drawInset(labels.reliever, drawInhaler(COLORS.teal, timeSec), getFadeOpacity(captionPosition, 3, 4)),
        drawInset(labels.controller, drawInhaler(COLORS.amber, timeSec), getFadeOpacity(captionPosition, 4, 5)),
        drawCrossSection(airway, labels),
        drawText(labels.airflow, 36, 360, { 'text-anchor': 'start', fill: COLORS.teal }),
        ...drawSideView(airway, timeSec),
    ];
}
