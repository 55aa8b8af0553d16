// Sync metadata: which edits were applied, and which stamps were issued.

import { bigint, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { ownerColumns } from '@/server/db/ownedTable';
import { createOwnerPolicy } from '@/server/db/policies';

export const appliedEdits = pgTable(
    'applied_edits',
    {
        ...ownerColumns,
        editId: text('edit_id').notNull(),
    },
    (table) => [primaryKey({ name: 'applied_edits_pk', columns: [table.ownerId, table.editId] }), createOwnerPolicy()],
);

export const stampRanges = pgTable(
    'stamp_ranges',
    {
        ...ownerColumns,
        firstStamp: bigint('first_stamp', { mode: 'number' }).notNull(),
        lastStamp: bigint('last_stamp', { mode: 'number' }).notNull(),
    },
    (table) => [
        primaryKey({ name: 'stamp_ranges_pk', columns: [table.ownerId, table.lastStamp] }),
        createOwnerPolicy(),
    ],
);
