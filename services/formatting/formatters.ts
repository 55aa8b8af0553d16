// Formats dates, times and numbers for one language. Uses only the parts of Intl that Hermes implements.

import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import { addDays, toCalendarDate } from '@/domain/dates';

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB'];
const BYTES_PER_KILOBYTE = 1024;
const MONTHS_PER_YEAR = 12;
const MONTHS_IN_INFANT_AGE = 24;

/** A calendar date (`YYYY-MM-DD`), an ISO instant or a Date. */
type TDateInput = string | Date;

export interface IFormatters {
    /** "Mar 1, 2016" */
    formatDate: (date: TDateInput) => string;
    /** "March 1, 2016" */
    formatLongDate: (date: TDateInput) => string;
    /** "Mar 1" */
    formatMonthDay: (date: TDateInput) => string;
    /** "Tuesday, March 1" */
    formatWeekdayDate: (date: TDateInput) => string;
    /** "Today", "Tomorrow", "Yesterday", "Mar 1" within the year of `today`, or "Mar 1, 2016" */
    formatRelativeDate: (date: TDateInput, today: string) => string;
    /** "2:30 PM" */
    formatTime: (instant: TDateInput) => string;
    /** "Mar 1, 2016, 2:30 PM" */
    formatDateTime: (instant: TDateInput) => string;
    /** "just now", "5 minutes ago" or "3 days ago" */
    formatRelativeTime: (pastInstant: TDateInput, now: Date) => string;
    /** "42 years", "18 months" or "9 days" */
    formatAge: (birthDate: string, today: string) => string;
    /** "1,234.5" */
    formatNumber: (value: number) => string;
    /** "75%" for a `percent` of 75 */
    formatPercent: (percent: number) => string;
    /** "1.5 MB" */
    formatByteSize: (byteCount: number) => string;
}

function createDateFormatter(locale: string, options: Intl.DateTimeFormatOptions): (date: TDateInput) => string {
    let format: Intl.DateTimeFormat | undefined;
    return (date) => {
        format ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
        // Intl fixes its time zone at construction, so it is given the local wall-clock time as UTC.
        // A calendar date then stays the same when the device changes zone while the app runs.
        const local = dayjs(date);
        return format.format(Date.UTC(local.year(), local.month(), local.date(), local.hour(), local.minute()));
    };
}

export function createFormatters(locale: string, t: TFunction): IFormatters {
    const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 6 });
    const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
    const dateOptions = { year: 'numeric', month: 'short', day: 'numeric' } as const;
    const timeOptions = { hour: 'numeric', minute: '2-digit' } as const;
    const formatDate = createDateFormatter(locale, dateOptions);
    const formatMonthDay = createDateFormatter(locale, { month: 'short', day: 'numeric' });

    function formatRelativeDate(date: TDateInput, today: string): string {
        switch (toCalendarDate(date)) {
            case today:
                return t('time.today');
            case addDays(today, 1):
                return t('time.tomorrow');
            case addDays(today, -1):
                return t('time.yesterday');
            default:
                return dayjs(date).isSame(today, 'year') ? formatMonthDay(date) : formatDate(date);
        }
    }

    function formatRelativeTime(pastInstant: TDateInput, now: Date): string {
        for (const unit of ['days', 'hours', 'minutes'] as const) {
            const count = dayjs(now).diff(pastInstant, unit);
            if (count > 0) {
                return t(`time.${unit}Ago`, { count });
            }
        }
        return t('time.justNow');
    }

    function formatAge(birthDate: string, today: string): string {
        const monthCount = dayjs(today).diff(birthDate, 'months');
        if (monthCount >= MONTHS_IN_INFANT_AGE) {
            return t('time.years', { count: Math.floor(monthCount / MONTHS_PER_YEAR) });
        }
        if (monthCount > 0) {
            return t('time.months', { count: monthCount });
        }
        return t('time.days', { count: Math.max(0, dayjs(today).diff(birthDate, 'days')) });
    }

    function formatByteSize(byteCount: number): string {
        let size = byteCount;
        let unitIndex = 0;
        while (size >= BYTES_PER_KILOBYTE && unitIndex < BYTE_UNITS.length - 1) {
            size /= BYTES_PER_KILOBYTE;
            unitIndex += 1;
        }
        return `${numberFormat.format(Number(size.toFixed(1)))} ${BYTE_UNITS[unitIndex]}`;
    }

    return {
        formatDate,
        formatLongDate: createDateFormatter(locale, { ...dateOptions, month: 'long' }),
        formatMonthDay,
        formatWeekdayDate: createDateFormatter(locale, { weekday: 'long', month: 'long', day: 'numeric' }),
        formatRelativeDate,
        formatTime: createDateFormatter(locale, timeOptions),
        formatDateTime: createDateFormatter(locale, { ...dateOptions, ...timeOptions }),
        formatRelativeTime,
        formatAge,
        formatNumber: (value) => numberFormat.format(value),
        formatPercent: (percent) => percentFormat.format(percent / 100),
        formatByteSize,
    };
}
