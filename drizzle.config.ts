// Tells drizzle-kit where the tables are described and where their migrations go.

import { defineConfig } from 'drizzle-kit';

export default defineConfig({
    dialect: 'postgresql',
    schema: './server/db/schema',
    out: './server/db/migrations',
});
