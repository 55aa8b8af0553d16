// The patient and the visit that Patient mode is locked to.

import { createContext, useContext } from 'react';

import type { TLanguage } from '@/domain/languages';
import type { TPatientPreferences } from '@/domain/patientMode/preferences';

export interface IPatientSession extends TPatientPreferences {
    patientId: string;
    visitId: string;
    language: TLanguage;
    /** Null when the patient has been erased on another device. */
    firstName: string | null;
}

export const PatientSessionContext = createContext<IPatientSession | null>(null);

export function usePatientSession(): IPatientSession {
    const session = useContext(PatientSessionContext);
    if (!session) {
        throw new Error('usePatientSession requires a PatientModeLayout ancestor.');
    }
    return session;
}
