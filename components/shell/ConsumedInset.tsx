// Zeroes one safe area inset for a subtree, where the shell has already kept that edge clear.

import { useMemo, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets, type Edge } from 'react-native-safe-area-context';

export function ConsumedInset({ edge, children }: { edge: Edge; children: ReactNode }): ReactNode {
    const insets = useSafeAreaInsets();
    const remainingInsets = useMemo(() => ({ ...insets, [edge]: 0 }), [insets, edge]);
    return <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>;
}
