// The sign-in endpoints. None uses the current session's token, so that their 401 never ends that session.

import type { AxiosInstance } from 'axios';

import type { ICodeRequest, ISignInRequest, ISignInResponse } from '@/domain/api/account';
import { formatBearerHeader } from '@/services/api/httpClient';

const WITHOUT_TOKEN = { headers: { Authorization: false } };

export async function requestSignInCode(http: AxiosInstance, request: ICodeRequest): Promise<void> {
    await http.post('/auth/code', request, WITHOUT_TOKEN);
}

export async function exchangeSignInCode(http: AxiosInstance, request: ISignInRequest): Promise<ISignInResponse> {
    const response = await http.post<ISignInResponse>('/auth/signin', request, WITHOUT_TOKEN);
    return response.data;
}

export async function revokeToken(http: AxiosInstance, token: string): Promise<void> {
    await http.post('/auth/signout', undefined, { headers: { Authorization: formatBearerHeader(token) } });
}
