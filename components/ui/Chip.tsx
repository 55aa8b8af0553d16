// An outlined name, such as a disorder or a symptom tag. A status belongs in a `Badge`.

import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type TIcon } from '@/components/ui/Icon';

const CHIP_CLASSES = 'max-w-full flex-row items-center gap-1.5 self-start rounded-3xl border bg-surface';

interface IChipProps {
    label: string;
    icon?: TIcon;
    /** Makes the chip a 44-point button. */
    onPress?: () => void;
    accessibilityLabel?: string;
}

export function Chip({ label, icon, onPress, accessibilityLabel }: IChipProps): ReactNode {
    const content = (
        <>
            <AppText variant={onPress ? 'small' : 'caption'} className="shrink">
                {label}
            </AppText>
            {icon && <Icon icon={icon} size={16} />}
        </>
    );
    if (!onPress) {
        return <View className={`${CHIP_CLASSES} border-border px-2.5 py-[3px]`}>{content}</View>;
    }
    return (
        <Pressable
            role="button"
            aria-label={accessibilityLabel}
            onPress={() => onPress()}
            className={`${CHIP_CLASSES} min-h-11 border-field-border px-3.5 py-1 hover:bg-default active:bg-default`}
        >
            {content}
        </Pressable>
    );
}
