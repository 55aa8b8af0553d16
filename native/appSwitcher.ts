// Keeps patient data out of the preview that a phone shows in its app switcher.

import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR_INTENSITY = 1;

export async function protectAppSwitcherPreview(): Promise<void> {
    if (Platform.OS === 'ios') {
        await enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY);
    }
    if (Platform.OS === 'android') {
        // FLAG_SECURE blanks the preview. It also blocks screenshots and screen recording.
        await preventScreenCaptureAsync();
    }
}
