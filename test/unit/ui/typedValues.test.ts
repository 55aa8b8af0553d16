// Dates and numbers as people type them.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
    formatTypedDate,
    getDatePartOrder,
    insertDateSeparators,
    parseTypedDate,
} from '@/services/formatting/typedDate';
import { parseTypedNumber } from '@/services/formatting/typedNumber';

const monthFirst = getDatePartOrder('en-US');
const dayFirst = getDatePartOrder('es-419');

test("a typed date is read in the locale's order", () => {
    assert.equal(parseTypedDate('4/7/1979', monthFirst), '1979-04-07');
    assert.equal(parseTypedDate('4.7.1979', dayFirst), '1979-07-04');
});

test('a date with a leading year is read as year, month, day', () => {
    assert.equal(parseTypedDate('1979-04-07', dayFirst), '1979-04-07');
});

test('a two-digit year is not guessed', () => {
    assert.equal(parseTypedDate('04/07/79', monthFirst), null);
});

test('digits typed one by one gain their separators', () => {
    const text = [...'04071979'].reduce((typedText, digit) => insertDateSeparators(typedText + digit, dayFirst), '');
    assert.equal(text, '04/07/1979');
});

test('a deleted separator is not inserted again', () => {
    assert.equal(insertDateSeparators('04/07', dayFirst), '04/07');
});

test("a stored date is shown in the locale's order", () => {
    assert.equal(formatTypedDate('1979-04-07', dayFirst), '07/04/1979');
});

test('a decimal may be typed with a point or a comma', () => {
    assert.deepEqual(
        ['7.5', '7,5', '-.5', '7.'].map((text) => parseTypedNumber(text, '.')),
        [7.5, 7.5, -0.5, 7],
    );
});

test('a grouped thousand is not mistaken for a decimal', () => {
    assert.equal(parseTypedNumber('1,200', '.'), Number.NaN);
    assert.equal(parseTypedNumber('1,200', ','), 1.2);
});

test('blank text is null, and other text that is no number is NaN', () => {
    assert.deepEqual(
        [' ', '1e3', '0x10', '-'].map((text) => parseTypedNumber(text, '.')),
        [null, NaN, NaN, NaN],
    );
});
