// The app's one axios client: base URL, bearer header, timeout, typed errors and the report of a 401.

import { type AxiosAdapter, type AxiosError, type AxiosInstance, create as createAxios } from 'axios';

import type { TAuthErrorCode } from '@/domain/api/errors';
import { getAuthErrorCode, toApiError } from '@/services/api/apiError';

const REQUEST_TIMEOUT_MS = 15_000;

export interface IHttpClientOptions {
    baseUrl: string;
    /** Replaces the platform's transport. */
    adapter?: AxiosAdapter;
    getToken: () => string | null;
    /** Called when the server refuses the current token. A late 401 for an earlier token is not reported. */
    onUnauthorized: (code: TAuthErrorCode) => void;
}

export function formatBearerHeader(token: string): string {
    return `Bearer ${token}`;
}

/** A request that sets its own `Authorization` header keeps it, and `Authorization: false` sends none. */
export function createHttpClient({ baseUrl, adapter, getToken, onUnauthorized }: IHttpClientOptions): AxiosInstance {
    const http = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter });

    function hasCurrentToken(error: AxiosError): boolean {
        const token = getToken();
        return token !== null && error.config?.headers.Authorization === formatBearerHeader(token);
    }

    http.interceptors.request.use((config) => {
        const token = getToken();
        if (token !== null) {
            config.headers.Authorization ??= formatBearerHeader(token);
        }
        return config;
    });

    http.interceptors.response.use(undefined, (error: AxiosError) => {
        const apiError = toApiError(error);
        const authErrorCode = getAuthErrorCode(apiError);
        if (authErrorCode !== null && hasCurrentToken(error)) {
            onUnauthorized(authErrorCode);
        }
        throw apiError;
    });

    return http;
}
