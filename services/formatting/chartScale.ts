// The value and time scales of a chart.

import dayjs from 'dayjs';

const MAX_INTERVAL_COUNT = 6;
const STEP_MULTIPLIERS = [1, 2, 5, 10];

interface IValueScale {
    min: number;
    max: number;
    ticks: number[];
}

function getTickStep(range: number): number {
    const unroundedStep = range / MAX_INTERVAL_COUNT;
    const magnitude = 10 ** Math.floor(Math.log10(unroundedStep));
    return magnitude * (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= unroundedStep) ?? 1);
}

/** Returns a scale with round ticks that holds every one of `values`. `min` and `max` fix its ends where given. */
export function createValueScale(values: number[], min?: number, max?: number): IValueScale {
    const lowest = Math.min(...values, min ?? Infinity);
    const highest = Math.max(...values, max ?? -Infinity);
    const step = getTickStep(highest - lowest || Math.abs(highest) || 1);
    const scaleMin = lowest === min ? min : Math.floor(lowest / step) * step;
    const scaleMax = Math.max(highest === max ? max : Math.ceil(highest / step) * step, scaleMin + step);
    // Rounding first keeps a quotient such as 2.9999999 from losing its tick.
    const firstIndex = Math.ceil(Number((scaleMin / step).toFixed(6)));
    const lastIndex = Math.floor(Number((scaleMax / step).toFixed(6)));
    const ticks = Array.from({ length: lastIndex - firstIndex + 1 }, (_tick, offset) =>
        Number(((firstIndex + offset) * step).toPrecision(12)),
    );
    return { min: scaleMin, max: scaleMax, ticks };
}

/** Returns the position of each of `dates` between the earliest (0) and the latest (1), or 0.5 if all are equal. */
export function getTimeFractions(dates: string[]): number[] {
    const times = dates.map((date) => dayjs(date).valueOf());
    const start = Math.min(...times);
    const duration = Math.max(...times) - start;
    return times.map((time) => (duration === 0 ? 0.5 : (time - start) / duration));
}
