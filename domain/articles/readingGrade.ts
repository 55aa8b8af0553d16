// The Gunning Fog index of English Markdown: 0.4 × (words per sentence + percentage of words with 3 or more syllables).

import { syllable } from 'syllable';

export const TARGET_READING_GRADE = 6;
const MAX_SENTENCE_WORD_COUNT = 20;

const MIN_COMPLEX_SYLLABLE_COUNT = 3;

const HEADING_LINE_PATTERN = /^ {0,3}#{1,6} .*$/gm;
const IMAGE_PATTERN = /!\[[^[\]]*\]\([^()]*\)/g;
const LINK_PATTERN = /\[([^[\]]*)\]\([^()]*\)/g;
const LIST_MARKER_PATTERN = /^[ \t]*(?:[-*+]|\d+[.)])[ \t]+/gm;
const INLINE_MARKUP_PATTERN = /[*_`~>]/g;
/** A blank line, or the border of a table cell. A single line break may be hard wrapping, so it ends no sentence. */
const BLOCK_BOUNDARY_PATTERN = /\n\s*\n|\|/;
const SENTENCE_BOUNDARY_PATTERN = /(?<=[.!?]["'”’)]?)(?<!\b(?:Dr|Mr|Mrs|Ms)\.) (?![a-z])/;
const WORD_PATTERN = /[\p{L}\p{N}]/u;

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
        .replace(HEADING_LINE_PATTERN, '')
        .replace(IMAGE_PATTERN, '')
        .replace(LINK_PATTERN, '$1')
        .replace(LIST_MARKER_PATTERN, '\n\n')
        .replace(INLINE_MARKUP_PATTERN, '')
        .split(BLOCK_BOUNDARY_PATTERN)
        .flatMap((block) => block.trim().replace(/\s+/g, ' ').split(SENTENCE_BOUNDARY_PATTERN))
        .map((text) => ({ text, words: text.split(' ').filter((token) => WORD_PATTERN.test(token)) }))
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
