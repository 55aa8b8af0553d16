// State that server instances share and that holds no clinical data.

import { bigint, bigserial, customType, integer, pgTable, timestamp, uuid, varchar } from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** The layout that rate-limiter-flexible requires. */
export const rateLimits = pgTable('rate_limits', {
    key: varchar('key', { length: 255 }).primaryKey(),
    points: integer('points').notNull().default(0),
    expire: bigint('expire', { mode: 'number' }),
});

/** The layout that @socket.io/postgres-adapter requires. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
    id: bigserial('id', { mode: 'number' }).primaryKey(),
    createdAt: timestamp('created_at', { withTimezone: true }).defaultNow(),
    payload: bytea('payload'),
});

/** Removed accounts whose media directory may still exist. The row lets the removal resume after a crash. */
export const pendingMediaRemovals = pgTable('pending_media_removals', {
    removedAccountId: uuid('removed_account_id').primaryKey(),
});
