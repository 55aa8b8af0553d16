// The bodies of the sign-in and account endpoints.

export const SIGN_IN_CODE_LENGTH = 8;

/** Days from a deletion request to the removal of the account. */
export const DELETION_DELAY_DAYS = 14;

export interface IClinician {
    id: string;
    /** The e-mail address that the clinician signs in with, trimmed and in lower case. */
    authUserId: string;
    /** Empty until the first sign-in has been completed, as is `pinHash`. */
    displayName: string;
    pinHash: string;
    createdAt: string;
    deletionRequestedAt: string | null;
}

/** `POST /auth/code` */
export interface ICodeRequest {
    email: string;
    /** The language of the mail. */
    language?: string;
}

/** `POST /auth/signin` */
export interface ISignInRequest {
    email: string;
    code: string;
    /** Shown in the list of signed-in devices. */
    deviceName?: string;
}

export interface ISignInResponse {
    token: string;
    clinician: IClinician;
}

/** `GET /account/sessions` returns `{ sessions }`, and `DELETE /account/sessions/:id` ends one. */
export interface IDeviceSession {
    id: string;
    deviceName: string;
    createdAt: string;
    lastUsedAt: string;
    isCurrent: boolean;
}
