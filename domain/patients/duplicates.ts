// Two patients are likely the same person when their names and birth dates match. The form and the import share this rule.

import type { IRecordReader } from '@/domain/records';
import { normalizeSearchText } from '@/domain/search';
import type { TFields, TRecord } from '@/domain/tables';

type TPatientIdentity = Pick<TFields<'patients'>, 'firstName' | 'lastName' | 'dob'>;

/** Ignores case, accents, apostrophes, hyphens, full stops, word order, and how the words are split between the names. */
export function getDuplicateKey({ firstName, lastName, dob }: TPatientIdentity): string {
    const words = normalizeSearchText(`${firstName} ${lastName}`.replaceAll('.', ' ')).split(' ');
    return `${dob} ${words.sort().join(' ')}`;
}

/** Finds an undeleted patient who matches `identity`. Pass `identity.id` to leave out the patient being edited. */
export function findDuplicatePatient(
    identity: TPatientIdentity & { id?: string },
    records: IRecordReader,
): TRecord<'patients'> | undefined {
    const key = getDuplicateKey(identity);
    return records
        .listRecords('patients')
        .find(
            (patient) => patient.dob === identity.dob && patient.id !== identity.id && getDuplicateKey(patient) === key,
        );
}
