// Programmes, and the enrollment that groups the assignments made from one.

import { z } from 'zod';

import { MAX_ITEM_COUNT, MAX_OCCURRENCE_COUNT } from '@/domain/limits';
import { defineTable } from '@/domain/tables/defineTable';
import { calendarDateField, idField, instantField, nameField } from '@/domain/validation/fields';

const MAX_DAY_OFFSET = 365;

export const programmeItemSchema = z.object({
    resourceId: idField,
    dueAfterDays: z.int().min(0).max(MAX_DAY_OFFSET),
    repeatEveryDays: z.int().min(1).max(MAX_DAY_OFFSET).nullable().default(null),
    occurrenceCount: z.int().min(1).max(MAX_OCCURRENCE_COUNT).default(1),
});

export const programmes = defineTable({
    fields: {
        name: nameField,
        disorderId: idField.nullable().default(null),
        items: z.array(programmeItemSchema).min(1).max(MAX_ITEM_COUNT),
    },
    references: [{ field: 'disorderId', table: 'disorders' }],
});

export const enrollments = defineTable({
    fields: {
        patientId: idField,
        programmeId: idField,
        name: nameField,
        startDate: calendarDateField,
        stoppedAt: instantField.nullable().default(null),
    },
    parent: { field: 'patientId', table: 'patients' },
    references: [{ field: 'programmeId', table: 'programmes' }],
    conflictFreeFields: ['stoppedAt'],
    immutableFields: ['programmeId'],
});
