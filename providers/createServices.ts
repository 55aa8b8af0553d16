// Wires the HTTP client, the locks and the session to a platform.

import type { AxiosAdapter } from 'axios';

import type { IServices } from '@/hooks/useServices';
import { createHttpClient } from '@/services/api/httpClient';
import type { IPlatform } from '@/services/platform/types';
import { createClinicianData } from '@/services/session/clinicianData';
import type { IClinicianServices } from '@/services/session/clinicianServices';
import type { IClinicianContext } from '@/services/session/types';
import { createAccountActions } from '@/stores/accountActions';
import { LockStore } from '@/stores/lockStore';
import { SessionStore } from '@/stores/sessionStore';

interface IServicesOptions {
    platform: IPlatform;
    createClinicianServices: (context: IClinicianContext) => Promise<IClinicianServices>;
    /** Replaces the platform's HTTP transport. */
    httpAdapter?: AxiosAdapter;
}

export function createServices({ platform, createClinicianServices, httpAdapter }: IServicesOptions): IServices {
    const { apiBaseUrl, clock, network, appState, createId } = platform;
    const getToken = (): string | null => sessionStore.getToken();
    const refreshAccount = (): void => void account.syncAccount();

    const http = createHttpClient({
        baseUrl: apiBaseUrl,
        adapter: httpAdapter,
        getToken,
        onUnauthorized: (code) => void sessionStore.endSession(code),
    });
    const lockStore = new LockStore(platform.secureStorage, clock);
    const clinicianData = createClinicianData({ platform, createClinicianServices, http, getToken, refreshAccount });
    const sessionStore = new SessionStore({ platform, http, lockStore, clinicianData });
    const account = createAccountActions({ platform, http, sessionStore, lockStore });

    return { apiBaseUrl, clock, network, appState, createId, http, getToken, sessionStore, lockStore, account };
}
