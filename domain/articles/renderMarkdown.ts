// Converts an article to HTML that is safe to show to a patient or to print: it has no markup from the author, no
// link to follow and nothing to load.

import MarkdownIt from 'markdown-it';

import type { TFields } from '@/domain/tables';

export type TFigure = TFields<'resources'>['figures'][number];

const parser = new MarkdownIt({ html: false, linkify: false, breaks: true });
const { escapeHtml } = parser.utils;

parser.renderer.rules.link_open = () => '';

/** A link becomes its text followed by its URL, which a reader can still type elsewhere. */
parser.renderer.rules.link_close = (tokens, index) => {
    let openIndex = index;
    while (tokens[openIndex].type !== 'link_open') {
        openIndex -= 1;
    }
    const url = parser.normalizeLinkText(String(tokens[openIndex].attrGet('href')));
    const isUrlAlreadyShown = tokens[index].markup === 'autolink' || tokens[index - 1].content === url;
    return url === '' || isUrlAlreadyShown ? '' : ` <span class="link-url">(${escapeHtml(url)})</span>`;
};

/** An SVG inside an `img` element runs no script and loads nothing. Any other image becomes its description. */
parser.renderer.rules.image = (tokens, index, options, env, renderer) => {
    const token = tokens[index];
    const description = escapeHtml(renderer.renderInlineAsText(token.children ?? [], options, env));
    const figures = env?.figures as TFigure[];
    const figure = figures.find(({ name }) => parser.normalizeLink(name) === token.attrGet('src'));
    if (!figure) {
        return `<em>${description}</em>`;
    }
    return `<img src="data:image/svg+xml,${encodeURIComponent(figure.svg)}" alt="${description}">`;
};

/** Returns an HTML fragment. An image is shown only if its source is the name of one of `figures`. */
export function renderMarkdown(markdown: string, figures: TFigure[] = []): string {
    return parser.render(markdown, { figures });
}
