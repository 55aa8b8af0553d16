// The footer of an import step: a line of text beside, or above, the step's one button.

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';

export function StepFooter({ message, children }: { message: ReactNode; children: ReactNode }): ReactNode {
    const isWide = useIsWideLayout();
    return (
        <View className={isWide ? 'flex-row items-center justify-end gap-4' : 'gap-2'}>
            {message ? <View className={isWide ? 'flex-1' : undefined}>{message}</View> : null}
            {children}
        </View>
    );
}
