// The device's haptic feedback.

import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playSuccessHaptic(): void {
    void notificationAsync(NotificationFeedbackType.Success);
}
