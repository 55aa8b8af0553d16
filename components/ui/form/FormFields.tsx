// The fields of `components/ui/fields`, bound to a react-hook-form `control` by `name`.

import { memo, useCallback, type ReactNode } from 'react';
import { useController, type Control, type FieldError, type FieldPath, type FieldValues } from 'react-hook-form';

import { ChoiceGroup, type IChoiceGroupProps } from '@/components/ui/fields/ChoiceGroup';
import type { IToggleProps } from '@/components/ui/fields/ChoiceRow';
import { DateField, type IDateFieldProps } from '@/components/ui/fields/DateField';
import { NumberField, type INumberFieldProps } from '@/components/ui/fields/NumberField';
import type { ITimeFieldProps } from '@/components/ui/fields/pickers.types';
import { SelectField, type ISelectFieldProps } from '@/components/ui/fields/SelectField';
import { Switch } from '@/components/ui/fields/Switch';
import { TagField, type ITagFieldProps } from '@/components/ui/fields/TagField';
import { TextField, type ITextFieldProps } from '@/components/ui/fields/TextField';
import { TimeField } from '@/components/ui/fields/TimeField';
import type { TOptionValue } from '@/components/ui/types';

type TBoundProps<TValues extends FieldValues, TProps> = Omit<
    TProps,
    'value' | 'onChange' | 'onBlur' | 'error' | 'ref'
> & {
    control: Control<TValues, unknown, FieldValues>;
    name: FieldPath<TValues>;
};

// A submission renders every `useController` that reads its error twice, even when that error has not changed.
const MemoizedTextField = memo(TextField);
const MemoizedNumberField = memo(NumberField);
const MemoizedDateField = memo(DateField);
const MemoizedTimeField = memo(TimeField);
const MemoizedTagField = memo(TagField);
const MemoizedChoiceGroup = memo(ChoiceGroup<TOptionValue>);
const MemoizedSelectField = memo(SelectField<TOptionValue>);

/** With `isNullable`, an emptied field holds null in place of an empty string. */
export function FormTextField<TValues extends FieldValues>({
    control,
    name,
    isNullable = false,
    ...props
}: TBoundProps<TValues, ITextFieldProps & { isNullable?: boolean }>): ReactNode {
    const {
        field: { value, onChange, onBlur, ref },
        fieldState,
    } = useController({ control, name });
    const handleChange = useCallback(
        (text: string) => onChange(isNullable && text.trim() === '' ? null : text),
        [isNullable, onChange],
    );
    return (
        <MemoizedTextField
            ref={ref}
            value={value ?? ''}
            onChange={handleChange}
            onBlur={onBlur}
            error={fieldState.error?.message}
            {...props}
        />
    );
}

export function FormNumberField<TValues extends FieldValues>({
    control,
    name,
    ...props
}: TBoundProps<TValues, INumberFieldProps>): ReactNode {
    const {
        field: { value, onChange, ref },
        fieldState,
    } = useController({ control, name });
    return (
        <MemoizedNumberField
            ref={ref}
            value={value ?? null}
            onChange={onChange}
            error={fieldState.error?.message}
            {...props}
        />
    );
}

export function FormDateField<TValues extends FieldValues>({
    control,
    name,
    ...props
}: TBoundProps<TValues, IDateFieldProps>): ReactNode {
    const {
        field: { value, onChange, ref },
        fieldState,
    } = useController({ control, name });
    return (
        <MemoizedDateField
            ref={ref}
            value={value ?? null}
            onChange={onChange}
            error={fieldState.error?.message}
            {...props}
        />
    );
}

export function FormTimeField<TValues extends FieldValues>({
    control,
    name,
    ...props
}: TBoundProps<TValues, ITimeFieldProps>): ReactNode {
    const { field, fieldState } = useController({ control, name });
    return (
        <MemoizedTimeField
            value={field.value ?? null}
            onChange={field.onChange}
            error={fieldState.error?.message}
            {...props}
        />
    );
}

export function FormTagField<TValues extends FieldValues>({
    control,
    name,
    ...props
}: TBoundProps<TValues, ITagFieldProps>): ReactNode {
    const {
        field: { value, onChange, ref },
        fieldState,
    } = useController({ control, name });
    // The error is an array, indexed by tag, when single tags are invalid.
    const firstError = [fieldState.error].flat().find((error: FieldError | undefined) => error?.message);
    return (
        <MemoizedTagField ref={ref} value={value ?? []} onChange={onChange} error={firstError?.message} {...props} />
    );
}

export function FormChoiceGroup<TValues extends FieldValues>({
    control,
    name,
    ...props
}: TBoundProps<TValues, IChoiceGroupProps<TOptionValue>>): ReactNode {
    const { field, fieldState } = useController({ control, name });
    return (
        <MemoizedChoiceGroup
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            {...props}
        />
    );
}

export function FormSelectField<TValues extends FieldValues>({
    control,
    name,
    ...props
}: TBoundProps<TValues, ISelectFieldProps<TOptionValue>>): ReactNode {
    const { field, fieldState } = useController({ control, name });
    return (
        <MemoizedSelectField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            {...props}
        />
    );
}

export function FormSwitch<TValues extends FieldValues>({
    control,
    name,
    ...props
}: TBoundProps<TValues, IToggleProps>): ReactNode {
    const { field } = useController({ control, name });
    return <Switch value={Boolean(field.value)} onChange={field.onChange} {...props} />;
}
