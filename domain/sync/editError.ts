// The reason that one edit is refused, on a device or on the server.

import type { IApiError } from '@/domain/api/errors';
import type { TEditErrorCode } from '@/domain/api/sync';
import type { IReferencedKey } from '@/domain/sync/tableGraph';
import { describeFieldIssue, type IFieldIssue } from '@/domain/validation/issues';

export class EditError extends Error {
    override readonly name = 'EditError';
    readonly detail: IApiError;

    constructor(code: TEditErrorCode, message: string, issue?: IFieldIssue) {
        super(message);
        this.detail = { code, message, issue };
    }
}

export function createFieldError(issue: IFieldIssue): EditError {
    return new EditError('invalid_field', describeFieldIssue(issue), issue);
}

export function createReferenceError({ field, table }: IReferencedKey): EditError {
    return new EditError('reference_missing', `Field "${field}" refers to a record that is not in "${table}".`);
}

/** Returns whether the edit may be accepted unchanged once another record exists. */
export function isMissingRecordError({ code }: IApiError): boolean {
    return code === 'record_missing' || code === 'reference_missing';
}
