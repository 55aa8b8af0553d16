// Equal columns side by side, which wrap into rows when they do not fit.

import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { scaleWidthWithText } from '@/components/ui/layout/scaleWidthWithText';
import { mergeClassNames } from '@/styles/classNames';

interface IWrappingColumnsProps {
    /** In points at the default text size. It grows with the font scale. */
    minColumnWidth: number;
    className?: string;
    children: ReactNode;
}

export function WrappingColumns({ minColumnWidth, className, children }: IWrappingColumnsProps): ReactNode {
    const columnStyle = { flexBasis: scaleWidthWithText(minColumnWidth) };
    return (
        <View className={mergeClassNames('flex-row flex-wrap gap-x-3 gap-y-4', className)}>
            {Children.map(children, (child) => (
                <View className="max-w-full shrink grow" style={columnStyle}>
                    {child}
                </View>
            ))}
        </View>
    );
}
