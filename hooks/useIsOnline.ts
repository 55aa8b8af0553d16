// Whether the device has a network connection.

import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/useServices';

export function useIsOnline(): boolean {
    const { network } = useServices();
    const subscribe = useCallback((listener: () => void) => network.subscribe(listener), [network]);
    return useSyncExternalStore(subscribe, () => network.isOnline());
}
