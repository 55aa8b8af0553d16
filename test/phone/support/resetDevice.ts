// Gives each test a device that has empty storage and a connection.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { resetFileSystem } from '@/test/phone/support/mocks/fileSystemModule';
import { setNetworkConnected } from '@/test/phone/support/mocks/netInfoModule';
import { secureStoreValues } from '@/test/phone/support/mocks/secureStoreModule';

// `renderRouter` turns on fake timers, so this timeout costs no real time.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
    await AsyncStorage.clear();
    secureStoreValues.clear();
    resetFileSystem();
    setNetworkConnected(true);
});
