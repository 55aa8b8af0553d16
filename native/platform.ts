// Assembles the device's real parts. Metro resolves each import to its phone or browser implementation.

import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';

import { API_ADDRESS } from '@/config/apiAddress';
import { parseApiUrl } from '@/config/apiUrl';
import { cipherKeyStore } from '@/native/cipherKeyStore';
import { getDeviceName } from '@/native/deviceName';
import { instanceLock } from '@/native/instanceLock';
import { keyValueStorage } from '@/native/keyValueStorage';
import { createNetworkMonitor } from '@/native/networkMonitor';
import { secureStorage } from '@/native/secureStorage';
import type { IAppStateMonitor, IClock, IPlatform } from '@/services/platform/types';

const clock: IClock = {
    getNow: () => new Date(),
    getMonotonicMs: () => performance.now(),
};

const appState: IAppStateMonitor = {
    subscribe(listener) {
        const subscription = AppState.addEventListener('change', (status) => listener(status === 'active'));
        return () => subscription.remove();
    },
};

export function createPlatform(): IPlatform {
    const apiBaseUrl = parseApiUrl(API_ADDRESS, !__DEV__);
    return {
        apiBaseUrl,
        deviceName: getDeviceName(),
        storage: keyValueStorage,
        secureStorage,
        cipherKeys: cipherKeyStore,
        clock,
        network: createNetworkMonitor(apiBaseUrl),
        appState,
        instanceLock,
        createId: randomUUID,
    };
}
