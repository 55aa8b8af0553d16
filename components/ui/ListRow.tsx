// One row of a list: a leading picture, a title with details, and a trailing value or control.

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { TLanguage } from '@/domain/languages';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import { mergeClassNames } from '@/styles/classNames';

const CONTENT_CLASSES = 'min-h-14 flex-1 flex-row items-center gap-3 px-4 py-3';

interface IListRowProps {
    title: string;
    titleLanguage?: TLanguage;
    subtitle?: string;
    /** A decorative picture. A narrow layout omits it, to leave the title room. */
    leading?: ReactNode;
    /** A badge or short text: beside the title, or under it in a narrow layout. */
    status?: ReactNode;
    /** An icon at the end of the pressable area. */
    trailing?: ReactNode;
    /** Buttons or a menu, placed beside the pressable area because controls must not nest. */
    actions?: ReactNode;
    /** Further lines under the subtitle. */
    children?: ReactNode;
    onPress?: () => void;
    isSelected?: boolean;
    hasChevron?: boolean;
    tone?: 'default' | 'muted' | 'danger';
    className?: string;
    testID?: string;
}

export function ListRow({
    title,
    titleLanguage,
    subtitle,
    leading,
    status,
    trailing,
    actions,
    children,
    onPress,
    isSelected = false,
    hasChevron = Boolean(onPress) && !actions,
    tone,
    className,
    testID,
}: IListRowProps): ReactNode {
    const isNarrow = useLayoutSize() === 'narrow';
    const content = (
        <>
            {!isNarrow && leading}
            <View className="flex-1 gap-0.5">
                <AppText variant="strong" tone={tone} language={titleLanguage}>
                    {title}
                </AppText>
                {subtitle ? (
                    <AppText variant="small" tone="muted">
                        {subtitle}
                    </AppText>
                ) : null}
                {children}
                {isNarrow && status}
            </View>
            {!isNarrow && status ? <View className="max-w-[45%]">{status}</View> : null}
            {trailing}
            {hasChevron && <Icon icon={ChevronRight} size={18} />}
        </>
    );
    return (
        <View
            className={mergeClassNames('flex-row items-center', isSelected && 'bg-accent-soft', className)}
            testID={testID}
        >
            {onPress ? (
                <Pressable
                    role="button"
                    aria-current={isSelected}
                    onPress={() => onPress()}
                    className={`${CONTENT_CLASSES} hover:bg-foreground/5 active:bg-foreground/10 web:-outline-offset-2 web:focus-visible:rounded-2xl`}
                >
                    {content}
                </Pressable>
            ) : (
                <View className={CONTENT_CLASSES}>{content}</View>
            )}
            {actions ? <View className="-ml-2 flex-row items-center gap-1 pr-2">{actions}</View> : null}
        </View>
    );
}
