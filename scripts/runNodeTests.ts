// Runs the `*.test.ts` files of a directory under `node --test`, which on Node 20 discovers only JavaScript files.
// Usage: runNodeTests.ts DIRECTORY [node options]

import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { loadEnvFile } from '@/scripts/loadEnvFile';

const [testDirectory, ...nodeOptions] = process.argv.slice(2);

const testFiles = readdirSync(testDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.test\.tsx?$/.test(file))
    .map((file) => path.join(testDirectory, file));

if (testFiles.length === 0) {
    throw new Error(`No *.test.ts file in ${testDirectory}`);
}

loadEnvFile();

const nodeArguments = ['--import', 'tsx', '--test', '--test-reporter', 'spec', ...nodeOptions, ...testFiles];
process.exitCode = spawnSync(process.execPath, nodeArguments, { stdio: 'inherit' }).status ?? 1;
