// The shape of content/reference, and the ranking of code suggestions.

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { loadReferenceEntries } from '@/server/reference/referenceData';
import { loadReferenceIndex } from '@/server/reference/referenceIndex';

describe('reference data', () => {
    const entries = loadReferenceEntries();

    it('has at least 300 codes', () => {
        assert.ok(entries.length >= 300);
    });

    it('lists each code once', () => {
        assert.equal(new Set(entries.map(({ code }) => code)).size, entries.length);
    });

    it('has no code that is only the category of another', () => {
        const categories = entries.filter(({ code }) =>
            entries.some((other) => other.code !== code && other.code.startsWith(code)),
        );

        assert.deepEqual(categories, []);
    });

    it('summarizes each code in two or three sentences', () => {
        for (const { code, summary } of entries) {
            assert.ok([2, 3].includes(summary.match(/[.!?]["”]?(?= [A-Z]|$)/g).length), code);
        }
    });
});

describe('code suggestions', () => {
    const referenceIndex = loadReferenceIndex();
    const expectedCodesByName = {
        'Generalized anxiety': 'F41.1',
        'anxiety, GENERALIZED': 'F41.1',
        'High blood pressure': 'I10',
        'Type 1 diabetes': 'E10.9',
        'Type 2 diabetes': 'E11.9',
        migrana: 'G43.909',
        insom: 'G47.00',
        COPD: 'J44.9',
    };

    for (const [name, expectedCode] of Object.entries(expectedCodesByName)) {
        it(`ranks ${expectedCode} first for "${name}"`, () => {
            assert.equal(referenceIndex.suggestCodes(name)[0].code, expectedCode);
        });
    }

    for (const name of ['', '(*', 'My own disorder']) {
        it(`suggests nothing for "${name}"`, () => {
            assert.deepEqual(referenceIndex.suggestCodes(name), []);
        });
    }
});
