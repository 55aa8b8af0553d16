// A view whose content can be made unreachable by touch, keyboard and screen reader while it stays mounted.

import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

interface IInertViewProps extends ViewProps {
    isInert: boolean;
}

export function InertView({ isInert, ...viewProps }: IInertViewProps): ReactNode {
    const platformProps = Platform.select<ViewProps & { inert?: boolean }>({
        web: { inert: isInert },
        default: { collapsable: false, pointerEvents: isInert ? 'none' : 'auto' },
    });
    return <View aria-hidden={isInert} {...platformProps} {...viewProps} />;
}
