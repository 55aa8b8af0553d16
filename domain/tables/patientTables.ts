// The patient's clinical record.

import { z } from 'zod';

import { MAX_APPOINTMENT_MINUTES, MIN_APPOINTMENT_MINUTES } from '@/domain/limits';
import { defineTable, type IValidationContext } from '@/domain/tables/defineTable';
import {
    calendarDateField,
    idField,
    instantField,
    labelField,
    languageField,
    lineField,
    personNameField,
    textField,
} from '@/domain/validation/fields';
import { reportIssue, type IFieldIssue } from '@/domain/validation/issues';

export const SEXES = ['female', 'male', 'other', 'unstated'] as const;
export const TEXT_SIZES = ['standard', 'large', 'largest'] as const;
export const PATIENT_DISORDER_STATUSES = ['active', 'resolved'] as const;
export const APPOINTMENT_STATUSES = ['scheduled', 'done', 'missed', 'cancelled'] as const;
export const HISTORY_KINDS = [
    'disorder_assigned',
    'activity_completed',
    'plan_updated',
    'appointment',
    'assessment',
] as const;

export function findBirthDateIssue({ dob }: { dob: string }, { today }: IValidationContext): IFieldIssue | null {
    return dob > today ? { field: 'dob', reason: 'date_in_future' } : null;
}

/** For a form, where the error must show even while other fields are still invalid. */
export function createBirthDateField(context: IValidationContext): typeof calendarDateField {
    return calendarDateField.refine((dob) => !findBirthDateIssue({ dob }, context), reportIssue('date_in_future'));
}

export const patients = defineTable({
    fields: {
        firstName: personNameField,
        lastName: personNameField,
        dob: calendarDateField,
        sex: z.enum(SEXES).default('unstated'),
        phone: labelField.nullable().default(null),
        notes: textField.default(''),
        allergies: textField.default(''),
        conditions: textField.default(''),
        medications: textField.default(''),
        preferredLanguage: languageField,
        textSize: z.enum(TEXT_SIZES).default('standard'),
        /** Patient mode shows no points or streaks. */
        isCalmMode: z.boolean().default(false),
        /** Identifies the file row that this patient was imported from, so that the same file adds no one twice. */
        importKey: idField.nullable().default(null),
    },
    conflictFreeFields: ['importKey'],
    findIssue: findBirthDateIssue,
});

export const patientDisorders = defineTable({
    fields: {
        patientId: idField,
        disorderId: idField,
        assignedAt: instantField,
        status: z.enum(PATIENT_DISORDER_STATUSES).default('active'),
    },
    parent: { field: 'patientId', table: 'patients' },
    references: [{ field: 'disorderId', table: 'disorders' }],
    conflictFreeFields: ['assignedAt'],
    immutableFields: ['disorderId'],
});

export const treatmentPlans = defineTable({
    fields: {
        patientId: idField,
        goals: textField.default(''),
        interventions: textField.default(''),
        reviewDate: calendarDateField.nullable().default(null),
    },
    parent: { field: 'patientId', table: 'patients' },
});

export const appointments = defineTable({
    fields: {
        patientId: idField,
        startsAt: instantField,
        durationMin: z.int().min(MIN_APPOINTMENT_MINUTES).max(MAX_APPOINTMENT_MINUTES),
        purpose: lineField.default(''),
        status: z.enum(APPOINTMENT_STATUSES).default('scheduled'),
        /** Shared by the appointments that were booked as one repeating series. */
        seriesId: idField.nullable().default(null),
    },
    parent: { field: 'patientId', table: 'patients' },
});

export const historyEvents = defineTable({
    fields: {
        patientId: idField,
        at: instantField,
        kind: z.enum(HISTORY_KINDS),
        summary: textField,
        /** The structured form of `summary`, from which the app writes it in the clinician's language. */
        detail: z
            .object({
                action: labelField,
                title: lineField.optional(),
                scorePct: z.number().optional(),
                score: z.number().optional(),
                startsAt: instantField.optional(),
            })
            .nullable()
            .default(null),
        /** The record that the event reports, so that removing a mistaken record can mark its events. */
        sourceId: idField.nullable().default(null),
        enteredInError: z.boolean().default(false),
    },
    parent: { field: 'patientId', table: 'patients' },
    tier: 'bulk',
    isAppendOnly: true,
});
