// The factor of the phone's text size setting, where 1 is the default size.

import { PixelRatio } from 'react-native';

export function getFontScale(): number {
    return PixelRatio.getFontScale();
}
