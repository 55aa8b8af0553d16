// The inside of a sheet: a pinned title, a body that scrolls, and a pinned footer.

import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { FOCUSABLE_SCROLL_PROPS } from '@/components/ui/layout/focusableScroll';
import { measureFocusedField } from '@/components/ui/layout/measureFocusedField';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

export interface ISheetContentProps {
    title: string;
    description?: string;
    onClose: () => void;
    /** `scroll` pads and scrolls the children. `rows` omits the padding. `fill` gives a list the full height. */
    layout?: 'scroll' | 'rows' | 'fill';
    footer?: ReactNode;
    children: ReactNode;
}

function ScrollingBody({ isPadded, children }: { isPadded: boolean; children: ReactNode }): ReactNode {
    const scrollRef = useRef<ScrollView>(null);
    const contentRef = useRef<View>(null);

    function scrollToFocusedField(): void {
        measureFocusedField(contentRef.current, (scrollOffset) => scrollRef.current?.scrollTo({ y: scrollOffset }));
    }

    return (
        <ScrollView
            ref={scrollRef}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            onLayout={scrollToFocusedField}
            {...FOCUSABLE_SCROLL_PROPS}
        >
            <View ref={contentRef} collapsable={false} className={isPadded ? 'gap-4 px-4 pt-2 pb-4' : 'pb-3'}>
                {children}
            </View>
        </ScrollView>
    );
}

export function SheetContent({
    title,
    description,
    onClose,
    layout = 'scroll',
    footer,
    children,
}: ISheetContentProps): ReactNode {
    const { t } = useTranslation();
    // In large text, a pinned description would leave the body no room above the keyboard.
    const isDescriptionInBody = useLayoutSize() === 'narrow' && layout === 'scroll';
    const descriptionText = description ? (
        <AppText variant="small" tone="muted">
            {description}
        </AppText>
    ) : null;
    return (
        <>
            <View className="flex-row items-start gap-2 pr-2 pb-1 pl-4">
                <View className="flex-1 gap-0.5 py-2">
                    <AppText variant="heading" headingLevel={2} numberOfLines={4} maxFontSizeMultiplier={1.5}>
                        {title}
                    </AppText>
                    {!isDescriptionInBody && descriptionText}
                </View>
                <IconButton
                    icon={X}
                    color="muted"
                    label={t('actions.close')}
                    onPress={onClose}
                    className="web:-outline-offset-2"
                />
            </View>
            {layout === 'fill' ? (
                <View className="flex-1">{children}</View>
            ) : (
                <ScrollingBody isPadded={layout === 'scroll'}>
                    {isDescriptionInBody && descriptionText}
                    {children}
                </ScrollingBody>
            )}
            {footer ? <View className="gap-2 border-t border-separator px-4 py-3">{footer}</View> : null}
        </>
    );
}
