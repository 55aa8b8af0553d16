// The changes that add the confirmed rows as patients, and those that take an import back.

import { buildCreate, buildUpdate, type IChange, type IChangeContext, type IRecordReader } from '@/domain/records';
import { getTable, TABLE_NAMES, type TRecord } from '@/domain/tables';
import type { IParsedRow } from '@/domain/transfer/parsing/parseRow';

const PATIENT_CHILD_TABLES = TABLE_NAMES.filter((name) => getTable(name).parent?.table === 'patients');

export function buildPatientImport(rows: IParsedRow[], { createId }: IChangeContext): IChange[] {
    return rows.map(({ patient, source }) =>
        buildCreate('patients', createId(), { ...patient, importKey: source.importKey }),
    );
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
