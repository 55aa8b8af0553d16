// Small secrets in the iOS keychain or under the Android keystore. They never move to another device in a backup.

import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

import type { ISecureStorage } from '@/services/platform/types';

const KEYCHAIN_OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureStorage: ISecureStorage = {
    getItem: (key) => getItemAsync(key, KEYCHAIN_OPTIONS),
    setItem: (key, value) => setItemAsync(key, value, KEYCHAIN_OPTIONS),
    removeItem: (key) => deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
