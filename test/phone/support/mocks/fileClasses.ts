// The `File` and `Directory` classes of expo-file-system, in memory.

export const contentsByUri = new Map<string, Uint8Array>();

export const Paths = { cache: { uri: 'file:///cache' } };

class FileSystemEntry {
    readonly uri: string;

    constructor(...segments: (string | { uri: string })[]) {
        this.uri = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');
    }

    get exists() {
        return this.listUris().length > 0;
    }

    create() {}

    delete() {
        this.listUris().forEach((uri) => contentsByUri.delete(uri));
    }

    private listUris() {
        return [...contentsByUri.keys()].filter((uri) => uri.startsWith(this.uri));
    }
}

export class Directory extends FileSystemEntry {}

export class File extends FileSystemEntry {
    static downloadFileAsync = jest.fn();

    get size() {
        return contentsByUri.get(this.uri)!.length;
    }

    async bytes() {
        return contentsByUri.get(this.uri)!;
    }

    write(text: string) {
        contentsByUri.set(this.uri, Buffer.from(text));
    }
}
