// A short status in words, with a tone and an optional icon.

import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type TIcon } from '@/components/ui/Icon';
import { mergeClassNames } from '@/styles/classNames';
import { TONE_STYLES, type TTone } from '@/styles/tones';

interface IBadgeProps {
    label: string;
    tone?: TTone;
    icon?: TIcon;
    className?: string;
}

export const Badge = memo(function Badge({ label, tone = 'neutral', icon, className }: IBadgeProps): ReactNode {
    const { softFill, text, iconColor } = TONE_STYLES[tone];
    return (
        <View
            className={mergeClassNames(
                'max-w-full flex-row items-center gap-1 self-start rounded-md px-2 py-1',
                softFill,
                className,
            )}
        >
            {icon && <Icon icon={icon} color={iconColor} size={14} />}
            <AppText variant="caption" className={`shrink font-semibold ${text}`}>
                {label}
            </AppText>
        </View>
    );
});
