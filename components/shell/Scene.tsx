// Hides an unfocused tab or page in a browser, where it stays in the document and the keyboard would still reach it.
// `content-visibility` keeps its layout, and exempts it from every style recalculation until it shows again.

import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function Scene({ children }: { children: ReactNode }): ReactNode {
    return <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:[content-visibility:hidden]'}>{children}</View>;
}
