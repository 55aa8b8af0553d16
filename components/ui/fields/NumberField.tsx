// A text field whose value is a number: null when blank, and NaN when the text is no number.

import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { TextField, type ITextFieldProps } from '@/components/ui/fields/TextField';
import { useTypedValue } from '@/hooks/forms/useTypedValue';
import { getDecimalSeparator } from '@/native/locale';
import { parseTypedNumber } from '@/services/formatting/typedNumber';

// iOS has no numeric keypad with a minus sign.
const INPUT_MODES = { integer: 'numeric', decimal: 'decimal', signed: 'text' } as const;

export interface INumberFieldProps extends Omit<ITextFieldProps, 'value' | 'onChange'> {
    value: number | null;
    onChange: (value: number | null) => void;
    keypad?: keyof typeof INPUT_MODES;
    unit?: string;
}

export function NumberField({
    value,
    onChange,
    keypad = 'integer',
    unit,
    ...fieldProps
}: INumberFieldProps): ReactNode {
    const [decimalSeparator] = useState(getDecimalSeparator);
    const [text, setText] = useTypedValue({
        value,
        onChange,
        parseText: (typedText) => parseTypedNumber(typedText, decimalSeparator),
        formatValue: (number) => (Number.isFinite(number) ? String(number).replace('.', decimalSeparator) : ''),
    });
    return (
        <TextField
            value={text}
            onChange={setText}
            inputMode={INPUT_MODES[keypad]}
            trailing={
                unit ? (
                    <AppText variant="small" tone="muted" className="px-3">
                        {unit}
                    </AppText>
                ) : null
            }
            {...fieldProps}
        />
    );
}
