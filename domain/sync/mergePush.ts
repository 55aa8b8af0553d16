// Works out the result of a push. The caller holds the clinician's lock, supplies the rows and stores the outcome.

import type { IEdit, IEditResult, IPushResponse } from '@/domain/api/sync';
import { applyEdit, type IAppliedEdit, type IPushState } from '@/domain/sync/applyEdit';
import { ConflictRecorder } from '@/domain/sync/conflictRecorder';
import { EditError } from '@/domain/sync/editError';
import type { IPushContext } from '@/domain/sync/fieldVersions';
import { loadWorkingSet, type TRowReader } from '@/domain/sync/loadWorkingSet';
import { parseEdit, type TParsedPushRequest } from '@/domain/sync/requests';
import { WorkingSet, type IStampRange, type ISyncedRow } from '@/domain/sync/workingSet';

/** One clinician's stored data. */
export interface IPushSource {
    lastStamp: number;
    readRows: TRowReader;
    /** Returns those of `editIds` that an earlier push applied. */
    readAppliedEditIds(editIds: string[]): Promise<string[]>;
}

export interface IPushWrites {
    rows: ISyncedRow[];
    erasedPatientIds: string[];
    appliedEditIds: string[];
    stampRange: IStampRange;
}

interface IPushOutcome {
    response: IPushResponse;
    /** Null when the push changes nothing. */
    writes: IPushWrites | null;
}

function catchEditError<TResult>(action: () => TResult): TResult | EditError {
    try {
        return action();
    } catch (error) {
        if (error instanceof EditError) {
            return error;
        }
        throw error;
    }
}

function buildRefusal(input: unknown, error: EditError): IEditResult {
    const editId = (input as { editId?: unknown } | null)?.editId;
    return { editId: typeof editId === 'string' ? editId : '', ok: false, error: error.detail };
}

/** The result holds the record as the whole push leaves it. */
function buildAcceptance(edit: IEdit, appliedEdit: IAppliedEdit | null, rows: WorkingSet): IEditResult {
    const record = rows.getRow(edit)?.record;
    if (!record || !appliedEdit) {
        return { editId: edit.editId, ok: true, record };
    }
    const receipt = { timeMs: appliedEdit.timeMs, stamp: appliedEdit.hasLostConflict ? null : record.stamp };
    return { editId: edit.editId, ok: true, record, receipt };
}

function collectWrites(rows: WorkingSet, appliedEditIds: string[]): IPushWrites | null {
    const stampRange = rows.getIssuedRange();
    const changedRows = rows.listChangedRows();
    const erasedPatientIds = changedRows
        .filter(({ table }) => table === 'patientErasures')
        .map(({ record }) => record.patientId as string);
    return stampRange && { rows: changedRows, erasedPatientIds, appliedEditIds, stampRange };
}

function areWritesInResults({ rows, erasedPatientIds }: IPushWrites, results: IEditResult[]): boolean {
    const returnedRecords = new Set(results.map(({ record }) => record));
    return erasedPatientIds.length === 0 && rows.every(({ record }) => returnedRecords.has(record));
}

export async function mergePush(
    request: TParsedPushRequest,
    source: IPushSource,
    context: IPushContext,
): Promise<IPushOutcome> {
    const parsedEdits = request.edits.map((input) => catchEditError(() => parseEdit(input)));
    const validEdits = parsedEdits.filter((edit): edit is IEdit => !(edit instanceof EditError));

    const rows = new WorkingSet(source.lastStamp, context.now);
    const knownEditIds = new Set(await source.readAppliedEditIds(validEdits.map(({ editId }) => editId)));
    await loadWorkingSet(validEdits, rows, source.readRows);

    const conflicts = new ConflictRecorder(rows, context.now);
    const state: IPushState = { ...context, sentAt: request.sentAt, rows, conflicts };
    const appliedEditIds: string[] = [];
    const outcomes = parsedEdits.map((edit) => {
        if (edit instanceof EditError) {
            return edit;
        }
        return catchEditError(() => {
            const appliedEdit = knownEditIds.has(edit.editId) ? null : applyEdit(edit, state);
            if (appliedEdit) {
                knownEditIds.add(edit.editId);
                appliedEditIds.push(edit.editId);
            }
            return { edit, appliedEdit };
        });
    });

    const results = outcomes.map((outcome, index) =>
        outcome instanceof EditError
            ? buildRefusal(request.edits[index], outcome)
            : buildAcceptance(outcome.edit, outcome.appliedEdit, rows),
    );
    const writes = collectWrites(rows, appliedEditIds);
    const lastStamp = writes?.stampRange.lastStamp ?? source.lastStamp;
    const completeSince = writes && areWritesInResults(writes, results) ? source.lastStamp : undefined;
    return { response: { results, lastStamp, completeSince }, writes };
}
