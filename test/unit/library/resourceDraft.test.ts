// What the resource editor accepts, and the records that it saves.

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { getResourceContent, isFullyTranslated } from '@/domain/resources/content';
import { buildResourceSave } from '@/domain/resources/draft/draftSave';
import { resourceDraftSchema } from '@/domain/resources/draft/draftValidation';
import {
    createDraftText,
    createQuestionDraft,
    createResourceDraft,
    type IResourceDraft,
} from '@/domain/resources/draft/resourceDraft';
import { getResourceFormat, RESOURCE_FORMATS } from '@/domain/resources/format';
import { MemoryRecords } from '@/test/support/memoryRecords';
import { createTestDraft, createTestQuestion, createTestQuiz } from '@/test/support/resourceDrafts';

const NO_MEDIA = { mediaUrl: null, mediaFileName: null };
const PDF_URL = '/media/00000000-0000-4000-8000-000000000001';
const TRANSLATED_QUESTION = {
    ...createTestQuestion('Ready?'),
    prompt: createDraftText('Ready?', '¿Listo?'),
    options: [createDraftText('Yes', 'Sí'), createDraftText('Never', 'Nunca')],
};
/** Valid in every format. */
const ALL_FIELDS = {
    questions: [TRANSLATED_QUESTION],
    steps: [{ recordId: null, text: createDraftText('Breathe') }],
    instrumentId: 'phq-9',
    video: { original: { mediaUrl: 'https://videos.example/a.mp4', mediaFileName: null }, translation: NO_MEDIA },
    pdf: { original: { mediaUrl: PDF_URL, mediaFileName: 'Guide.pdf' }, translation: NO_MEDIA },
    articleMarkdown: createDraftText('Rest well.'),
};

function listIssues(draft: IResourceDraft) {
    const issues = resourceDraftSchema.safeParse(draft).error?.issues ?? [];
    return issues.map((issue) => `${issue.path.join('.')}: ${issue.params.reason}`);
}

function saveNewDraft(draft: IResourceDraft) {
    const records = new MemoryRecords();
    const disorderId = records.addRecord('disorders').id;
    const [{ id }] = records.runBuilder(buildResourceSave, {
        disorderId,
        original: null,
        draft: resourceDraftSchema.parse(draft),
    });
    return getResourceContent(records.getRecord('resources', id), records);
}

describe('validating a draft', () => {
    const expectedIssueByFormat = {
        quiz: 'questions.0.prompt.original: required',
        exercise: 'steps.0.text.original: required',
        questionnaire: 'instrumentId: required',
        video: 'video.original: required',
        pdf: 'pdf.original: required',
        article: 'articleMarkdown.original: required',
    };
    for (const format of RESOURCE_FORMATS) {
        it(`requires a title and the content of a blank ${format}`, () => {
            assert.deepEqual(listIssues(createResourceDraft(format, 'en')), [
                'title.original: required',
                expectedIssueByFormat[format],
            ]);
        });
    }

    for (const version of ['original', 'translation']) {
        it(`refuses a web page as the ${version} of a video`, () => {
            const video = { ...ALL_FIELDS.video, [version]: { ...NO_MEDIA, mediaUrl: 'https://youtu.be/abc' } };
            assert.deepEqual(listIssues(createTestDraft('video', { video, hasTranslation: true })), [
                `video.${version}: invalid_media_url`,
            ]);
        });
    }

    it('accepts a translated video with no second file', () => {
        assert.deepEqual(listIssues(createTestDraft('video', { video: ALL_FIELDS.video, hasTranslation: true })), []);
    });

    const questionCases = [
        ['no prompt', createTestQuestion(' '), 'prompt.original: required'],
        ['one option', createTestQuestion('Ready?', ['Yes', '']), 'options.1.original: required'],
        [
            'no correct option',
            createTestQuestion('Ready?', ['Yes', 'No'], null),
            'correctIndex: correct_index_out_of_range',
        ],
        [
            'a blank correct option',
            createTestQuestion('Ready?', ['Yes', 'No', ''], 2),
            'correctIndex: correct_index_out_of_range',
        ],
        ['11 points', { ...createTestQuestion('Ready?'), points: 11 }, 'points: too_large'],
        [
            'a partial translation',
            { ...TRANSLATED_QUESTION, prompt: createDraftText('Ready?') },
            'prompt.translation: required',
        ],
    ] as const;
    for (const [description, question, expectedIssue] of questionCases) {
        it(`refuses a question with ${description}`, () => {
            const draft = createTestDraft('quiz', {
                hasTranslation: true,
                questions: [createQuestionDraft(), question],
            });

            assert.deepEqual(listIssues(draft), [`questions.1.${expectedIssue}`]);
        });
    }

    it('refuses a quiz without a question', () => {
        assert.deepEqual(listIssues(createTestQuiz([])), ['questions: too_few']);
    });

    it('refuses a pass mark above 100', () => {
        assert.deepEqual(listIssues({ ...createTestQuiz(['A']), passMarkPct: 101 }), ['passMarkPct: too_large']);
    });
});

