// Creates, edits and deletes a patient.

import { buildCreate, buildUpdate, type IChange, type IChangeContext } from '@/domain/records';
import type { TFieldsInput, TRecord } from '@/domain/tables';

interface IPatientUpdate {
    original: TRecord<'patients'>;
    fields: Partial<TFieldsInput<'patients'>>;
}

export function buildPatientCreation(fields: TFieldsInput<'patients'>, { createId }: IChangeContext): IChange[] {
    return [buildCreate('patients', createId(), fields)];
}

export function buildPatientUpdate({ original, fields }: IPatientUpdate): IChange[] {
    return [buildUpdate('patients', original, fields)];
}

/** The patient's other records stay unchanged, so restoring the patient restores all of them. */
export function buildPatientDeletion(patient: TRecord<'patients'>): IChange[] {
    return [buildUpdate('patients', patient, { deleted: true })];
}
