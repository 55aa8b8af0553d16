// Reads and validates the starter topics in content/starter, with their videos in content/videos.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import type { IStarterTopic, TStarterVideo } from '@/domain/api/starter';
import { LANGUAGES, type TLanguage } from '@/domain/languages';
import { disorders, exerciseSteps, questions, resources } from '@/domain/tables/libraryTables';
import { programmeItemSchema } from '@/domain/tables/programmeTables';
import { diagnosisCodeField, indexField, lineField, nameField } from '@/domain/validation/fields';

const STARTER_DIRECTORY = 'content/starter';
const VIDEO_DIRECTORY = 'content/videos';

function createBilingualSchema<TSchema extends z.ZodType>(schema: TSchema): z.ZodObject<Record<TLanguage, TSchema>> {
    return z.object({ en: schema, es: schema });
}

const resourceTextSchema = z.object(resources.fields).pick({ title: true, description: true });
const questionTextSchema = z.object(questions.fields).pick({ prompt: true, options: true, reason: true });
const disorderTextSchema = z
    .object(disorders.fields)
    .pick({ name: true, category: true, symptomTags: true, causes: true, symptoms: true, treatment: true });

const videoFileSchema = createBilingualSchema(resourceTextSchema);

const topicFileSchema = z.strictObject({
    code: diagnosisCodeField,
    disorder: createBilingualSchema(disorderTextSchema),
    article: createBilingualSchema(resourceTextSchema),
    quiz: createBilingualSchema(resourceTextSchema).extend({
        questions: z.array(createBilingualSchema(questionTextSchema).extend({ correctIndex: indexField })),
    }),
    exercise: createBilingualSchema(resourceTextSchema.extend({ steps: z.array(exerciseSteps.fields.text) })),
    videos: z.array(z.string()),
    instruments: z.array(z.string()),
    programme: createBilingualSchema(z.object({ name: nameField })).extend({
        items: z.array(programmeItemSchema.omit({ resourceId: true }).extend({ resource: z.string() })),
    }),
    sources: z.array(z.object({ title: lineField.min(1), publisher: lineField.min(1), url: z.httpUrl() })),
});

function loadVideo(slug: string): TStarterVideo {
    const json = readFileSync(path.join(VIDEO_DIRECTORY, slug, 'video.json'), 'utf8');
    return { slug, ...videoFileSchema.parse(JSON.parse(json)) };
}

function loadTopic(slug: string): IStarterTopic {
    const readTopicFile = (fileName: string): string =>
        readFileSync(path.join(STARTER_DIRECTORY, slug, fileName), 'utf8');
    const topic = topicFileSchema.parse(JSON.parse(readTopicFile('topic.json')));
    const figureNames = LANGUAGES.map((language) => `diagram.${language}.svg`);
    return {
        slug,
        ...topic,
        article: {
            en: { ...topic.article.en, articleMarkdown: readTopicFile('article.en.md') },
            es: { ...topic.article.es, articleMarkdown: readTopicFile('article.es.md') },
        },
        figures: figureNames.map((name) => ({ name, svg: readTopicFile(name) })),
        videos: topic.videos.map(loadVideo),
    };
}

/** Throws when a file is missing or does not match its schema. */
export function loadStarterTopics(): IStarterTopic[] {
    return readdirSync(STARTER_DIRECTORY, { withFileTypes: true })
        .filter((entry) => entry.isDirectory())
        .map((entry) => loadTopic(entry.name));
}

export function getStarterVideoPath(videoSlug: string, language: TLanguage): string {
    return path.join(VIDEO_DIRECTORY, videoSlug, `video.${language}.mp4`);
}
