// A decorative activity indicator. The surrounding control or state announces what is in progress.

import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useThemeColors, type TThemeColor } from '@/hooks/ui/useThemeColors';

interface ISpinnerProps {
    color?: TThemeColor;
    size?: 'small' | 'large';
}

export function Spinner({ color = 'accent', size = 'small' }: ISpinnerProps): ReactNode {
    const colors = useThemeColors();
    return <ActivityIndicator aria-hidden color={colors[color]} size={size} />;
}
