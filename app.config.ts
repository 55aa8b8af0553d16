// The app's identity and native configuration. `expo prebuild` generates the iOS and Android projects from it.

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

const APPLICATION_ID = 'app.kenwell';
const BRAND_COLOR = '#0b4a48';
const ASYNC_STORAGE_MEGABYTES = 512;

/** Raises Android's AsyncStorage limit from its default of 6 MB, which holds about 540 patients. */
function withAsyncStorageSize(config: ExpoConfig): ExpoConfig {
    return withGradleProperties(config, (gradleConfig) => {
        gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            gradleConfig.modResults,
            'AsyncStorage_db_size_in_MB',
            String(ASYNC_STORAGE_MEGABYTES),
        );
        return gradleConfig;
    });
}

export default withAsyncStorageSize({
    name: 'Kenwell',
    slug: 'kenwell',
    scheme: 'kenwell',
    version: '1.1.0',
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
    android: {
        package: APPLICATION_ID,
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/adaptive-icon.png',
            backgroundColor: BRAND_COLOR,
        },
        // Libraries declare these. The system's document picker needs none of them.
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.READ_MEDIA_IMAGES',
            'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
            'android.permission.SYSTEM_ALERT_WINDOW',
        ],
    },
    web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
    plugins: [
        ['expo-router', { sitemap: false }],
        ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: BRAND_COLOR }],
        ['expo-localization', { supportedLocales: ['en', 'es'] }],
        ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
        'expo-font',
        'expo-video',
        '@react-native-community/datetimepicker',
        '@config-plugins/react-native-blob-util',
        '@config-plugins/react-native-pdf',
    ],
});
