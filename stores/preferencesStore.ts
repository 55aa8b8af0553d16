// The appearance and language chosen on this device. They hold no patient data and outlive a sign-out.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { TLanguage } from '@/domain/languages';

type TAppearance = 'system' | 'light' | 'dark';
type TLanguagePreference = 'system' | TLanguage;

interface IPreferencesState {
    appearance: TAppearance;
    language: TLanguagePreference;
    /** True once the stored preferences have been read, or have proved unreadable. */
    isHydrated: boolean;
    setAppearance: (appearance: TAppearance) => void;
    setLanguage: (language: TLanguagePreference) => void;
}

export const usePreferencesStore = create<IPreferencesState>()(
    persist(
        (set) => ({
            appearance: 'system',
            language: 'system',
            isHydrated: false,
            setAppearance: (appearance): void => void set({ appearance }),
            setLanguage: (language): void => void set({ language }),
        }),
        {
            name: 'kenwell.preferences',
            storage: createJSONStorage(() => AsyncStorage),
            partialize: ({ appearance, language }) => ({ appearance, language }),
            onRehydrateStorage: () => markHydrated,
        },
    ),
);

function markHydrated(): void {
    usePreferencesStore.setState({ isHydrated: true });
}
