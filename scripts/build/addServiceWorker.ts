// Generates the service worker that precaches the browser app, and names it in index.html.

import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { generateSW } from 'workbox-build';

import { API_PATH_PATTERN } from '@/domain/api/paths';
import { CONTENT_HASH_PATTERN } from '@/server/http/webApp';

const SERVICE_WORKER_FILE = 'sw.js';
const MAX_PRECACHED_FILE_BYTES = 16 * 1024 * 1024;

/** native/serviceWorker.ts registers the script that this tag names. */
async function addServiceWorkerTag(htmlFile: string): Promise<void> {
    const html = await readFile(htmlFile, 'utf8');
    const tag = `<meta name="service-worker" content="/${SERVICE_WORKER_FILE}" />`;
    await writeFile(htmlFile, html.replace('</head>', `${tag}</head>`));
}

export async function addServiceWorker(webDirectory: string): Promise<void> {
    await addServiceWorkerTag(path.join(webDirectory, 'index.html'));
    const { count, size, warnings } = await generateSW({
        swDest: path.join(webDirectory, SERVICE_WORKER_FILE),
        globDirectory: webDirectory,
        globPatterns: ['**/*'],
        // Replaces the default, which would omit the fonts and images that Metro writes to assets/node_modules.
        globIgnores: ['metadata.json', '**/LICENSE*'],
        maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
        dontCacheBustURLsMatching: CONTENT_HASH_PATTERN,
        navigateFallback: '/index.html',
        navigateFallbackDenylist: [API_PATH_PATTERN],
        // The first version controls the open page at once. A later one waits until the clinician accepts it.
        clientsClaim: true,
        skipWaiting: false,
        inlineWorkboxRuntime: true,
        mode: 'production',
        sourcemap: false,
    });
    if (warnings.length > 0) {
        throw new Error(`The precache manifest is incomplete: ${warnings.join(' ')}`);
    }
    console.log(`The service worker precaches ${count} files (${(size / 1024 / 1024).toFixed(1)} MB).`);
}
