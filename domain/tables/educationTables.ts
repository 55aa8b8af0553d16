// What a patient was assigned, how far they got, what they scored, and what needs explaining again.

import { z } from 'zod';

import { MAX_ITEM_COUNT } from '@/domain/limits';
import { defineTable } from '@/domain/tables/defineTable';
import { questionSnapshotSchema } from '@/domain/tables/libraryTables';
import {
    calendarDateField,
    idField,
    indexField,
    instantField,
    languageField,
    lineField,
    percentField,
} from '@/domain/validation/fields';

/** In the only order in which an assignment's status moves. */
export const ASSIGNMENT_STATUSES = ['assigned', 'in_progress', 'completed'] as const;
export const TEACH_BACK_OUTCOMES = ['explained_back', 'needs_retry'] as const;
export const LEARNERS = ['patient', 'caregiver', 'interpreter'] as const;

export const MAX_WATCHED_RANGE_COUNT = 1_000;

const secondsField = z.number().min(0);

/** Where a patient stopped in a resource. Each viewer uses the keys that apply to it. */
const progressStateSchema = z.object({
    positionSec: secondsField.optional(),
    durationSec: secondsField.optional(),
    watchedRanges: z
        .array(z.tuple([secondsField, secondsField]))
        .max(MAX_WATCHED_RANGE_COUNT)
        .optional(),
    pageNumber: indexField.optional(),
    scrollFraction: z.number().min(0).max(1).optional(),
    checkedStepIds: z.array(idField).max(MAX_ITEM_COUNT).optional(),
    /** The option indexes of an unfinished quiz or questionnaire. Null is a skipped item. */
    answers: z.array(indexField.nullable()).max(MAX_ITEM_COUNT).optional(),
    /** For each answer of a quiz, identifies its question as it stood when answered. */
    questionKeys: z.array(idField).max(MAX_ITEM_COUNT).optional(),
    /** Identifies the unfinished attempt, and becomes the id of its result. */
    attemptId: idField.optional(),
    /** Identifies the file or questions that the other keys refer to. They are void once it changes. */
    contentKey: idField.optional(),
});

export type TProgressState = z.output<typeof progressStateSchema>;

/** Withdrawing an assignment sets `deleted`. */
export const assignments = defineTable({
    fields: {
        patientId: idField,
        resourceId: idField,
        assignedAt: instantField,
        dueDate: calendarDateField.nullable().default(null),
        status: z.enum(ASSIGNMENT_STATUSES).default('assigned'),
        completedAt: instantField.nullable().default(null),
        /** The first date on which Patient mode offers the assignment. */
        availableFrom: calendarDateField.nullable().default(null),
        enrollmentId: idField.nullable().default(null),
    },
    parent: { field: 'patientId', table: 'patients' },
    references: [
        { field: 'resourceId', table: 'resources' },
        { field: 'enrollmentId', table: 'enrollments' },
    ],
    fieldGroups: [['status', 'completedAt']],
    conflictFreeFields: ['assignedAt'],
    immutableFields: ['resourceId'],
});

/** One record for each opened assignment, with an id derived from the assignment's. */
export const assignmentProgress = defineTable({
    fields: {
        assignmentId: idField,
        state: progressStateSchema,
    },
    parent: { field: 'assignmentId', table: 'assignments' },
    tier: 'bulk',
    conflictFreeFields: ['state'],
});

export const activityResults = defineTable({
    fields: {
        assignmentId: idField,
        scorePct: percentField,
        points: indexField,
        answers: z.array(indexField).max(MAX_ITEM_COUNT),
        finishedAt: instantField,
        passed: z.boolean(),
        title: lineField.default(''),
        passMarkPct: percentField.nullable().default(null),
        questions: z.array(questionSnapshotSchema).max(MAX_ITEM_COUNT).default([]),
        /** The language in which the patient saw the activity. */
        language: languageField,
        enteredInError: z.boolean().default(false),
    },
    parent: { field: 'assignmentId', table: 'assignments' },
    tier: 'bulk',
    isAppendOnly: true,
});

/** One run of Patient mode. */
export const visits = defineTable({
    fields: {
        patientId: idField,
        startedAt: instantField,
        endedAt: instantField.nullable().default(null),
        /** Set when the clinician has finished with the visit's summary, which removes its card from Home. */
        reviewedAt: instantField.nullable().default(null),
        completedAssignmentIds: z.array(idField).max(1_000).default([]),
        resultIds: z.array(idField).max(1_000).default([]),
    },
    parent: { field: 'patientId', table: 'patients' },
    conflictFreeFields: ['endedAt', 'reviewedAt', 'completedAssignmentIds', 'resultIds'],
});

/** A question that a patient missed in a quiz, or answered again in a review, during one visit. */
export const teachBackPoints = defineTable({
    fields: {
        patientId: idField,
        visitId: idField,
        resourceId: idField,
        /** The result in which the question was missed. */
        resultId: idField,
        question: questionSnapshotSchema,
        answerIndex: indexField,
        answeredAt: instantField,
        isReview: z.boolean().default(false),
        outcome: z.enum(TEACH_BACK_OUTCOMES).nullable().default(null),
        learner: z.enum(LEARNERS).nullable().default(null),
        recordedAt: instantField.nullable().default(null),
    },
    parent: { field: 'patientId', table: 'patients' },
    references: [
        { field: 'visitId', table: 'visits' },
        { field: 'resourceId', table: 'resources' },
    ],
    conflictFreeFields: ['recordedAt'],
    immutableFields: ['visitId', 'resourceId'],
});
