// Reads a typed number. A phone's decimal keypad offers a point or a comma by region, so both are accepted.

const DECIMAL_NUMBER_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_THOUSAND_PATTERN = /^-?[1-9]\d{0,2}([.,])\d{3}$/;

/**
 * Returns null for blank `text`, and NaN for text that is no number.
 * Text such as `1,200` is ambiguous unless its separator is `decimalSeparator`, so it is refused, not guessed.
 */
export function parseTypedNumber(text: string, decimalSeparator: string): number | null {
    const trimmedText = text.trim();
    if (trimmedText === '') {
        return null;
    }
    const groupSeparator = GROUPED_THOUSAND_PATTERN.exec(trimmedText)?.[1];
    const isAmbiguous = groupSeparator !== undefined && groupSeparator !== decimalSeparator;
    return DECIMAL_NUMBER_PATTERN.test(trimmedText) && !isAmbiguous
        ? Number(trimmedText.replace(',', '.'))
        : Number.NaN;
}
