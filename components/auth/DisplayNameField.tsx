// The clinician's display name, as Welcome and Settings both edit it.

import type { ReactNode } from 'react';
import type { Control, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/ui/form/FormFields';
import { personNameField } from '@/domain/validation/fields';
import { useAppForm } from '@/hooks/forms/useAppForm';
import { useClinician } from '@/hooks/session/useClinician';

const displayNameSchema = z.object({ displayName: personNameField });

type TDisplayNameValues = z.output<typeof displayNameSchema>;

interface IDisplayNameFieldProps {
    control: Control<TDisplayNameValues, unknown>;
    onSubmitEditing?: () => void;
}

export function useDisplayNameForm(): UseFormReturn<TDisplayNameValues, unknown> {
    const { displayName } = useClinician();
    return useAppForm({ schema: displayNameSchema, defaultValues: { displayName } });
}

export function DisplayNameField(fieldProps: IDisplayNameFieldProps): ReactNode {
    const { t } = useTranslation('auth');
    return (
        <FormTextField
            name="displayName"
            label={t('welcome.name')}
            hint={t('welcome.nameHint')}
            autoComplete="name"
            autoCapitalize="words"
            {...fieldProps}
        />
    );
}
