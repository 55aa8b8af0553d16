// A labelled checkbox.

import type { ReactNode } from 'react';

import { ChoiceRow, type IToggleProps } from '@/components/ui/fields/ChoiceRow';

export function Checkbox(props: IToggleProps & { trailing?: ReactNode }): ReactNode {
    return <ChoiceRow role="checkbox" {...props} />;
}
