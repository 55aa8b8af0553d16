// Checks the idle timeout periodically, and whenever the app enters or leaves the foreground.

import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';

const CHECK_INTERVAL_MS = 5_000;

/** `isForeground` becomes true only after the timeout has been checked. */
export function useIdleTimer(): { isForeground: boolean } {
    const { lockStore, appState } = useServices();
    const [isForeground, setIsForeground] = useState(true);

    useEffect(() => {
        function checkIdleTimeout(): void {
            lockStore.lockIfIdle();
            void lockStore.saveActivity();
        }
        const timer = setInterval(checkIdleTimeout, CHECK_INTERVAL_MS);
        const unsubscribe = appState.subscribe((isNowForeground) => {
            checkIdleTimeout();
            setIsForeground(isNowForeground);
        });
        return (): void => {
            clearInterval(timer);
            unsubscribe();
        };
    }, [appState, lockStore]);

    return { isForeground };
}
