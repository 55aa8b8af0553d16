// Saves the clinic's settings, whose only record is created on first use.

import { buildCreate, buildUpdate, type IChange } from '@/domain/records';
import type { TFields, TRecord } from '@/domain/tables';
import { CLINIC_SETTINGS_ID } from '@/domain/tables/accountTables';

interface IClinicSettingsInput {
    original: TRecord<'clinicSettings'> | undefined;
    fields: TFields<'clinicSettings'>;
}

export function buildSaveClinicSettings({ original, fields }: IClinicSettingsInput): IChange[] {
    return original
        ? [buildUpdate('clinicSettings', original, fields)]
        : [buildCreate('clinicSettings', CLINIC_SETTINGS_ID, fields)];
}
