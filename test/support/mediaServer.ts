// Helpers for tests of the media endpoints and the media directory.

import { readdirSync } from 'node:fs';
import http from 'node:http';

export function listStoredFileNames(mediaDirectory: string) {
    return readdirSync(mediaDirectory, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map(({ name }) => name);
}

/** Sends the start of an upload that declares `contentLength` bytes, and leaves the request open. */
export function startPartialUpload(serverUrl: string, token: string, firstBytes: Buffer, contentLength: number) {
    const request = http.request(`${serverUrl}/media`, {
        method: 'POST',
        agent: false,
        headers: {
            Authorization: `Bearer ${token}`,
            'Content-Type': 'multipart/form-data; boundary=test',
            'Content-Length': contentLength,
        },
    });
    /** Resolves to null if the connection ends without a response. */
    const status = new Promise((resolve) => {
        request.on('response', (response) => resolve(response.statusCode));
        request.on('error', () => resolve(null));
    });
    request.write('--test\r\nContent-Disposition: form-data; name="file"; filename="upload"\r\n\r\n');
    request.write(firstBytes);
    return { status, disconnect: () => request.destroy() };
}
