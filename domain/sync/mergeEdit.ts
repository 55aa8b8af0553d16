// Merges one edit into an existing record, field group by field group.

import isEqual from 'fast-deep-equal';

import { MICROSECONDS_PER_MILLISECOND } from '@/domain/durations';
import { partitionAssignmentFields } from '@/domain/sync/assignmentMerge';
import { matchesDigests } from '@/domain/sync/fieldDigests';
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

function isKnowinglyReplaced(loser: ILosingValue, winner: IEditVersion, order: TVersionOrder): boolean {
    const { baseDigests, base, deviceId } = winner;
    if (!baseDigests || order === 'older' || deviceId === loser.version.deviceId) {
        return order !== 'concurrent';
    }
    // A restore reissues stamps. The author saw a value that predates `base` and matches the digests.
    const predatesBase = base !== null && loser.version.timeMs * MICROSECONDS_PER_MILLISECOND <= base;
    return (order === 'newer' || predatesBase) && matchesDigests(loser.fields, baseDigests);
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
        const incomingValue = { version: incoming, fields: pickFields(editedRecord, group) };
        const current = findFieldVersion(versions, group[0]);
        if (!current) {
            Object.assign(result.winningFields, incomingValue.fields);
            continue;
        }
        const currentValue = { version: current, fields: pickFields(record, group) };
        const order = compareVersions(incoming, current);
        const isWinning = order === 'newer' || (order === 'concurrent' && isLaterVersion(incoming, current));
        const [winner, loser] = isWinning ? [incomingValue, currentValue] : [currentValue, incomingValue];
        if (isWinning) {
            Object.assign(result.winningFields, winner.fields);
        }
        const isLost = !isKnowinglyReplaced(loser, winner.version, order) && !isEqual(loser.fields, winner.fields);
        if (isLost && !isConflictFree(table, group)) {
            result.losingValues.push(loser);
        }
    }
    return result;
}
