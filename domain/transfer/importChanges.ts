// The changes that add the confirmed rows as patients, and those that take an import back.

import { deriveUnusedId } from '@/domain/ids';
import {
    buildCreateIfAbsent,
    buildUpdate,
    type IChange,
    type IChangeContext,
    type IRecordReader,
} from '@/domain/records';
import { getTable, TABLE_NAMES, type TRecord } from '@/domain/tables';
import type { IParsedRow } from '@/domain/transfer/parsing/parseRow';

const PATIENT_CHILD_TABLES = TABLE_NAMES.filter((name) => getTable(name).parent?.table === 'patients');

/**
 * Derives each id from the row and its values, so two devices that import a row identically create one patient. A
 * row that they fixed or mapped differently yields two patients, so that neither device's values are dropped.
 */
export function buildPatientImport(rows: IParsedRow[], { records }: IChangeContext): IChange[] {
    const erasedIds = new Set(records.listRecords('patientErasures').map(({ patientId }) => patientId));
    const isRemoved = (id: string): boolean => erasedIds.has(id) || records.getRecord('patients', id)?.deleted === true;

    return rows.flatMap(({ patient, source: { importKey } }) => {
        const id = deriveUnusedId(['patients', importKey, JSON.stringify(patient)], isRemoved);
        return records.getRecord('patients', id)
            ? []
            : [buildCreateIfAbsent('patients', id, { ...patient, importKey })];
    });
}

function isUnchangedSinceImport(patient: TRecord<'patients'>, creation: IChange, records: IRecordReader): boolean {
    return (
        Object.entries(creation.fields).every(([field, value]) => patient[field as keyof typeof patient] === value) &&
        PATIENT_CHILD_TABLES.every((table) => records.listByRoot(table, patient.id).length === 0)
    );
}

/** Deletes the patients that `creations` added, except any who has been edited or given a record since. */
export function buildImportUndo(creations: IChange[], { records }: IChangeContext): IChange[] {
    return creations.flatMap((creation) => {
        const patient = records.getRecord('patients', creation.id);
        const isRemovable = patient && !patient.deleted && isUnchangedSinceImport(patient, creation, records);
        return isRemovable ? [buildUpdate('patients', patient, { deleted: true })] : [];
    });
}
