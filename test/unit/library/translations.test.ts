// What a patient sees of a resource whose translation leaves something out.

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getResourceContent, getTextLanguage, localizeRecord } from '@/domain/resources/content';
import { FORMAT_FIELDS } from '@/domain/resources/format';
import { getLanguageFallback } from '@/domain/resources/languageFallback';
import { MemoryRecords } from '@/test/support/memoryRecords';

const DESCRIPTION = 'Stop if you feel dizzy.';

function createArticleContent(fields, spanishFields) {
    const records = new MemoryRecords();
    const resource = records.addRecord('resources', {
        ...FORMAT_FIELDS.article,
        articleMarkdown: 'Breathe slowly.',
        translations: { es: { title: 'La respiración', articleMarkdown: 'Respire despacio.', ...spanishFields } },
        ...fields,
    });
    return getResourceContent(resource, records);
}

for (const blankDescription of ['', ' \n']) {
    test(`a description translated as ${JSON.stringify(blankDescription)} is shown in its own language`, () => {
        const { resource } = createArticleContent({ description: DESCRIPTION }, { description: blankDescription });
        assert.equal(localizeRecord(resource, 'es').description, DESCRIPTION);
    });
}

test('an untranslated description is a partial fallback', () => {
    assert.equal(getLanguageFallback(createArticleContent({ description: DESCRIPTION }, {}), 'es'), 'partial');
});

test('an untranslated article text is a partial fallback', () => {
    assert.equal(getLanguageFallback(createArticleContent({}, { articleMarkdown: null }), 'es'), 'partial');
});

test('a description that is blank in both languages is no fallback', () => {
    assert.equal(getLanguageFallback(createArticleContent({ description: '' }, {}), 'es'), null);
});

for (const [field, expectedLanguage] of [
    ['title', 'es'],
    ['articleMarkdown', 'en'],
]) {
    test(`the ${field} of an article with only a Spanish title is in "${expectedLanguage}"`, () => {
        const { resource } = createArticleContent({}, { articleMarkdown: null });
        assert.equal(getTextLanguage(resource, field, { language: 'es', sourceLanguage: 'en' }), expectedLanguage);
    });
}

test('an untranslated reason is shown in its own language', () => {
    const question = new MemoryRecords().addRecord('questions', {
        options: ['Yes', 'No'],
        reason: 'Slow breaths calm the body.',
        translations: { es: { prompt: '¿Ayuda?', options: ['Sí', 'No'] } },
    });
    assert.equal(localizeRecord(question, 'es').reason, 'Slow breaths calm the body.');
});
