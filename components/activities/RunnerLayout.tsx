// The frame of an activity: a pinned header, a body that scrolls, and pinned buttons. A narrow layout pins only the
// primary button, since large text would otherwise leave the body no room.

import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SaveFailureNotice } from '@/components/activities/SaveFailureNotice';
import { Button } from '@/components/ui/Button';
import { FOCUSABLE_SCROLL_PROPS } from '@/components/ui/layout/focusableScroll';
import type { IAction } from '@/components/ui/types';
import type { ISaveState } from '@/hooks/activities/saveState';
import { useLayoutSize, useWindowLayoutSize } from '@/hooks/ui/useLayoutSize';
import { useScrollOverflow } from '@/hooks/ui/useScrollOverflow';

interface IRunnerLayoutProps {
    header?: ReactNode;
    /** Follows the children, and is scrolled into view when it appears. */
    feedback?: ReactNode;
    primaryAction: (IAction & { isDisabled?: boolean }) | false;
    secondaryAction?: IAction | false;
    /** The body returns to its top when this changes. */
    scrollKey?: string | number;
    save: ISaveState;
    children: ReactNode;
}

interface IRunnerBodyProps extends Pick<IRunnerLayoutProps, 'feedback' | 'children'> {
    /** Follows the feedback. */
    trailing: ReactNode;
    /** When false, the body is only as high as its content, up to the available height. */
    isFullHeight: boolean;
}

/** Offers "More below" while it overflows, since large text pushes some answer options out of view. */
function RunnerBody({ feedback, trailing, isFullHeight, children }: IRunnerBodyProps): ReactNode {
    const { t } = useTranslation('activities');
    const scrollRef = useRef<ScrollView>(null);
    const isMotionReduced = useReducedMotion();
    const { hasContentBelow, getNextPageOffset, scrollProps } = useScrollOverflow();

    function scrollToOffset(offsetY: number): void {
        scrollRef.current?.scrollTo({ y: offsetY, animated: !isMotionReduced });
    }

    return (
        <View className={isFullHeight ? 'flex-1' : 'shrink'}>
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
                {trailing}
            </ScrollView>
            {/* An overlay, so that its appearance does not resize the scroll view during a scroll. */}
            {hasContentBelow && (
                <View className="absolute inset-x-0 bottom-0 border-t border-border bg-surface-secondary">
                    <Button
                        variant="ghost"
                        size="sm"
                        icon={ChevronsDown}
                        label={t('moreBelow')}
                        onPress={() => scrollToOffset(getNextPageOffset())}
                        className="py-0 web:-outline-offset-2"
                    />
                </View>
            )}
        </View>
    );
}

export function RunnerLayout(props: IRunnerLayoutProps): ReactNode {
    const { header, feedback, primaryAction, secondaryAction, scrollKey, save, children } = props;
    const isNarrow = useLayoutSize() === 'narrow';
    // Ignores the patient's text size, which makes an upright tablet's layout `compact`.
    const isLargeWindow = ['medium', 'wide'].includes(useWindowLayoutSize());
    // A step with a header starts at the top, so pinned buttons would be far below a short one on a tablet.
    const areButtonsInline = isLargeWindow && Boolean(header);
    const secondaryButton = secondaryAction && <Button size="lg" variant="secondary" {...secondaryAction} />;
    const hasFooter = Boolean(primaryAction) || save.isFailed;
    return (
        <View className="flex-1">
            {header && !isNarrow ? <View className="gap-2 px-4 pb-3">{header}</View> : null}
            <RunnerBody
                key={scrollKey}
                feedback={feedback}
                trailing={isNarrow && secondaryButton}
                isFullHeight={!areButtonsInline}
            >
                {header && isNarrow ? <View className="gap-2">{header}</View> : null}
                {children}
            </RunnerBody>
            {hasFooter && (
                <View className="gap-2 border-t border-border px-4 py-3">
                    <SaveFailureNotice save={save} />
                    <View className="flex-row flex-wrap gap-2">
                        {!isNarrow && secondaryButton && <View className="max-w-full grow">{secondaryButton}</View>}
                        {primaryAction && <Button size="lg" className="grow-[2]" {...primaryAction} />}
                    </View>
                </View>
            )}
        </View>
    );
}
