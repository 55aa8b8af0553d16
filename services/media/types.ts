// The media service as hooks use it, and the file storage that `native/` provides to it.

import type { TMediaErrorCode } from '@/domain/api/media';
import type { TMediaFileKind } from '@/domain/media/mediaFile';
import type { IMediaSource } from '@/domain/media/references';
import type { IPickedDocument } from '@/services/files/types';
import type { TUnsubscribe } from '@/services/platform/types';
import type { IClinicianService } from '@/services/session/types';

export interface ITransferOptions {
    signal: AbortSignal;
    onProgress: (loadedBytes: number, totalBytes: number | null) => void;
}

export interface IStoredFile {
    name: string;
    sizeBytes: number;
}

export interface IOpenedMedia {
    /** A URI that the platform's video player or PDF renderer can load without credentials. */
    uri: string;
    release?: () => void;
}

/** One clinician's private files. A file is either listed complete or not listed at all. */
export interface IMediaFileStore {
    /** False in a browser, where the same-origin policy forbids it. */
    canDownloadFromOtherHosts: boolean;
    /** Also deletes what an interrupted download left behind, so call it only while no download runs. */
    loadFiles(): Promise<IStoredFile[]>;
    importFile(name: string, file: IPickedDocument): Promise<void>;
    /** Resolves to the file's size. Rejects with ApiError if the request fails, and with another error if storage does. */
    downloadFile(name: string, mediaUrl: string, options: ITransferOptions): Promise<number>;
    openFile(name: string): Promise<IOpenedMedia>;
    /** Returns the value that the platform's FormData sends as this file. */
    getFormDataValue(name: string): Promise<Blob>;
    removeFiles(names: string[]): Promise<void>;
}

export type TUploadErrorCode = TMediaErrorCode | 'upload_refused';

export interface IUpload {
    mediaUrl: string;
    /** A `waiting` upload is retried automatically; a `paused` or `refused` one only by `retryUpload`. */
    status: 'waiting' | 'uploading' | 'paused' | 'refused';
    progressPct: number;
    errorCode: TUploadErrorCode | null;
}

export interface IMediaService extends IClinicianService {
    /** Copies `file` into the app's storage and queues its upload. Resolves to its `mediaUrl` once both are durable. */
    addFile(file: IPickedDocument, kind: TMediaFileKind): Promise<string>;
    /** Removes the local file and its upload, unless a saved record refers to it. */
    discardFile(mediaUrl: string): Promise<void>;
    /** Returns null once the server has the file. The object is replaced whenever it changes. */
    getUpload(mediaUrl: string): IUpload | null;
    /** Lists the uploads that a saved record refers to. */
    listWaitingUploads(): IUpload[];
    pauseUpload(mediaUrl: string): void;
    retryUpload(mediaUrl: string): void;

    isStored(mediaUrl: string): boolean;
    canStore(mediaUrl: string): boolean;
    /** Does nothing if the file is stored. Rejects with MediaUnavailableError. */
    downloadMedia(source: IMediaSource): Promise<void>;
    /** Returns null unless a download of known size is running. */
    getDownloadPct(mediaUrl: string): number | null;
    cancelDownload(mediaUrl: string): void;
    /** Downloads the file if needed. A video on another host that cannot be stored resolves to its own URL. */
    openMedia(source: IMediaSource): Promise<IOpenedMedia>;

    getStoredBytes(): number;
    /** The part of `getStoredBytes` that `removeDownloads` frees. */
    getDownloadedBytes(): number;
    /** Removes the local copy of `mediaUrl`, unless it has yet to be uploaded. */
    removeDownload(mediaUrl: string): Promise<void>;
    /** Removes every local file but those that have yet to be uploaded. */
    removeDownloads(): Promise<void>;
    subscribe: (listener: () => void) => TUnsubscribe;
}
