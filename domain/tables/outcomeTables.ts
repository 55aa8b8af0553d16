// Assessments, the clinician's own measures, and the flags that a questionnaire raises.

import { z } from 'zod';

import { MAX_ITEM_COUNT } from '@/domain/limits';
import { defineTable } from '@/domain/tables/defineTable';
import {
    calendarDateField,
    idField,
    indexField,
    instantField,
    labelField,
    lineField,
    nameField,
    textField,
} from '@/domain/validation/fields';

export const BETTER_DIRECTIONS = ['higher', 'lower'] as const;

const MAX_SCORE_MAGNITUDE = 1_000_000_000;

const scoreField = z.number().min(-MAX_SCORE_MAGNITUDE).max(MAX_SCORE_MAGNITUDE);

export const measures = defineTable({
    fields: {
        name: nameField,
        unit: labelField.default(''),
        minValue: scoreField,
        maxValue: scoreField,
        betterDirection: z.enum(BETTER_DIRECTIONS),
        target: scoreField.nullable().default(null),
    },
    fieldGroups: [['minValue', 'maxValue', 'target']],
    findIssue: ({ minValue, maxValue, target }) => {
        if (maxValue <= minValue) {
            return { field: 'maxValue', reason: 'range_inverted' };
        }
        if (target !== null && (target < minValue || target > maxValue)) {
            return { field: 'target', reason: 'outside_range' };
        }
        return null;
    },
});

export const assessments = defineTable({
    fields: {
        patientId: idField,
        date: calendarDateField,
        title: lineField.min(1),
        score: scoreField.nullable().default(null),
        notes: textField.default(''),
        /** Orders assessments that share a date. */
        recordedAt: instantField.nullable().default(null),
        measureId: idField.nullable().default(null),
        instrumentId: labelField.nullable().default(null),
        /** The option index of each questionnaire item. Null is a skipped item. */
        answers: z.array(indexField.nullable()).max(MAX_ITEM_COUNT).nullable().default(null),
        difficultyAnswer: indexField.nullable().default(null),
        assignmentId: idField.nullable().default(null),
        enteredInError: z.boolean().default(false),
    },
    parent: { field: 'patientId', table: 'patients' },
    references: [
        { field: 'measureId', table: 'measures' },
        { field: 'assignmentId', table: 'assignments' },
    ],
    tier: 'bulk',
    fieldGroups: [['score', 'answers']],
});

export const riskFlags = defineTable({
    fields: {
        patientId: idField,
        instrumentId: labelField.min(1),
        itemIndex: indexField,
        /** Null when the item was skipped. */
        answerIndex: indexField.nullable(),
        raisedAt: instantField,
        /** The id that the questionnaire's assessment has, or would have had if it had been finished. */
        attemptId: idField,
    },
    parent: { field: 'patientId', table: 'patients' },
    isAppendOnly: true,
});

export const riskFlagActions = defineTable({
    fields: {
        riskFlagId: idField,
        note: textField.trim().min(1),
        recordedAt: instantField,
    },
    parent: { field: 'riskFlagId', table: 'riskFlags' },
    isAppendOnly: true,
});
