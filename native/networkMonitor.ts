// The phone's connection state, from NetInfo.

import { addEventListener, configure } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { INetworkMonitor } from '@/services/platform/types';

export function createNetworkMonitor(apiBaseUrl: string): INetworkMonitor {
    // By default NetInfo polls a Google address on iOS. Sync requests already show whether our server is reachable.
    configure({ reachabilityUrl: `${apiBaseUrl}/health`, reachabilityShouldRun: () => false });

    // `isInternetReachable` is ignored, since a clinic's server can be on a network that has no Internet access.
    const onlineStore = createStore<boolean>(() => true);
    addEventListener(({ isConnected }) => onlineStore.setState(isConnected !== false));

    return {
        isOnline: onlineStore.getState,
        subscribe: (listener) => onlineStore.subscribe((isOnline) => listener(isOnline)),
    };
}
