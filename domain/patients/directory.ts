// The clinician's patients in name order, ready to be searched.

import { formatPatientName } from '@/domain/patients/name';
import type { IRecordReader } from '@/domain/records';
import { normalizeSearchText } from '@/domain/search';
import { compareAscending } from '@/domain/sorting';
import type { TRecord } from '@/domain/tables';

export interface IDirectoryEntry {
    patient: TRecord<'patients'>;
    name: string;
    searchText: string;
}

/** A record keeps its identity until it changes, so a save normalizes one name and not the whole caseload. */
const entriesByPatient = new WeakMap<TRecord<'patients'>, IDirectoryEntry>();

function getDirectoryEntry(patient: TRecord<'patients'>): IDirectoryEntry {
    let entry = entriesByPatient.get(patient);
    if (!entry) {
        const name = formatPatientName(patient);
        entry = { patient, name, searchText: normalizeSearchText(name) };
        entriesByPatient.set(patient, entry);
    }
    return entry;
}

export function listDirectory(records: IRecordReader): IDirectoryEntry[] {
    return records
        .listRecords('patients')
        .map(getDirectoryEntry)
        .sort(compareAscending((entry) => entry.searchText));
}
