// Finds the field that is being typed in, which a sheet can lose from view when the keyboard shortens it.

import { Keyboard, TextInput, type View } from 'react-native';

/** Keeps a focused field's label in view above it. */
const FOCUSED_FIELD_OFFSET = 48;

/** Calls `onMeasured` with the scroll offset that shows the focused field of `content`, if the keyboard is open. */
export function measureFocusedField(content: View | null, onMeasured: (scrollOffset: number) => void): void {
    if (Keyboard.isVisible() && content) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_left, top) => {
            onMeasured(Math.max(0, top - FOCUSED_FIELD_OFFSET));
        });
    }
}
