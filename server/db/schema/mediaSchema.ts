// Uploaded files. Their bytes are in the media store.

import { bigint, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '@/server/db/columns';
import { ownerColumns } from '@/server/db/ownedTable';
import { createOwnerPolicy } from '@/server/db/policies';

export const media = pgTable(
    'media',
    {
        ...ownerColumns,
        id: uuid('id').notNull(),
        kind: text('kind', { enum: ['video', 'pdf'] }).notNull(),
        contentType: text('content_type').notNull(),
        sizeBytes: bigint('size_bytes', { mode: 'number' }).notNull(),
        createdAt: instant('created_at').notNull(),
        /** When a sweep first found that no record refers to the file. */
        unreferencedSince: instant('unreferenced_since'),
    },
    (table) => [primaryKey({ name: 'media_pk', columns: [table.ownerId, table.id] }), createOwnerPolicy()],
);
