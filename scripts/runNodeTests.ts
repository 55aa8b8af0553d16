// Runs the `*.test.ts` files of a directory under `node --test`, which on Node 20 discovers only JavaScript files.
// Usage: runNodeTests.ts DIRECTORY [node options]

import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { loadEnvFile } from '@/scripts/loadEnvFile';

/** Each server test file has its own connection pools, and PostgreSQL allows 100 connections by default. */
const MAX_CONCURRENCY = 3;

const [testDirectory, ...nodeOptions] = process.argv.slice(2);

const testFiles = readdirSync(testDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.test\.tsx?$/.test(file))
    .map((file) => path.join(testDirectory, file));

if (testFiles.length === 0) {
    throw new Error(`No *.test.ts file in ${testDirectory}`);
}

loadEnvFile();

// The default concurrency leaves one core unused.
const testOptions = [
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${Math.min(availableParallelism(), MAX_CONCURRENCY)}`,
];
const nodeArguments = ['--import', 'tsx', ...testOptions, ...nodeOptions, ...testFiles];
process.exitCode = spawnSync(process.execPath, nodeArguments, { stdio: 'inherit' }).status ?? 1;
