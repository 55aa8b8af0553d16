// Reports each touch inside it, and each change of a focused field, since the system keyboard sends no touches.

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFocusedInputHandler } from 'react-native-keyboard-controller';
import { scheduleOnRN } from 'react-native-worklets';

import type { IActivityDetectorProps } from '@/components/lock/ActivityDetector.types';

export function ActivityDetector({ onActivity, children }: IActivityDetectorProps): ReactNode {
    useFocusedInputHandler(
        {
            onChangeText: () => {
                'worklet';
                scheduleOnRN(onActivity);
            },
        },
        [onActivity],
    );

    return (
        <View className="flex-1" onTouchStart={onActivity}>
            {children}
        </View>
    );
}
