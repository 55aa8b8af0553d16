// Signs in and sets up an account through the HTTP API, without the screens.

import { randomUUID } from 'node:crypto';

import type { AxiosAdapter, AxiosInstance } from 'axios';

import { SIGN_IN_CODE_LENGTH, type IClinician, type ISignInResponse } from '@/domain/api/account';
import { hashPin } from '@/domain/pin';
import { patchAccount } from '@/services/api/accountApi';
import { exchangeSignInCode, requestSignInCode } from '@/services/api/authApi';
import { createHttpClient } from '@/services/api/httpClient';

const SIGN_IN_CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export interface IApiConnection {
    url: string;
    adapter?: AxiosAdapter;
    /** Returns the code in the latest mail to `email`. */
    getSignInCode(email: string): string;
}

interface IApiSession extends ISignInResponse {
    http: AxiosInstance;
}

export function findSignInCode(mailText: string): string | undefined {
    return SIGN_IN_CODE_PATTERN.exec(mailText)?.[0];
}

export async function openApiSession(api: IApiConnection, email: string): Promise<IApiSession> {
    let token: string | null = null;
    const http = createHttpClient({
        baseUrl: api.url,
        adapter: api.adapter,
        getToken: () => token,
        onUnauthorized: () => undefined,
    });
    await requestSignInCode(http, { email });
    const code = api.getSignInCode(email);
    const response = await exchangeSignInCode(http, { email, code, deviceName: 'API client' });
    token = response.token;
    return { ...response, http };
}

/** Sets what the first sign-in asks for, so that the next sign-in leads to Home. */
export async function setUpAccount(
    http: AxiosInstance,
    { displayName, pin }: { displayName: string; pin: string },
): Promise<IClinician> {
    return patchAccount(http, { displayName, pinHash: await hashPin(pin, randomUUID()) });
}
