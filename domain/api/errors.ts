// The error body of the HTTP API.

import type { IFieldIssue } from '@/domain/validation/issues';

/** The codes of a 401 response, which tell a device how much of its local data to remove. */
export type TAuthErrorCode =
    /** No token, or one that is unknown or expired. The device removes nothing. */
    | 'unauthorized'
    /** The session was ended deliberately. The device removes its copy and keeps its queue. */
    | 'session_revoked'
    /** The account no longer exists. The device removes its copy and its queue. */
    | 'account_removed';

export interface IApiError {
    code: string;
    message: string;
    issue?: IFieldIssue;
}

export interface IApiErrorBody {
    error: IApiError;
}
