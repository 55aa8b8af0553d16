// Calendar dates are `YYYY-MM-DD` strings that no time zone shifts. They sort and compare as plain strings.

import dayjs from 'dayjs';

import { HOUR_MS } from '@/domain/durations';

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** Returns the calendar date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date | string): string {
    return dayjs(instant).format(CALENDAR_DATE_FORMAT);
}

export function addDays(calendarDate: string, dayCount: number): string {
    return dayjs(calendarDate).add(dayCount, 'day').format(CALENDAR_DATE_FORMAT);
}

/** Returns the latest date that has begun in any time zone. The server uses it as `today`. */
export function getLatestCalendarDate(now: Date): string {
    return new Date(now.getTime() + MAX_UTC_OFFSET_MS).toISOString().slice(0, CALENDAR_DATE_FORMAT.length);
}
