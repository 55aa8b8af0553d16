// The synced tables of assessments, measures and risk flags.

import { boolean, date, doublePrecision, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { TFields } from '@/domain/tables';
import { BETTER_DIRECTIONS } from '@/domain/tables/outcomeTables';
import { instant } from '@/server/db/columns';
import { buildSyncedConstraints, syncedColumns } from '@/server/db/ownedTable';
import { assignments } from '@/server/db/schema/educationSchema';
import { patients } from '@/server/db/schema/patientSchema';

export const measures = pgTable(
    'measures',
    {
        ...syncedColumns,
        name: text('name').notNull(),
        unit: text('unit').notNull(),
        minValue: doublePrecision('min_value').notNull(),
        maxValue: doublePrecision('max_value').notNull(),
        betterDirection: text('better_direction', { enum: BETTER_DIRECTIONS }).notNull(),
        target: doublePrecision('target'),
    },
    (table) => buildSyncedConstraints('measures', table),
);

export const assessments = pgTable(
    'assessments',
    {
        ...syncedColumns,
        patientId: uuid('patient_id').notNull(),
        date: date('date').notNull(),
        title: text('title').notNull(),
        score: doublePrecision('score'),
        notes: text('notes').notNull(),
        recordedAt: instant('recorded_at'),
        measureId: uuid('measure_id'),
        instrumentId: text('instrument_id'),
        answers: jsonb('answers').$type<TFields<'assessments'>['answers']>(),
        difficultyAnswer: integer('difficulty_answer'),
        assignmentId: uuid('assignment_id'),
        enteredInError: boolean('entered_in_error').notNull(),
    },
    (table) =>
        buildSyncedConstraints('assessments', table, [
            [table.patientId, patients],
            [table.measureId, measures],
            [table.assignmentId, assignments],
        ]),
);

export const riskFlags = pgTable(
    'risk_flags',
    {
        ...syncedColumns,
        patientId: uuid('patient_id').notNull(),
        instrumentId: text('instrument_id').notNull(),
        itemIndex: integer('item_index').notNull(),
        answerIndex: integer('answer_index'),
        raisedAt: instant('raised_at').notNull(),
        attemptId: uuid('attempt_id').notNull(),
    },
    (table) => buildSyncedConstraints('risk_flags', table, [[table.patientId, patients]]),
);

export const riskFlagActions = pgTable(
    'risk_flag_actions',
    {
        ...syncedColumns,
        riskFlagId: uuid('risk_flag_id').notNull(),
        note: text('note').notNull(),
        recordedAt: instant('recorded_at').notNull(),
    },
    (table) => buildSyncedConstraints('risk_flag_actions', table, [[table.riskFlagId, riskFlags]]),
);
