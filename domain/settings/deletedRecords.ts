// Deleted patients and disorders, which can be restored, and the permanent erasure of a patient.

import { deriveId } from '@/domain/ids';
import { formatPatientName } from '@/domain/patients/name';
import { buildCreate, type IChange, type IRecordReader } from '@/domain/records';
import { compareDescending } from '@/domain/sorting';
import type { TRecord } from '@/domain/tables';

export type TDeletedRecord = { name: string } & (
    { table: 'patients'; record: TRecord<'patients'> } | { table: 'disorders'; record: TRecord<'disorders'> }
);

function listDeleted<TName extends TDeletedRecord['table']>(table: TName, records: IRecordReader): TRecord<TName>[] {
    return records.listRecords(table, { includeDeleted: true }).filter((record) => record.deleted);
}

/** Lists the most recently changed first. */
export function listDeletedRecords(records: IRecordReader): TDeletedRecord[] {
    const patients = listDeleted('patients', records).map((record): TDeletedRecord => ({
        table: 'patients',
        record,
        name: formatPatientName(record),
    }));
    const disorders = listDeleted('disorders', records).map((record): TDeletedRecord => ({
        table: 'disorders',
        record,
        name: record.name,
    }));
    return [...patients, ...disorders].sort(compareDescending(({ record }) => record.updatedAt));
}

export function buildRestoreRecord({ table, record }: TDeletedRecord): IChange[] {
    return [{ table, id: record.id, fields: { deleted: false }, original: { ...record }, ifAbsent: false }];
}

export function buildErasePatient(patientId: string): IChange[] {
    return [buildCreate('patientErasures', deriveId('patientErasures', patientId), { patientId })];
}
