// The clinician's copy of the starter topics.

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildDisorderDeletion } from '@/domain/disorders/disorderChanges';
import { getTranslationLanguage, LANGUAGES } from '@/domain/languages';
import { buildUpdate } from '@/domain/records';
import { getResourceContent, isFullyTranslated } from '@/domain/resources/content';
import { buildResourceSave } from '@/domain/resources/draft/draftSave';
import { resourceDraftSchema } from '@/domain/resources/draft/draftValidation';
import { toResourceDraft } from '@/domain/resources/draft/resourceDraft';
import { buildResourceDeletion } from '@/domain/resources/resourceDeletion';
import { buildStarterCopy } from '@/domain/starter/starterCopy';
import { deriveStarterDisorderId, deriveStarterId } from '@/domain/starter/starterResources';
import { getChangedFields } from '@/domain/sync/changedFields';
import { TABLE_NAMES } from '@/domain/tables';
import { loadStarterTopics } from '@/server/starter/starterFiles';
import { MemoryRecords } from '@/test/support/memoryRecords';

const allTopics = loadStarterTopics();
const anxietyTopic = allTopics.find(({ slug }) => slug === 'generalized-anxiety');

function createCopy(topics, language = 'en') {
    const records = new MemoryRecords();
    records.runBuilder(buildStarterCopy, { topics, language });
    return records;
}

function listContents(records: MemoryRecords) {
    return records.listRecords('resources').map((resource) => getResourceContent(resource, records));
}

function getSnapshot(records: MemoryRecords) {
    return TABLE_NAMES.map((table) => records.listRecords(table));
}

describe('a starter copy', () => {
    for (const language of LANGUAGES) {
        const translationLanguage = getTranslationLanguage(language);

        it(`is written in ${language} for a clinician who uses ${language}`, () => {
            const records = createCopy([anxietyTopic], language);

            const question = records.getRecord('questions', deriveStarterId(anxietyTopic.slug, 'quiz', 0));
            assert.equal(records.listRecords('disorders')[0].name, anxietyTopic.disorder[language].name);
            assert.equal(question.prompt, anxietyTopic.quiz.questions[0][language].prompt);
            assert.deepEqual(question.translations, {
                [translationLanguage]: anxietyTopic.quiz.questions[0][translationLanguage],
            });
        });

        it(`in ${language} has every resource translated to ${translationLanguage}`, () => {
            for (const content of listContents(createCopy(allTopics, language))) {
                assert.ok(isFullyTranslated(content, translationLanguage), content.resource.title);
            }
        });
    }

    it('lists each question and step in itemIds', () => {
        for (const { resource, questions, steps } of listContents(createCopy(allTopics))) {
            assert.deepEqual(
                resource.itemIds,
                [...questions, ...steps].map(({ id }) => id),
            );
        }
    });

    it('has a programme of its article, two videos, quiz, exercise and questionnaire', () => {
        const records = createCopy([anxietyTopic]);

        const resourceIds = records.listRecords('resources').map(({ id }) => id);
        const [programme] = records.listRecords('programmes');
        assert.equal(resourceIds.length, 6);
        assert.deepEqual(programme.items.map(({ resourceId }) => resourceId).sort(), resourceIds.sort());
    });

    it('is unchanged by adding the topic again, in either language', () => {
        const records = createCopy([anxietyTopic]);
        const expectedSnapshot = getSnapshot(records);

        records.runBuilder(buildStarterCopy, { topics: [anxietyTopic], language: 'es' });

        assert.deepEqual(getSnapshot(records), expectedSnapshot);
    });

    it("is restored with the clinician's edits when the deleted topic is added again", () => {
        const records = createCopy([anxietyTopic]);
        const disorder = records.getRecord('disorders', deriveStarterDisorderId(anxietyTopic.slug));
        records.applyChanges([buildUpdate('disorders', disorder, { name: 'Worry' })]);
        records.runBuilder(buildResourceDeletion, deriveStarterId(anxietyTopic.slug, 'exercise'));
        const expectedSnapshot = getSnapshot(records);
        records.runBuilder(buildDisorderDeletion, disorder.id);

        records.runBuilder(buildStarterCopy, { topics: [anxietyTopic], language: 'en' });

        assert.deepEqual(getSnapshot(records), expectedSnapshot);
    });

    it('passes through the editor with no field changed', () => {
        const records = createCopy(allTopics);
        for (const original of listContents(records)) {
            const draft = resourceDraftSchema.parse(toResourceDraft(original));

            const changes = buildResourceSave(
                { disorderId: original.resource.disorderId, original, draft },
                records.context,
            );

            const changedFields = changes.flatMap((change) =>
                Object.keys(getChangedFields(change, { today: '2026-03-02' })),
            );
            assert.deepEqual(changedFields, [], original.resource.title);
        }
    });
});
