// The form of a patient's details, shared by the add form and the Details sheet.

import { memo, type ReactNode } from 'react';
import type { Control, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PatientIdentityFields } from '@/components/patients/PatientIdentityFields';
import { FormChoiceGroup, FormTextField } from '@/components/ui/form/FormFields';
import { LANGUAGES } from '@/domain/languages';
import type { TRecord } from '@/domain/tables';
import { createBirthDateField, patients } from '@/domain/tables/patientTables';
import { useAppForm } from '@/hooks/forms/useAppForm';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useToday } from '@/hooks/ui/useNow';

const detailsSchema = z.object(patients.fields).pick({
    firstName: true,
    lastName: true,
    dob: true,
    sex: true,
    phone: true,
    preferredLanguage: true,
    notes: true,
});

type TDetailsInput = z.input<typeof detailsSchema>;

export type TPatientDetails = z.output<typeof detailsSchema>;

export function usePatientDetailsForm(
    patient?: TRecord<'patients'>,
): UseFormReturn<TDetailsInput, unknown, TPatientDetails> {
    const today = useToday();
    const preferredLanguage = useLanguage();
    return useAppForm({
        schema: detailsSchema.extend({ dob: createBirthDateField({ today }) }),
        defaultValues: patient ?? {
            firstName: '',
            lastName: '',
            dob: null,
            sex: 'unstated',
            phone: null,
            preferredLanguage,
            notes: '',
        },
    });
}

export const PatientDetailsFields = memo(function PatientDetailsFields({
    control,
}: {
    control: Control<TDetailsInput, unknown, TPatientDetails>;
}): ReactNode {
    const { t } = useTranslation(['patients', 'common']);
    return (
        <>
            <PatientIdentityFields control={control} />
            <FormChoiceGroup
                control={control}
                name="preferredLanguage"
                label={t('fields.preferredLanguage')}
                hint={t('hints.preferredLanguage')}
                variant="segmented"
                options={LANGUAGES.map((value) => ({ value, label: t(`common:languages.${value}`) }))}
            />
            <FormTextField control={control} name="notes" label={t('fields.notes')} isOptional multiline />
        </>
    );
});
