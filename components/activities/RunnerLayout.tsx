// The frame of an activity: a pinned header, a body that scrolls, and a pinned footer.

import { useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SaveFailureNotice } from '@/components/activities/SaveFailureNotice';
import { FOCUSABLE_SCROLL_PROPS } from '@/components/ui/layout/focusableScroll';
import type { ISaveState } from '@/hooks/activities/saveState';

interface IRunnerLayoutProps {
    header?: ReactNode;
    /** Follows the children, and is scrolled into view when it appears. */
    feedback?: ReactNode;
    footer: ReactNode;
    /** The body returns to its top when this changes. */
    scrollKey?: string | number;
    save?: ISaveState;
    children: ReactNode;
}

export function RunnerLayout({ header, feedback, footer, scrollKey, save, children }: IRunnerLayoutProps): ReactNode {
    const scrollRef = useRef<ScrollView>(null);
    const isMotionReduced = useReducedMotion();

    function scrollToFeedback(event: LayoutChangeEvent): void {
        scrollRef.current?.scrollTo({ y: event.nativeEvent.layout.y, animated: !isMotionReduced });
    }

    return (
        <View className="flex-1">
            {header ? <View className="gap-2 px-4 pb-3">{header}</View> : null}
            <ScrollView
                key={scrollKey}
                ref={scrollRef}
                contentContainerClassName="grow gap-5 px-4 pt-2 pb-5"
                {...FOCUSABLE_SCROLL_PROPS}
            >
                {children}
                {feedback ? <View onLayout={scrollToFeedback}>{feedback}</View> : null}
            </ScrollView>
            <View className="gap-2 border-t border-border px-4 py-3">
                {save && <SaveFailureNotice save={save} />}
                {footer}
            </View>
        </View>
    );
}
