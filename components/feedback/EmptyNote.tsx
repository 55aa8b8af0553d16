// The one-line empty state of a section.

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type TIcon } from '@/components/ui/Icon';

export function EmptyNote({ message, icon }: { message: string; icon?: TIcon }): ReactNode {
    return (
        <View className="flex-row items-center gap-3 rounded-2xl bg-surface-secondary p-4">
            {icon && <Icon icon={icon} />}
            <AppText variant="small" tone="muted" className="flex-1">
                {message}
            </AppText>
        </View>
    );
}
