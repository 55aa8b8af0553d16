import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { findVideoUrlIssue, listMediaUrls, parseMediaId } from '@/domain/media/mediaUrl';

const MEDIA_ID = '0b5f3a52-6a0c-4f7e-8a41-3d2b9c1e7f10';

describe('findVideoUrlIssue', () => {
    const cases = [
        ['https://clinic.example/inhaler.mp4', null],
        [' HTTPS://clinic.example:8443/Inhaler.MOV?signature=1 ', null],
        ['https://cdn.example/videos/81f2', null],
        ['https://player.vimeo.com/progressive_redirect/1/file.mp4', null],
        ['https://notyoutube.com/81f2', null],
        ['http://clinic.example/inhaler.mp4', 'not_https'],
        ['clinic.example/inhaler.mp4', 'not_https'],
        ['https://user:secret@clinic.example/inhaler.mp4', 'not_https'],
        ['https://www.youtube.com/watch?v=abc', 'web_page'],
        ['https://YOUTU.BE/abc', 'web_page'],
        ['https://vimeo.com/123', 'web_page'],
        ['https://clinic.example', 'web_page'],
        ['https://clinic.example/videos.html?file=a.mp4', 'web_page'],
        ['https://clinic.example/stream.m3u8', 'playlist'],
    ];
    for (const [url, expected] of cases) {
        it(`returns ${expected} for "${url}"`, () => assert.equal(findVideoUrlIssue(url), expected));
    }
});

describe('parseMediaId', () => {
    it('returns the id in lower case', () => assert.equal(parseMediaId(`/media/${MEDIA_ID.toUpperCase()}`), MEDIA_ID));

    it('returns null for the same path on another host', () => {
        assert.equal(parseMediaId(`https://clinic.example/media/${MEDIA_ID}`), null);
    });
});

describe('listMediaUrls', () => {
    it('includes translations', () => {
        const fields = { mediaUrl: '/media/1', translations: { es: { mediaUrl: '/media/2' } } };
        assert.deepEqual(listMediaUrls(fields), ['/media/1', '/media/2']);
    });
});
