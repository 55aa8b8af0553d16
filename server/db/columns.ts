// Column types that read back in the shapes that the domain uses.

import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that reads as an ISO 8601 string in UTC with milliseconds. */
export const instant = customType<{ data: string; driverData: string }>({
    dataType: () => 'timestamp (3) with time zone',
    fromDriver: (value) => new Date(value).toISOString(),
});
