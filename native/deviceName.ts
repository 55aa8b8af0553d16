// The phone's entry in the list of signed-in devices, such as "iPhone 15 · iOS".

import { modelName } from 'expo-device';
import { Platform } from 'react-native';

export function getDeviceName(): string {
    const systemName = Platform.OS === 'ios' ? 'iOS' : 'Android';
    return [modelName, systemName].filter(Boolean).join(' · ');
}
