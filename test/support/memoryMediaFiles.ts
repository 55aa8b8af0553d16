// An in-memory IMediaFileStore whose writes can be made to fail, and a picked file to put in it.

import type { AxiosInstance } from 'axios';

import type { IPickedDocument } from '@/services/files/types';
import type { IMediaFileStore } from '@/services/media/types';

export function createPickedDocument(content: Buffer): IPickedDocument {
    return {
        name: 'leaflet.pdf',
        sizeBytes: content.length,
        mimeType: 'application/pdf',
        uri: 'file:///cache/leaflet.pdf',
        blob: null,
        readBytes: async () => content,
        release() {},
    };
}

export class MemoryMediaFiles implements IMediaFileStore {
    readonly canDownloadFromOtherHosts = false;
    readonly contents = new Map<string, Uint8Array>();
    isFull = false;

    constructor(private readonly http: AxiosInstance) {}

    async loadFiles() {
        return [...this.contents].map(([name, content]) => ({ name, sizeBytes: content.length }));
    }

    async importFile(name, file) {
        this.writeFile(name, await file.readBytes());
    }

    async downloadFile(name, mediaUrl, { signal, onProgress }) {
        const { data } = await this.http.get(mediaUrl, { signal, responseType: 'arraybuffer' });
        onProgress(data.length, data.length);
        this.writeFile(name, data);
        return data.length;
    }

    async openFile(name) {
        return { uri: `memory:${name}` };
    }

    async getFormDataValue(name) {
        return new Blob([this.contents.get(name)]);
    }

    async removeFiles(names) {
        names.forEach((name) => this.contents.delete(name));
    }

    private writeFile(name, content) {
        if (this.isFull) {
            throw new Error('The storage is full.');
        }
        this.contents.set(name, content);
    }
}
