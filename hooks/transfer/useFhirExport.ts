// Exports one patient as a FHIR R4 Bundle.

import { normalizeSearchText } from '@/domain/search';
import type { TRecord } from '@/domain/tables';
import { buildFhirBundle } from '@/domain/transfer/export/fhirBundle';
import { useFileExport, type TFileExport } from '@/hooks/transfer/useFileExport';
import { useToday } from '@/hooks/ui/useNow';
import { useServices } from '@/hooks/useServices';

/** Keeps only the letters and digits that every file system and URI accepts. */
function buildFileName({ firstName, lastName }: TRecord<'patients'>, today: string): string {
    const nameWords = normalizeSearchText(`${lastName} ${firstName}`).match(/[a-z0-9]+/g) ?? [];
    return `${[...nameWords, 'fhir', today].join('-')}.json`;
}

/** The mutation takes the patient's id. */
export function useFhirExport(): TFileExport<string> {
    const { clock } = useServices();
    const today = useToday();
    return useFileExport('bulk', (records, patientId: string) => {
        const patient = records.getRecord('patients', patientId);
        if (!patient) {
            throw new Error(`No patient has patientId ${patientId}.`);
        }
        return {
            name: buildFileName(patient, today),
            // Android offers no app for FHIR's own type, `application/fhir+json`.
            mimeType: 'application/json',
            text: JSON.stringify(buildFhirBundle(patient, records, clock.getNow()), null, 2),
        };
    });
}
