// The Gunning Fog index of English Markdown: 0.4 × (words per sentence + percentage of words with 3 or more syllables).

import { syllable } from 'syllable';

export const TARGET_READING_GRADE = 6;
const MAX_SENTENCE_WORD_COUNT = 20;

const MIN_COMPLEX_SYLLABLE_COUNT = 3;

const HEADING_LINE = /^ {0,3}#{1,6} .*$/gm;
const IMAGE = /!\[[^[\]]*\]\([^()]*\)/g;
const LINK = /\[([^[\]]*)\]\([^()]*\)/g;
const LIST_MARKER = /^[ \t]*(?:[-*+]|\d+[.)])[ \t]+/gm;
const INLINE_MARKUP = /[*_`~>]/g;
/** A blank line, or the border of a table cell. A single line break may be hard wrapping, so it ends no sentence. */
const BLOCK_BOUNDARY = /\n\s*\n|\|/;
const SENTENCE_BOUNDARY = /(?<=[.!?]["'”’)]?)(?<!\b(?:Dr|Mr|Mrs|Ms)\.) (?![a-z])/;
const WORD = /[\p{L}\p{N}]/u;

interface ISentence {
    text: string;
    words: string[];
}

interface IReadingGrade {
    grade: number;
    /** The sentences of more than MAX_SENTENCE_WORD_COUNT words, in the order of the text. */
    longSentences: ISentence[];
}

/** Leaves out headings and images. Each list item is at least one sentence. */
function splitSentences(markdown: string): ISentence[] {
    return markdown
        .replace(HEADING_LINE, '')
        .replace(IMAGE, '')
        .replace(LINK, '$1')
        .replace(LIST_MARKER, '\n\n')
        .replace(INLINE_MARKUP, '')
        .split(BLOCK_BOUNDARY)
        .flatMap((block) => block.trim().replace(/\s+/g, ' ').split(SENTENCE_BOUNDARY))
        .map((text) => ({ text, words: text.split(' ').filter((token) => WORD.test(token)) }))
        .filter(({ words }) => words.length > 0);
}

/** Returns null when `markdown` has no sentence. Names and inflected words count as complex like any other. */
export function measureReadingGrade(markdown: string): IReadingGrade | null {
    const sentences = splitSentences(markdown);
    const words = sentences.flatMap((sentence) => sentence.words);
    if (words.length === 0) {
        return null;
    }
    const complexWordCount = words.filter((word) => syllable(word) >= MIN_COMPLEX_SYLLABLE_COUNT).length;
    return {
        grade: 0.4 * (words.length / sentences.length + (100 * complexWordCount) / words.length),
        longSentences: sentences.filter((sentence) => sentence.words.length > MAX_SENTENCE_WORD_COUNT),
    };
}
