// Keeps the values that lose a conflict during one push, as `conflicts` records.

import { deriveId } from '@/domain/ids';
import { compareVersions, type IIncomingVersion } from '@/domain/sync/fieldVersions';
import type { ILosingValue } from '@/domain/sync/mergeEdit';
import { formatRecordKey } from '@/domain/sync/tableGraph';
import type { ISyncedRow, WorkingSet } from '@/domain/sync/workingSet';
import type { TUntypedFields } from '@/domain/tables';

/** The id is the same whichever edit arrives first, so a replay after a restore recreates the same record. */
function deriveConflictId({ record }: ISyncedRow, { version, fields }: ILosingValue): string {
    return deriveId('conflicts', record.id, version.editId, ...Object.keys(fields));
}

export class ConflictRecorder {
    private readonly losingValuesByRecord = new Map<string, ILosingValue[]>();

    constructor(
        private readonly rows: WorkingSet,
        private readonly now: Date,
    ) {}

    /**
     * Records the outcome of merging `fields` into `row`. A value that lost earlier in this push is dropped when the
     * same device has replaced it with `fields`, so several offline saves of one field leave one conflict.
     */
    recordMerge(
        row: ISyncedRow,
        fields: TUntypedFields,
        incoming: IIncomingVersion,
        losingValues: ILosingValue[],
    ): void {
        const key = formatRecordKey({ table: row.table, id: row.record.id });
        const keptValues = [...losingValues];
        for (const value of this.losingValuesByRecord.get(key) ?? []) {
            const isReplaced =
                value.version.deviceId === incoming.deviceId &&
                compareVersions(incoming, value.version) === 'newer' &&
                Object.keys(value.fields).every((field) => field in fields);
            if (isReplaced) {
                this.rows.removeRow({ table: 'conflicts', id: deriveConflictId(row, value) });
            } else {
                keptValues.push(value);
            }
        }
        this.losingValuesByRecord.set(key, keptValues);
        losingValues.forEach((value) => this.addConflict(row, value));
    }

    private addConflict(row: ISyncedRow, value: ILosingValue): void {
        this.rows.setRow({
            table: 'conflicts',
            record: {
                id: deriveConflictId(row, value),
                ownerId: row.record.ownerId,
                rootId: row.record.rootId,
                updatedAt: this.now.toISOString(),
                deleted: false,
                stamp: this.rows.issueStamp(),
                table: row.table,
                recordId: row.record.id,
                fields: value.fields,
                editedAt: new Date(value.version.timeMs).toISOString(),
            },
            versions: [],
        });
    }
}
