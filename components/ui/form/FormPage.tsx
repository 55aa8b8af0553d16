// A page that holds one form: Save stays above the keyboard, and leaving with unsaved changes asks first.

import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { SubmitBar } from '@/components/ui/form/SubmitBar';
import { Page, type IPageProps } from '@/components/ui/layout/Page';
import { useFormSubmission, type IFormSubmissionOptions } from '@/hooks/forms/useFormSubmission';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';

interface IFormPageProps<TInput extends FieldValues, TOutput>
    extends IFormSubmissionOptions<TInput, TOutput>, Omit<IPageProps, 'footer' | 'layout'> {
    submitLabel?: string;
}

export function FormPage<TInput extends FieldValues, TOutput>({
    form,
    onSubmit,
    describeError,
    submitLabel,
    children,
    ...pageProps
}: IFormPageProps<TInput, TOutput>): ReactNode {
    const submission = useFormSubmission({ form, onSubmit, describeError });
    useLeaveGuard(submission.hasUnsavedChanges);
    return (
        <Page footer={<SubmitBar submission={submission} label={submitLabel} />} {...pageProps}>
            <View className="gap-4">{children}</View>
        </Page>
    );
}
