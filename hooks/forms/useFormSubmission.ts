// Submits a form, and reports why an attempt did not save.

import { useEffect, useState } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { StorageError } from '@/services/records/encryptedValues';

export interface IFormSubmissionOptions<TInput extends FieldValues, TOutput> {
    form: UseFormReturn<TInput, unknown, TOutput>;
    /** Saves `values`. A rejection is shown as a failed save. A result of false means that nothing was saved. */
    onSubmit: (values: TOutput) => unknown;
    /** Words a rejection of `onSubmit`. Returning undefined selects the general message. */
    describeError?: (error: unknown) => string | undefined;
}

export interface IFormSubmission {
    submit: () => void;
    isSubmitting: boolean;
    /** False during submission, so that `onSubmit` can navigate away without a prompt. */
    hasUnsavedChanges: boolean;
    errorMessage: string | undefined;
}

/** A custom `onSaved` must unmount the form, which is otherwise reset to the saved values. */
export function useFormSubmission<TInput extends FieldValues, TOutput>(
    { form, onSubmit, describeError }: IFormSubmissionOptions<TInput, TOutput>,
    onSaved = (): void => form.reset(form.getValues()),
): IFormSubmission {
    const { t } = useTranslation();
    const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
    const [failureMessage, setFailureMessage] = useState<string>();
    const errorMessage = Object.keys(errors).length > 0 ? t('form.invalid') : failureMessage;

    useEffect(() => {
        if (errorMessage) {
            AccessibilityInfo.announceForAccessibility(errorMessage);
        }
    }, [errorMessage]);

    async function saveValues(values: TOutput): Promise<void> {
        try {
            if ((await onSubmit(values)) !== false) {
                onSaved();
            }
        } catch (error) {
            const generalMessage = error instanceof StorageError ? t('form.storageFailed') : t('form.saveFailed');
            setFailureMessage(describeError?.(error) ?? generalMessage);
        }
    }

    const submitForm = useLatestCallback((): void => {
        if (!isSubmitting) {
            setFailureMessage(undefined);
            void form.handleSubmit(saveValues)();
        }
    });

    return { submit: submitForm, isSubmitting, hasUnsavedChanges: isDirty && !isSubmitting, errorMessage };
}
