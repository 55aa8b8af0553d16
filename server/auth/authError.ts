// The 401 for a request whose token is not accepted. Its code tells the device what to do with its local data.

import type { TAuthErrorCode } from '@/domain/api/errors';
import { HttpError } from '@/server/http/httpError';

const AUTH_ERROR_MESSAGES: Record<TAuthErrorCode, string> = {
    unauthorized: 'The bearer token is missing, unknown or expired.',
    session_revoked: 'The session was signed out.',
    account_removed: 'The account was removed.',
};

export class AuthError extends HttpError {
    constructor(code: TAuthErrorCode) {
        super(401, code, AUTH_ERROR_MESSAGES[code], { headers: { 'WWW-Authenticate': 'Bearer' } });
    }
}
