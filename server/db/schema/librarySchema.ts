// The synced tables of the clinician's library.

import { boolean, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { LANGUAGES } from '@/domain/languages';
import type { TFields } from '@/domain/tables';
import { ACTIVITY_KINDS, MEDIA_KINDS, RESOURCE_TYPES } from '@/domain/tables/libraryTables';
import { buildSyncedConstraints, syncedColumns } from '@/server/db/ownedTable';

export const disorders = pgTable(
    'disorders',
    {
        ...syncedColumns,
        name: text('name').notNull(),
        category: text('category').notNull(),
        symptomTags: jsonb('symptom_tags').$type<TFields<'disorders'>['symptomTags']>().notNull(),
        causes: text('causes').notNull(),
        symptoms: text('symptoms').notNull(),
        treatment: text('treatment').notNull(),
        code: text('code'),
        language: text('language', { enum: LANGUAGES }).notNull(),
        translations: jsonb('translations').$type<TFields<'disorders'>['translations']>().notNull(),
        starterSlug: text('starter_slug'),
    },
    (table) => buildSyncedConstraints('disorders', table),
);

export const resources = pgTable(
    'resources',
    {
        ...syncedColumns,
        disorderId: uuid('disorder_id').notNull(),
        type: text('type', { enum: RESOURCE_TYPES }).notNull(),
        title: text('title').notNull(),
        description: text('description').notNull(),
        mediaUrl: text('media_url'),
        mediaKind: text('media_kind', { enum: MEDIA_KINDS }).notNull(),
        mediaFileName: text('media_file_name'),
        articleMarkdown: text('article_markdown'),
        figures: jsonb('figures').$type<TFields<'resources'>['figures']>().notNull(),
        isGuideline: boolean('is_guideline').notNull(),
        sourceNote: text('source_note'),
        activityKind: text('activity_kind', { enum: ACTIVITY_KINDS }),
        passMarkPct: integer('pass_mark_pct'),
        itemIds: jsonb('item_ids').$type<TFields<'resources'>['itemIds']>().notNull(),
        instrumentId: text('instrument_id'),
        language: text('language', { enum: LANGUAGES }).notNull(),
        translations: jsonb('translations').$type<TFields<'resources'>['translations']>().notNull(),
        starterSlug: text('starter_slug'),
    },
    (table) => buildSyncedConstraints('resources', table, [[table.disorderId, disorders]]),
);

export const questions = pgTable(
    'questions',
    {
        ...syncedColumns,
        resourceId: uuid('resource_id').notNull(),
        order: integer('order').notNull(),
        prompt: text('prompt').notNull(),
        options: jsonb('options').$type<TFields<'questions'>['options']>().notNull(),
        reason: text('reason').notNull(),
        correctIndex: integer('correct_index').notNull(),
        points: integer('points').notNull(),
        translations: jsonb('translations').$type<TFields<'questions'>['translations']>().notNull(),
    },
    (table) => buildSyncedConstraints('questions', table, [[table.resourceId, resources]]),
);

export const exerciseSteps = pgTable(
    'exercise_steps',
    {
        ...syncedColumns,
        resourceId: uuid('resource_id').notNull(),
        order: integer('order').notNull(),
        text: text('text').notNull(),
        translations: jsonb('translations').$type<TFields<'exerciseSteps'>['translations']>().notNull(),
    },
    (table) => buildSyncedConstraints('exercise_steps', table, [[table.resourceId, resources]]),
);
