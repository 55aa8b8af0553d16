// Lets an empty or error state scroll inside a body of fixed height, such as a viewer.

import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { FOCUSABLE_SCROLL_PROPS } from '@/components/ui/layout/focusableScroll';

export function ScrollableState({ children }: { children: ReactNode }): ReactNode {
    return (
        <ScrollView contentContainerClassName="grow px-2" {...FOCUSABLE_SCROLL_PROPS}>
            {children}
        </ScrollView>
    );
}
