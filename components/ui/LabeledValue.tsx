// A read-only value under its label.

import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { mergeClassNames } from '@/styles/classNames';

interface ILabeledValueProps {
    label: string;
    value: string | null;
    /** Shown muted when `value` is null or empty. */
    emptyText?: string;
    className?: string;
}

export const LabeledValue = memo(function LabeledValue({
    label,
    value,
    emptyText,
    className,
}: ILabeledValueProps): ReactNode {
    return (
        <View className={mergeClassNames('max-w-full gap-0.5', className)}>
            <AppText variant="label" tone="muted">
                {label}
            </AppText>
            {value ? <AppText selectable>{value}</AppText> : <AppText tone="muted">{emptyText}</AppText>}
        </View>
    );
});
