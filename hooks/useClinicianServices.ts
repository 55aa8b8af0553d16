// The signed-in clinician's services.

import { useSessionState } from '@/hooks/session/useSessionState';
import type { IClinicianServices } from '@/services/session/clinicianServices';

export function useClinicianServices(): IClinicianServices {
    const services = useSessionState((state) => state.clinicianServices);
    if (services === null) {
        throw new Error('useClinicianServices must be called while a clinician is signed in.');
    }
    return services;
}
