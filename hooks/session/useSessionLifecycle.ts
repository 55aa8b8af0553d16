// Starts the session at launch, and synchronizes the account and ended sessions with the server.

import { useEffect } from 'react';

import { useSessionState } from '@/hooks/session/useSessionState';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { protectAppSwitcherPreview } from '@/native/appSwitcher';

export function useSessionLifecycle(): void {
    const { sessionStore, account, appState } = useServices();
    const isReady = useSessionState((state) => state.status === 'ready');
    const isOnline = useIsOnline();

    useEffect(() => {
        void protectAppSwitcherPreview();
        void sessionStore.start();
    }, [sessionStore]);

    useEffect(() => {
        if (!isReady || !isOnline) {
            return;
        }
        function syncAccountAndSessions(): void {
            void account.syncAccount();
            // An ended session stays listed until it is cleaned up, so the next call retries after a failure.
            sessionStore.cleanUpEndedSessions().catch(() => undefined);
        }
        syncAccountAndSessions();
        return appState.subscribe((isForeground) => {
            if (isForeground) {
                syncAccountAndSessions();
            }
        });
    }, [account, appState, isOnline, isReady, sessionStore]);
}
