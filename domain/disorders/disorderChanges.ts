// Saves and deletes a disorder.

import { z } from 'zod';

import { buildWithdrawals } from '@/domain/assignments/assign';
import { getTranslationLanguage, type TLanguage } from '@/domain/languages';
import { buildCreate, buildUpdate, type IChange, type IChangeContext, type IRecordReader } from '@/domain/records';
import { listOpenAssignments } from '@/domain/resources/resourceDeletion';
import type { TRecord } from '@/domain/tables';
import { disorders } from '@/domain/tables/libraryTables';
import { nameField } from '@/domain/validation/fields';

export const disorderFormSchema = z
    .object(disorders.fields)
    .omit({ language: true, translations: true, starterSlug: true })
    .extend({ translatedName: nameField.nullable() });

export type TDisorderFormInput = z.input<typeof disorderFormSchema>;
export type TDisorderFormValues = z.output<typeof disorderFormSchema>;

interface IDisorderSaveInput {
    /** The record that the editor was opened with, or null for a new disorder. */
    original: TRecord<'disorders'> | null;
    values: TDisorderFormValues;
    language: TLanguage;
}

export function buildDisorderSave(
    { original, values, language }: IDisorderSaveInput,
    { createId }: IChangeContext,
): IChange[] {
    const { translatedName, ...ownFields } = values;
    const translations =
        translatedName === null ? {} : { [getTranslationLanguage(language)]: { name: translatedName } };
    const fields = { ...ownFields, language, translations };
    return [original ? buildUpdate('disorders', original, fields) : buildCreate('disorders', createId(), fields)];
}

/** Counts the distinct, undeleted patients who have an active link. Any such patient blocks the disorder's deletion. */
export function countAssignedPatients(disorderId: string, records: IRecordReader): number {
    const activeLinks = records
        .listRecords('patientDisorders')
        .filter((link) => link.disorderId === disorderId && link.status === 'active');
    return new Set(activeLinks.map(({ patientId }) => patientId)).size;
}

/** The resources stay undeleted under their deleted root, so that restoring the disorder restores them. */
export function buildDisorderDeletion(disorderId: string, { records }: IChangeContext): IChange[] {
    const disorder = records.getRecord('disorders', disorderId);
    if (!disorder || countAssignedPatients(disorderId, records) > 0) {
        return [];
    }
    const openAssignments = listOpenAssignments(records.listByRoot('resources', disorderId), records);
    return [buildUpdate('disorders', disorder, { deleted: true }), ...buildWithdrawals(openAssignments)];
}
