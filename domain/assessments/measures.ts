// The clinician's own measures.

import { buildCreate, buildUpdate, type IChange, type IChangeContext, type IRecordReader } from '@/domain/records';
import { compareNames } from '@/domain/sorting';
import type { TFields, TRecord } from '@/domain/tables';

export function listMeasures(records: IRecordReader): TRecord<'measures'>[] {
    return records.listRecords('measures').sort(compareNames);
}

export function buildMeasureSave(
    { original, fields }: { original?: TRecord<'measures'>; fields: TFields<'measures'> },
    { createId }: IChangeContext,
): IChange[] {
    return [original ? buildUpdate('measures', original, fields) : buildCreate('measures', createId(), fields)];
}

/** Assessments that used the measure keep their chart, unit and target. */
export function buildMeasureDeletion(measure: TRecord<'measures'>): IChange[] {
    return [buildUpdate('measures', measure, { deleted: true })];
}
