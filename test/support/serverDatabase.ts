// Creates a migrated PostgreSQL database for one test file, by copying a template.

import { randomBytes } from 'node:crypto';

import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';

import { getDatabaseUrl } from '@/dev/devDatabase';
import { buildConnectionConfig } from '@/server/db/connectionConfig';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '@/server/db/migrate';
import { hashText } from '@/server/hash';

const ADMIN_DATABASE_URL = process.env.DATABASE_URL || 'postgres://127.0.0.1:5432/postgres';

export interface ITestDatabase {
    name: string;
    url: string;
    /** Runs SQL as the login in DATABASE_URL, outside the server, and returns the rows. */
    query(text: string, values?: unknown[]): Promise<any[]>;
    drop(): Promise<void>;
}

async function withClient<TResult>(databaseName: string, callback: (client: pg.Client) => Promise<TResult>) {
    const client = new pg.Client(buildConnectionConfig(getDatabaseUrl(ADMIN_DATABASE_URL, databaseName)));
    await client.connect();
    try {
        return await callback(client);
    } finally {
        await client.end();
    }
}

async function runQuery(databaseName: string, text: string, values?: unknown[]) {
    const { rows } = await withClient(databaseName, (client) => client.query(text, values));
    return rows;
}

/** Runs a statement that concerns the whole cluster, such as CREATE ROLE. */
export function runAdminQuery(text: string, values?: unknown[]) {
    return runQuery('postgres', text, values);
}

export function createUniqueName() {
    return `kenwell_test_${randomBytes(6).toString('hex')}`;
}

/** `clauses` follows the name in CREATE DATABASE. */
export async function createEmptyDatabase(clauses = ''): Promise<ITestDatabase> {
    const name = createUniqueName();
    await runAdminQuery(`create database ${name} ${clauses}`);
    return {
        name,
        url: getDatabaseUrl(ADMIN_DATABASE_URL, name),
        query: (text, values) => runQuery(name, text, values),
        drop: async () => void (await runAdminQuery(`drop database if exists ${name} with (force)`)),
    };
}

/** Returns the name of the template for the current migrations. The first test process to need it creates it. */
function ensureTemplate() {
    const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
    const templateName = `kenwell_template_${hashText(JSON.stringify(migrations)).slice(0, 12)}`;

    return withClient('postgres', async (client) => {
        await client.query('select pg_advisory_lock(hashtext($1))', [templateName]);
        const { rowCount } = await client.query('select from pg_database where datname = $1', [templateName]);
        if (rowCount === 0) {
            // Renamed only when complete, so that an interrupted run leaves no partial template.
            const database = await createEmptyDatabase();
            await migrateDatabase(buildConnectionConfig(database.url));
            await client.query(`alter database ${database.name} rename to ${templateName}`);
        }
        return templateName;
    });
}

export async function createTestDatabase() {
    return createEmptyDatabase(`template ${await ensureTemplate()}`);
}
