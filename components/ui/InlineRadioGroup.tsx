// A wrapping row of radio buttons. `FilterChips` and `SegmentedControl` each give it an appearance.

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Checkable } from '@/components/ui/Checkable';
import { Icon } from '@/components/ui/Icon';
import type { IChoiceProps, TOptionValue } from '@/components/ui/types';
import type { TThemeColor } from '@/hooks/ui/useThemeColors';

const OPTION_CLASSES = 'min-h-11 max-w-full flex-row items-center gap-1.5 border py-1 active:opacity-70';

interface IOptionAppearance {
    optionClassName: string;
    textClassName: string;
    iconColor: TThemeColor;
}

export interface IRadioGroupAppearance {
    groupClassName: string;
    optionClassName: string;
    selected: IOptionAppearance;
    unselected: IOptionAppearance;
}

export function InlineRadioGroup<TValue extends TOptionValue>({
    label,
    options,
    value,
    onChange,
    appearance,
}: IChoiceProps<TValue> & { appearance: IRadioGroupAppearance }): ReactNode {
    return (
        <View role="radiogroup" aria-label={label} className={`flex-row flex-wrap ${appearance.groupClassName}`}>
            {options.map((option) => {
                const isSelected = option.value === value;
                const stateAppearance = isSelected ? appearance.selected : appearance.unselected;
                return (
                    <Checkable
                        key={String(option.value)}
                        role="radio"
                        isChecked={isSelected}
                        onPress={() => onChange(option.value)}
                        className={`${OPTION_CLASSES} ${appearance.optionClassName} ${stateAppearance.optionClassName}`}
                    >
                        {option.icon && <Icon icon={option.icon} color={stateAppearance.iconColor} size={18} />}
                        <AppText variant="label" className={`shrink ${stateAppearance.textClassName}`}>
                            {option.label}
                        </AppText>
                    </Checkable>
                );
            })}
        </View>
    );
}
