import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseApiUrl } from '@/config/apiUrl';

test('a release build accepts https, without the trailing slash', () => {
    assert.equal(parseApiUrl('https://clinic.example/', true), 'https://clinic.example');
});

test('a release build accepts plain HTTP on loopback', () => {
    for (const address of ['http://localhost:3000', 'http://127.0.0.1:3000', 'http://[::1]:3000']) {
        assert.equal(parseApiUrl(address, true), address);
    }
});

test('a release build refuses plain HTTP off loopback', () => {
    for (const address of ['http://clinic.example', 'http://localhost.example', 'http://127.0.0.1.example']) {
        assert.throws(() => parseApiUrl(address, true), /must use https/);
    }
});

test('a development build accepts plain HTTP off loopback', () => {
    assert.equal(parseApiUrl('http://laptop.example:3000', false), 'http://laptop.example:3000');
});

test('a missing address names its setting', () => {
    assert.throws(() => parseApiUrl(undefined, true), /EXPO_PUBLIC_API_URL/);
});
