// A wrapping row of chips, of which at most one is selected.

import type { ReactNode } from 'react';

import { InlineRadioGroup, type IRadioGroupAppearance } from '@/components/ui/InlineRadioGroup';
import type { IChoiceProps, TOptionValue } from '@/components/ui/types';

const APPEARANCE: IRadioGroupAppearance = {
    groupClassName: 'gap-2',
    optionClassName: 'rounded-3xl px-4',
    selected: {
        optionClassName: 'border-accent bg-accent',
        textClassName: 'text-accent-foreground',
        iconColor: 'accent-foreground',
    },
    unselected: {
        optionClassName: 'border-field-border bg-surface hover:bg-default',
        textClassName: 'text-foreground',
        iconColor: 'muted',
    },
};

export function FilterChips<TValue extends TOptionValue>(props: IChoiceProps<TValue>): ReactNode {
    return <InlineRadioGroup appearance={APPEARANCE} {...props} />;
}
