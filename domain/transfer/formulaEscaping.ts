// A spreadsheet program runs a cell that starts with = + - or @. A leading apostrophe makes it text.

/** Text that already looks escaped gains another apostrophe, so that unescaping is the exact inverse. */
const NEEDS_ESCAPE = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

export function escapeFormula(text: string): string {
    return NEEDS_ESCAPE.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
    return text.startsWith("'") && NEEDS_ESCAPE.test(text) ? text.slice(1) : text;
}
