// Replaces the native side of the libraries that store and show videos, PDFs and articles.

jest.mock('expo-file-system/legacy', () => require('./mocks/fileSystemModule').fileSystemModule);
jest.mock('expo-video/build/NativeVideoModule', () => require('./mocks/videoModule').videoModule);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

jest.mock('react-native-blob-util', () => ({
    fs: { dirs: { CacheDir: '/cache' }, unlink: async () => {} },
    ios: { excludeFromBackupKey: jest.fn(async () => {}) },
}));
