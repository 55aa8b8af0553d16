// The phone implementations of storage, encryption, network state and app switcher protection.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { protectAppSwitcherPreview } from '@/native/appSwitcher';
import { cipherKeyStore } from '@/native/cipherKeyStore';
import { keyValueStorage } from '@/native/keyValueStorage';
import { createNetworkMonitor } from '@/native/networkMonitor';
import { setNetworkConnected } from '@/test/phone/support/mocks/netInfoModule';

jest.mock('expo-screen-capture', () => ({
    enableAppSwitcherProtectionAsync: jest.fn(),
    preventScreenCaptureAsync: jest.fn(),
}));

const SAMPLE_TEXT = '{"lastName":"D\'Arcy-Núñez 司马"}';

function waitForEventLoop() {
    return new Promise((resolve) => setTimeout(resolve, 0));
}

describe('keyValueStorage', () => {
    const bytes = Uint8Array.from([0, 255, 128, 0]);

    beforeEach(() => keyValueStorage.setMany(['a/1', 'a/2', 'b/1'].map((key) => [key, bytes])));

    test('returns binary values in the order of the keys, with null for a missing key', async () => {
        expect(await keyValueStorage.getMany(['missing', 'a/1'])).toEqual([null, bytes]);
    });

    test('reads only the remaining entries under a prefix', async () => {
        await keyValueStorage.removeMany(['a/1']);

        expect(await keyValueStorage.getByPrefix('a/')).toEqual([['a/2', bytes]]);
    });

    test('calls `getAllKeys` once for concurrent reads of several prefixes', async () => {
        const getAllKeys = jest.spyOn(AsyncStorage, 'getAllKeys').mockClear();

        const keyLists = await Promise.all([keyValueStorage.listKeys('a/'), keyValueStorage.listKeys('b/')]);

        expect(keyLists).toEqual([['a/1', 'a/2'], ['b/1']]);
        expect(getAllKeys).toHaveBeenCalledTimes(1);
    });
});

describe('cipherKeyStore', () => {
    let ciphertext;

    async function decryptAs(keyId) {
        const cipher = await cipherKeyStore.openCipher(keyId);
        return cipher.decrypt(ciphertext);
    }

    beforeEach(async () => {
        const cipher = await cipherKeyStore.openCipher('first');
        ciphertext = await cipher.encrypt(SAMPLE_TEXT);
    });

    test('decrypts with the stored key to the same text, with no trailing bytes', async () => {
        expect(await decryptAs('first')).toBe(SAMPLE_TEXT);
    });

    test("cannot decrypt with another clinician's key", async () => {
        await expect(decryptAs('second')).rejects.toThrow();
    });

    test('cannot decrypt once the key is removed', async () => {
        await cipherKeyStore.removeKey('first');

        await expect(decryptAs('first')).rejects.toThrow();
    });
});

describe('the network monitor', () => {
    test('reports each change of the connection once', async () => {
        const listener = jest.fn();
        createNetworkMonitor('https://kenwell.test').subscribe(listener);
        await waitForEventLoop();

        [false, false, true].forEach((isConnected) => setNetworkConnected(isConnected));

        expect(listener.mock.calls).toEqual([[false], [true]]);
    });
});

test("the app switcher's preview is protected with the platform's own mechanism", async () => {
    await protectAppSwitcherPreview();

    expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
    expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
