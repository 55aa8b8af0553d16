// The scaffold of every screen: a header, a body of readable width, and a footer that stays above the keyboard.

import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FOCUSABLE_SCROLL_PROPS } from '@/components/ui/layout/focusableScroll';
import { PageHeader, type IPageHeaderProps } from '@/components/ui/layout/PageHeader';
import { useIsPhoneLayout } from '@/hooks/ui/useIsPhoneLayout';

/** Room under the caret for the rest of the field and its error. */
const CARET_CLEARANCE = 56;

const WIDTH_CLASSES = {
    readable: 'w-full max-w-3xl self-center',
    document: 'w-full max-w-[58rem] self-center',
    wide: 'w-full max-w-6xl self-center',
    full: 'w-full',
};

export interface IPageProps extends IPageHeaderProps {
    /** `scroll` pads, spaces and scrolls the children. `fill` gives a list or viewer the whole body, unpadded. */
    layout?: 'scroll' | 'fill';
    width?: keyof typeof WIDTH_CLASSES;
    footer?: ReactNode;
    children: ReactNode;
    testID?: string;
}

export function Page({
    layout = 'scroll',
    width = 'readable',
    footer,
    children,
    testID,
    ...headerProps
}: IPageProps): ReactNode {
    const insets = useSafeAreaInsets();
    const isPhone = useIsPhoneLayout();
    const [footerHeight, setFooterHeight] = useState(0);
    const columnClassName = `${WIDTH_CLASSES[width]} ${isPhone ? '' : 'px-3'}`;
    const safeAreaStyle = {
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
    };
    return (
        <View className="flex-1 bg-background" style={safeAreaStyle} testID={testID}>
            <View className={`${columnClassName} ${isPhone ? '' : 'pt-3'}`}>
                <PageHeader {...headerProps} />
            </View>
            {layout === 'fill' ? (
                <View className={`flex-1 ${columnClassName}`}>{children}</View>
            ) : (
                <KeyboardAwareScrollView
                    bottomOffset={footerHeight + CARET_CLEARANCE}
                    keyboardShouldPersistTaps="handled"
                    {...FOCUSABLE_SCROLL_PROPS}
                >
                    <View className={columnClassName}>
                        <View className="gap-6 px-4 pt-2 pb-10">{children}</View>
                    </View>
                </KeyboardAwareScrollView>
            )}
            {footer ? (
                <KeyboardStickyView offset={{ opened: insets.bottom }}>
                    <View
                        className="border-t border-border bg-background"
                        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
                    >
                        <View className={columnClassName}>
                            <View className="gap-2 px-4 py-3">{footer}</View>
                        </View>
                    </View>
                </KeyboardStickyView>
            ) : null}
        </View>
    );
}
