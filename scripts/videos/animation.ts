// Interpolation helpers. Every frame is a pure function of time, so a render is repeatable.

import { clampToRange } from '@/domain/numbers';

export type TKeyframe = [position: number, value: number];

const FADE_LENGTH = 0.08;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

export function interpolateNumber(from: number, to: number, fraction: number): number {
    return from + (to - from) * fraction;
}

/** Returns the fraction of the interval from `start` to `end` that `position` has covered, clamped to 0..1. */
export function getProgress(position: number, start: number, end: number): number {
    return clampToRange((position - start) / (end - start), 0, 1);
}

/** Returns `getProgress` with sine easing at both ends. */
export function getEasedProgress(position: number, start: number, end: number): number {
    return (1 - Math.cos(Math.PI * getProgress(position, start, end))) / 2;
}

/** Returns the eased value at `position`. `keyframes` must be in ascending order of position. */
export function sampleKeyframes(position: number, keyframes: TKeyframe[]): number {
    const nextIndex = keyframes.findIndex(([keyframePosition]) => keyframePosition > position);
    if (nextIndex === 0) return keyframes[0][1];
    if (nextIndex === -1) return keyframes[keyframes.length - 1][1];

    const [start, startValue] = keyframes[nextIndex - 1];
    const [end, endValue] = keyframes[nextIndex];
    return interpolateNumber(startValue, endValue, getEasedProgress(position, start, end));
}

/** Returns the opacity of an element that fades in at caption position `start` and is gone by `end`. */
export function getFadeOpacity(captionPosition: number, start: number, end = Infinity): number {
    return getEasedProgress(Math.min(captionPosition - start, end - captionPosition), 0, FADE_LENGTH);
}

/** Returns a point in the unit square. Irrational strides keep the first n points evenly spread for every n. */
export function getParticleOffset(index: number): { x: number; y: number } {
    return { x: (0.5 + index * GOLDEN_RATIO) % 1, y: (0.5 + index * Math.SQRT2) % 1 };
}
