// A labelled choice of one among a few options, all of them in view.

import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/fields/ChoiceRow';
import { FieldFrame } from '@/components/ui/fields/FieldFrame';
import { FilterChips } from '@/components/ui/FilterChips';
import { Icon } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { IChoiceProps, IFieldProps, TOptionValue } from '@/components/ui/types';

export interface IChoiceGroupProps<TValue extends TOptionValue> extends IChoiceProps<TValue>, IFieldProps {
    variant?: 'list' | 'chips' | 'segmented';
}

export function RadioList<TValue extends TOptionValue>({
    label,
    options,
    value,
    onChange,
}: IChoiceProps<TValue>): ReactNode {
    return (
        <ListCard role="radiogroup" aria-label={label}>
            {options.map((option) => (
                <ChoiceRow
                    key={String(option.value)}
                    role="radio"
                    label={option.label}
                    description={option.description}
                    value={option.value === value}
                    onChange={() => onChange(option.value)}
                    trailing={option.icon && <Icon icon={option.icon} />}
                    className="px-4 py-3 hover:bg-foreground/5 web:-outline-offset-2 web:focus-visible:rounded-2xl"
                />
            ))}
        </ListCard>
    );
}

const CONTROLS_BY_VARIANT = { list: RadioList, chips: FilterChips, segmented: SegmentedControl };

export function ChoiceGroup<TValue extends TOptionValue>({
    variant = 'list',
    options,
    value,
    onChange,
    ...fieldProps
}: IChoiceGroupProps<TValue>): ReactNode {
    const Control = CONTROLS_BY_VARIANT[variant];
    return (
        <FieldFrame {...fieldProps}>
            <Control label={fieldProps.label} options={options} value={value} onChange={onChange} />
        </FieldFrame>
    );
}
