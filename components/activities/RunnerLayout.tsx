// The frame of an activity: a pinned header, a body that scrolls, and a pinned footer.

import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SaveFailureNotice } from '@/components/activities/SaveFailureNotice';
import { Button } from '@/components/ui/Button';
import { FOCUSABLE_SCROLL_PROPS } from '@/components/ui/layout/focusableScroll';
import type { ISaveState } from '@/hooks/activities/saveState';
import { useScrollOverflow } from '@/hooks/ui/useScrollOverflow';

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

/** Offers "More below" while it overflows, since large text pushes some answer options out of view. */
function RunnerBody({ feedback, children }: Pick<IRunnerLayoutProps, 'feedback' | 'children'>): ReactNode {
    const { t } = useTranslation('activities');
    const scrollRef = useRef<ScrollView>(null);
    const isMotionReduced = useReducedMotion();
    const { hasContentBelow, getNextPageOffset, scrollProps } = useScrollOverflow();

    function scrollToOffset(offsetY: number): void {
        scrollRef.current?.scrollTo({ y: offsetY, animated: !isMotionReduced });
    }

    return (
        <View className="flex-1">
            <ScrollView
                ref={scrollRef}
                contentContainerClassName="grow gap-5 px-4 pt-2 pb-5"
                {...FOCUSABLE_SCROLL_PROPS}
                {...scrollProps}
            >
                {children}
                {feedback ? (
                    <View onLayout={({ nativeEvent }) => scrollToOffset(nativeEvent.layout.y)}>{feedback}</View>
                ) : null}
            </ScrollView>
            {hasContentBelow && (
                <View className="absolute right-4 bottom-2 rounded-[13px] border border-accent">
                    <Button
                        variant="secondary"
                        size="sm"
                        icon={ChevronsDown}
                        label={t('moreBelow')}
                        onPress={() => scrollToOffset(getNextPageOffset())}
                    />
                </View>
            )}
        </View>
    );
}

export function RunnerLayout({ header, feedback, footer, scrollKey, save, children }: IRunnerLayoutProps): ReactNode {
    return (
        <View className="flex-1">
            {header ? <View className="gap-2 px-4 pb-3">{header}</View> : null}
            <RunnerBody key={scrollKey} feedback={feedback}>
                {children}
            </RunnerBody>
            <View className="gap-2 border-t border-border px-4 py-3">
                {save && <SaveFailureNotice save={save} />}
                {footer}
            </View>
        </View>
    );
}
