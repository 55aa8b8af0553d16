// The clinician's library: disorders, their resources, and the questions and steps of activities.

import { z } from 'zod';

import {
    MAX_ITEM_COUNT,
    MAX_OPTION_COUNT,
    MAX_QUESTION_POINTS,
    MAX_SYMPTOM_TAG_COUNT,
    MIN_OPTION_COUNT,
} from '@/domain/limits';
import { defineTable } from '@/domain/tables/defineTable';
import {
    articleField,
    createTranslationsField,
    diagnosisCodeField,
    idField,
    indexField,
    labelField,
    languageField,
    lineField,
    mediaUrlField,
    nameField,
    percentField,
    textField,
    titleField,
} from '@/domain/validation/fields';

export const RESOURCE_TYPES = ['activity', 'video', 'document'] as const;
export const MEDIA_KINDS = ['video', 'pdf', 'none'] as const;
export const ACTIVITY_KINDS = ['quiz', 'exercise', 'questionnaire'] as const;

const MAX_FIGURE_COUNT = 10;

const questionTextFields = {
    prompt: lineField.min(1),
    options: z.array(lineField.min(1)).min(MIN_OPTION_COUNT).max(MAX_OPTION_COUNT),
    /** Shown to the patient after the answer. */
    reason: lineField.default(''),
};

export const disorders = defineTable({
    fields: {
        name: nameField,
        category: labelField.min(1),
        symptomTags: z.array(labelField.min(1)).max(MAX_SYMPTOM_TAG_COUNT).default([]),
        causes: textField.default(''),
        symptoms: textField.default(''),
        treatment: textField.default(''),
        code: diagnosisCodeField.nullable().default(null),
        language: languageField,
        translations: createTranslationsField(z.object({ name: nameField })),
        /** The starter topic that this disorder was copied from. */
        starterSlug: labelField.nullable().default(null),
    },
});

export const resources = defineTable({
    fields: {
        disorderId: idField,
        type: z.enum(RESOURCE_TYPES),
        title: titleField,
        description: textField.default(''),
        mediaUrl: mediaUrlField.nullable().default(null),
        mediaKind: z.enum(MEDIA_KINDS).default('none'),
        mediaFileName: lineField.nullable().default(null),
        articleMarkdown: articleField.nullable().default(null),
        /** SVG images that `articleMarkdown` refers to by name. */
        figures: z
            .array(z.object({ name: labelField, svg: textField }))
            .max(MAX_FIGURE_COUNT)
            .default([]),
        isGuideline: z.boolean().default(false),
        sourceNote: textField.nullable().default(null),
        activityKind: z.enum(ACTIVITY_KINDS).nullable().default(null),
        passMarkPct: percentField.nullable().default(null),
        /** The questions or steps that must have arrived before the activity opens. */
        itemIds: z.array(idField).max(MAX_ITEM_COUNT).default([]),
        instrumentId: labelField.nullable().default(null),
        language: languageField,
        translations: createTranslationsField(
            z.object({
                title: titleField,
                description: textField.default(''),
                articleMarkdown: articleField.nullable().default(null),
                mediaUrl: mediaUrlField.nullable().default(null),
                mediaFileName: lineField.nullable().default(null),
            }),
        ),
        starterSlug: labelField.nullable().default(null),
    },
    parent: { field: 'disorderId', table: 'disorders' },
    fieldGroups: [['mediaUrl', 'mediaKind', 'mediaFileName']],
    conflictFreeFields: ['itemIds'],
    immutableFields: ['type', 'activityKind', 'instrumentId'],
});

export const questions = defineTable({
    fields: {
        resourceId: idField,
        order: indexField,
        ...questionTextFields,
        correctIndex: indexField,
        points: z.int().min(1).max(MAX_QUESTION_POINTS).default(1),
        translations: createTranslationsField(z.object(questionTextFields)),
    },
    parent: { field: 'resourceId', table: 'resources' },
    fieldGroups: [['options', 'correctIndex', 'translations']],
    conflictFreeFields: ['order'],
    findIssue: ({ options, correctIndex, translations }) => {
        if (correctIndex >= options.length) {
            return { field: 'correctIndex', reason: 'correct_index_out_of_range' };
        }
        if (Object.values(translations).some((translation) => translation.options.length !== options.length)) {
            return { field: 'translations', reason: 'translation_option_count' };
        }
        return null;
    },
});

export const exerciseSteps = defineTable({
    fields: {
        resourceId: idField,
        order: indexField,
        text: lineField.min(1),
        translations: createTranslationsField(z.object({ text: lineField.min(1) })),
    },
    parent: { field: 'resourceId', table: 'resources' },
    conflictFreeFields: ['order'],
});

/** A question as it stood when it was answered, so that a later edit of the quiz changes no result. */
export const questionSnapshotSchema = z
    .object(questions.fields)
    .omit({ resourceId: true, order: true })
    .extend({ id: idField });

export type TQuestionSnapshot = z.output<typeof questionSnapshotSchema>;
