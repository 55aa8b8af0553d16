// Arithmetic that the language does not provide.

export function sumNumbers(values: readonly number[]): number {
    return values.reduce((total, value) => total + value, 0);
}

export function getMean(values: readonly number[]): number {
    return sumNumbers(values) / values.length;
}

/** Returns `max` when `min` is greater than `max`. */
export function clampToRange(value: number, min: number, max: number): number {
    return Math.min(Math.max(value, min), max);
}
