// One labelled checkbox or radio. The whole row is the control, and it has no animation, so long lists stay cheap.

import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Checkable } from '@/components/ui/Checkable';
import { Icon } from '@/components/ui/Icon';
import { mergeClassNames } from '@/styles/classNames';

interface IChoiceLabelProps {
    label: string;
    description?: string;
}

export interface IToggleProps extends IChoiceLabelProps {
    value: boolean;
    onChange: (value: boolean) => void;
    isDisabled?: boolean;
    className?: string;
}

interface IChoiceRowProps extends IToggleProps {
    role: 'checkbox' | 'radio';
    trailing?: ReactNode;
}

export function ChoiceLabel({ label, description }: IChoiceLabelProps): ReactNode {
    return (
        <View className="flex-1 gap-0.5">
            <AppText>{label}</AppText>
            {description ? (
                <AppText variant="small" tone="muted">
                    {description}
                </AppText>
            ) : null}
        </View>
    );
}

export function ChoiceRow({
    role,
    label,
    description,
    value,
    onChange,
    isDisabled,
    trailing,
    className,
}: IChoiceRowProps): ReactNode {
    const isRadio = role === 'radio';
    return (
        <Checkable
            role={role}
            isChecked={value}
            disabled={isDisabled}
            onPress={() => onChange(!value)}
            className={mergeClassNames(
                'min-h-12 flex-row items-center gap-3 py-2.5 active:opacity-70',
                isDisabled && 'opacity-50',
                className,
            )}
        >
            <View
                className={mergeClassNames(
                    'size-6 items-center justify-center border-2',
                    isRadio ? 'rounded-full' : 'rounded-md',
                    value ? 'border-accent bg-accent' : 'border-field-border bg-field',
                )}
            >
                {value && isRadio && <View className="size-2 rounded-full bg-accent-foreground" />}
                {value && !isRadio && <Icon icon={Check} color="accent-foreground" size={18} />}
            </View>
            <ChoiceLabel label={label} description={description} />
            {trailing}
        </Checkable>
    );
}
