// Replaces the native side of each library: with the library's own mock, or with a working one from mocks/.

import { NativeModules } from 'react-native';

process.env.EXPO_PUBLIC_API_URL = 'https://kenwell.test';

// On Android, importing the date and time picker requires the native modules of its dialogs.
for (const moduleName of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
    NativeModules[moduleName] = { open: jest.fn(async () => ({ action: 'dismissedAction' })), dismiss: jest.fn() };
}

jest.mock(
    '@react-native-community/netinfo/lib/commonjs/internal/nativeModule',
    () => require('./mocks/netInfoModule').netInfoModule,
);
jest.mock('expo-crypto/build/ExpoCrypto', () => require('./mocks/cryptoModule').cryptoModule);
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => require('./mocks/aesModule').aesModule);
jest.mock('expo-secure-store/build/ExpoSecureStore', () => require('./mocks/secureStoreModule').secureStoreModule);

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// Nothing is laid out under Jest, and FlashList renders no row without sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 }),
}));

// Expo Router's testing library installs Reanimated's mock, which lacks `useReducedMotion`. The library itself runs here.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// Only Metro compiles the theme, so every theme variable resolves to one colour here.
jest.mock('uniwind', () => ({
    ...jest.requireActual('uniwind'),
    useCSSVariable: (names) => (Array.isArray(names) ? names.map(() => '#0b4a48') : '#0b4a48'),
}));
