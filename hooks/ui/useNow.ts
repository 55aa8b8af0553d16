// The current minute and calendar date as React state. All callers share one timer.

import { useMemo, useSyncExternalStore } from 'react';
import { AppState, type NativeEventSubscription } from 'react-native';

import { toCalendarDate } from '@/domain/dates';
import { MINUTE_MS } from '@/domain/durations';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;
let appStateSubscription: NativeEventSubscription | undefined;

function scheduleNextMinute(): void {
    clearTimeout(timer);
    timer = setTimeout(notifyListeners, MINUTE_MS - (Date.now() % MINUTE_MS));
}

function notifyListeners(): void {
    scheduleNextMinute();
    listeners.forEach((listener) => listener());
}

function subscribeToMinutes(listener: () => void): () => void {
    if (listeners.size === 0) {
        scheduleNextMinute();
        // Timers are suspended while the app is in the background.
        appStateSubscription = AppState.addEventListener('change', notifyListeners);
    }
    listeners.add(listener);
    return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
            clearTimeout(timer);
            appStateSubscription?.remove();
        }
    };
}

function getMinuteStartMs(): number {
    return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

function getToday(): string {
    return toCalendarDate(new Date());
}

/** Returns the start of the current minute. It is for display: do not store it as a record's timestamp. */
export function useNow(): Date {
    const minuteStartMs = useSyncExternalStore(subscribeToMinutes, getMinuteStartMs);
    return useMemo(() => new Date(minuteStartMs), [minuteStartMs]);
}

/** Returns the local calendar date, and renders again at local midnight. */
export function useToday(): string {
    return useSyncExternalStore(subscribeToMinutes, getToday);
}
