// A synchronous in-memory store for unit tests of domain rules. It validates and applies changes with the device's code.

import { randomUUID } from 'node:crypto';

import type { IChange, IChangeContext, TChangeBuilder } from '@/domain/records';
import { getDefaultFields } from '@/domain/sync/editValidation';
import { getTable, type TRecord, type TTableName } from '@/domain/tables';
import { buildEdits } from '@/services/records/buildEdits';
import { overlayEdits } from '@/services/records/overlayEdits';
import { RecordIndex } from '@/services/records/recordIndex';
import { buildTestCreate, type TTestFields } from '@/test/support/recordBuilders';

const OWNER_ID = randomUUID();

export class MemoryRecords extends RecordIndex {
    /** `now` is the time that builders and validation see. Assign it to move the clock. */
    constructor(public now = new Date('2026-03-02T12:00:00.000Z')) {
        super();
    }

    get context(): IChangeContext {
        return { records: this, now: this.now, createId: randomUUID };
    }

    /** Adds a record with sample values. A parent or required reference that `fields` does not name is added too. */
    addRecord<TName extends TTableName>(table: TName, fields: TTestFields<TName> = {}): TRecord<TName> {
        const { parent, references } = getTable(table);
        const referenceIds = [...(parent ? [parent] : []), ...references]
            .filter(({ field }) => !(field in fields) && !(field in getDefaultFields(table)))
            .map((foreignKey) => [foreignKey.field, this.addRecord(foreignKey.table).id]);
        const change = buildTestCreate(table, { ...Object.fromEntries(referenceIds), ...fields });
        this.applyChanges([change]);
        return this.getRecord(table, change.id)!;
    }

    /** Throws an EditError, and applies nothing, when a change is invalid. */
    applyChanges(changes: IChange[]): void {
        const origin = { deviceId: 'test', sequence: 0 };
        for (const edit of buildEdits(changes, { ...this.context, origin, erasedPatientIds: new Set() })) {
            this.setRecord(edit.table, overlayEdits(this.getRecord(edit.table, edit.id), [edit], OWNER_ID)!);
        }
    }

    /** Runs a use case and applies its changes, as `useRecordMutation` does. */
    runBuilder<TInput>(buildChanges: TChangeBuilder<TInput>, input: TInput): IChange[] {
        const changes = buildChanges(input, this.context);
        this.applyChanges(changes);
        return changes;
    }
}
