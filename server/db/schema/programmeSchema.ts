// The synced tables of programmes and enrollments.

import { date, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { TFields } from '@/domain/tables';
import { instant } from '@/server/db/columns';
import { buildSyncedConstraints, syncedColumns } from '@/server/db/ownedTable';
import { disorders } from '@/server/db/schema/librarySchema';
import { patients } from '@/server/db/schema/patientSchema';

export const programmes = pgTable(
    'programmes',
    {
        ...syncedColumns,
        name: text('name').notNull(),
        disorderId: uuid('disorder_id'),
        items: jsonb('items').$type<TFields<'programmes'>['items']>().notNull(),
    },
    (table) => buildSyncedConstraints('programmes', table, [[table.disorderId, disorders]]),
);

export const enrollments = pgTable(
    'enrollments',
    {
        ...syncedColumns,
        patientId: uuid('patient_id').notNull(),
        programmeId: uuid('programme_id').notNull(),
        name: text('name').notNull(),
        startDate: date('start_date').notNull(),
        stoppedAt: instant('stopped_at'),
    },
    (table) =>
        buildSyncedConstraints('enrollments', table, [
            [table.patientId, patients],
            [table.programmeId, programmes],
        ]),
);
