// What `npm run build` ships, and what `npm start` requires.

import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DEMO_LOGIN } from '@/dev/demo/demoAccount';
import { DEMO_PATIENTS } from '@/dev/demo/demoPatients';
import { LocalMailer } from '@/dev/localMailer';
import { MemoryApi } from '@/dev/memoryApi/memoryApi';
import { ClinicSeed } from '@/dev/seed/clinicSeed';
import { expect, test } from '@/e2e/support/fixtures';

/** Metro keeps the names of exports, so a bundled stand-in would be found under its name. */
const DEVELOPMENT_STRINGS = [
    DEMO_LOGIN.email,
    DEMO_PATIENTS[0].details.lastName,
    ClinicSeed.name,
    LocalMailer.name,
    MemoryApi.name,
];

function listScriptFiles(directory: string) {
    return readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .filter((file) => file.endsWith('.js'))
        .map((file) => path.join(directory, file));
}

for (const directory of ['dist/server', 'dist/web']) {
    test(`${directory} holds no stand-in and no test login`, () => {
        const code = listScriptFiles(directory)
            .map((file) => readFileSync(file, 'utf8'))
            .join('\n');

        expect(code.includes('/auth/signin')).toBe(true);
        expect(DEVELOPMENT_STRINGS.filter((text) => code.includes(text))).toEqual([]);
    });
}

test('the server bundle has no module from a tooling directory', () => {
    const { sources } = JSON.parse(readFileSync('dist/server/main.js.map', 'utf8'));

    expect(sources).toContain('../../server/main.ts');
    expect(sources.filter((source) => /^\.\.\/\.\.\/(bench|dev|e2e|scripts|test)\//.test(source))).toEqual([]);
});

test('npm start refuses to run with neither TLS nor a proxy', ({ server }) => {
    const { status, stderr } = spawnSync('npm', ['start'], {
        env: { ...process.env, ...server.environment, TRUST_PROXY: '', TLS_CERT_FILE: '', TLS_KEY_FILE: '' },
        encoding: 'utf8',
        timeout: 60_000,
    });

    expect(status).toBe(1);
    expect(stderr).toContain('TLS is required');
});
