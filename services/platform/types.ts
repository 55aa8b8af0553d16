// The device capabilities that the services depend on. `native/` implements them.

export interface IKeyValueStorage<TValue> {
    /** Returns the values in the order of `keys`, with null for a missing key. */
    getMany(keys: string[]): Promise<(TValue | null)[]>;
    /** Returns every entry whose key starts with `prefix`. */
    getByPrefix(prefix: string): Promise<[string, TValue][]>;
    listKeys(prefix: string): Promise<string[]>;
    /** Resolves once the values are durable. Each entry is written atomically, but the batch is not. */
    setMany(entries: [string, TValue][]): Promise<void>;
    removeMany(keys: string[]): Promise<void>;
}

/** AES-GCM under one clinician's key. */
export interface ICipher {
    encrypt(text: string): Promise<Uint8Array>;
    /** Rejects when `ciphertext` is corrupt or was encrypted under another key. */
    decrypt(ciphertext: Uint8Array): Promise<string>;
}

export interface ISecureStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

export interface IClock {
    getNow(): Date;
    /** Milliseconds since an arbitrary origin, unaffected by changes to the device's date and time. */
    getMonotonicMs(): number;
}

export type TUnsubscribe = () => void;

export interface INetworkMonitor {
    isOnline(): boolean;
    subscribe(listener: (isOnline: boolean) => void): TUnsubscribe;
}

export interface IAppStateMonitor {
    subscribe(listener: (isForeground: boolean) => void): TUnsubscribe;
}

export interface ICipherKeyStore {
    /** Generates the key of `keyId` on first use. */
    openCipher(keyId: string): Promise<ICipher>;
    removeKey(keyId: string): Promise<void>;
}

/** Lets one instance of the app at a time use the device's storage. */
export interface IInstanceLock {
    /** Resolves to false when another instance holds the lock. `onLost` runs when another instance takes it. */
    tryAcquire(onLost: () => Promise<void>): Promise<boolean>;
    /** Acquires the lock, even if another instance holds it. */
    takeOver(onLost: () => Promise<void>): Promise<void>;
}

export interface IPlatform {
    apiBaseUrl: string;
    /** Identifies this device in the list of signed-in devices. */
    deviceName: string;
    storage: IKeyValueStorage<Uint8Array>;
    secureStorage: ISecureStorage;
    cipherKeys: ICipherKeyStore;
    clock: IClock;
    network: INetworkMonitor;
    appState: IAppStateMonitor;
    instanceLock: IInstanceLock;
    createId: () => string;
}
