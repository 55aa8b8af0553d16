// Turns DATABASE_URL into connection settings that require TLS to any other machine.

import { userInfo } from 'node:os';

import type pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';

import { isLoopbackHost } from '@/domain/loopback';

const CONNECTION_TIMEOUT_MS = 10_000;

export function buildConnectionConfig(databaseUrl: string): pg.ClientConfig {
    const config = parseIntoClientConfig(databaseUrl);
    const host = config.host || 'localhost';
    const isLocal = host.startsWith('/') || isLoopbackHost(host);
    if (!isLocal && config.ssl === false) {
        throw new Error('DATABASE_URL turns TLS off for a host other than loopback. Use sslmode=verify-full.');
    }
    return {
        ...config,
        host,
        // The same default as psql.
        user: config.user || process.env.PGUSER || userInfo().username,
        ssl: config.ssl ?? !isLocal,
        application_name: 'kenwell',
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        keepAlive: true,
    };
}
