// `npm run build`: writes the server to dist/server and the browser app to dist/web.

import { rm } from 'node:fs/promises';

import { addServiceWorker } from '@/scripts/build/addServiceWorker';
import { bundleServer } from '@/scripts/build/bundleServer';
import { exportWebApp } from '@/scripts/build/exportWebApp';

async function buildRelease(): Promise<void> {
    await rm('dist', { recursive: true, force: true });
    await bundleServer('dist/server');
    await exportWebApp('dist/web');
    await addServiceWorker('dist/web');
}

buildRelease().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
});
