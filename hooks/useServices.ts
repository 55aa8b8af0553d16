// The context through which hooks reach the services that exist whether or not anyone is signed in.

import type { AxiosInstance } from 'axios';
import { createContext, use } from 'react';

import type { IPlatform } from '@/services/platform/types';
import type { IAccountActions } from '@/stores/accountActions';
import type { LockStore } from '@/stores/lockStore';
import type { SessionStore } from '@/stores/sessionStore';

export interface IServices extends Pick<IPlatform, 'apiBaseUrl' | 'clock' | 'network' | 'appState' | 'createId'> {
    http: AxiosInstance;
    /** For the few requests that cannot go through `http`, such as a native download. */
    getToken: () => string | null;
    sessionStore: SessionStore;
    lockStore: LockStore;
    account: IAccountActions;
}

export const ServicesContext = createContext<IServices | null>(null);

export function useServices(): IServices {
    const services = use(ServicesContext);
    if (services === null) {
        throw new Error('useServices must be called inside RootProviders.');
    }
    return services;
}
