// Whether the device has a network connection.

import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/useServices';

export function useIsOnline(): boolean {
    const { network } = useServices();
    const subscribeToNetwork = useCallback((listener: () => void) => network.subscribe(listener), [network]);
    return useSyncExternalStore(subscribeToNetwork, () => network.isOnline());
}
