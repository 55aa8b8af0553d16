import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { getInitialZoom, getPageNumberAt, layOutPages, PAGE_GAP } from '@/components/media/pdf/pdfLayout';

const PHONE_VIEWPORT = { width: 360 + 2 * PAGE_GAP, height: 594 + 2 * PAGE_GAP };
const DESKTOP_VIEWPORT = { width: 1280, height: 700 };
const CONTENT_BOUNDS = { left: 0.1, right: 0.9, top: 0, bottom: 1 };
const TWO_PAGES = { heightRatios: [1.5, 0.5], contentBounds: CONTENT_BOUNDS };

describe('getInitialZoom', () => {
    it("fits the content to a phone's width", () => assert.equal(getInitialZoom(TWO_PAGES, PHONE_VIEWPORT), 1.25));
    it('does not zoom on a wide screen', () => assert.equal(getInitialZoom(TWO_PAGES, DESKTOP_VIEWPORT), 1));

    it('keeps a single page within the height of the screen', () => {
        assert.equal(getInitialZoom({ heightRatios: [1.5], contentBounds: CONTENT_BOUNDS }, PHONE_VIEWPORT), 1.1);
    });
});

describe('layOutPages', () => {
    it('stacks pages of different shapes', () => {
        assert.deepEqual(layOutPages(TWO_PAGES, PHONE_VIEWPORT, 1).pages, [
            { top: PAGE_GAP, height: 540 },
            { top: 540 + 2 * PAGE_GAP, height: 180 },
        ]);
    });
});

describe('getPageNumberAt', () => {
    const layout = layOutPages(TWO_PAGES, PHONE_VIEWPORT, 1);

    it('returns 1 during overscroll', () => assert.equal(getPageNumberAt(layout, -50), 1));
    it('returns the page under the offset', () => assert.equal(getPageNumberAt(layout, 600), 2));
});
