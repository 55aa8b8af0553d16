// The height of a bottom sheet.

import { render, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import { SafeAreaFrameContext } from 'react-native-safe-area-context';

import { SheetFrame } from '@/components/ui/overlay/SheetFrame';

function measureSheetHeight(frameHeight: number) {
    render(
        <SafeAreaFrameContext value={{ x: 0, y: 0, width: 360, height: frameHeight }}>
            <SheetFrame isFullHeight isMenu={false} isSwipeEnabled onSwipeClose={jest.fn()}>
                <View testID="content" />
            </SheetFrame>
        </SafeAreaFrameContext>,
    );
    let element = screen.getByTestId('content');
    while (element.props.style?.height === undefined) {
        element = element.parent;
    }
    return element.props.style.height;
}

test("a sheet uses the root view's height when the window's excludes the navigation bar", () => {
    const windowHeight = Dimensions.get('window').height;
    const navigationBarHeight = 48;

    const addedHeight = measureSheetHeight(windowHeight + navigationBarHeight) - measureSheetHeight(windowHeight);

    expect(addedHeight).toBe(navigationBarHeight);
});
