// Copies the files that pdf.js fetches at run time to public/, which Expo serves in development and includes in a build.

import { cp, rm } from 'node:fs/promises';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'public/pdfjs';
const ASSET_PATHS = ['legacy/build/pdf.worker.min.mjs', 'cmaps', 'iccs', 'standard_fonts', 'wasm'];

export async function copyPdfjsAssets(): Promise<void> {
    const packageDirectory = path.dirname(require.resolve('pdfjs-dist/package.json'));
    await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
    for (const assetPath of ASSET_PATHS) {
        const destination = path.join(OUTPUT_DIRECTORY, path.basename(assetPath));
        await cp(path.join(packageDirectory, assetPath), destination, { recursive: true });
    }
}
