// The app's one axios client: base URL, bearer header, timeout, typed errors and the report of a 401.

import {
    type AxiosAdapter,
    type AxiosError,
    type AxiosInstance,
    type AxiosResponse,
    create as createAxios,
    type InternalAxiosRequestConfig,
} from 'axios';

import type { TAuthErrorCode } from '@/domain/api/errors';
import { ApiError, getAuthErrorCode, toApiError } from '@/services/api/apiError';

const REQUEST_TIMEOUT_MS = 15_000;

interface IHttpClientOptions {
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

/** The API never returns HTML. A captive portal or a proxy that does has not passed the request on. */
export function hasHtmlContent(headers: object): boolean {
    return Object.entries(headers).some(
        ([name, value]) => name.toLowerCase() === 'content-type' && String(value).startsWith('text/html'),
    );
}

function rejectHtmlResponse(response: AxiosResponse): AxiosResponse {
    if (hasHtmlContent(response.headers)) {
        throw new ApiError('offline');
    }
    return response;
}

/** A request that sets its own `Authorization` header keeps it, and `Authorization: false` sends none. */
export function createHttpClient({ baseUrl, adapter, getToken, onUnauthorized }: IHttpClientOptions): AxiosInstance {
    const http = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
    const startTimesMs = new WeakMap<InternalAxiosRequestConfig, number>();

    /** React Native on Android reports a request's timeout as a network error. */
    function hasTimeoutElapsed({ config }: AxiosError): boolean {
        if (!config?.timeout) {
            return false;
        }
        const startTimeMs = startTimesMs.get(config);
        return startTimeMs !== undefined && performance.now() - startTimeMs >= config.timeout;
    }

    function hasCurrentToken(error: AxiosError): boolean {
        const token = getToken();
        return token !== null && error.config?.headers.Authorization === formatBearerHeader(token);
    }

    http.interceptors.request.use((config) => {
        startTimesMs.set(config, performance.now());
        const token = getToken();
        if (token !== null) {
            config.headers.Authorization ??= formatBearerHeader(token);
        }
        return config;
    });

    http.interceptors.response.use(rejectHtmlResponse, (error: AxiosError) => {
        const apiError = toApiError(error);
        const authErrorCode = getAuthErrorCode(apiError);
        if (authErrorCode !== null && hasCurrentToken(error)) {
            onUnauthorized(authErrorCode);
        }
        throw apiError.kind === 'offline' && hasTimeoutElapsed(error) ? new ApiError('timeout') : apiError;
    });

    return http;
}
