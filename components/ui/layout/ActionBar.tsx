// A footer's button, full width on a phone and at the right on a desk, with an optional line of text before it.

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';

export function ActionBar({ message, children }: { message?: ReactNode; children: ReactNode }): ReactNode {
    const isWide = useIsWideLayout();
    return (
        <View className={isWide ? 'flex-row items-center justify-end gap-4' : 'gap-2'}>
            {message ? <View className={isWide ? 'flex-1' : undefined}>{message}</View> : null}
            {children}
        </View>
    );
}
