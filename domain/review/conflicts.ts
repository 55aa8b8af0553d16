// The values that lost to a concurrent edit, beside the current ones, and the clinician's choice between them.

import isEqual from 'fast-deep-equal';

import { buildUpdate, type IChange, type IRecordReader } from '@/domain/records';
import { describeFieldValue, type TFieldValue } from '@/domain/review/fieldValue';
import { listRecordNames } from '@/domain/review/recordName';
import { compareDescending } from '@/domain/sorting';
import { isTableName, type TRecord, type TTableName, type TUntypedRecord } from '@/domain/tables';

export interface IConflictDifference {
    field: string;
    currentValue: TFieldValue;
    otherValue: TFieldValue;
}

export interface IOpenConflict {
    conflict: TRecord<'conflicts'>;
    table: TTableName;
    record: TUntypedRecord;
    names: string[];
    differences: IConflictDifference[];
}

function describeConflict(conflict: TRecord<'conflicts'>, records: IRecordReader): IOpenConflict | null {
    const { table, recordId, fields } = conflict;
    if (!isTableName(table)) {
        return null;
    }
    const record = records.getRecord(table, recordId) as TUntypedRecord | undefined;
    if (record === undefined) {
        return null;
    }
    const differences = Object.keys(record)
        .filter((field) => field in fields && !isEqual(fields[field], record[field]))
        .map((field) => ({
            field,
            currentValue: describeFieldValue(table, field, record, records),
            otherValue: describeFieldValue(table, field, { ...record, ...fields }, records),
        }));
    const names = listRecordNames({ table, id: recordId, rootId: record.rootId }, records);
    return differences.length === 0 ? null : { conflict, table, record, names, differences };
}

/**
 * Lists the conflicts of one root, or of every root, newest first. It leaves out a conflict whose record has not
 * arrived, and one whose values are the current ones again.
 */
export function listOpenConflicts(records: IRecordReader, rootId?: string): IOpenConflict[] {
    const conflicts = rootId === undefined ? records.listRecords('conflicts') : records.listByRoot('conflicts', rootId);
    return conflicts
        .sort(compareDescending(({ editedAt }) => editedAt))
        .flatMap((conflict) => describeConflict(conflict, records) ?? []);
}

export function buildKeepCurrentValues({ conflict }: IOpenConflict): IChange[] {
    return [buildUpdate('conflicts', conflict, { deleted: true })];
}

export function buildRestoreOtherValues(openConflict: IOpenConflict): IChange[] {
    const { conflict, table, record, differences } = openConflict;
    const fields = Object.fromEntries(differences.map(({ field }) => [field, conflict.fields[field]]));
    const update: IChange = { table, id: record.id, fields, original: record, ifAbsent: false };
    return [update, ...buildKeepCurrentValues(openConflict)];
}
