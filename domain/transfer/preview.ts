// Gives each parsed row its status, against the account's patients and the rows above it.

import { getDuplicateKey } from '@/domain/patients/duplicates';
import type { TRecord } from '@/domain/tables';
import type { IParsedRow, TImportedPatient } from '@/domain/transfer/parsing/parseRow';
import { mapInSlices } from '@/domain/transfer/timeSlicing';

/** `imported` is a row that the account already holds. It cannot be selected. */
export const ROW_STATUSES = ['ready', 'needsFix', 'duplicate', 'deceased', 'imported'] as const;

export type TRowStatus = (typeof ROW_STATUSES)[number];

export interface IPreviewRow {
    row: IParsedRow;
    status: TRowStatus;
    /** For a duplicate within the file, the row number of the first occurrence. */
    duplicateRowNumber: number | null;
    isSelected: boolean;
}

export interface IPatientIndex {
    ids: Set<string>;
    importKeys: Set<string | null>;
    duplicateKeys: Set<string>;
}

/** What the clinician did in the preview, by import key. */
export interface IRowDecisions {
    fixes: ReadonlyMap<string, Partial<TImportedPatient>>;
    /** A selection applies only while the row has the status under which it was made. */
    selections: ReadonlyMap<string, { status: TRowStatus; isSelected: boolean }>;
}

export const NO_DECISIONS: IRowDecisions = { fixes: new Map(), selections: new Map() };

export async function buildPatientIndex(patients: TRecord<'patients'>[]): Promise<IPatientIndex> {
    return {
        ids: new Set(patients.map((patient) => patient.id)),
        importKeys: new Set(patients.map((patient) => patient.importKey)),
        duplicateKeys: new Set(await mapInSlices(patients, getDuplicateKey)),
    };
}

export function isSelectable(status: TRowStatus): boolean {
    return status !== 'needsFix' && status !== 'imported';
}

/** `fix` holds validated values. It resolves the issues of its own fields and of the row as a whole. */
function applyFix(row: IParsedRow, fix: Partial<TImportedPatient> | undefined): IParsedRow {
    if (!fix) {
        return row;
    }
    const patient = { ...row.patient, ...fix };
    const issues = row.issues.filter(({ field }) => field !== null && !(field in fix));
    return { ...row, patient, issues, duplicateKey: getDuplicateKey(patient) };
}

/** Namesakes whom Kenwell exported as two patients are two patients. */
function hasDistinctExportedId(row: IParsedRow, earlierRow: IParsedRow): boolean {
    return row.exportedId !== '' && earlierRow.exportedId !== '' && row.exportedId !== earlierRow.exportedId;
}

function getRowStatus(row: IParsedRow, index: IPatientIndex, isDuplicateInFile: boolean): TRowStatus {
    if (index.importKeys.has(row.source.importKey) || index.ids.has(row.exportedId)) {
        return 'imported';
    }
    if (row.issues.length > 0) {
        return 'needsFix';
    }
    if (row.isDeceased) {
        return 'deceased';
    }
    return isDuplicateInFile || index.duplicateKeys.has(row.duplicateKey) ? 'duplicate' : 'ready';
}

export function buildPreview(
    parsedRows: IParsedRow[],
    index: IPatientIndex,
    { fixes, selections }: IRowDecisions,
): IPreviewRow[] {
    const firstRowsByKey = new Map<string, IParsedRow>();
    return parsedRows.map((parsedRow) => {
        const row = applyFix(parsedRow, fixes.get(parsedRow.source.importKey));
        const earlierRow = firstRowsByKey.get(row.duplicateKey);
        if (!earlierRow && row.issues.length === 0) {
            firstRowsByKey.set(row.duplicateKey, row);
        }
        const duplicateRowNumber =
            earlierRow && !hasDistinctExportedId(row, earlierRow) ? earlierRow.source.rowNumber : null;
        const status = getRowStatus(row, index, duplicateRowNumber !== null);
        const selection = selections.get(row.source.importKey);
        const isSelected = selection?.status === status ? selection.isSelected : status === 'ready';
        return { row, status, duplicateRowNumber, isSelected };
    });
}

export function countByStatus(rows: IPreviewRow[]): Record<TRowStatus, number> {
    const counts = { ready: 0, needsFix: 0, duplicate: 0, deceased: 0, imported: 0 };
    for (const { status } of rows) {
        counts[status] += 1;
    }
    return counts;
}

export function toggleSelection(decisions: IRowDecisions, { row, status, isSelected }: IPreviewRow): IRowDecisions {
    const selections = new Map(decisions.selections).set(row.source.importKey, { status, isSelected: !isSelected });
    return { ...decisions, selections };
}

/** Keeps only the fields of `patient` that were changed or had an issue, so that the others follow the column mapping. */
export function addFix(decisions: IRowDecisions, row: IParsedRow, patient: TImportedPatient): IRowDecisions {
    const fixedEntries = Object.entries(patient).filter(
        ([field, value]) =>
            value !== row.patient[field as keyof TImportedPatient] || row.issues.some((issue) => issue.field === field),
    );
    const { importKey } = row.source;
    const fix = { ...decisions.fixes.get(importKey), ...Object.fromEntries(fixedEntries) };
    return { ...decisions, fixes: new Map(decisions.fixes).set(importKey, fix) };
}
