// The raised surfaces: a padded card, and a card of rows with separators between them.

import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

import { mergeClassNames } from '@/styles/classNames';

const SURFACE_CLASSES = 'rounded-2xl border border-border bg-surface';

interface ICardProps extends ViewProps {
    /** Makes the whole card one button. It must then contain no other control. */
    onPress?: () => void;
}

export function Card({ onPress, className, ...viewProps }: ICardProps): ReactNode {
    const cardClassName = mergeClassNames(
        SURFACE_CLASSES,
        'gap-3 p-4',
        onPress && 'hover:border-field-border active:opacity-80',
        className,
    );
    if (onPress) {
        return <Pressable role="button" onPress={() => onPress()} className={cardClassName} {...viewProps} />;
    }
    return <View className={cardClassName} {...viewProps} />;
}

/** One shared element, which React skips when a list renders its separators again. */
const SEPARATOR_LINE = <View className="h-px bg-separator" />;

export function Separator(): ReactNode {
    return SEPARATOR_LINE;
}

export function ListCard({ children, className, ...viewProps }: ViewProps): ReactNode {
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <View className={mergeClassNames(SURFACE_CLASSES, 'overflow-hidden', className)} {...viewProps}>
            {rows.map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 && <Separator />}
                    {row}
                </Fragment>
            ))}
        </View>
    );
}
