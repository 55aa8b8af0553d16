// One patient, and the patient that was opened last.

import { useEffect, useState } from 'react';

import type { TRecord } from '@/domain/tables';
import { useRecord } from '@/hooks/records/useRecord';
import { useRecentPatientStore } from '@/stores/recentPatientStore';

/** Returns undefined for a patient who is deleted or not on this device. */
export function usePatient(patientId: string | null): TRecord<'patients'> | undefined {
    const patient = useRecord('patients', patientId ?? '');
    return patient?.deleted ? undefined : patient;
}

/** Follows the patient opened last only while `isVisible`, so that a hidden screen renders no second Profile. */
export function useRecentPatient(isVisible: boolean): [TRecord<'patients'> | undefined, (patientId: string) => void] {
    const { patientId, setPatientId } = useRecentPatientStore();
    const [shownId, setShownId] = useState(patientId);
    if (isVisible && shownId !== patientId) {
        setShownId(patientId);
    }
    return [usePatient(shownId), setPatientId];
}

export function useTrackRecentPatient(patientId: string): void {
    const setPatientId = useRecentPatientStore((state) => state.setPatientId);
    useEffect(() => setPatientId(patientId), [patientId, setPatientId]);
}
