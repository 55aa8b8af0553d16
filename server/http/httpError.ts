// The error that a handler throws to refuse a request.

import type { IFieldIssue } from '@/domain/validation/issues';

interface IHttpErrorOptions {
    issue?: IFieldIssue;
    headers?: Record<string, string>;
    /** Logged for a 5xx status, and never sent. */
    cause?: unknown;
}

export class HttpError extends Error {
    readonly status: number;
    readonly code: string;
    readonly issue?: IFieldIssue;
    readonly headers: Record<string, string>;

    /** `message` is sent to the client, so it must not quote the request. */
    constructor(status: number, code: string, message: string, { issue, headers = {}, cause }: IHttpErrorOptions = {}) {
        super(message, { cause });
        this.status = status;
        this.code = code;
        this.issue = issue;
        this.headers = headers;
    }
}
