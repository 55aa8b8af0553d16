import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import fc from 'fast-check';

import { addWatchedRange, getPlayedRange, getWatchedPct, isVideoComplete } from '@/domain/media/watchedRanges';
import { MAX_WATCHED_RANGE_COUNT } from '@/domain/tables/educationTables';

describe('getPlayedRange', () => {
    const previous = { positionSec: 1, monotonicMs: 0 };

    it('returns the seconds that played', () => {
        assert.deepEqual(getPlayedRange(previous, { positionSec: 1.25, monotonicMs: 250 }), [1, 1.25]);
    });

    it('returns the seconds that played during a late sample', () => {
        assert.deepEqual(getPlayedRange(previous, { positionSec: 6, monotonicMs: 5000 }), [1, 6]);
    });

    it('returns null for a seek to 95 s', () => {
        assert.equal(getPlayedRange(previous, { positionSec: 95, monotonicMs: 250 }), null);
    });

    it('returns null for a backward seek', () => {
        assert.equal(getPlayedRange(previous, { positionSec: 0, monotonicMs: 250 }), null);
    });
});

describe('addWatchedRange', () => {
    it('counts each second once, in any order of viewing', () => {
        const rangeArbitrary = fc.tuple(fc.nat(89), fc.integer({ min: 1, max: 10 }));
        fc.assert(
            fc.property(fc.array(rangeArbitrary), (viewings) => {
                const seconds = new Set(
                    viewings.flatMap(([start, length]) => Array.from({ length }, (_, offset) => start + offset)),
                );
                const ranges = viewings.reduce(
                    (all, [start, length]) => addWatchedRange(all, [start, start + length]),
                    [],
                );
                assert.equal(getWatchedPct(ranges, 100), seconds.size);
            }),
        );
    });

    it('joins ranges that touch', () => assert.deepEqual(addWatchedRange([[0, 5]], [5, 8]), [[0, 8]]));

    it('drops the shortest range past the limit', () => {
        const ranges = Array.from({ length: MAX_WATCHED_RANGE_COUNT }, (_, index) => [index * 3, index * 3 + 1]);
        assert.deepEqual(addWatchedRange(ranges, [1.5, 2]), ranges);
    });
});

describe('isVideoComplete', () => {
    it('is true at exactly 90%', () => assert.equal(isVideoComplete([[0.1, 2.8]], 3), true));
    it('is false just under 90%', () => assert.equal(isVideoComplete([[0, 89.99]], 100), false));
    it('ignores seconds past the duration', () => assert.equal(isVideoComplete([[50, 200]], 100), false));

    for (const durationSec of [0, NaN, Infinity]) {
        it(`is false for a duration of ${durationSec}`, () =>
            assert.equal(isVideoComplete([[0, 9]], durationSec), false));
    }
});
