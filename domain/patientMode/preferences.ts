// The display settings that a patient can change, which are kept for their next visit.

import { buildUpdate, type IChange, type IChangeContext } from '@/domain/records';
import type { TFields } from '@/domain/tables';

export type TPatientPreferences = Pick<TFields<'patients'>, 'textSize' | 'isCalmMode'>;

export function buildPreferencesUpdate(
    { patientId, preferences }: { patientId: string; preferences: Partial<TPatientPreferences> },
    { records }: IChangeContext,
): IChange[] {
    const patient = records.getRecord('patients', patientId);
    return patient ? [buildUpdate('patients', patient, preferences)] : [];
}
