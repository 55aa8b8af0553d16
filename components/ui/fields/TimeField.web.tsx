// A time of day, typed or picked in the browser's own time input.

import { useId, type ReactNode } from 'react';

import { FieldFrame } from '@/components/ui/fields/FieldFrame';
import type { ITimeFieldProps } from '@/components/ui/fields/pickers.types';
import { mergeClassNames } from '@/styles/classNames';

export function TimeField({ value, onChange, ...fieldProps }: ITimeFieldProps): ReactNode {
    const messageId = useId();
    const { label, error, hint } = fieldProps;
    return (
        <FieldFrame messageId={messageId} {...fieldProps}>
            <input
                type="time"
                aria-label={label}
                aria-invalid={Boolean(error)}
                aria-describedby={(error ?? hint) ? messageId : undefined}
                value={value ?? ''}
                onChange={(event) => onChange(event.target.value || null)}
                className={mergeClassNames(
                    'min-h-12 w-full rounded-xl border bg-field px-3 text-base text-foreground dark:scheme-dark',
                    error ? 'border-danger' : 'border-field-border',
                )}
            />
        </FieldFrame>
    );
}
