import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { describe, it } from 'node:test';

import { findInstrument, listInstruments } from '@/domain/instruments/instruments';
import { classifyReliableChange, getMaxScore, getScoreBand, scoreAnswers } from '@/domain/instruments/scoring';

const phq9 = findInstrument('phq-9');
const gad7 = findInstrument('gad-7');

describe('instrument data', () => {
    it('registers every data file', () => {
        const fileNames = listInstruments().map(({ id }) => `${id}.json`);
        assert.deepEqual(fileNames.sort(), readdirSync('domain/instruments/data').sort());
    });

    for (const instrument of listInstruments()) {
        for (const [language, { items, options }] of Object.entries(instrument.text)) {
            it(`has every item and option of ${instrument.id} in ${language}`, () => {
                assert.deepEqual(
                    [items.length, options.length],
                    [instrument.itemCount, instrument.optionScores.length],
                );
            });
        }
    }

    it('ranges to 27 and to 21', () => assert.deepEqual([phq9, gad7].map(getMaxScore), [27, 21]));
});

describe('getScoreBand', () => {
    const sharedBands = { 0: 'Minimal', 4: 'Minimal', 5: 'Mild', 9: 'Mild', 10: 'Moderate', 14: 'Moderate' };
    const expectedBands = [
        [phq9, { ...sharedBands, 15: 'Moderately severe', 19: 'Moderately severe', 20: 'Severe', 27: 'Severe' }],
        [gad7, { ...sharedBands, 15: 'Severe', 21: 'Severe' }],
    ];
    for (const [instrument, labelsByScore] of expectedBands) {
        for (const [score, label] of Object.entries(labelsByScore)) {
            it(`puts ${instrument.shortName} ${score} in ${label}`, () => {
                assert.equal(getScoreBand(instrument, Number(score)).label.en, label);
            });
        }
    }
});

describe('classifyReliableChange', () => {
    const expectedChanges = [
        [phq9, { 6: 'improved', 7: 'unchanged', 17: 'unchanged', 18: 'worse' }],
        [gad7, { 8: 'improved', 9: 'unchanged', 15: 'unchanged', 16: 'worse' }],
    ];
    for (const [instrument, changesByScore] of expectedChanges) {
        for (const [score, change] of Object.entries(changesByScore)) {
            it(`calls ${instrument.shortName} 12 to ${score} ${change}`, () => {
                assert.equal(classifyReliableChange(instrument, 12, Number(score)), change);
            });
        }
    }
});

describe('scoreAnswers', () => {
    it('sums complete answers', () => assert.equal(scoreAnswers(phq9, [3, 2, 1, 0, 3, 2, 1, 0, 1]), 13));
    it('prorates one skipped item, rounding 4.5 up', () =>
        assert.equal(scoreAnswers(phq9, [1, 1, 1, 1, 0, 0, 0, null, 0]), 5));
    it('prorates two skipped items, rounding 8.4 down', () =>
        assert.equal(scoreAnswers(gad7, [2, 1, 1, 1, 1, null, null]), 8));
    it('gives no score with three skipped items', () =>
        assert.equal(scoreAnswers(gad7, [3, 3, 3, 3, null, null, null]), null));
});
