// A footer's buttons, full width on a phone and otherwise at the right, with an optional line of text before them.

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsPhoneLayout } from '@/hooks/ui/useIsPhoneLayout';

export function ActionBar({ message, children }: { message?: ReactNode; children: ReactNode }): ReactNode {
    if (useIsPhoneLayout()) {
        return (
            <View className="gap-2">
                {message ? <View>{message}</View> : null}
                {children}
            </View>
        );
    }
    return (
        <View className="flex-row items-center justify-end gap-4">
            {message ? <View className="flex-1">{message}</View> : null}
            <View className="flex-row gap-2">{children}</View>
        </View>
    );
}
