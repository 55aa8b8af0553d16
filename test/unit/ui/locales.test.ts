// English and Spanish must offer the same interface text.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { en } from '@/locales/en';
import { es } from '@/locales/es';

function flattenMessages(messages, prefix = '') {
    return Object.entries(messages).flatMap(([key, value]) =>
        typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
    );
}

/** Leaves out `count`, which a singular form may spell as a word. */
function listPlaceholders(message) {
    const names = [...message.matchAll(/{{\s*(\w+)/g)].map((match) => match[1]);
    return [...new Set(names)].filter((name) => name !== 'count').sort();
}

const englishMessages = new Map(flattenMessages(en));
const spanishMessages = new Map(flattenMessages(es));

test('English and Spanish have the same keys', () => {
    assert.deepEqual([...spanishMessages.keys()].sort(), [...englishMessages.keys()].sort());
});

test('a Spanish message has the placeholders of its English message', () => {
    for (const [key, message] of spanishMessages) {
        assert.deepEqual(listPlaceholders(message), listPlaceholders(englishMessages.get(key) ?? ''), key);
    }
});

test('each $t() reference names an existing key', () => {
    const allText = [...englishMessages.values(), ...spanishMessages.values()].join('\n');

    const referencedKeys = [...allText.matchAll(/\$t\((.+?)\)/g)].map((match) => match[1].replace(':', '.'));

    assert.deepEqual(
        referencedKeys.filter((key) => !englishMessages.has(key)),
        [],
    );
});
