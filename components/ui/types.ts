// The shapes that several components take as props.

import type { TIcon } from '@/components/ui/Icon';

export interface IAction {
    label: string;
    onPress: () => void;
    icon?: TIcon;
    isBusy?: boolean;
    /** A fuller name for screen readers. It must contain `label`. */
    accessibilityLabel?: string;
}

export type TOptionValue = string | number | boolean | null;

export interface IOption<TValue extends TOptionValue> {
    value: TValue;
    label: string;
    description?: string;
    icon?: TIcon;
}

export interface IChoiceProps<TValue extends TOptionValue> {
    label: string;
    options: readonly IOption<TValue>[];
    value: TValue | null | undefined;
    onChange: (value: TValue) => void;
}

export interface IFieldProps {
    label: string;
    hint?: string;
    error?: string;
    isOptional?: boolean;
    /** Keeps `label` for screen readers only. */
    isLabelHidden?: boolean;
    className?: string;
}
