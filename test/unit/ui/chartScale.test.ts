// The scales that place a chart's points.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createValueScale, getTimeFractions } from '@/services/formatting/chartScale';

test('a fixed range keeps its ends and gets round ticks', () => {
    assert.deepEqual(createValueScale([12], 0, 27), { min: 0, max: 27, ticks: [0, 5, 10, 15, 20, 25] });
});

test('a value outside a fixed range extends the scale', () => {
    assert.equal(createValueScale([12], 0, 10).max, 12);
});

test('decimal ticks have no floating-point residue', () => {
    assert.deepEqual(createValueScale([0.1, 0.6]).ticks, [0.1, 0.2, 0.3, 0.4, 0.5, 0.6]);
});

test('a single value gets a scale of non-zero length that holds it', () => {
    for (const value of [0, 7, -3.2]) {
        const { min, max } = createValueScale([value]);
        assert.ok(min <= value && value <= max && min < max, `value ${value} in ${min}..${max}`);
    }
});

test('dates are spaced by elapsed time', () => {
    assert.deepEqual(getTimeFractions(['2027-01-01', '2027-01-02', '2027-01-11']), [0, 0.1, 1]);
});

test('a single date is centred', () => {
    assert.deepEqual(getTimeFractions(['2027-01-01']), [0.5]);
});
