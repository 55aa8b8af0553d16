import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isLaterVersion } from '@/domain/sync/fieldVersions';

test('of two edits with equal times, the one that arrives last is later', () => {
    assert.equal(isLaterVersion({ timeMs: 5, stamp: 2 }, { timeMs: 5, stamp: 1 }), true);
});

test('a replay in the opposite order keeps the order of equal times', () => {
    const replayedFirst = { timeMs: 5, stamp: 10, previousStamp: 2 };
    assert.equal(isLaterVersion({ timeMs: 5, stamp: 11, previousStamp: 1 }, replayedFirst), false);
});
