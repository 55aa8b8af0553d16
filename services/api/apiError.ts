// The one error type that API calls reject with. It holds no request body or header, so it is safe to log.

import { AxiosError } from 'axios';

import type { IApiError, IApiErrorBody, TAuthErrorCode } from '@/domain/api/errors';

type TApiErrorKind =
    /** The server could not be reached. */
    | 'offline'
    /** No response arrived within the timeout. The server may have handled the request. */
    | 'timeout'
    /** The request's AbortSignal fired. */
    | 'cancelled'
    /** The server answered with an error status. */
    | 'refused';

export class ApiError extends Error {
    override readonly name = 'ApiError';
    readonly kind: TApiErrorKind;
    /** The HTTP status, or null unless `kind` is `refused`. */
    readonly status: number | null;
    /** The `error` of the response body, or null when the body has none, as with a proxy's error page. */
    readonly detail: IApiError | null;

    constructor(kind: TApiErrorKind, status: number | null = null, detail: IApiError | null = null) {
        super(status === null ? `API request failed: ${kind}.` : `API request failed with status ${status}.`);
        this.kind = kind;
        this.status = status;
        this.detail = detail;
    }
}

function readErrorDetail(body: unknown): IApiError | null {
    const detail = (body as Partial<IApiErrorBody> | null | undefined)?.error;
    return typeof detail?.code === 'string' ? detail : null;
}

export function toApiError(error: AxiosError): ApiError {
    if (error.response) {
        return new ApiError('refused', error.response.status, readErrorDetail(error.response.data));
    }
    switch (error.code) {
        case AxiosError.ERR_CANCELED:
            return new ApiError('cancelled');
        case AxiosError.ECONNABORTED:
        case AxiosError.ETIMEDOUT:
            return new ApiError('timeout');
        default:
            return new ApiError('offline');
    }
}

export function hasStatus(error: unknown, status: number): error is ApiError {
    return error instanceof ApiError && error.status === status;
}

/** Returns null unless `error` is a 401. A 401 with no known code is `unauthorized`, which erases nothing. */
export function getAuthErrorCode(error: unknown): TAuthErrorCode | null {
    if (!hasStatus(error, 401)) {
        return null;
    }
    const code = error.detail?.code;
    return code === 'session_revoked' || code === 'account_removed' ? code : 'unauthorized';
}
