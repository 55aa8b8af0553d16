// The names, birth date, sex and phone of a patient, in any form that has those fields.

import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoiceGroup, FormDateField, FormTextField } from '@/components/ui/form/FormFields';
import { WrappingColumns } from '@/components/ui/layout/WrappingColumns';
import type { TFieldsInput } from '@/domain/tables';
import { SEXES } from '@/domain/tables/patientTables';
import { useToday } from '@/hooks/ui/useNow';

const MIN_FIELD_WIDTH = 240;

type TIdentityField = 'firstName' | 'lastName' | 'dob' | 'sex' | 'phone';

interface IPatientIdentityFieldsProps<TValues extends FieldValues> {
    control: Control<TValues, unknown, FieldValues>;
    getHint?: (field: TIdentityField) => string | undefined;
}

export function PatientIdentityFields<TValues extends Pick<TFieldsInput<'patients'>, TIdentityField>>({
    control,
    getHint,
}: IPatientIdentityFieldsProps<TValues>): ReactNode {
    const { t } = useTranslation('patients');
    const today = useToday();

    function getFieldProps(field: TIdentityField): { name: FieldPath<TValues>; label: string; hint?: string } {
        return { name: field as FieldPath<TValues>, label: t(`fields.${field}`), hint: getHint?.(field) };
    }

    return (
        <>
            <WrappingColumns minColumnWidth={MIN_FIELD_WIDTH}>
                {(['firstName', 'lastName'] as const).map((field) => (
                    <FormTextField
                        key={field}
                        control={control}
                        {...getFieldProps(field)}
                        autoCapitalize="words"
                        autoComplete="off"
                        autoCorrect={false}
                    />
                ))}
            </WrappingColumns>
            <WrappingColumns minColumnWidth={MIN_FIELD_WIDTH}>
                <FormDateField control={control} {...getFieldProps('dob')} maxDate={today} />
                <FormTextField
                    control={control}
                    {...getFieldProps('phone')}
                    inputMode="tel"
                    autoComplete="off"
                    isOptional
                    isNullable
                />
            </WrappingColumns>
            <FormChoiceGroup
                control={control}
                {...getFieldProps('sex')}
                variant="chips"
                options={SEXES.map((value) => ({ value, label: t(`sexes.${value}`) }))}
            />
        </>
    );
}
