// A labelled switch. The whole row is the control, and HeroUI's switch only draws its state.

import { Switch as HeroSwitch } from 'heroui-native/switch';
import type { ReactNode } from 'react';

import { Checkable } from '@/components/ui/Checkable';
import { ChoiceLabel, type IToggleProps } from '@/components/ui/fields/ChoiceRow';
import { InertView } from '@/components/ui/InertView';
import { useThemeColors } from '@/hooks/ui/useThemeColors';
import { mergeClassNames } from '@/styles/classNames';

export function Switch({ label, description, value, onChange, isDisabled, className }: IToggleProps): ReactNode {
    const colors = useThemeColors();
    return (
        <Checkable
            role="switch"
            isChecked={value}
            disabled={isDisabled}
            onPress={() => onChange(!value)}
            className={mergeClassNames(
                'min-h-12 flex-row items-center gap-3 py-2.5',
                isDisabled && 'opacity-50',
                className,
            )}
        >
            <ChoiceLabel label={label} description={description} />
            <InertView isInert>
                <HeroSwitch
                    isSelected={value}
                    animation={{ backgroundColor: { value: [colors['field-border'], colors.accent] } }}
                />
            </InertView>
        </Checkable>
    );
}
