// Converts between a calendar date and the text that a person types for it, in a locale's day, month and year order.

type TDatePart = 'day' | 'month' | 'year';

export const DATE_SEPARATOR = '/';

const ISO_ORDER: TDatePart[] = ['year', 'month', 'day'];
const PART_LENGTHS: Record<TDatePart, number> = { day: 2, month: 2, year: 4 };
const THREE_NUMBERS_PATTERN = /^(\d+)[\s./-]+(\d+)[\s./-]+(\d+)$/;

export function getDatePartOrder(locale: string): TDatePart[] {
    const sampleParts: Record<TDatePart, string> = { year: '2033', month: '11', day: '22' };
    const sampleText = new Intl.DateTimeFormat(locale, { year: 'numeric', month: '2-digit', day: '2-digit' }).format(
        new Date(2033, 10, 22),
    );
    return [...ISO_ORDER].sort((a, b) => sampleText.indexOf(sampleParts[a]) - sampleText.indexOf(sampleParts[b]));
}

/** Inserts the separators that a numeric keypad lacks: `0301` becomes `03/01`. */
export function insertDateSeparators(text: string, order: TDatePart[]): string {
    const [firstLength, secondLength] = order.map((part) => PART_LENGTHS[part]);
    return text
        .replace(new RegExp(`^(\\d{${firstLength}})(\\d+)$`), `$1${DATE_SEPARATOR}$2`)
        .replace(new RegExp(`^(\\d+${DATE_SEPARATOR}\\d{${secondLength}})(\\d+)$`), `$1${DATE_SEPARATOR}$2`);
}

/**
 * Returns `text` as `YYYY-MM-DD`, or null unless it is three numbers with a four-digit year.
 * A leading year is read as year, month, day in every locale. The caller checks that the date exists.
 */
export function parseTypedDate(text: string, order: TDatePart[]): string | null {
    const numbers = THREE_NUMBERS_PATTERN.exec(text.trim())?.slice(1);
    if (!numbers) {
        return null;
    }
    const typedOrder = numbers[0].length === PART_LENGTHS.year ? ISO_ORDER : order;
    const [year, month, day] = ISO_ORDER.map((part) => numbers[typedOrder.indexOf(part)]);
    return year.length === PART_LENGTHS.year ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : null;
}

export function formatTypedDate(calendarDate: string, order: TDatePart[]): string {
    const numbers = calendarDate.split('-');
    return order.map((part) => numbers[ISO_ORDER.indexOf(part)]).join(DATE_SEPARATOR);
}
