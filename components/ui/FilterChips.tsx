// A wrapping row of chips, of which at most one is selected.

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { AppText } from '@/components/ui/AppText';
import { Checkable } from '@/components/ui/Checkable';
import { Icon } from '@/components/ui/Icon';
import type { IChoiceProps, TOptionValue } from '@/components/ui/types';

const getChipStyles = tv({
    slots: {
        chip: 'min-h-11 max-w-full flex-row items-center gap-1.5 rounded-full border px-4 active:opacity-80',
        text: 'shrink',
    },
    variants: {
        isSelected: {
            true: { chip: 'border-accent bg-accent', text: 'text-accent-foreground' },
            false: { chip: 'border-border bg-surface hover:bg-default' },
        },
    },
});

export function FilterChips<TValue extends TOptionValue>({
    label,
    options,
    value,
    onChange,
}: IChoiceProps<TValue>): ReactNode {
    return (
        <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
            {options.map((option) => {
                const isSelected = option.value === value;
                const styles = getChipStyles({ isSelected });
                return (
                    <Checkable
                        key={String(option.value)}
                        role="radio"
                        isChecked={isSelected}
                        onPress={() => onChange(option.value)}
                        className={styles.chip()}
                    >
                        {option.icon && (
                            <Icon icon={option.icon} color={isSelected ? 'accent-foreground' : 'muted'} size={18} />
                        )}
                        <AppText variant="label" className={styles.text()}>
                            {option.label}
                        </AppText>
                    </Checkable>
                );
            })}
        </View>
    );
}
