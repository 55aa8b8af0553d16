// Which seconds of a video have played. Seeking adds nothing, and a second that plays twice counts once.

import { MAX_WATCHED_RANGE_COUNT } from '@/domain/tables/educationTables';

export const VIDEO_COMPLETION_PCT = 90;

/** How far a player's reported position may run ahead of the clock before the step counts as a seek. */
const POSITION_TOLERANCE_SEC = 0.5;

/** The start and end of a part of a video, in seconds. */
export type TWatchedRange = [number, number];

export interface IPlaybackSample {
    positionSec: number;
    monotonicMs: number;
}

function toMilliseconds(seconds: number): number {
    return Math.round(seconds * 1000);
}

function getRangeLength([start, end]: TWatchedRange): number {
    return end - start;
}

/** Returns the part that played between two samples of a playing video, or null if the position jumped or stalled. */
export function getPlayedRange(previous: IPlaybackSample, current: IPlaybackSample): TWatchedRange | null {
    const advancedSec = current.positionSec - previous.positionSec;
    const elapsedSec = (current.monotonicMs - previous.monotonicMs) / 1000;
    if (advancedSec > 0 && advancedSec <= elapsedSec + POSITION_TOLERANCE_SEC) {
        return [toMilliseconds(previous.positionSec) / 1000, toMilliseconds(current.positionSec) / 1000];
    }
    return null;
}

/** Returns sorted ranges that do not touch. Past MAX_WATCHED_RANGE_COUNT, the shortest range is dropped. */
export function addWatchedRange(ranges: TWatchedRange[], [start, end]: TWatchedRange): TWatchedRange[] {
    const overlapping = ranges.filter((range) => range[1] >= start && range[0] <= end).flat();
    const merged: TWatchedRange[] = [
        ...ranges.filter((range) => range[1] < start),
        [Math.min(start, ...overlapping), Math.max(end, ...overlapping)],
        ...ranges.filter((range) => range[0] > end),
    ];
    if (merged.length > MAX_WATCHED_RANGE_COUNT) {
        const lengths = merged.map(getRangeLength);
        merged.splice(lengths.indexOf(Math.min(...lengths)), 1);
    }
    return merged;
}

/** Rounds down, so that the percentage shown reaches VIDEO_COMPLETION_PCT exactly when the video completes. */
export function getWatchedPct(ranges: TWatchedRange[], durationSec: number): number {
    if (!Number.isFinite(durationSec) || durationSec <= 0) {
        return 0;
    }
    const watchedMs = ranges
        .map(([start, end]) => toMilliseconds(Math.min(end, durationSec)) - toMilliseconds(start))
        .reduce((total, lengthMs) => total + Math.max(lengthMs, 0), 0);
    return Math.floor((100 * watchedMs) / toMilliseconds(durationSec));
}

export function isVideoComplete(ranges: TWatchedRange[], durationSec: number): boolean {
    return getWatchedPct(ranges, durationSec) >= VIDEO_COMPLETION_PCT;
}
