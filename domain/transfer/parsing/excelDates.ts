// Excel stores a date as a serial number: the days since 30 December 1899.

import { DAY_MS } from '@/domain/durations';

const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);

export function isYearNumber(value: number): boolean {
    return value >= 1900 && value <= 2099;
}

export function convertSerialToDate(serial: number): string {
    return new Date(EXCEL_EPOCH_MS + serial * DAY_MS).toISOString().split('T')[0];
}

/**
 * Returns a date cell as `YYYY-MM-DD`. A year typed into a date cell is stored as that serial number, a day in 1905,
 * and is returned as the year. So is a zero, which a formula yields for an empty cell.
 */
export function formatDateCell(date: Date): string {
    const serial = Math.floor((date.getTime() - EXCEL_EPOCH_MS) / DAY_MS);
    return Number.isNaN(serial) || serial === 0 || isYearNumber(serial) ? String(serial) : convertSerialToDate(serial);
}
