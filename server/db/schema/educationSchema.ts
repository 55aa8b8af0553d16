// The synced tables of assignments, their results, and teach-back.

import { boolean, date, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { LANGUAGES } from '@/domain/languages';
import type { TFields } from '@/domain/tables';
import { ASSIGNMENT_STATUSES, LEARNERS, TEACH_BACK_OUTCOMES } from '@/domain/tables/educationTables';
import { instant } from '@/server/db/columns';
import { buildSyncedConstraints, syncedColumns } from '@/server/db/ownedTable';
import { resources } from '@/server/db/schema/librarySchema';
import { patients } from '@/server/db/schema/patientSchema';
import { enrollments } from '@/server/db/schema/programmeSchema';

export const assignments = pgTable(
    'assignments',
    {
        ...syncedColumns,
        patientId: uuid('patient_id').notNull(),
        resourceId: uuid('resource_id').notNull(),
        assignedAt: instant('assigned_at').notNull(),
        dueDate: date('due_date'),
        status: text('status', { enum: ASSIGNMENT_STATUSES }).notNull(),
        completedAt: instant('completed_at'),
        availableFrom: date('available_from'),
        enrollmentId: uuid('enrollment_id'),
    },
    (table) =>
        buildSyncedConstraints('assignments', table, [
            [table.patientId, patients],
            [table.resourceId, resources],
            [table.enrollmentId, enrollments],
        ]),
);

export const assignmentProgress = pgTable(
    'assignment_progress',
    {
        ...syncedColumns,
        assignmentId: uuid('assignment_id').notNull(),
        state: jsonb('state').$type<TFields<'assignmentProgress'>['state']>().notNull(),
    },
    (table) => buildSyncedConstraints('assignment_progress', table, [[table.assignmentId, assignments]]),
);

export const activityResults = pgTable(
    'activity_results',
    {
        ...syncedColumns,
        assignmentId: uuid('assignment_id').notNull(),
        scorePct: integer('score_pct').notNull(),
        points: integer('points').notNull(),
        answers: jsonb('answers').$type<TFields<'activityResults'>['answers']>().notNull(),
        finishedAt: instant('finished_at').notNull(),
        passed: boolean('passed').notNull(),
        title: text('title').notNull(),
        passMarkPct: integer('pass_mark_pct'),
        questions: jsonb('questions').$type<TFields<'activityResults'>['questions']>().notNull(),
        language: text('language', { enum: LANGUAGES }).notNull(),
        enteredInError: boolean('entered_in_error').notNull(),
    },
    (table) => buildSyncedConstraints('activity_results', table, [[table.assignmentId, assignments]]),
);

export const visits = pgTable(
    'visits',
    {
        ...syncedColumns,
        patientId: uuid('patient_id').notNull(),
        startedAt: instant('started_at').notNull(),
        endedAt: instant('ended_at'),
        reviewedAt: instant('reviewed_at'),
        completedAssignmentIds: jsonb('completed_assignment_ids')
            .$type<TFields<'visits'>['completedAssignmentIds']>()
            .notNull(),
        resultIds: jsonb('result_ids').$type<TFields<'visits'>['resultIds']>().notNull(),
    },
    (table) => buildSyncedConstraints('visits', table, [[table.patientId, patients]]),
);

export const teachBackPoints = pgTable(
    'teach_back_points',
    {
        ...syncedColumns,
        patientId: uuid('patient_id').notNull(),
        visitId: uuid('visit_id').notNull(),
        resourceId: uuid('resource_id').notNull(),
        resultId: uuid('result_id').notNull(),
        question: jsonb('question').$type<TFields<'teachBackPoints'>['question']>().notNull(),
        answerIndex: integer('answer_index').notNull(),
        answeredAt: instant('answered_at').notNull(),
        isReview: boolean('is_review').notNull(),
        outcome: text('outcome', { enum: TEACH_BACK_OUTCOMES }),
        learner: text('learner', { enum: LEARNERS }),
        recordedAt: instant('recorded_at'),
    },
    (table) =>
        buildSyncedConstraints('teach_back_points', table, [
            [table.patientId, patients],
            [table.visitId, visits],
            [table.resourceId, resources],
        ]),
);
