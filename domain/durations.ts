// Units of elapsed time. To move a calendar date, use `addDays`: a local day is not always 24 hours long.

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MICROSECONDS_PER_MILLISECOND = 1_000;
export const DAYS_PER_WEEK = 7;
