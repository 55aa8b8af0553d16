// One clinician's synced records in memory. It merges with the same code as the server.

import { UNKNOWN_STAMP_CODE, type IPullResponse, type IPushResponse, type TRecordsByTable } from '@/domain/api/sync';
import type { IPushContext } from '@/domain/sync/fieldVersions';
import type { IRowQuery } from '@/domain/sync/loadWorkingSet';
import { mergePush, type IPushSource, type IPushWrites } from '@/domain/sync/mergePush';
import { findPageCursors } from '@/domain/sync/pageCursors';
import type { TParsedPullQuery, TParsedPushRequest } from '@/domain/sync/requests';
import { formatRecordKey, isErased, listTablesOfTier } from '@/domain/sync/tableGraph';
import type { IStampRange, ISyncedRow } from '@/domain/sync/workingSet';
import { HttpError } from '@/server/http/httpError';

/** Calls must not overlap. */
export class MemorySync {
    private readonly rows = new Map<string, ISyncedRow>();
    private readonly appliedEditIds = new Set<string>();
    private readonly stampRanges: IStampRange[] = [];
    private lastStamp = 0;

    pullPage(query: TParsedPullQuery): IPullResponse {
        const { since, lastSeen, tier } = query;
        this.checkStamp(since);
        this.checkStamp(lastSeen);
        const changes: TRecordsByTable = Object.fromEntries(listTablesOfTier(tier).map((table) => [table, []]));
        const changedRows = [...this.rows.values()]
            .filter(({ table, record }) => table in changes && record.stamp > since)
            .sort((first, second) => first.record.stamp - second.record.stamp);
        const stamps = changedRows.map(({ record }) => record.stamp);
        const byteCounts = changedRows.map(({ record }) => JSON.stringify(record).length);
        const cursors = findPageCursors({ stamps, byteCounts }, query, this.lastStamp);
        changedRows
            .filter(({ record }) => record.stamp <= cursors.next)
            .forEach(({ table, record }) => changes[table]?.push(record));
        return { changes, ...cursors };
    }

    async pushEdits(request: TParsedPushRequest, context: IPushContext): Promise<IPushResponse> {
        this.checkStamp(request.lastSeen);
        const source: IPushSource = {
            lastStamp: this.lastStamp,
            readRows: (queries) => Promise.resolve(queries.flatMap((query) => this.selectRows(query))),
            readAppliedEditIds: (editIds) => Promise.resolve(editIds.filter((id) => this.appliedEditIds.has(id))),
        };
        const { response, writes } = await mergePush(request, source, context);
        if (writes) {
            this.storeWrites(writes);
        }
        return response;
    }

    private checkStamp(stamp: number): void {
        const isIssued = this.stampRanges.some(
            ({ firstStamp, lastStamp }) => firstStamp <= stamp && stamp <= lastStamp,
        );
        if (stamp > 0 && !isIssued) {
            throw new HttpError(409, UNKNOWN_STAMP_CODE, 'This server did not issue the stamp.');
        }
    }

    private selectRows({ table, field, ids }: IRowQuery): ISyncedRow[] {
        const idSet = new Set<unknown>(ids);
        return [...this.rows.values()].filter((row) => row.table === table && idSet.has(row.record[field]));
    }

    private storeWrites({ rows, erasedPatientIds, appliedEditIds, stampRange }: IPushWrites): void {
        const patientIds = new Set(erasedPatientIds);
        for (const [key, { table, record }] of this.rows) {
            if (isErased(table, record.rootId, patientIds)) {
                this.rows.delete(key);
            }
        }
        rows.forEach((row) => this.rows.set(formatRecordKey({ table: row.table, id: row.record.id }), row));
        appliedEditIds.forEach((editId) => this.appliedEditIds.add(editId));
        this.stampRanges.push(stampRange);
        this.lastStamp = stampRange.lastStamp;
    }
}
