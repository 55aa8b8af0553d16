// The bodies of `GET /sync` and `POST /sync`.

import type { IApiError } from '@/domain/api/errors';
import type { TTableName, TUntypedFields, TUntypedRecord } from '@/domain/tables';

export interface IEdit {
    editId: string;
    table: TTableName;
    id: string;
    updatedAt: string;
    /** The record's stamp when editing began, or null for a new record. */
    base: number | null;
    fields: TUntypedFields;
    ifAbsent?: boolean;
}

export interface IPushRequest {
    sentAt: string;
    edits: IEdit[];
}

export interface IEditResult {
    editId: string;
    ok: boolean;
    record?: TUntypedRecord;
    error?: IApiError;
}

export interface IPushResponse {
    results: IEditResult[];
}

export interface IPullResponse {
    changes: Partial<Record<TTableName, TUntypedRecord[]>>;
    next: number;
    more: boolean;
}
