// A row of cells over one invisible input that accepts only digits.

import type { ReactNode } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';
import { CodeField, type RenderCellOptions } from 'react-native-confirmation-code-field';

/** Leaves room for the spaces in a pasted code, which are removed. */
const MAX_PASTED_LENGTH = 32;

// CodeField takes no class names. Mobile Safari zooms in on an input whose font is smaller than 16 pixels.
const styles = StyleSheet.create({
    cells: { justifyContent: 'center', gap: 6 },
    input: { fontSize: 16, color: 'transparent', outlineColor: 'transparent' },
});

interface IDigitFieldProps extends Omit<TextInputProps, 'onChange' | 'style'> {
    digitCount: number;
    value: string;
    onChange: (digits: string) => void;
    renderCell: (cell: RenderCellOptions) => ReactNode;
}

export function DigitField({ digitCount, onChange, ...fieldProps }: IDigitFieldProps): ReactNode {
    return (
        <CodeField
            autoFocus
            cellCount={digitCount}
            maxLength={MAX_PASTED_LENGTH}
            onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, digitCount))}
            rootStyle={styles.cells}
            textInputStyle={styles.input}
            {...fieldProps}
        />
    );
}
