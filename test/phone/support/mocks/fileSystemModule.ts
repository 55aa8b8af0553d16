// An in-memory `expo-file-system/legacy`. It keeps each file's size, and each download waits for the test to end it.

interface IMockDownload {
    url: string;
    headers: Record<string, string>;
    reportProgress(totalBytesWritten: number, totalBytesExpectedToWrite: number): void;
    /** The native module writes the response's body to the file whatever its status. */
    finish(status?: number): void;
    fail(): void;
}

export const fileSizesByUri = new Map<string, number>();
export const startedDownloads: IMockDownload[] = [];

function createDownloadResumable(url: string, uri: string, { headers }, onProgress) {
    let resolveCancelled = () => {};
    return {
        cancelAsync: async () => resolveCancelled(),
        downloadAsync: () =>
            new Promise((resolve, reject) => {
                resolveCancelled = () => resolve(undefined);
                fileSizesByUri.set(uri, 0);
                startedDownloads.push({
                    url,
                    headers,
                    reportProgress(totalBytesWritten, totalBytesExpectedToWrite) {
                        fileSizesByUri.set(uri, totalBytesWritten);
                        onProgress({ totalBytesWritten, totalBytesExpectedToWrite });
                    },
                    finish: (status = 200) => resolve({ uri, status, headers: {}, mimeType: null }),
                    fail: () => reject(new Error('The network connection was lost.')),
                });
            }),
    };
}

export const fileSystemModule = {
    documentDirectory: 'file:///documents/',
    FileSystemSessionType: { BACKGROUND: 0, FOREGROUND: 1 },
    createDownloadResumable,
    getFreeDiskStorageAsync: async () => 2 ** 33,
    makeDirectoryAsync: async () => {},
    readDirectoryAsync: async (directoryUri: string) =>
        [...fileSizesByUri.keys()]
            .filter((uri) => uri.startsWith(directoryUri))
            .map((uri) => uri.slice(directoryUri.length)),
    getInfoAsync: async (uri: string) => ({ exists: fileSizesByUri.has(uri), size: fileSizesByUri.get(uri), uri }),
    deleteAsync: async (uri: string) => void fileSizesByUri.delete(uri),
    async moveAsync({ from, to }) {
        if (!fileSizesByUri.has(from)) {
            throw new Error(`File "${from}" does not exist.`);
        }
        fileSizesByUri.set(to, fileSizesByUri.get(from)!);
        fileSizesByUri.delete(from);
    },
};

export function resetFileSystem() {
    fileSizesByUri.clear();
    startedDownloads.length = 0;
}
