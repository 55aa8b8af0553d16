// The only fields of their own record that a patient can change.

import { buildUpdate, type IChange, type IChangeContext } from '@/domain/records';
import type { TFields } from '@/domain/tables';

export type TPatientPreferences = Pick<TFields<'patients'>, 'preferredLanguage' | 'textSize' | 'isCalmMode'>;

export function buildPreferencesUpdate(
    { patientId, preferences }: { patientId: string; preferences: Partial<TPatientPreferences> },
    { records }: IChangeContext,
): IChange[] {
    const patient = records.getRecord('patients', patientId);
    return patient ? [buildUpdate('patients', patient, preferences)] : [];
}
