// Reads birth dates in their common formats. An ambiguous date is reported, never guessed.

import { convertSerialToDate, isYearNumber } from '@/domain/transfer/parsing/excelDates';
import type { TDateOrder } from '@/domain/transfer/types';

const MONTH_NAMES = [
    'january jan enero ene',
    'february feb febrero',
    'march mar marzo',
    'april apr abril abr',
    'may mayo',
    'june jun junio',
    'july jul julio',
    'august aug agosto ago',
    'september sep sept septiembre setiembre set',
    'october oct octubre',
    'november nov noviembre',
    'december dec diciembre dic',
];
const MONTHS_BY_NAME = new Map(
    MONTH_NAMES.flatMap((names, index) => names.split(' ').map((name) => [name, String(index + 1)] as const)),
);
/** Ordinal suffixes, prepositions and weekdays. */
const STOP_WORDS = new Set(
    `st nd rd th o ro of the de del monday tuesday wednesday thursday friday saturday sunday mon tue wed thu fri sat sun
    lunes martes miércoles miercoles jueves viernes sábado sabado domingo 年 月 日 년 월 일`.split(/\s+/),
);
const TIME_OF_DAY_PATTERN = /[t\s]\d{1,2}:\d{2}.*$/;
const TOKEN_PATTERN = /\d+|[^\d\s,./\\'’‐‑–—−\u200e\u200f-]+/g;
const EXCEL_SERIAL_PATTERN = /^[1-9]\d{4}(?:[.,]\d+)?$/;
const MAX_DATE_TEXT_LENGTH = 80;
const DATE_ORDERS: TDateOrder[] = ['dayFirst', 'monthFirst', 'yearFirst'];

export const BIRTH_DATE_FAILURES = [
    'unreadable_date',
    'incomplete_date',
    'ambiguous_century',
    'ambiguous_date_order',
] as const;

type TBirthDateResult = { date: string } | { failure: (typeof BIRTH_DATE_FAILURES)[number] };

interface IDateReading {
    /** The order that this reading assumes. Null where the spelling itself shows it. */
    order: TDateOrder | null;
    year: string;
    month: string;
    day: string;
}

interface IDateOrderEvidence {
    possibleOrders: TDateOrder[];
    /** Day first and month first give different dates. */
    isAmbiguous: boolean;
}

function tokenizeDate(text: string): string[] {
    const dateText = text
        .slice(0, MAX_DATE_TEXT_LENGTH)
        .normalize('NFKC')
        .toLowerCase()
        .replace(TIME_OF_DAY_PATTERN, '');
    return (dateText.match(TOKEN_PATTERN) ?? []).filter((token) => !STOP_WORDS.has(token));
}

function isRealDate({ year, month, day }: IDateReading): boolean {
    if (!/^(?:19|20)?\d\d$/.test(year) || !/^\d\d?$/.test(month) || !/^\d\d?$/.test(day)) {
        return false;
    }
    const date = new Date(Date.UTC(Number(year.padStart(4, '20')), Number(month) - 1, Number(day)));
    return date.getUTCMonth() === Number(month) - 1 && date.getUTCDate() === Number(day);
}

function listThreePartReadings([first, second, third]: string[]): IDateReading[] {
    const leadingMonth = MONTHS_BY_NAME.get(first);
    const middleMonth = MONTHS_BY_NAME.get(second);
    if (first.length === 4 && !leadingMonth) {
        return [{ order: null, year: first, month: middleMonth ?? second, day: third }];
    }
    if (leadingMonth) {
        return [{ order: null, year: third, month: leadingMonth, day: second }];
    }
    if (middleMonth) {
        return [{ order: null, year: third, month: middleMonth, day: first }];
    }
    return [
        { order: 'dayFirst', year: third, month: second, day: first },
        { order: 'monthFirst', year: third, month: first, day: second },
        { order: 'yearFirst', year: first, month: second, day: third },
    ];
}

/** Lists every real date that `text` can stand for. */
function listReadings(text: string): IDateReading[] {
    const tokens = tokenizeDate(EXCEL_SERIAL_PATTERN.test(text) ? convertSerialToDate(parseInt(text, 10)) : text);
    if (tokens.length === 1 && /^\d{8}$/.test(tokens[0])) {
        const [digits] = tokens;
        const splits = [
            [digits.slice(0, 4), digits.slice(4, 6), digits.slice(6)],
            [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4)],
        ];
        return splits.flatMap(listThreePartReadings).filter(isRealDate);
    }
    return tokens.length === 3 ? listThreePartReadings(tokens).filter(isRealDate) : [];
}

/** A two-digit year is rarely written first, so that reading counts only in a column that proves it. */
function narrowReadings(readings: IDateReading[], order: TDateOrder | null): IDateReading[] {
    const inOrder = readings.filter((reading) => reading.order === order);
    return inOrder.length > 0 ? inOrder : readings.filter((reading) => reading.order !== 'yearFirst');
}

function isAmbiguous(readings: IDateReading[]): boolean {
    return readings.some(({ month }) => Number(month) !== Number(readings[0].month));
}

/** True for a year alone, or a month and a year. */
function isIncompleteDate(text: string): boolean {
    const tokens = tokenizeDate(text);
    return tokens.length < 3 && tokens.some((token) => isYearNumber(Number(token)) || MONTHS_BY_NAME.has(token));
}

/** True for a whole date, a month and year, or a year, without any other word. */
export function isDateText(text: string): boolean {
    const hasOnlyDateTokens = tokenizeDate(text).every((token) => /^\d+$/.test(token) || MONTHS_BY_NAME.has(token));
    // Databases write "no date" as 0000-00-00.
    return hasOnlyDateTokens && /[1-9]\d|\d[1-9]/.test(text);
}

export function getDateOrderEvidence(text: string): IDateOrderEvidence {
    const readings = listReadings(text);
    const orders = readings.flatMap(({ order }) => order ?? DATE_ORDERS);
    return {
        possibleOrders: orders.length > 0 ? orders : DATE_ORDERS,
        isAmbiguous: isAmbiguous(narrowReadings(readings, null)),
    };
}

/** Returns the order that fits every date of a column. Returns null where it matters and none, or more than one, fits. */
export function detectDateOrder(evidence: IDateOrderEvidence[]): TDateOrder | null {
    const orders = DATE_ORDERS.filter((order) =>
        evidence.every(({ possibleOrders }) => possibleOrders.includes(order)),
    );
    if (orders.length > 0 && !(orders.includes('dayFirst') && orders.includes('monthFirst'))) {
        return orders[0];
    }
    return evidence.some((item) => item.isAmbiguous) ? null : 'dayFirst';
}

export function parseBirthDate(text: string, order: TDateOrder | null, today: string): TBirthDateResult {
    const readings = narrowReadings(listReadings(text), order);
    if (readings.length === 0) {
        return { failure: isIncompleteDate(text) ? 'incomplete_date' : 'unreadable_date' };
    }
    if (isAmbiguous(readings)) {
        return { failure: 'ambiguous_date_order' };
    }
    const [{ year, month, day }] = readings;
    const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
    if (year.length === 4) {
        return { date };
    }
    return `20${date}` > today ? { date: `19${date}` } : { failure: 'ambiguous_century' };
}
