// The rules of the PIN lockout and of the idle lock.

import { MINUTE_MS } from '@/domain/durations';

export const PIN_ATTEMPTS_PER_LOCKOUT = 5;
export const LOCKOUT_SECONDS = 60;
/** Outside Patient mode, this many wrong PINs in a row end the session. */
export const MAX_WRONG_PIN_COUNT = 15;

export const IDLE_TIMEOUT_OPTIONS_MINUTES = [1, 5, 15, 30, 60] as const;
export const DEFAULT_IDLE_TIMEOUT_MINUTES = 15;

/** Automatic time synchronization can move a clock back by this much. */
const CLOCK_CORRECTION_TOLERANCE_MS = 5_000;

/** One moment, read from both of the device's clocks. */
export interface IClockReading {
    wallMs: number;
    monotonicMs: number;
}

/**
 * Neither clock is enough alone: the wall clock can be changed, and the monotonic clock can pause during sleep and
 * restart with the app. So the timeout elapses on either clock, or when the wall clock has moved back.
 */
export function hasIdleTimeoutElapsed(
    lastActivity: IClockReading,
    now: IClockReading,
    timeoutMinutes: number,
): boolean {
    const wallElapsedMs = now.wallMs - lastActivity.wallMs;
    const monotonicElapsedMs = now.monotonicMs - lastActivity.monotonicMs;
    const hasClockMovedBack = wallElapsedMs < -CLOCK_CORRECTION_TOLERANCE_MS;
    return hasClockMovedBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= timeoutMinutes * MINUTE_MS;
}

export function countAttemptsBeforeLockout(wrongPinCount: number): number {
    return PIN_ATTEMPTS_PER_LOCKOUT - (wrongPinCount % PIN_ATTEMPTS_PER_LOCKOUT);
}
