// Accounts, their sessions, and the sign-in codes and token hashes that belong to no account.

import { sql } from 'drizzle-orm';
import { bigint, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { TTableName } from '@/domain/tables';
import { instant } from '@/server/db/columns';
import { createAccountPolicy } from '@/server/db/policies';

export const clinicians = pgTable(
    'clinicians',
    {
        id: uuid('id').primaryKey().defaultRandom(),
        authUserId: text('auth_user_id').notNull().unique(),
        displayName: text('display_name').notNull().default(''),
        pinHash: text('pin_hash').notNull().default(''),
        createdAt: instant('created_at').notNull(),
        deletionRequestedAt: instant('deletion_requested_at'),
        /** The latest stamp issued to one of this clinician's records. */
        lastStamp: bigint('last_stamp', { mode: 'number' }).notNull().default(0),
        /** For each synced table, the `lastStamp` of the latest push that changed it. */
        tableStamps: jsonb('table_stamps').$type<Partial<Record<TTableName, number>>>().notNull().default({}),
    },
    (table) => [
        index('clinicians_deletion_index')
            .on(table.deletionRequestedAt)
            .where(sql`${table.deletionRequestedAt} is not null`),
        createAccountPolicy(table.id),
    ],
);

/** A revoked session keeps its row, so that its device can be told why it was signed out. */
export const sessions = pgTable(
    'sessions',
    {
        id: uuid('id').primaryKey().defaultRandom(),
        clinicianId: uuid('clinician_id')
            .notNull()
            .references(() => clinicians.id, { onDelete: 'cascade' }),
        tokenHash: text('token_hash').notNull().unique(),
        deviceName: text('device_name').notNull(),
        createdAt: instant('created_at').notNull(),
        lastUsedAt: instant('last_used_at').notNull(),
        revokedAt: instant('revoked_at'),
    },
    (table) => [index('sessions_clinician_id_index').on(table.clinicianId), createAccountPolicy(table.clinicianId)],
);

export const signInCodes = pgTable(
    'sign_in_codes',
    {
        id: uuid('id').primaryKey(),
        emailHash: text('email_hash').notNull(),
        codeHash: text('code_hash').notNull(),
        expiresAt: instant('expires_at').notNull(),
        attemptCount: integer('attempt_count').notNull().default(0),
    },
    (table) => [index('sign_in_codes_email_hash_index').on(table.emailHash)],
);

/** The token hashes of removed accounts, with no name, id or date. A device that presents one erases its queue. */
export const removedAccountTokens = pgTable('removed_account_tokens', {
    tokenHash: text('token_hash').primaryKey(),
});
