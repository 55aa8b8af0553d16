// The columns and constraints that all owned tables, and all synced tables, have in common.

import {
    bigint,
    boolean,
    foreignKey,
    index,
    integer,
    jsonb,
    primaryKey,
    uuid,
    type PgColumn,
    type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';

import { instant } from '@/server/db/columns';
import { createOwnerPolicy } from '@/server/db/policies';
import { clinicians } from '@/server/db/schema/authSchema';

interface IKeyColumns {
    ownerId: PgColumn;
    id: PgColumn;
}

interface ISyncedColumns extends IKeyColumns {
    rootId: PgColumn;
    stamp: PgColumn;
}

type TReference = [column: PgColumn, target: IKeyColumns];

/** The cascade is what removes an owned row when its account is removed. */
export const ownerColumns = {
    ownerId: uuid('owner_id')
        .notNull()
        .references(() => clinicians.id, { onDelete: 'cascade' }),
};

export const syncedColumns = {
    ...ownerColumns,
    id: uuid('id').notNull(),
    rootId: uuid('root_id').notNull(),
    stamp: bigint('stamp', { mode: 'number' }).notNull(),
    updatedAt: instant('updated_at').notNull(),
    deleted: boolean('deleted').notNull(),
    /** The edits that wrote the current values. */
    fieldVersions: jsonb('field_versions').$type<unknown[]>().notNull(),
    /** The size of the record as JSON, which bounds a page of a pull. */
    byteCount: integer('byte_count').notNull(),
};

/**
 * Builds the key, indexes, foreign keys and policy of a synced table. Foreign keys ignore row-level security, so each
 * includes `owner_id`. Each also has an index, without which removing an account takes quadratic time.
 */
export function buildSyncedConstraints(
    tableName: string,
    table: ISyncedColumns,
    references: TReference[] = [],
): PgTableExtraConfigValue[] {
    return [
        primaryKey({ name: `${tableName}_pk`, columns: [table.ownerId, table.id] }),
        index(`${tableName}_stamp_index`).on(table.ownerId, table.stamp),
        index(`${tableName}_root_id_index`).on(table.ownerId, table.rootId),
        ...references.flatMap(([column, target]) => [
            foreignKey({
                name: `${tableName}_${column.name}_fk`,
                columns: [table.ownerId, column],
                foreignColumns: [target.ownerId, target.id],
            }),
            index(`${tableName}_${column.name}_index`).on(table.ownerId, column),
        ]),
        createOwnerPolicy(),
    ];
}
