// The signed-in clinician's account.

import type { IClinician } from '@/domain/api/account';
import { useSessionState } from '@/hooks/session/useSessionState';

export function useClinician(): IClinician {
    const clinician = useSessionState((state) => state.session?.clinician);
    if (clinician === undefined) {
        throw new Error('useClinician must be called while a clinician is signed in.');
    }
    return clinician;
}
