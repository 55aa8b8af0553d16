// A phone never evicts an app's own storage, so there is nothing to ask for.

export function requestPersistentStorage(): Promise<boolean> {
    return Promise.resolve(true);
}
