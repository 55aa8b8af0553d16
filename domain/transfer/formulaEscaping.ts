// A spreadsheet program runs a cell that starts with = + - or @. A leading apostrophe makes it text.

/** Text that already looks escaped gains another apostrophe, so that unescaping is the exact inverse. */
const FORMULA_PREFIX_PATTERN = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

export function escapeFormula(text: string): string {
    return FORMULA_PREFIX_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
    return text.startsWith("'") && FORMULA_PREFIX_PATTERN.test(text) ? text.slice(1) : text;
}
