// The bodies of `GET /sync` and `POST /sync`. A client may leave out every optional property.

import type { IApiError } from '@/domain/api/errors';
import type { TFieldDigests } from '@/domain/sync/fieldDigests';
import type { TRecordColumns } from '@/domain/sync/recordColumns';
import type { TTableName, TUntypedFields, TUntypedRecord } from '@/domain/tables';
import type { TStorageTier } from '@/domain/tables/defineTable';

/** The error code of the 409 for a stamp that the server never issued, which means that it was restored. */
export const UNKNOWN_STAMP_CODE = 'unknown_stamp';

export type TEditErrorCode = 'invalid_edit' | 'invalid_field' | 'record_missing' | 'reference_missing';

/** Orders the edits of one device, whatever its clock does. */
export interface IEditOrigin {
    deviceId: string;
    sequence: number;
}

/** How an edit was first applied. Replaying the edit with its receipt gives it the same position in the merge. */
export interface IEditReceipt {
    /** The edit's time on the server's clock. */
    timeMs: number;
    /** The stamp of the record version that showed the edit, or null when one of its values lost a conflict. */
    stamp: number | null;
}

export interface IEdit {
    editId: string;
    table: TTableName;
    id: string;
    updatedAt: string;
    /** The record's stamp when editing began, or null for a new record. */
    base: number | null;
    fields: TUntypedFields;
    ifAbsent?: boolean;
    /** Without it, the session counts as the device. */
    origin?: IEditOrigin;
    receipt?: IEditReceipt;
    /** For each of `fields`, a digest of the value that its author saw. After a restore, `base` does not identify it. */
    baseDigests?: TFieldDigests;
}

export interface IPushRequest {
    sentAt: string;
    edits: IEdit[];
    /** The latest `lastStamp` that the client has received. */
    lastSeen?: number;
}

export interface IEditResult {
    editId: string;
    ok: boolean;
    /** Absent when the edit was refused, or dropped because its patient was erased. */
    record?: TUntypedRecord;
    error?: IApiError;
    receipt?: IEditReceipt;
}

export interface IPushResponse {
    results: IEditResult[];
    /** The latest stamp issued to the clinician. */
    lastStamp: number;
    /** `results` holds every record changed after this stamp, so a client whose cursor it is can skip to `lastStamp`. */
    completeSince?: number;
}

export interface IPullQuery {
    since: number;
    lastSeen?: number;
    /** Restricts the page to the tables of one tier. */
    tier?: TStorageTier;
    /** The maximum number of records in the page. */
    limit?: number;
    /** The maximum length of the response's `upcoming`. */
    lookahead?: number;
    /** Asks for the records in `columns`, which is smaller and faster to parse than `changes`. */
    layout?: 'columns';
}

export type TRecordsByTable = Partial<Record<TTableName, TUntypedRecord[]>>;

export interface IPullResponse {
    changes: TRecordsByTable;
    columns?: Partial<Record<TTableName, TRecordColumns>>;
    next: number;
    more: boolean;
    lastStamp: number;
    /** The `since` of each following page, starting with `next`, for as long as `lastStamp` stays the same. */
    upcoming?: number[];
}
