// Merges one edit into an existing record, field group by field group.

import isEqual from 'fast-deep-equal';

import { partitionAssignmentFields } from '@/domain/sync/assignmentMerge';
import { listFieldGroups, pickFields } from '@/domain/sync/fieldGroups';
import {
    compareVersions,
    findFieldVersion,
    isLaterVersion,
    type IEditVersion,
    type IIncomingVersion,
    type TVersionOrder,
} from '@/domain/sync/fieldVersions';
import type { ISyncedRow } from '@/domain/sync/workingSet';
import { getTable, type TTableName, type TUntypedFields } from '@/domain/tables';

export interface ILosingValue {
    version: IEditVersion;
    fields: TUntypedFields;
}

interface IMergeResult {
    /** The values of the edit that become current. */
    winningFields: TUntypedFields;
    /** The values, of the edit or of the record, that lost a conflict and must be kept. */
    losingValues: ILosingValue[];
}

function isConflictFree(table: TTableName, group: string[]): boolean {
    return table === 'conflicts' || group.every((field) => getTable(table).conflictFreeFields.includes(field));
}

export function mergeEdit(row: ISyncedRow, fields: TUntypedFields, incoming: IIncomingVersion): IMergeResult {
    const { table, record, versions } = row;

    function getOrder(field: string): TVersionOrder {
        const current = findFieldVersion(versions, field);
        return current ? compareVersions(incoming, current) : 'newer';
    }

    const { contestedFields, forcedFields } =
        table === 'assignments'
            ? partitionAssignmentFields(record, fields, getOrder)
            : { contestedFields: fields, forcedFields: {} };
    const editedRecord = { ...record, ...contestedFields };
    const result: IMergeResult = { winningFields: forcedFields, losingValues: [] };

    for (const group of listFieldGroups(table, Object.keys(contestedFields))) {
        const incomingFields = pickFields(editedRecord, group);
        const current = findFieldVersion(versions, group[0]);
        const order = getOrder(group[0]);
        if (!current || order === 'newer') {
            Object.assign(result.winningFields, incomingFields);
        } else if (order === 'concurrent') {
            const currentFields = pickFields(record, group);
            const isLater = isLaterVersion(incoming, current);
            if (isLater) {
                Object.assign(result.winningFields, incomingFields);
            }
            if (!isConflictFree(table, group) && !isEqual(incomingFields, currentFields)) {
                result.losingValues.push(
                    isLater
                        ? { version: current, fields: currentFields }
                        : { version: incoming, fields: incomingFields },
                );
            }
        }
    }
    return result;
}
