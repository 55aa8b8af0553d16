// The endpoints of the signed-in clinician's account.

import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import type { IClinician, IDeviceSession } from '@/domain/api/account';
import { formatBearerHeader } from '@/services/api/httpClient';

export type TAccountChanges = Partial<Pick<IClinician, 'displayName' | 'pinHash'>>;

/** `token` replaces the current session's token for one request. */
function buildTokenConfig(token: string | undefined): AxiosRequestConfig {
    return token === undefined ? {} : { headers: { Authorization: formatBearerHeader(token) } };
}

export async function fetchAccount(http: AxiosInstance, token?: string): Promise<IClinician> {
    const response = await http.get<IClinician>('/account', buildTokenConfig(token));
    return response.data;
}

export async function patchAccount(http: AxiosInstance, changes: TAccountChanges, token?: string): Promise<IClinician> {
    const response = await http.patch<IClinician>('/account', changes, buildTokenConfig(token));
    return response.data;
}

export async function requestAccountDeletion(http: AxiosInstance): Promise<IClinician> {
    const response = await http.post<IClinician>('/account/deletion');
    return response.data;
}

export async function cancelAccountDeletion(http: AxiosInstance): Promise<IClinician> {
    const response = await http.delete<IClinician>('/account/deletion');
    return response.data;
}

export async function fetchDeviceSessions(http: AxiosInstance): Promise<IDeviceSession[]> {
    const response = await http.get<{ sessions: IDeviceSession[] }>('/account/sessions');
    return response.data.sessions;
}

export async function revokeDeviceSession(http: AxiosInstance, sessionId: string): Promise<void> {
    await http.delete(`/account/sessions/${sessionId}`);
}
