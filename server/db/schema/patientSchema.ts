// The synced tables of the patient's clinical record.

import { boolean, date, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { LANGUAGES } from '@/domain/languages';
import type { TFields } from '@/domain/tables';
import {
    APPOINTMENT_STATUSES,
    HISTORY_KINDS,
    PATIENT_DISORDER_STATUSES,
    SEXES,
    TEXT_SIZES,
} from '@/domain/tables/patientTables';
import { instant } from '@/server/db/columns';
import { buildSyncedConstraints, syncedColumns } from '@/server/db/ownedTable';
import { disorders } from '@/server/db/schema/librarySchema';

export const patients = pgTable(
    'patients',
    {
        ...syncedColumns,
        firstName: text('first_name').notNull(),
        lastName: text('last_name').notNull(),
        dob: date('dob').notNull(),
        sex: text('sex', { enum: SEXES }).notNull(),
        phone: text('phone'),
        notes: text('notes').notNull(),
        allergies: text('allergies').notNull(),
        conditions: text('conditions').notNull(),
        medications: text('medications').notNull(),
        preferredLanguage: text('preferred_language', { enum: LANGUAGES }).notNull(),
        textSize: text('text_size', { enum: TEXT_SIZES }).notNull(),
        isCalmMode: boolean('is_calm_mode').notNull(),
        importKey: uuid('import_key'),
    },
    (table) => buildSyncedConstraints('patients', table),
);

export const patientDisorders = pgTable(
    'patient_disorders',
    {
        ...syncedColumns,
        patientId: uuid('patient_id').notNull(),
        disorderId: uuid('disorder_id').notNull(),
        assignedAt: instant('assigned_at').notNull(),
        status: text('status', { enum: PATIENT_DISORDER_STATUSES }).notNull(),
    },
    (table) =>
        buildSyncedConstraints('patient_disorders', table, [
            [table.patientId, patients],
            [table.disorderId, disorders],
        ]),
);

export const treatmentPlans = pgTable(
    'treatment_plans',
    {
        ...syncedColumns,
        patientId: uuid('patient_id').notNull(),
        goals: text('goals').notNull(),
        interventions: text('interventions').notNull(),
        reviewDate: date('review_date'),
    },
    (table) => buildSyncedConstraints('treatment_plans', table, [[table.patientId, patients]]),
);

export const appointments = pgTable(
    'appointments',
    {
        ...syncedColumns,
        patientId: uuid('patient_id').notNull(),
        startsAt: instant('starts_at').notNull(),
        durationMin: integer('duration_min').notNull(),
        purpose: text('purpose').notNull(),
        status: text('status', { enum: APPOINTMENT_STATUSES }).notNull(),
        seriesId: uuid('series_id'),
    },
    (table) => buildSyncedConstraints('appointments', table, [[table.patientId, patients]]),
);

export const historyEvents = pgTable(
    'history_events',
    {
        ...syncedColumns,
        patientId: uuid('patient_id').notNull(),
        at: instant('at').notNull(),
        kind: text('kind', { enum: HISTORY_KINDS }).notNull(),
        summary: text('summary').notNull(),
        detail: jsonb('detail').$type<TFields<'historyEvents'>['detail']>(),
        sourceId: uuid('source_id'),
        enteredInError: boolean('entered_in_error').notNull(),
    },
    (table) => buildSyncedConstraints('history_events', table, [[table.patientId, patients]]),
);
