// Runs server/main.ts in a child process, as `npm start` does.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { generate } from 'selfsigned';

import { waitUntil } from '@/test/support/waitUntil';

export const INDEX_HTML = '<!doctype html><title>Kenwell</title>';

/** Writes a minimal browser app under `directory`, and returns valid settings for a server behind a proxy. */
export async function prepareEnvironment(directory: string) {
    const webDirectory = path.join(directory, 'web');
    await mkdir(webDirectory);
    await writeFile(path.join(webDirectory, 'index.html'), INDEX_HTML);
    return {
        DATABASE_URL: 'postgres://127.0.0.1/kenwell_test_missing',
        SMTP_URL: 'smtp://127.0.0.1:2525',
        MAIL_FROM: 'Kenwell <kenwell@clinic.example>',
        MEDIA_DIR: path.join(directory, 'media'),
        WEB_DIR: webDirectory,
        HOST: '127.0.0.1',
        PORT: '0',
        TRUST_PROXY: 'loopback',
    };
}

/** Writes a self-signed certificate for 127.0.0.1 under `directory`, and returns the settings that name it. */
export async function writeCertificate(directory: string) {
    const { cert, private: key } = await generate(undefined, {
        keyType: 'ec',
        algorithm: 'sha256',
        extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
    });
    const settings = { TLS_CERT_FILE: path.join(directory, 'cert.pem'), TLS_KEY_FILE: path.join(directory, 'key.pem') };
    await writeFile(settings.TLS_CERT_FILE, cert);
    await writeFile(settings.TLS_KEY_FILE, key);
    return settings;
}

export function spawnServer(
    environment: Record<string, string>,
    nodeArguments = ['--import', 'tsx', 'server/main.ts'],
) {
    const child = spawn(process.execPath, nodeArguments, {
        env: { ...process.env, LOG_LEVEL: 'debug', ...environment },
    });
    const closePromise = once(child, 'close');
    let output = '';
    child.stdout.on('data', (chunk) => (output += chunk));
    child.stderr.on('data', (chunk) => (output += chunk));

    async function waitForOutput(text: string) {
        await waitUntil(() => output.includes(text) || child.exitCode !== null);
        if (!output.includes(text)) {
            throw new Error(`The server exited before logging "${text}":\n${output}`);
        }
    }

    async function waitForPort() {
        await waitForOutput('server listening');
        return Number(/"port":(\d+)/.exec(output)?.[1]);
    }

    async function waitForExitCode(): Promise<number | null> {
        const [exitCode] = await closePromise;
        return exitCode;
    }

    return {
        pid: child.pid,
        getOutput: () => output,
        sendSignal: (signal: NodeJS.Signals) => void child.kill(signal),
        waitForOutput,
        waitForPort,
        waitForExitCode,
    };
}
