// The row-level security policies. Both compare a row with the owner that `withOwner` sets for its transaction.

import { sql } from 'drizzle-orm';
import { pgPolicy, type PgColumn, type PgPolicy } from 'drizzle-orm/pg-core';

export const OWNER_SETTING = 'kenwell.owner_id';

/** Null outside `withOwner`. The subquery makes PostgreSQL evaluate the setting once for each statement. */
const currentOwnerId = sql.raw(`(select nullif(current_setting('${OWNER_SETTING}', true), '')::uuid)`);

/** For a table with an `owner_id` column. Outside `withOwner` the table has no visible rows. */
export function createOwnerPolicy(): PgPolicy {
    return pgPolicy('owner_only', { using: sql`owner_id = ${currentOwnerId}` });
}

/** For a table that sign-in reads before the owner is known. It is restricted only inside `withOwner`. */
export function createAccountPolicy(clinicianId: PgColumn): PgPolicy {
    return pgPolicy('owner_only_when_set', {
        using: sql`${currentOwnerId} is null or ${clinicianId} = ${currentOwnerId}`,
    });
}
