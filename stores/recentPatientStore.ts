// The id of the patient opened last, which the Profile tab shows. It resolves to nothing in another clinician's records.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface IRecentPatientState {
    patientId: string | null;
    setPatientId: (patientId: string) => void;
}

export const useRecentPatientStore = create<IRecentPatientState>()(
    persist(
        (set) => ({
            patientId: null,
            setPatientId: (patientId): void => void set({ patientId }),
        }),
        { name: 'kenwell.recentPatient', storage: createJSONStorage(() => AsyncStorage) },
    ),
);

export function clearRecentPatient(): void {
    useRecentPatientStore.setState({ patientId: null });
}
