// The shape, readability and fairness of the starter topics in content/.

import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import { describe, it } from 'node:test';

import type { IStarterTopic } from '@/domain/api/starter';
import { measureReadingGrade } from '@/domain/articles/readingGrade';
import { renderMarkdown } from '@/domain/articles/renderMarkdown';
import { LANGUAGES, type TLanguage } from '@/domain/languages';
import { getMean } from '@/domain/numbers';
import { listStarterResources } from '@/domain/starter/starterResources';
import { loadReferenceIndex } from '@/server/reference/referenceIndex';
import { getStarterVideoPath, loadStarterTopics } from '@/server/starter/starterFiles';

type TQuestion = IStarterTopic['quiz']['questions'][number];

const EXPECTED_HEADINGS = {
    en: ['What it is', 'What you may notice', 'What helps', 'What to do today', 'When to get help at once'],
    es: ['Qué es', 'Qué puede notar', 'Qué ayuda', 'Qué hacer hoy', 'Cuándo buscar ayuda de inmediato'],
};
const DOSE_PATTERN = /\d\s?(mg|mcg|ml|units|unidades)\b(?!\/dL)/i;
const MAX_VIDEO_BYTES = 1_000_000;

/** Ways to answer without reading. Each maps the options' lengths to the index that it picks. */
const GUESSING_STRATEGIES: Record<string, (lengths: number[]) => number> = {
    first: () => 0,
    second: () => 1,
    third: () => 2,
    last: (lengths) => lengths.length - 1,
    longest: (lengths) => lengths.indexOf(Math.max(...lengths)),
    shortest: (lengths) => lengths.indexOf(Math.min(...lengths)),
    'median-length': (lengths) => lengths.indexOf(lengths.toSorted((first, second) => first - second)[1]),
};

const topics = loadStarterTopics();
const referenceIndex = loadReferenceIndex();

function getGuessingAccuracy(
    questions: TQuestion[],
    language: TLanguage,
    guessOptionIndex: (lengths: number[]) => number,
) {
    const isGuessed = (question: TQuestion) =>
        guessOptionIndex(question[language].options.map(({ length }) => length)) === question.correctIndex;
    return questions.filter(isGuessed).length / questions.length;
}

function getFogIndex({ article }: IStarterTopic) {
    return measureReadingGrade(article.en.articleMarkdown).grade;
}

describe('the starter library', () => {
    it('has 20 topics', () => {
        assert.equal(topics.length, 20);
    });

    it('has English articles that average Gunning Fog 6.0 or lower', () => {
        const meanFogIndex = getMean(topics.map(getFogIndex));

        assert.ok(meanFogIndex <= 6, `The mean is ${meanFogIndex}.`);
    });

    it('gives the anxiety and depression topics their questionnaires', () => {
        const pairs = topics.flatMap(({ slug, instruments }) => instruments.map((id) => `${slug}: ${id}`));

        assert.deepEqual(pairs.sort(), ['depression: phq-9', 'generalized-anxiety: gad-7']);
    });

    it('uses each of its four videos', () => {
        const usedSlugs = new Set(topics.flatMap(({ videos }) => videos.map(({ slug }) => slug)));

        assert.equal(usedSlugs.size, 4);
    });

    for (const language of LANGUAGES) {
        it(`keeps each ${language} video under 1 MB`, () => {
            for (const videoSlug of readdirSync('content/videos')) {
                assert.ok(statSync(getStarterVideoPath(videoSlug, language)).size < MAX_VIDEO_BYTES, videoSlug);
            }
        });

        for (const [strategy, guessOptionIndex] of Object.entries(GUESSING_STRATEGIES)) {
            it(`scores within 10 points of chance for always picking the ${strategy} ${language} option`, () => {
                const questions = topics.flatMap(({ quiz }) => quiz.questions);
                const chanceAccuracy = getMean(questions.map((question) => 1 / question[language].options.length));

                const accuracy = getGuessingAccuracy(questions, language, guessOptionIndex);

                assert.ok(
                    accuracy <= chanceAccuracy + 0.1,
                    `Accuracy is ${accuracy}, and chance is ${chanceAccuracy}.`,
                );
            });
        }
    }
});

for (const topic of topics) {
    describe(`starter topic ${topic.slug}`, () => {
        const { questions } = topic.quiz;

        it('has a code that the reference data knows', () => {
            assert.equal(referenceIndex.getInfo(topic.code).code, topic.code);
        });

        it('has an English article at Gunning Fog 7.5 or lower', () => {
            assert.ok(getFogIndex(topic) <= 7.5, `The index is ${getFogIndex(topic)}.`);
        });

        it('has 5 to 8 questions', () => {
            assert.ok(questions.length >= 5 && questions.length <= 8);
        });

        it('has as many distinct options in each language, one of them correct', () => {
            for (const { en, es, correctIndex } of questions) {
                const counts = [es.options.length, new Set(en.options).size, new Set(es.options).size];
                assert.deepEqual(counts, Array(3).fill(en.options.length), en.prompt);
                assert.ok(correctIndex < en.options.length, en.prompt);
            }
        });

        it('has as many exercise steps in each language', () => {
            assert.ok(topic.exercise.en.steps.length > 0);
            assert.equal(topic.exercise.es.steps.length, topic.exercise.en.steps.length);
        });

        it('has no blank text', () => {
            assert.doesNotMatch(JSON.stringify(topic), /":""/);
        });

        it('states no dose', () => {
            assert.doesNotMatch(JSON.stringify(topic), DOSE_PATTERN);
        });

        it('has a programme of exactly its own resources', () => {
            const expectedKeys = listStarterResources(topic).map(({ key }) => key);

            assert.deepEqual(new Set(topic.programme.items.map(({ resource }) => resource)), new Set(expectedKeys));
        });

        it('cites at least two sources', () => {
            assert.ok(new Set(topic.sources.map(({ url }) => url)).size >= 2);
        });

        for (const language of LANGUAGES) {
            const { articleMarkdown } = topic.article[language];

            it(`has the five headings in ${language}`, () => {
                assert.deepEqual(articleMarkdown.match(/(?<=^#+ ).+/gm), EXPECTED_HEADINGS[language]);
            });

            it(`shows its ${language} diagram, with a description`, () => {
                const figures = topic.figures.filter(({ name }) => name === `diagram.${language}.svg`);

                assert.match(renderMarkdown(articleMarkdown, figures), /<img src="data:image\/svg[^"]+" alt="[^"]+">/);
            });

            it(`scores at most half in ${language} for any guess by position or length`, () => {
                for (const [strategy, guessOptionIndex] of Object.entries(GUESSING_STRATEGIES)) {
                    assert.ok(getGuessingAccuracy(questions, language, guessOptionIndex) <= 0.5, strategy);
                }
            });

            it(`has its code suggested for its ${language} name`, () => {
                const suggestions = referenceIndex.suggestCodes(topic.disorder[language].name);

                assert.ok(suggestions.some(({ code }) => code === topic.code));
            });
        }
    });
}
