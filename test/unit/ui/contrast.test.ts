// The theme's colour pairs must meet WCAG 2.2 AA in both themes.

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const SURFACES = ['background', 'surface', 'surface-secondary', 'overlay', 'default', 'accent-soft'];
const TONES = ['accent', 'success', 'warning', 'danger'];

const TEXT_PAIRS = [
    ...['foreground', 'muted', ...TONES].flatMap((text) => SURFACES.map((surface) => [text, surface])),
    ...TONES.flatMap((tone) => [
        [`${tone}-foreground`, tone],
        ...[`${tone}-soft-foreground`, tone, 'muted'].map((text) => [text, `${tone}-soft`]),
    ]),
    ['field-placeholder', 'field-background'],
    ['brand-foreground', 'brand-raised'],
    ['brand-muted', 'brand-raised'],
    ['medal-foreground', 'gold'],
    ['medal-foreground', 'silver'],
];
const BORDER_PAIRS = ['background', 'surface', 'overlay'].map((surface) => ['field-border', surface]);

function readColors(theme) {
    const block = readFileSync('styles/theme.css', 'utf8').split(`@variant ${theme} {`)[1].split('}')[0];
    return Object.fromEntries([...block.matchAll(/--([\w-]+): #(\w+);/g)].map(([, name, hex]) => [name, hex]));
}

function getLuminance(hex) {
    const [red, green, blue] = [...Buffer.from(hex, 'hex')]
        .map((byte) => byte / 255)
        .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listFailingPairs(theme, pairs, minRatio) {
    const colors = readColors(theme);
    return pairs.filter((pair) => {
        const luminances = pair.map((name) => getLuminance(colors[name]) + 0.05);
        return Math.max(...luminances) / Math.min(...luminances) < minRatio;
    });
}

for (const theme of ['light', 'dark']) {
    test(`${theme} text has a contrast ratio of at least 4.5`, () => {
        assert.deepEqual(listFailingPairs(theme, TEXT_PAIRS, 4.5), []);
    });

    test(`${theme} control borders have a contrast ratio of at least 3`, () => {
        assert.deepEqual(listFailingPairs(theme, BORDER_PAIRS, 3), []);
    });
}
