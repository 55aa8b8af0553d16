// The factor of the browser's font size setting, where 1 is the default size. react-native-web always reports 1.

const DEFAULT_FONT_SIZE_PX = 16;

// Read once, because `getComputedStyle` forces a style recalculation.
const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE_PX;

export function getFontScale(): number {
    return fontScale;
}
