// Two to four short options in one track. The segments wrap when large text leaves no room.

import type { ReactNode } from 'react';

import { InlineRadioGroup, type IRadioGroupAppearance } from '@/components/ui/InlineRadioGroup';
import type { IChoiceProps, TOptionValue } from '@/components/ui/types';

const APPEARANCE: IRadioGroupAppearance = {
    groupClassName: 'rounded-[14px] bg-default p-0.5',
    optionClassName: 'grow justify-center rounded-xl px-2.5',
    selected: { optionClassName: 'border-accent bg-surface', textClassName: 'text-accent', iconColor: 'accent' },
    unselected: { optionClassName: 'border-transparent', textClassName: 'text-muted', iconColor: 'muted' },
};

export function SegmentedControl<TValue extends TOptionValue>(props: IChoiceProps<TValue>): ReactNode {
    return <InlineRadioGroup appearance={APPEARANCE} {...props} />;
}
