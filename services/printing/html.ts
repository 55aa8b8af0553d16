// Builds HTML in which every interpolated value is escaped unless it is already SafeHtml.

import escapeHtml from 'escape-html';

/** The content security policy of a page that runs no script and loads nothing. */
export const STATIC_PAGE_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/** Markup that contains no unescaped user text. */
export class SafeHtml {
    constructor(readonly markup: string) {}
}

type THtmlValue = SafeHtml | string | number | false | null | undefined | THtmlValue[];

function toMarkup(value: THtmlValue): string {
    if (value instanceof SafeHtml) {
        return value.markup;
    }
    if (Array.isArray(value)) {
        return value.map(toMarkup).join('');
    }
    return value === false || value === null || value === undefined ? '' : escapeHtml(String(value));
}

/** A template tag. Arrays are concatenated, and false, null and undefined render nothing. */
export function html(literals: TemplateStringsArray, ...values: THtmlValue[]): SafeHtml {
    return new SafeHtml(literals.map((literal, index) => literal + toMarkup(values[index])).join(''));
}

/** Renders each non-blank line of `text` as a paragraph. */
export function renderParagraphs(text: string): SafeHtml[] {
    return text
        .split('\n')
        .filter((line) => line.trim() !== '')
        .map((line) => html`<p>${line}</p>`);
}
