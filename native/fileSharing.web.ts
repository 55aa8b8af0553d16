// Hands a file to the browser as a download.

import type { IDownloadRequest, IFileDescription } from '@/services/files/types';

const objectUrls = new Set<string>();

function saveBlob(blob: Blob, name: string): void {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = name;
    objectUrls.add(link.href);
    link.click();
}

export function shareText(text: string, { name, mimeType }: IFileDescription): Promise<void> {
    saveBlob(new Blob([text], { type: mimeType }), name);
    return Promise.resolve();
}

/** A link cannot carry `headers`, so the response is fetched into a Blob, which the browser pages to disk. */
export async function shareDownload({ url, headers }: IDownloadRequest, { name }: IFileDescription): Promise<void> {
    const response = await fetch(url, { headers, cache: 'no-store' });
    if (!response.ok) {
        throw new Error(`GET ${url} returned status ${response.status}.`);
    }
    saveBlob(await response.blob(), name);
}

/** Releases the downloaded Blobs. A browser does not report when it has finished saving one. */
export function removeSharedFiles(): void {
    objectUrls.forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
    objectUrls.clear();
}
