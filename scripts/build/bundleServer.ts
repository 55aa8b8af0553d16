// Bundles the server's own modules into one file. Its packages are loaded from node_modules at run time.

import { build } from 'esbuild';

export async function bundleServer(outputDirectory: string): Promise<void> {
    await build({
        entryPoints: ['server/main.ts'],
        outdir: outputDirectory,
        bundle: true,
        packages: 'external',
        platform: 'node',
        target: 'node20',
        sourcemap: true,
        logLevel: 'info',
    });
}
