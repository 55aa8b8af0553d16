// How the domain's rules read and write records. A rule reads through IRecordReader and returns the changes to save.

import type { TFieldsInput, TRecord, TTableName, TUntypedFields, TUntypedRecord } from '@/domain/tables';

export interface IListOptions {
    includeDeleted?: boolean;
}

/** Synchronous access to a clinician's records, with queued edits applied. Lists are in no particular order. */
export interface IRecordReader {
    /** Returns the record even if it is deleted. */
    getRecord<TName extends TTableName>(table: TName, id: string): TRecord<TName> | undefined;
    /** Leaves out deleted records, and records whose root is deleted, unless `includeDeleted` is set. */
    listRecords<TName extends TTableName>(table: TName, options?: IListOptions): TRecord<TName>[];
    /** Lists the records of one patient or disorder. Leaves out deleted records unless `includeDeleted` is set. */
    listByRoot<TName extends TTableName>(table: TName, rootId: string, options?: IListOptions): TRecord<TName>[];
    /** Returns a number that changes whenever a record of `rootId`, or its sync state, changes. */
    getRootVersion(rootId: string): number;
}

export interface IChangeContext {
    records: IRecordReader;
    now: Date;
    createId: () => string;
}

export interface IChange {
    table: TTableName;
    id: string;
    fields: TUntypedFields;
    /** The record as it was when editing began, or null for a new record. Only fields that differ from it are saved. */
    original: TUntypedRecord | null;
    /** The change has no effect where the record already exists. */
    ifAbsent: boolean;
}

/** A use case: a pure function from its input to the changes that are saved together. */
export type TChangeBuilder<TInput> = (input: TInput, context: IChangeContext) => IChange[];

export function buildCreate<TName extends TTableName>(table: TName, id: string, fields: TFieldsInput<TName>): IChange {
    return { table, id, fields, original: null, ifAbsent: false };
}

export function buildCreateIfAbsent<TName extends TTableName>(
    table: TName,
    id: string,
    fields: TFieldsInput<TName>,
): IChange {
    return { ...buildCreate(table, id, fields), ifAbsent: true };
}

/** A form passes the record that it was opened with as `original`, so that a value synced since is not overwritten. */
export function buildUpdate<TName extends TTableName>(
    table: TName,
    original: TRecord<TName>,
    fields: Partial<TFieldsInput<TName> & { deleted: boolean }>,
): IChange {
    return { table, id: original.id, fields, original, ifAbsent: false };
}
