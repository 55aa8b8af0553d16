// Hands a file to the browser as a download.

import type { IDownloadedFile, IDownloadRequest, IFileDescription } from '@/services/files/types';

const objectUrls = new Set<string>();

function saveBlob(blob: Blob, name: string): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = name;
    objectUrls.add(link.href);
    link.click();
    return Promise.resolve();
}

export function shareText(text: string, { name, mimeType }: IFileDescription): Promise<void> {
    return saveBlob(new Blob([text], { type: mimeType }), name);
}

/** A link cannot carry `headers`, so the response is fetched into a Blob, which the browser pages to disk. */
export async function downloadForSharing(
    { url, headers }: IDownloadRequest,
    { name }: IFileDescription,
): Promise<IDownloadedFile> {
    const response = await fetch(url, { headers, cache: 'no-store' });
    if (!response.ok) {
        throw new Error(`GET ${url} returned status ${response.status}.`);
    }
    const blob = await response.blob();
    return { share: () => saveBlob(blob, name) };
}

/** Releases the downloaded Blobs. A browser does not report when it has finished saving one. */
export function removeSharedFiles(): void {
    objectUrls.forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
    objectUrls.clear();
}
