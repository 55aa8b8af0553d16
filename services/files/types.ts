// Files that cross the app's boundary: picked from the device, or handed to it. `native/` implements both directions.

export interface IPickedDocument {
    name: string;
    sizeBytes: number;
    /** As the system reports it, usually from the extension. Null when it reports none. */
    mimeType: string | null;
    /** On a phone, the `file:` URI of a private copy in the cache directory. In a browser, an object URL. */
    uri: string;
    /** The browser's disk-backed handle on the file. Null on a phone. */
    blob: Blob | null;
    /** Reads the whole file into memory. Check `sizeBytes` first. */
    readBytes(): Promise<Uint8Array>;
    /** Deletes the private copy, unless it has been moved, or revokes the object URL. */
    release(): void;
}

/** `denied` means that the system refused access to the picker or to the chosen file. */
export type TPickResult = { status: 'picked'; file: IPickedDocument } | { status: 'cancelled' } | { status: 'denied' };

export interface IFileDescription {
    /** Must not contain a path separator. */
    name: string;
    mimeType: string;
}

export interface IDownloadRequest {
    url: string;
    headers: Record<string, string>;
}

export interface IDownloadedFile {
    /** Opens the share sheet on a phone, or saves the file in a browser. */
    share(): Promise<void>;
}
