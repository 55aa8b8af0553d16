// The breakpoints follow the window's width and the phone's text size setting.

import { act, renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useWindowLayoutSize } from '@/hooks/ui/useLayoutSize';

test.each([
    { width: 360, fontScale: 2, expectedSize: 'narrow' },
    { width: 360, fontScale: 1, expectedSize: 'compact' },
    { width: 820, fontScale: 2, expectedSize: 'compact' },
    { width: 820, fontScale: 1, expectedSize: 'medium' },
    { width: 820, fontScale: 0.8, expectedSize: 'medium' },
    { width: 1280, fontScale: 1, expectedSize: 'wide' },
])('width $width at fontScale $fontScale is $expectedSize', ({ width, fontScale, expectedSize }) => {
    const { result } = renderHook(useWindowLayoutSize);

    act(() => Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } }));

    expect(result.current).toBe(expectedSize);
});
