// NetInfo's native module with a connection that tests switch. The library's own JavaScript runs on top of it.

import { DeviceEventEmitter } from 'react-native';

const CONNECTED_STATE = { type: 'wifi', isConnected: true, isInternetReachable: true, details: {} };
const DISCONNECTED_STATE = { type: 'none', isConnected: false, isInternetReachable: false, details: null };

let currentState = CONNECTED_STATE;

export function setNetworkConnected(isConnected) {
    currentState = isConnected ? CONNECTED_STATE : DISCONNECTED_STATE;
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', currentState);
}

export const netInfoModule = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => currentState,
};
