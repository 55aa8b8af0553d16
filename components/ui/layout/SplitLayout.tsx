// A list beside its detail on wide screens, and the list alone on narrow ones.

import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';

/** True inside the detail pane, where a `Page` has no Back button and does not set the document title. */
export const DetailPaneContext = createContext(false);

export function SplitLayout({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactNode {
    const isSplit = useIsWideLayout() && Boolean(detail);
    return (
        <View className="flex-1 flex-row bg-background">
            <View className={isSplit ? 'w-2/5 max-w-md min-w-76 border-r border-border' : 'flex-1'}>{list}</View>
            {isSplit && (
                <DetailPaneContext value>
                    <View className="flex-1">{detail}</View>
                </DetailPaneContext>
            )}
        </View>
    );
}
