// The Gunning Fog index of Markdown, and its long sentences.

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { measureReadingGrade } from '@/domain/articles/readingGrade';

const GRADE_CASES: [description: string, markdown: string, expectedGrade: string][] = [
    ['weighs words per sentence', 'Take a slow breath. Then let it out once more.', '2.0'],
    ['weighs words of three or more syllables', 'Take your medication each day.', '10.0'],
    ['leaves out headings and images', '## Medication\n\n![Anatomy diagram](a.svg)\n\nTake a slow deep breath.', '2.0'],
    [
        'leaves out link addresses and emphasis',
        '**Take a [slow](https://example.org/information) deep breath.**',
        '2.0',
    ],
    ['counts each list item as a sentence', '- Take a slow deep breath\n1. Then let it all out', '2.0'],
    ['does not end a sentence at a line break', 'Take a slow\ndeep breath.', '2.0'],
    ['does not end a sentence at a decimal point or a title', 'Call Dr. Lee at 3.9.', '2.0'],
];

describe('reading grade', () => {
    for (const [description, markdown, expectedGrade] of GRADE_CASES) {
        it(description, () => {
            assert.equal(measureReadingGrade(markdown).grade.toFixed(1), expectedGrade);
        });
    }

    it('is null for a text without a sentence', () => {
        assert.equal(measureReadingGrade('## Heading\n\n---\n'), null);
    });

    it('reports a sentence of 21 words, and not one of 20', () => {
        const [shortSentence, longSentence] = [20, 21].map((wordCount) => `Go${' on'.repeat(wordCount - 1)}.`);

        const { longSentences } = measureReadingGrade(`${shortSentence} ${longSentence}`);

        assert.deepEqual(
            longSentences.map(({ text }) => text),
            [longSentence],
        );
    });
});
