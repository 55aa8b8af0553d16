// Creates the development database on the PostgreSQL server that the settings name.

import { rm } from 'node:fs/promises';

import pg from 'pg';

import type { IDevSettings } from '@/dev/devSettings';
import { SetupError } from '@/dev/setupError';
import { buildConnectionConfig } from '@/server/db/connectionConfig';

const LOGIN_ADVICE = 'Set DATABASE_URL in .env to a login that can create databases (see .env.example).';

export function getDatabaseUrl(postgresUrl: string, databaseName: string): string {
    const url = new URL(postgresUrl);
    url.pathname = `/${databaseName}`;
    return url.href;
}

function describeFailure(error: Error, postgresUrl: string): string {
    const { host } = new URL(postgresUrl);
    // pg raises its own SASL error when the server asks for a password and the URL has none.
    const hasServerAnswered = error instanceof pg.DatabaseError || error.message.startsWith('SASL');
    if (hasServerAnswered) {
        return `PostgreSQL at ${host} refused the request (${error.message}). ${LOGIN_ADVICE}`;
    }
    const reason = (error as NodeJS.ErrnoException).code ?? error.message;
    return `PostgreSQL cannot be reached at ${host} (${reason}). Start it, or set DATABASE_URL in .env.`;
}

/** Returns the database's URL. */
export async function prepareDevDatabase(settings: IDevSettings): Promise<string> {
    const { postgresUrl, databaseName, mediaDirectory, shouldReset } = settings;
    const client = new pg.Client(buildConnectionConfig(getDatabaseUrl(postgresUrl, 'postgres')));
    try {
        await client.connect();
        if (shouldReset) {
            await client.query(`drop database if exists ${pg.escapeIdentifier(databaseName)}`);
            await rm(mediaDirectory, { recursive: true, force: true });
        }
        const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
        if (rowCount === 0) {
            await client.query(`create database ${pg.escapeIdentifier(databaseName)}`);
        }
    } catch (error) {
        throw new SetupError(describeFailure(error as Error, postgresUrl));
    } finally {
        await client.end();
    }
    return getDatabaseUrl(postgresUrl, databaseName);
}
