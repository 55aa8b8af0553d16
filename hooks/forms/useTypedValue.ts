// Keeps the text that a person is typing beside the value parsed from it.

import { useState } from 'react';

interface ITypedValueOptions<TValue> {
    value: TValue;
    onChange: (value: TValue) => void;
    parseText: (text: string) => TValue;
    formatValue: (value: TValue) => string;
}

/** Returns the text to show and its setter. Typed text is shown for as long as `value` is the one parsed from it. */
export function useTypedValue<TValue>({
    value,
    onChange,
    parseText,
    formatValue,
}: ITypedValueOptions<TValue>): [string, (text: string) => void] {
    const [typedText, setTypedText] = useState<string | null>(null);

    function changeText(text: string): void {
        setTypedText(text);
        onChange(parseText(text));
    }

    const isTypedTextCurrent = typedText !== null && Object.is(parseText(typedText), value);
    return [isTypedTextCurrent ? typedText : formatValue(value), changeText];
}
