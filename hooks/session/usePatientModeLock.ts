// Reads and starts Patient mode. Only `ExitPatientModeButton` ends it.

import { useLockState } from '@/hooks/session/useLockState';
import { useServices } from '@/hooks/useServices';
import type { IPatientMode } from '@/stores/lockStore';

interface IPatientModeLock {
    /** Null outside Patient mode. */
    patientMode: IPatientMode | null;
    /** Resolves once the lock is stored. The root navigator then shows /patient-mode, so callers do not navigate. */
    enterPatientMode: (patientMode: IPatientMode) => Promise<void>;
}

export function usePatientModeLock(): IPatientModeLock {
    const { lockStore } = useServices();
    return {
        patientMode: useLockState((state) => state.patientMode),
        enterPatientMode: (patientMode) => lockStore.enterPatientMode(patientMode),
    };
}
