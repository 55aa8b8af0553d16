// Runs a push in one transaction. The number of statements does not depend on the number of edits or tables.

import { sql, type SQL } from 'drizzle-orm';

import type { IPushResponse } from '@/domain/api/sync';
import { BYTES_PER_MEGABYTE } from '@/domain/limits';
import type { IPushContext } from '@/domain/sync/fieldVersions';
import type { IRowQuery } from '@/domain/sync/loadWorkingSet';
import { mergePush, type IPushWrites } from '@/domain/sync/mergePush';
import type { TParsedPushRequest } from '@/domain/sync/requests';
import { ERASABLE_TABLES } from '@/domain/sync/tableGraph';
import type { ISyncedRow } from '@/domain/sync/workingSet';
import { TABLE_NAMES } from '@/domain/tables';
import type { IDatabase, TTransaction } from '@/server/db/database';
import { clinicians } from '@/server/db/schema/authSchema';
import { appliedEdits, stampRanges } from '@/server/db/schema/syncSchema';
import { HttpError } from '@/server/http/httpError';
import { readStamps } from '@/server/sync/stamps';
import { buildUnion, TABLE_SQL } from '@/server/sync/tableSql';

const MAX_RESULT_BYTES = 20 * BYTES_PER_MEGABYTE;

function countRecordBytes(record: object): number {
    return Buffer.byteLength(JSON.stringify(record));
}

/** Each result holds its whole record, so small edits to a large record can ask for a very large response. */
function checkResultSize({ results }: IPushResponse): void {
    let byteCount = 0;
    for (const { record } of results) {
        byteCount += record ? countRecordBytes(record) : 0;
        if (byteCount > MAX_RESULT_BYTES) {
            throw new HttpError(
                413,
                'payload_too_large',
                `The records in "results" would exceed ${MAX_RESULT_BYTES} bytes. Send fewer edits.`,
            );
        }
    }
}

async function readAppliedEditIds(transaction: TTransaction, ownerId: string, editIds: string[]): Promise<string[]> {
    const { rows } = await transaction.execute<{ editId: string }>(sql`
        select edit_id as "editId" from ${appliedEdits}
        where owner_id = ${ownerId} and edit_id = any(${sql.param(editIds)}::text[])`);
    return rows.map(({ editId }) => editId);
}

async function readRows(transaction: TTransaction, ownerId: string, queries: IRowQuery[]): Promise<ISyncedRow[]> {
    const selects = queries.map(({ table, field, ids }) => {
        const { name, label, columns, recordFields } = TABLE_SQL[table];
        return sql`
            select ${label} as "table", row_to_json(record) as record, field_versions as versions
            from ${name} as stored, lateral (select ${recordFields}) as record
            where stored.owner_id = ${ownerId} and stored.${columns[field]} = any(${sql.param(ids)}::uuid[])`;
    });
    const { rows } = await transaction.execute<Pick<ISyncedRow, keyof ISyncedRow>>(buildUnion(selects));
    return rows;
}

function buildUpserts(rows: ISyncedRow[]): SQL[] {
    return TABLE_NAMES.flatMap((name) => {
        const values = rows
            .filter(({ table }) => table === name)
            .map(({ record, versions }) => ({
                fieldVersions: versions,
                byteCount: countRecordBytes(record),
                ...record,
            }));
        return values.length > 0 ? [TABLE_SQL[name].buildUpsert(JSON.stringify(values))] : [];
    });
}

function buildErasures(ownerId: string, patientIds: string[]): SQL[] {
    return (patientIds.length > 0 ? ERASABLE_TABLES : []).map(
        (table) => sql`
            delete from ${TABLE_SQL[table].name}
            where owner_id = ${ownerId} and root_id = any(${sql.param(patientIds)}::uuid[])`,
    );
}

/** Foreign keys are checked at the end of a statement, so the order of the writes within it is irrelevant. */
async function storeWrites(transaction: TTransaction, ownerId: string, writes: IPushWrites): Promise<void> {
    const { firstStamp, lastStamp } = writes.stampRange;
    const statements = [
        ...buildErasures(ownerId, writes.erasedPatientIds),
        ...buildUpserts(writes.rows),
        sql`insert into ${appliedEdits} (owner_id, edit_id)
            select ${ownerId}, unnest(${sql.param(writes.appliedEditIds)}::text[])`,
        sql`insert into ${stampRanges} (owner_id, first_stamp, last_stamp)
            values (${ownerId}, ${firstStamp}, ${lastStamp})`,
    ];
    const tableStamps = JSON.stringify(Object.fromEntries(writes.rows.map(({ table }) => [table, lastStamp])));
    const namedStatements = statements.map((statement, index) => sql`${sql.raw(`write_${index}`)} as (${statement})`);
    await transaction.execute(sql`
        with ${sql.join(namedStatements, sql`, `)}
        update ${clinicians} set last_stamp = ${lastStamp}, table_stamps = table_stamps || ${tableStamps}::jsonb
        where id = ${ownerId}`);
}

export function pushEdits(
    database: IDatabase,
    request: TParsedPushRequest,
    context: IPushContext,
): Promise<IPushResponse> {
    const { ownerId } = context;
    return database.withOwner(ownerId, async (transaction) => {
        const { lastStamp } = await readStamps(transaction, {
            ownerId,
            clientStamps: [request.lastSeen],
            shouldLock: true,
        });
        const { response, writes } = await mergePush(
            request,
            {
                lastStamp,
                readRows: (queries) => readRows(transaction, ownerId, queries),
                readAppliedEditIds: (editIds) => readAppliedEditIds(transaction, ownerId, editIds),
            },
            context,
        );
        checkResultSize(response);
        if (writes) {
            await storeWrites(transaction, ownerId, writes);
        }
        return response;
    });
}
