import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { getScrollFraction, isLastPage, isScrolledToEnd } from '@/domain/media/documentEnd';
import { getMediaContentKey, getResumableProgress, getResumePositionSec } from '@/domain/media/resume';

describe('isScrolledToEnd', () => {
    const cases = [
        ['a document that fits its viewport', { offset: 0, viewportHeight: 700, contentHeight: 500 }, true],
        ['the top of a long document', { offset: 0, viewportHeight: 700, contentHeight: 2000 }, false],
        ['the bottom of a long document', { offset: 1299.5, viewportHeight: 700, contentHeight: 2000 }, true],
        ['a document that has not rendered', { offset: 0, viewportHeight: 700, contentHeight: 0 }, false],
        ['a hidden viewport', { offset: 0, viewportHeight: 0, contentHeight: 20 }, false],
    ];
    for (const [name, metrics, expected] of cases) {
        it(`is ${expected} for ${name}`, () => assert.equal(isScrolledToEnd(metrics), expected));
    }
});

describe('isLastPage', () => {
    it('is true for the only page', () => assert.equal(isLastPage(1, 1), true));
    it('is false before the last page', () => assert.equal(isLastPage(2, 3), false));
    it('is false for a document with no pages', () => assert.equal(isLastPage(1, 0), false));
});

describe('getScrollFraction', () => {
    it('clamps overscroll', () => {
        assert.equal(getScrollFraction({ offset: -40, viewportHeight: 500, contentHeight: 1500 }), 0);
        assert.equal(getScrollFraction({ offset: 1040, viewportHeight: 500, contentHeight: 1500 }), 1);
    });
});

describe('getResumableProgress', () => {
    const article = { type: 'document', mediaKind: 'none', mediaUrl: null, articleMarkdown: 'Rest.', title: 'Sleep' };
    const saved = { scrollFraction: 0.5, contentKey: getMediaContentKey(article) };

    it('keeps progress when only the title changes', () => {
        assert.equal(getResumableProgress(saved, getMediaContentKey({ ...article, title: 'Rest' })), saved);
    });

    it('discards progress when the text changes', () => {
        const contentKey = getMediaContentKey({ ...article, articleMarkdown: 'Walk.' });
        assert.deepEqual(getResumableProgress(saved, contentKey), { contentKey });
    });

    it('discards progress when the file changes', () => {
        const progress = { positionSec: 9, contentKey: getMediaContentKey({ type: 'video', mediaUrl: '/media/1' }) };
        const contentKey = getMediaContentKey({ type: 'video', mediaUrl: '/media/2' });
        assert.deepEqual(getResumableProgress(progress, contentKey), { contentKey });
    });
});

describe('getResumePositionSec', () => {
    it('returns where the video stopped', () => {
        assert.equal(getResumePositionSec({ positionSec: 40, durationSec: 100, watchedRanges: [[0, 40]] }), 40);
    });

    it('returns the first skipped second of a video left at its end', () => {
        const watchedRanges = [
            [0, 20],
            [95, 100],
        ];
        assert.equal(getResumePositionSec({ positionSec: 100, durationSec: 100, watchedRanges }), 20);
    });

    it('returns the start of a completed video left at its end', () => {
        assert.equal(getResumePositionSec({ positionSec: 100, durationSec: 100, watchedRanges: [[0, 100]] }), 0);
    });
});
