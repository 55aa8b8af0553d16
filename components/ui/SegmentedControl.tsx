// Two to four short options in one track. The segments wrap when large text leaves no room.

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Checkable } from '@/components/ui/Checkable';
import { Icon } from '@/components/ui/Icon';
import type { IChoiceProps, TOptionValue } from '@/components/ui/types';
import { mergeClassNames } from '@/styles/classNames';

export function SegmentedControl<TValue extends TOptionValue>({
    label,
    options,
    value,
    onChange,
}: IChoiceProps<TValue>): ReactNode {
    return (
        <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-[14px] bg-default p-0.5">
            {options.map((option) => {
                const isSelected = option.value === value;
                const tone = isSelected ? 'accent' : 'muted';
                return (
                    <Checkable
                        key={String(option.value)}
                        role="radio"
                        isChecked={isSelected}
                        onPress={() => onChange(option.value)}
                        className={mergeClassNames(
                            'min-h-11 max-w-full grow flex-row items-center justify-center gap-1.5 rounded-xl border px-2.5 active:opacity-70',
                            isSelected ? 'border-accent bg-surface' : 'border-transparent',
                        )}
                    >
                        {option.icon && <Icon icon={option.icon} color={tone} size={18} />}
                        <AppText variant="label" tone={tone} className="shrink">
                            {option.label}
                        </AppText>
                    </Checkable>
                );
            })}
        </View>
    );
}
