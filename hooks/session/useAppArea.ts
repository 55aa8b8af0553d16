// Which part of the app the session and the locks allow.

import { useLockState } from '@/hooks/session/useLockState';
import { useSessionState } from '@/hooks/session/useSessionState';
import { isAccountSetUp } from '@/services/session/session';
import type { ISessionState } from '@/stores/sessionStore';

type TAppArea = 'loading' | 'inactive' | 'failed' | 'signIn' | 'welcome' | 'clinician' | 'patient';

function getAppArea({ status, session }: ISessionState, isPatientModeOn: boolean): TAppArea {
    if (status !== 'ready') {
        return status;
    }
    if (session === null) {
        return 'signIn';
    }
    if (isPatientModeOn) {
        return 'patient';
    }
    if (session.endReason !== null) {
        return 'loading';
    }
    return isAccountSetUp(session.clinician) ? 'clinician' : 'welcome';
}

export function useAppArea(): TAppArea {
    const isPatientModeOn = useLockState((state) => state.patientMode !== null);
    return useSessionState((state) => getAppArea(state, isPatientModeOn));
}
