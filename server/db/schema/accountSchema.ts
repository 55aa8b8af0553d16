// The synced tables about the account itself.

import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { TFields } from '@/domain/tables';
import { instant } from '@/server/db/columns';
import { buildSyncedConstraints, syncedColumns } from '@/server/db/ownedTable';

export const clinicSettings = pgTable(
    'clinic_settings',
    {
        ...syncedColumns,
        crisisContact: text('crisis_contact').notNull(),
    },
    (table) => buildSyncedConstraints('clinic_settings', table),
);

export const conflicts = pgTable(
    'conflicts',
    {
        ...syncedColumns,
        table: text('table').notNull(),
        recordId: uuid('record_id').notNull(),
        fields: jsonb('fields').$type<TFields<'conflicts'>['fields']>().notNull(),
        editedAt: instant('edited_at').notNull(),
    },
    (table) => buildSyncedConstraints('conflicts', table),
);

export const patientErasures = pgTable(
    'patient_erasures',
    {
        ...syncedColumns,
        patientId: uuid('patient_id').notNull(),
    },
    (table) => buildSyncedConstraints('patient_erasures', table),
);
