// An icon beside `small` text, centred on the text's first line at any font scale.

import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { getFontScale } from '@/native/fontScale';

const SMALL_LINE_HEIGHT = 20;

export function FirstLineIcon(iconProps: ComponentProps<typeof Icon>): ReactNode {
    return (
        <View className="justify-center self-start" style={{ minHeight: SMALL_LINE_HEIGHT * getFontScale() }}>
            <Icon {...iconProps} />
        </View>
    );
}
