// What a service that works on one clinician's data is given, and the lifecycle that it implements.

import type { AxiosInstance } from 'axios';

import type { ICipher, IKeyValueStorage, IPlatform } from '@/services/platform/types';

/** `synced` removes what the server also has, and keeps queued edits and their files. `all` keeps nothing. */
export type TRemovalScope = 'synced' | 'all';

export interface IClinicianService {
    /** No screen renders until this resolves, so it must not wait for the network. */
    start(): Promise<void> | void;
    /** Resolves once the service will send no further request and write nothing more. */
    stop(): Promise<void> | void;
    /** Called after `stop`, on a new instance that was never started. */
    removeLocalData?(scope: TRemovalScope): Promise<void> | void;
}

export interface IClinicianContext extends Pick<
    IPlatform,
    'apiBaseUrl' | 'clock' | 'network' | 'appState' | 'createId'
> {
    clinicianId: string;
    /** Reaches this clinician's keys only. Values are stored as given, so encrypt them with `cipher` first. */
    storage: IKeyValueStorage<Uint8Array>;
    cipher: ICipher;
    http: AxiosInstance;
    getToken: () => string | null;
    /** Fetches the account again. If the server has ended the session, the 401 of that request ends it here too. */
    refreshAccount: () => void;
}
