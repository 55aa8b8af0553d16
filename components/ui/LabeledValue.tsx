// A read-only value under its label.

import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { TLanguage } from '@/domain/languages';
import { mergeClassNames } from '@/styles/classNames';

interface ILabeledValueProps {
    label: string;
    value: string | null;
    valueLanguage?: TLanguage;
    /** Shown muted when `value` is null or empty. */
    emptyText?: string;
    className?: string;
}

export const LabeledValue = memo(function LabeledValue({
    label,
    value,
    valueLanguage,
    emptyText,
    className,
}: ILabeledValueProps): ReactNode {
    return (
        <View className={mergeClassNames('max-w-full gap-0.5', className)}>
            <AppText variant="label" tone="muted">
                {label}
            </AppText>
            {value ? (
                <AppText language={valueLanguage} selectable>
                    {value}
                </AppText>
            ) : (
                <AppText tone="muted">{emptyText}</AppText>
            )}
        </View>
    );
});
