// Reads every row that a push can depend on, in at most two batches.

import type { IEdit } from '@/domain/api/sync';
import { getGuardedLinkField } from '@/domain/sync/deleteGuard';
import { listReferencedKeys, type IRecordKey } from '@/domain/sync/tableGraph';
import type { ISyncedRow, WorkingSet } from '@/domain/sync/workingSet';
import { TABLE_NAMES, type TTableName } from '@/domain/tables';

/** Selects the rows of `table` whose `field` is one of `ids`. */
export interface IRowQuery {
    table: TTableName;
    field: string;
    ids: string[];
}

/** Returns the clinician's rows that match any of `queries`, of which there is at least one. */
export type TRowReader = (queries: IRowQuery[]) => Promise<ISyncedRow[]>;

function listIds(keys: IRecordKey[], table: TTableName): string[] {
    return [...new Set(keys.filter((key) => key.table === table).map(({ id }) => id))];
}

function buildKeyQueries(keys: IRecordKey[]): IRowQuery[] {
    return TABLE_NAMES.map((table) => ({ table, field: 'id', ids: listIds(keys, table) }));
}

function buildLinkQuery(edits: IEdit[], field: string): IRowQuery {
    const ids = edits.filter((edit) => getGuardedLinkField(edit) === field).map(({ id }) => id);
    return { table: 'patientDisorders', field, ids };
}

export async function loadWorkingSet(edits: IEdit[], rows: WorkingSet, readRows: TRowReader): Promise<void> {
    async function loadRows(queries: IRowQuery[]): Promise<void> {
        const nonEmptyQueries = queries.filter(({ ids }) => ids.length > 0);
        if (nonEmptyQueries.length > 0) {
            (await readRows(nonEmptyQueries)).forEach((row) => rows.setRow(row));
        }
    }

    const keys = edits.flatMap((edit) => [edit, ...listReferencedKeys(edit.table, edit.fields)]);
    await loadRows([
        ...buildKeyQueries(keys),
        { table: 'patientErasures', field: 'patientId', ids: listIds(keys, 'patients') },
        buildLinkQuery(edits, 'disorderId'),
        buildLinkQuery(edits, 'patientId'),
    ]);

    const linkedKeys = rows
        .listRows('patientDisorders')
        .flatMap(({ table, record }) => listReferencedKeys(table, record));
    await loadRows(buildKeyQueries(linkedKeys.filter((key) => !rows.getRow(key))));
}
