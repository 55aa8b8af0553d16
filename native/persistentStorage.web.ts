// Asks the browser not to evict this origin's storage, which holds the queued edits, when disk space runs low.

/** Resolves to whether the storage is persistent. */
export function requestPersistentStorage(): Promise<boolean> {
    return navigator.storage.persist();
}
