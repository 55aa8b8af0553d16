// Reads and validates the environment variables of `npm start`. No message quotes a value, which may be a password.

import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createSecureContext } from 'node:tls';

import ipaddr from 'ipaddr.js';
import type { LevelWithSilent } from 'pino';
import { z } from 'zod';

import type { ISmtpConfig } from '@/server/mail/smtpMailer';
import type { IServerConfig } from '@/server/startServer';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;
const NAMED_PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

interface ISettings {
    config: IServerConfig;
    smtp: ISmtpConfig;
    logLevel: LevelWithSilent;
}

function splitList(text: string): string[] {
    return text.split(',').map((item) => item.trim().toLowerCase());
}

function isProxyAddress(text: string): boolean {
    return NAMED_PROXY_RANGES.includes(text) || ipaddr.isValid(text) || ipaddr.isValidCIDR(text);
}

/** `true` means one proxy. Express's own `true` would let a client choose its address with X-Forwarded-For. */
function parseTrustProxy(text: string): IServerConfig['trustProxy'] {
    if (text === 'false' || text === '0') {
        return undefined;
    }
    if (text === 'true') {
        return 1;
    }
    return /^\d+$/.test(text) ? Number(text) : splitList(text);
}

const requiredText = z.string('is required');

const environmentSchema = z.object({
    DATABASE_URL: requiredText.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
    SMTP_URL: requiredText.pipe(
        z.url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// URL' }),
    ),
    MAIL_FROM: requiredText.regex(/^[^\r\n]+@[^\r\n]+$/, 'must be an e-mail address'),
    MEDIA_DIR: requiredText,
    MEDIA_QUOTA_MB: z.coerce.number('must be a positive integer').int().positive().optional(),
    WEB_DIR: z
        .string()
        .default('dist/web')
        .refine(
            (directory) => existsSync(path.join(directory, 'index.html')),
            'must contain index.html, which "npm run build" writes to dist/web',
        ),
    HOST: z.string().optional(),
    PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65_535).default(8080),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUST_PROXY: z
        .string()
        .transform(parseTrustProxy)
        .refine(
            (proxies) => !Array.isArray(proxies) || proxies.every(isProxyAddress),
            'must be a number of proxies, or a comma-separated list of their addresses, CIDR ranges or "loopback"',
        )
        .optional(),
    SIGN_UP_DOMAINS: z
        .string()
        .transform(splitList)
        .refine(
            (domains) => domains.every((domain) => z.regexes.domain.test(domain)),
            'must be a comma-separated list of domains, such as clinic.example',
        )
        .optional(),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
});

function readTlsFiles(certFile: string | undefined, keyFile: string | undefined): IServerConfig['tls'] {
    if (certFile === undefined && keyFile === undefined) {
        return undefined;
    }
    if (certFile === undefined || keyFile === undefined) {
        throw new Error('TLS_CERT_FILE and TLS_KEY_FILE must be set together.');
    }
    try {
        const tls = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
        createSecureContext(tls);
        return tls;
    } catch (error) {
        throw new Error('TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its key.', { cause: error });
    }
}

/** Throws an error that names each invalid variable. An empty variable counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): ISettings {
    const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
    const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
    if (!result.success) {
        throw new Error(result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`).join('\n'));
    }
    const variables = result.data;

    const tls = readTlsFiles(variables.TLS_CERT_FILE, variables.TLS_KEY_FILE);
    if (tls === undefined && variables.TRUST_PROXY === undefined) {
        throw new Error('TLS is required. Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind a TLS proxy.');
    }

    return {
        config: {
            databaseUrl: variables.DATABASE_URL,
            mediaDirectory: path.resolve(variables.MEDIA_DIR),
            mediaQuotaMegabytes: variables.MEDIA_QUOTA_MB,
            webDirectory: path.resolve(variables.WEB_DIR),
            // Plain HTTP is reachable from other machines only if HOST says so.
            host: variables.HOST ?? (tls === undefined ? '127.0.0.1' : '0.0.0.0'),
            port: variables.PORT,
            tls,
            trustProxy: variables.TRUST_PROXY,
            signUpDomains: variables.SIGN_UP_DOMAINS,
        },
        smtp: { url: variables.SMTP_URL, from: variables.MAIL_FROM },
        logLevel: variables.LOG_LEVEL,
    };
}