describe('saving a new draft', () => {
    for (const format of RESOURCE_FORMATS) {
        it(`creates a complete ${format}`, () => {
            const { resource, isComplete } = saveNewDraft(createTestDraft(format, ALL_FIELDS));

            assert.deepEqual([getResourceFormat(resource), isComplete], [format, true]);
        });
    }

    it('leaves out what was typed under other formats', () => {
        const { resource, questions, steps } = saveNewDraft(createTestDraft('pdf', ALL_FIELDS));

        assert.deepEqual([resource.mediaUrl, resource.articleMarkdown, resource.instrumentId], [PDF_URL, null, null]);
        assert.deepEqual([...questions, ...steps], []);
    });

    for (const format of ['pdf', 'article'] as const) {
        it(`saves the guideline flag and source note of a ${format}`, () => {
            const draft = createTestDraft(format, { ...ALL_FIELDS, isGuideline: true, sourceNote: 'Clinic policy' });
            const { isGuideline, sourceNote } = saveNewDraft(draft).resource;
            assert.deepEqual([isGuideline, sourceNote], [true, 'Clinic policy']);
        });
    }

    it('lists its questions in itemIds', () => {
        const { resource, questions } = saveNewDraft(createTestQuiz(['A', 'B']));

        assert.deepEqual(resource.itemIds, [questions[0].id, questions[1].id]);
    });

    it('drops blank questions and options, and keeps the correct answer', () => {
        const draft = createTestDraft('quiz', {
            questions: [createQuestionDraft(), createTestQuestion('Ready?', ['', 'No', 'Yes', ' '], 2)],
        });

        const { questions } = saveNewDraft(draft);

        assert.deepEqual(
            questions.map(({ options, correctIndex }) => ({ options, correctIndex })),
            [{ options: ['No', 'Yes'], correctIndex: 1 }],
        );
    });

    it('translates some questions and leaves others to fall back', () => {
        const content = saveNewDraft(
            createTestDraft('quiz', {
                hasTranslation: true,
                questions: [TRANSLATED_QUESTION, createTestQuestion('Sure?')],
            }),
        );

        assert.deepEqual(
            content.questions.map(({ translations }) => translations),
            [{ es: { prompt: '¿Listo?', options: ['Sí', 'Nunca'], reason: '' } }, {}],
        );
        assert.equal(isFullyTranslated(content, 'es'), false);
    });

    it('saves no translation once it is switched off', () => {
        const { resource, questions } = saveNewDraft(createTestDraft('quiz', ALL_FIELDS));

        assert.deepEqual([resource.translations, questions[0].translations], [{}, {}]);
    });

    it("files a Spanish resource's translation under English", () => {
        const { resource } = saveNewDraft(
            createTestDraft('video', { ...ALL_FIELDS, language: 'es', hasTranslation: true }),
        );

        assert.deepEqual([resource.language, Object.keys(resource.translations)], ['es', ['en']]);
    });
});
