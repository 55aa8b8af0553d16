// Starts the session at launch, and keeps the account and ended sessions in step with the server.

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
        function contactServer(): void {
            void account.syncAccount();
            sessionStore
                .settleEndedSessions()
                .catch((error: unknown) => console.error('settleEndedSessions failed.', error));
        }
        contactServer();
        return appState.subscribe((isForeground) => {
            if (isForeground) {
                contactServer();
            }
        });
    }, [account, appState, isOnline, isReady, sessionStore]);
}
